import type { ReactNode } from 'react';

/** Prints or shares a recipe card, with costs or without. */
export function RecipeCardSheet(_: { recipeId: string; onClose(): void }): ReactNode {
  return null;
}
