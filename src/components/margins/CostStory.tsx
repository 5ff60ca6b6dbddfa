import type { ReactNode } from 'react';
import type { Recipe } from '@brunoise/core/contract/recipes';

/** A dish's cost over time, and why it moved since it was priced. */
export function CostStory(_: { recipe: Recipe }): ReactNode {
  return null;
}
