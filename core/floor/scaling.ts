import type { CookingLine, CookingRecipe } from '../contract/cooking';
import { batchAmount } from '../costing/line';
import type { Exact } from '../numbers/exact';
import { STANDARD_UNITS, TRADE_UNITS } from '../units/standard';

export interface ScaledLine extends Omit<CookingLine, 'qty'> {
  qty: Exact;
  /** For a line that names a recipe. `batches` is null where the line's unit does not convert. */
  sub?: { recipe: CookingRecipe; batches: Exact | null };
}

/** A recipe's lines for so many batches, with what that asks of each sub-recipe. */
export function scaleLines(
  { lines }: CookingRecipe,
  batches: Exact,
  book: ReadonlyMap<string, CookingRecipe>,
): ScaledLine[] {
  return lines.map((line) => {
    const recipe = book.get(line.sub_recipe_id ?? '');
    return {
      ...line,
      qty: batches.mul(line.qty),
      sub: recipe && { recipe, batches: batchAmount(line, recipe)?.mul(batches) ?? null },
    };
  });
}

export interface Reading {
  qty: Exact;
  unit: string;
  /** The decimal places worth showing. */
  places: number;
}

const METRIC = ['g', 'kg', 'ml', 'l'];
const SMALL_METRIC = ['cl', 'dl'];

function inHandyUnit(qty: Exact, unit: string): Omit<Reading, 'places'> {
  const standard = STANDARD_UNITS.get(unit);
  if (!standard || ![...METRIC, ...SMALL_METRIC].includes(unit)) return { qty, unit };
  const amount = qty.mul(standard.size);
  const large = TRADE_UNITS[standard.base];
  if (amount.gte(large.size)) return { qty: amount.div(large.size), unit: large.unit };
  return METRIC.includes(unit) ? { qty: amount, unit: standard.base } : { qty, unit };
}

/** An amount that comes out even is shown whole. A scale is finer than a spoon or a count. */
function placesFor(qty: Exact, unit: string): number {
  if (unit === 'kg' || unit === 'l' || qty.lt('0.1')) return 3;
  if (qty.lt(1)) return qty.divisible('0.001') ? 3 : 2;
  if (qty.divisible('0.01') || (qty.lt(10) && METRIC.includes(unit))) return 2;
  return qty.lt(100) ? 1 : 0;
}

/** An amount as a cook would weigh it: 2400 g is 2.4 kg, and a third of a kilo is 333 g. */
export function readable(qty: Exact, unit: string): Reading {
  const handy = inHandyUnit(qty, unit);
  return { ...handy, places: placesFor(handy.qty, handy.unit) };
}
