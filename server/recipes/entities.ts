import type { Recipe, RecipeLine } from '@brunoise/core/contract/recipes';
import type { RecipeFigures } from '@brunoise/core/costing/figures';
import type { MenuTerms } from '@brunoise/core/costing/menuTerms';
import { column, measureColumns, table } from '../db/columns';

type Elsewhere = keyof RecipeFigures | keyof MenuTerms | 'exact_total_cost' | 'complete' | 'lines';

export interface RecipeRecord extends Omit<Recipe, Elsewhere> {
  org_id: string;
}

export const Recipes = table<RecipeRecord>('recipes', {
  id: column.key,
  org_id: column.uuid,
  name: column.text,
  type: column.text,
  yield_qty: column.decimal,
  yield_unit: column.text,
  portions: column.integer,
  ...measureColumns,
  steps: column.json,
  photo_key: column.uuid,
  revision: column.integer,
  archived: column.boolean,
  updated_at: column.instant,
});

export interface LineRecord extends RecipeLine {
  recipe_id: string;
  position: number;
  org_id: string;
}

export const RecipeLines = table<LineRecord>('recipe_lines', {
  recipe_id: column.key,
  position: { ...column.integer, primary: true },
  org_id: column.uuid,
  ingredient_id: column.uuid,
  sub_recipe_id: column.uuid,
  qty: column.decimal,
  unit: column.text,
  as_bought: column.boolean,
  note: column.text,
});

export const RecipeTerms = table<MenuTerms & { recipe_id: string; org_id: string }>('menu_terms', {
  recipe_id: column.key,
  org_id: column.uuid,
  selling_price: column.decimal,
  price_includes_vat: column.boolean,
  vat_pct: column.decimal,
  target_margin_pct: column.decimal,
});
