import { locationCalls } from './locations';
import { profileCalls } from './profile';
import { signInCalls } from './signIn';
import { staffCalls } from './staff';

export const accountCalls = { ...signInCalls, ...profileCalls, ...staffCalls, ...locationCalls };
