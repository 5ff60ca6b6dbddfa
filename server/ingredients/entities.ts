import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { IngredientFigures } from '@brunoise/core/costing/figures';
import { column, measureColumns, table } from '../db/columns';

export interface IngredientRecord extends Omit<
  Ingredient,
  keyof IngredientFigures | 'current_price' | 'current_supplier_id'
> {
  org_id: string;
}

export const Ingredients = table<IngredientRecord>('ingredients', {
  id: column.key,
  org_id: column.uuid,
  name: column.text,
  base_unit: column.text,
  yield_pct: column.decimal,
  ...measureColumns,
  revision: column.integer,
  archived: column.boolean,
  updated_at: column.instant,
});
