import type { RecipeRow } from '../contract/recipes';

/** A sub-recipe that is not divided: nobody calls eight litres of stock a portion. */
export function isOneBatch({ type, portions }: Pick<RecipeRow, 'type' | 'portions'>): boolean {
  return type === 'sub' && portions === 1;
}
