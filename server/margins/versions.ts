import { distinct } from '@brunoise/core/collections';
import { itemOf } from '@brunoise/core/costing/line';
import type { NamedIngredient, RecipeState, Version } from '@brunoise/core/margins/history';
import type { Measures } from '@brunoise/core/units/convert';
import { insertRows, rows } from '../db/sql';
import { priceDay } from '../prices/day';
import type { Work } from '../work';
import { BookVersions } from './entities';

// A save keeps only what was saved. The past of the dishes above it is worked out when asked for.
async function keep(work: Work, states: Version['contents'][]): Promise<void> {
  const { today } = await priceDay(work);
  const records = states.map((contents) => ({
    item_id: contents.id,
    org_id: work.orgId,
    day: today,
    uses: 'lines' in contents ? distinct(contents.lines.map(itemOf)) : [],
    contents,
  }));
  await insertRows(work.db, BookVersions, records);
}

function measuresOf({ grams_per_piece, grams_per_ml, custom_units }: Measures): Measures {
  return { grams_per_piece, grams_per_ml, custom_units };
}

export function keepIngredientVersions(
  work: Work,
  ingredients: readonly NamedIngredient[],
): Promise<void> {
  const states = ingredients.map((ingredient) => {
    const { id, name, base_unit, yield_pct, exact_price_per_base } = ingredient;
    return { id, name, base_unit, yield_pct, exact_price_per_base, ...measuresOf(ingredient) };
  });
  return keep(work, states);
}

export function keepRecipeVersions(work: Work, recipes: readonly RecipeState[]): Promise<void> {
  const states = recipes.map((recipe) => {
    const { id, yield_qty, yield_unit, portions, lines } = recipe;
    return { id, yield_qty, yield_unit, portions, lines, ...measuresOf(recipe) };
  });
  return keep(work, states);
}

/** A stretch of days, or of version numbers. Both ends are included. */
interface Span {
  by: 'day' | 'seq';
  from: string;
  to: string;
}

/** The versions of these items, and of all under them, that held during a span, the earliest first. */
export function versionsDuring(
  work: Work,
  itemIds: readonly string[],
  { by, from, to }: Span,
): Promise<Version[]> {
  const held = `LATERAL (
    SELECT * FROM book_versions WHERE item_id = reached.id AND ${by} <= $3 AND ${by} >= (
      SELECT coalesce(max(${by}), $2) FROM book_versions WHERE item_id = reached.id AND ${by} <= $2
    ) ORDER BY seq
  ) held`;
  return rows<Version>(
    work.db,
    `WITH RECURSIVE reached (id) AS (
       SELECT unnest($1::uuid[]) UNION SELECT unnest(uses) FROM reached, ${held}
     )
     SELECT day, contents FROM reached, ${held} ORDER BY seq`,
    [itemIds, from, to],
  );
}
