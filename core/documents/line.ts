import { HUNDRED, isZero, toDecimalOrNull, ZERO, type Exact } from '../numbers/exact';
import { isMoney, readAmount } from './figures/amounts';
import { afterDiscount, readDiscount, rowDiscount, type Discount } from './figures/arithmetic';
import { readCharge, type Charge } from './figures/charge';
import type { Conventions } from './conventions';
import { clip, rowText } from './documentText';
import type { Cells, Item } from './rows/items';
import type { Size } from './packs/pack';
import { fitsItemPrice, pricedSize } from './packs/pricedSize';
import { DOUBTS, type Doubt, type Exclusion, type ReadLine } from './reading';
import { namedExclusion } from './rows/labels';
import { statedPack, type StatedPack } from './packs/statedPack';
import {
  findVatRate,
  headingExcludesVat,
  headingIncludesVat,
  isGross,
  vatRateOf,
} from './figures/vat';

interface Setting {
  item: Item;
  headers: Cells;
  conventions: Conventions;
}

/** A price that merely equals its total may be the same slip twice, unless both are this clear. */
const CLEAR = 0.97;
const LEGIBLE_CODE = 0.9;
const PACK_ROLES = ['pack_count', 'pack', 'pack_size', 'pack_unit', 'order_unit'] as const;

function takeDiscount(
  { item, conventions }: Setting,
  printed: Discount | 'unclear' | null,
  { proof, total }: Charge,
): { pct: Exact; unclear: boolean } {
  const known = printed === 'unclear' || printed?.value.gt(HUNDRED) ? null : printed;
  const own = proof?.discountPct ?? known?.value ?? ZERO;
  const below = item.discountRow ? rowDiscount(item.discountRow, total, conventions.mark) : ZERO;
  return {
    pct: HUNDRED.sub(afterDiscount(afterDiscount(HUNDRED, own), below ?? ZERO)),
    unclear: !below || (printed !== null && !proof && !known?.stated),
  };
}

/** The rate that the price includes: null for none. */
function includedVat(
  { item, headers, conventions }: Setting,
  { proof }: Charge,
): Exact | 'unknown' | null {
  const header = headers.price || headers.item_price;
  if (headingExcludesVat(header)) return null;
  // Totals that include VAT show the price to include it, unless they come from adding it.
  const isShown =
    (conventions.includesVat || (proof && headingIncludesVat(headers.total))) && !proof?.addsVat;
  if (!headingIncludesVat(header) && !isShown) {
    const mayInclude =
      (isGross(header) && !headers.discount) || (!proof && headingIncludesVat(headers.total));
    return mayInclude ? 'unknown' : null;
  }
  const cell = readAmount(item.cells.vat, conventions.mark);
  const own = cell && vatRateOf(cell, headers.vat);
  // A code may mark goods that are not at the document's one stated rate.
  return (
    own ??
    findVatRate([header]) ??
    (item.cells.vat && !isMoney(item.cells.vat) ? null : conventions.vatRate) ??
    'unknown'
  );
}

function takeSize(setting: Setting, pack: StatedPack, charge: Charge): Size | null {
  const { item, headers, conventions } = setting;
  const { role, price, quantity, proof, per } = charge;
  const beside = role === 'price' ? readAmount(item.cells.item_price, conventions.mark) : null;
  if (price && beside?.value.gt(0) && pack && pack !== 'unclear') {
    if (!fitsItemPrice(pack, price.value, beside.value)) return null;
  }
  const size = pricedSize({ ...setting, pack, role, quantity, charged: proof?.charged ?? null });
  // In place of a missing case price, a "unit price" may be for an item or for a kilo.
  const standsIn = role === 'item_price' && headers.price !== '' && !proof;
  return size && (!standsIn || size.qty.equals(1)) ? { ...size, qty: size.qty.mul(per) } : null;
}

function findExclusion({ cells }: Item, charge: Charge, discountPct: Exact): Exclusion | null {
  const { price, quantity, total } = charge;
  const named = namedExclusion(cells.description || cells.code);
  if (named) return named;
  if ([price?.value, quantity, total].some((figure) => figure?.lt(0))) return 'return';
  const isGiven = [cells.price, cells.total, cells.discount].some(
    (cell) => /^\D+$/.test(cell) && namedExclusion(`(${cell})`) === 'free',
  );
  const isDelivered = quantity !== null && !isZero(quantity);
  if (isGiven || discountPct.equals(HUNDRED) || (isDelivered && total && isZero(total)))
    return 'free';
  return price?.value.gte('0.000001') ? null : 'no_price';
}

function isConfirmed(
  { item, conventions }: Setting,
  { price, total, proof, role }: Charge,
): boolean {
  if (!proof || !price || !total || isZero(total)) return false;
  // A misread code would hand the price to another product.
  if ((item.confidence?.code ?? 1) < LEGIBLE_CODE) return false;
  // Both may have lost their decimal mark.
  if (price.places === 0) return false;
  const clarity = Math.min(item.confidence?.[role] ?? 1, item.confidence?.total ?? 1);
  return (
    !total.equals(price.value) || conventions.addsUp || (conventions.eachAddsUp && clarity >= CLEAR)
  );
}

export function readLine(item: Item, headers: Cells, conventions: Conventions): ReadLine {
  const setting = { item, headers, conventions };
  const { cells } = item;
  const pack = statedPack(item, headers, conventions);
  const printed = readDiscount(cells.discount, headers.discount, conventions.mark);
  const charge = readCharge(item, conventions, pack, printed === 'unclear' ? null : printed);
  const discount = takeDiscount(setting, printed, charge);
  const size = takeSize(setting, pack, charge);
  const vat = includedVat(setting, charge);
  const exclusion = findExclusion(item, charge, discount.pct);

  // An unquoted decimal comma splits a CSV's price in two, and pushes a cell past the last header.
  const isSplit =
    conventions.format === 'csv' && item.overflow.length > 0 && charge.price?.places === 0;
  const doubts: Record<Doubt, boolean> = {
    total_disagrees: charge.disagrees,
    unconfirmed_photo:
      item.confidence !== null && !charge.disagrees && !isConfirmed(setting, charge),
    ambiguous_number:
      isSplit || (charge.price ? charge.price.otherwise !== null : /[1-9]/.test(cells.price)),
    unknown_vat: vat === 'unknown',
    unclear_discount: discount.unclear,
  };
  return {
    raw_text: clip(item.text, 500),
    supplier_code: clip(cells.code.replace(/^'|^="(.*)"$/, '$1'), 60) || null,
    description: clip(cells.description || cells.code || item.text, 200),
    qty: toDecimalOrNull(charge.quantity),
    unit_price: toDecimalOrNull(charge.price?.value),
    pack_qty: toDecimalOrNull(size?.qty),
    pack_unit: size?.unit ?? null,
    pack_text: clip(rowText(PACK_ROLES.map((role) => cells[role])), 200) || null,
    discount_pct: isZero(discount.pct) ? null : toDecimalOrNull(discount.pct),
    included_vat_pct: vat === 'unknown' ? null : toDecimalOrNull(vat),
    total: toDecimalOrNull(charge.total),
    exclusion,
    // A price that a photo does not show may well be on the paper.
    doubts: exclusion && exclusion !== 'no_price' ? [] : DOUBTS.filter((doubt) => doubts[doubt]),
  };
}
