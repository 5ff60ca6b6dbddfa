import type { ReactNode } from 'react';
import type { Recipe } from '@brunoise/core/contract/recipes';

/** What would bring a dish back to its target. Nothing for one that meets it. */
export function DishFixes(_: { recipe: Recipe }): ReactNode {
  return null;
}
