import { decimal } from '../contract/fields';
import { toDecimal, toRounded, uncut, type Exact } from '../numbers/exact';
import { isRecipeUnit } from '../units/standard';

export interface Output {
  yield_qty: string;
  yield_unit: string;
  portions: number;
}

/** What a batch makes at `factor` times its size. Portions are whole, so they may be rounded. */
export function scaleOutput({ yield_qty, yield_unit, portions }: Output, factor: Exact): Output {
  const scaled = Math.max(1, Number(toRounded(factor.mul(portions), 0)));
  const counted = yield_unit === 'portion' ? String(scaled) : yield_qty;
  return {
    yield_qty: isRecipeUnit(yield_unit) ? counted : toDecimal(factor.mul(uncut(yield_qty))),
    yield_unit,
    portions: scaled,
  };
}

/** Changes lines, yield and portions together. A quantity that is no number yet is left alone. */
export function scaleBatch<T extends Output & { lines: { qty: string | null }[] }>(
  recipe: T,
  factor: Exact,
): T {
  const lines = recipe.lines.map((line) => {
    const qty = decimal.safeParse(line.qty).data;
    return qty ? { ...line, qty: toDecimal(factor.mul(uncut(qty))) } : line;
  });
  return { ...recipe, ...scaleOutput(recipe, factor), lines };
}
