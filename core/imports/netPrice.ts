import type { PackPrice } from '../costing/line';
import type { ReadLine } from '../documents/reading';
import { exact, ONE, toDecimal, uncut, type Exact } from '../numbers/exact';
import { minusPct, plusPct } from '../numbers/percent';

export type PrintedPrice = Pick<
  ReadLine,
  'unit_price' | 'pack_qty' | 'pack_unit' | 'discount_pct' | 'included_vat_pct'
>;

function isDecimal(value: Exact): boolean {
  return value.equals(toDecimal(value));
}

/**
 * What a pack costs after its discount and without VAT. Null while the price or pack is unknown.
 * Where that is no decimal, price and quantity grow alike and nothing is rounded: 10.00 for 1 kg
 * with 9% VAT is 10.00 for 1.09 kg without.
 */
export function netPrice(line: PrintedPrice): PackPrice | null {
  const { unit_price, pack_qty, pack_unit: unit, discount_pct, included_vat_pct } = line;
  if (!unit_price || !pack_qty || !unit) return null;
  if (!discount_pct && !included_vat_pct) return { price: unit_price, qty: pack_qty, unit };

  const vatFactor = plusPct(included_vat_pct ?? '0');
  // Money off is read as a percentage, which may be cut: 1.00 off 3.00 is a third, not 33.33…%.
  const paidShare = minusPct(uncut(discount_pct ?? '0', Infinity));
  const price = exact(unit_price).mul(paidShare).div(vatFactor);
  const scale =
    [ONE, vatFactor].find((by) => isDecimal(by.mul(price)) && isDecimal(by.mul(pack_qty))) ??
    exact(String(price.d));
  return { price: toDecimal(scale.mul(price)), qty: toDecimal(scale.mul(pack_qty)), unit };
}
