import { cookingCalls } from './cooking';
import { miseCalls } from './mise';
import { wasteCalls } from './waste';

export const floorCalls = { ...miseCalls, ...wasteCalls, ...cookingCalls };
