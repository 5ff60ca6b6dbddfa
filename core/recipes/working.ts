import type { Book } from '../costing/book';
import type { Line } from '../costing/line';
import { readable } from '../floor/scaling';
import { HUNDRED, toRatio, type Exact } from '../numbers/exact';
import { conversion } from '../units/convert';
import { STANDARD_UNITS, TRADE_UNITS } from '../units/standard';

/** The terms of a line's sum: 2 pieces (400 g) ÷ 90% × 19.50 / kg. */
export interface Working {
  /** The quantity in the unit that is priced, where the line's own unit does not show it. */
  converted: { qty: Exact; unit: string } | null;
  yieldPct: string | null;
  rate: Exact;
  per: string;
}

/** Null while a price or a conversion is missing. */
export function workingOf(line: Line, book: Book): Working | null {
  const ingredient = book.ingredients.get(line.ingredient_id ?? '');
  if (!ingredient) {
    const base = STANDARD_UNITS.get(line.unit)?.base;
    const per = base ? TRADE_UNITS[base].unit : line.unit;
    const { cost, amount } = book.costLine({ ...line, qty: '1', unit: per });
    return amount && { converted: null, yieldPct: null, rate: cost, per };
  }

  const { id, base_unit, yield_pct } = ingredient;
  const qty = conversion(line.unit, base_unit, ingredient)?.mul(line.qty);
  const price = book.priceOf(id);
  if (!qty || !price) return null;
  const trade = TRADE_UNITS[base_unit];
  return {
    converted:
      line.unit === base_unit || line.unit === trade.unit ? null : { qty, unit: base_unit },
    yieldPct: line.as_bought || HUNDRED.equals(yield_pct) ? null : yield_pct,
    rate: price.mul(trade.size),
    per: trade.unit,
  };
}

/** A line for this many batches, in the unit that a cook would say: 40 ml, not 0.04 l. */
export function partOf<L extends Line>(line: L, batches: Exact): L {
  if (batches.equals(1)) return line;
  const { qty, unit } = readable(batches.mul(line.qty), line.unit);
  return { ...line, qty: toRatio(qty), unit };
}
