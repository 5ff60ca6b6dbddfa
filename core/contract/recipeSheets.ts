import { z } from 'zod';
import type { Calls } from './call';

/** With a decimal comma, a CSV has semicolons between its cells. */
export const csvQuery = z.object({
  decimal_mark: z.enum(['.', ','], 'Choose a point or a comma').default('.'),
});

export const recipeSheetCalls = {} as const satisfies Calls;
