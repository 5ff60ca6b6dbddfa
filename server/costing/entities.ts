import type { Standing } from '@brunoise/core/margins/standing';
import { column, table } from '../db/columns';

export interface CostRecord {
  recipe_id: string;
  org_id: string;
  exact_total_cost: string;
  complete: boolean;
  /** Null for a sub-recipe. */
  standing: Standing | null;
}

export const RecipeCosts = table<CostRecord>('recipe_costs', {
  recipe_id: column.key,
  org_id: column.uuid,
  exact_total_cost: column.text,
  complete: column.boolean,
  standing: column.text,
});
