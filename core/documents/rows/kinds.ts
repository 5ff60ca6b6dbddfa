import { FIGURES, has, isCoded, isPriced, type Item } from './items';
import { isDiscountLabel, isSumLabel, isTaxLabel, mentionsSum, namedExclusion } from './labels';

export type RowKind = 'product' | 'discount' | 'sum' | 'text';

export function kindInSheet(item: Item): RowKind {
  const { code, description, price, pack, pack_size, order_unit } = item.cells;
  if (isSumLabel(code + description) && !isCoded(item)) return 'sum';
  if (!code && !description) return 'text';
  if (!code && isDiscountLabel(description) && /%|-/.test(item.text)) return 'discount';
  const details = [code && description, /\d/.test(price), pack, pack_size, order_unit];
  return isPriced(item) || has(item, 'total') || details.some(Boolean) ? 'product' : 'text';
}

/** On a page, notes and other tables run through the columns too. After a sum, little else does. */
export function kindOnPage(item: Item, hasTotals: boolean, afterSum: boolean): RowKind {
  const { code, description, pack, price, total } = item.cells;
  const coded = isCoded(item);
  const evidence = FIGURES.filter((role) => has(item, role)).length + Number(coded);
  const isNamed = coded || /\p{L}{2}/u.test(code + description);

  if (isSumLabel(item.text) || isTaxLabel(item.text)) return 'sum';
  if (!coded && isDiscountLabel(item.text)) {
    return !afterSum && (has(item, 'total') || item.text.includes('%')) ? 'discount' : 'text';
  }
  if (!hasTotals) {
    return isNamed && (isPriced(item) || (coded && description && price)) ? 'product' : 'text';
  }
  if (isNamed && evidence >= 3 && isPriced(item)) return 'product';

  // Words where the figures belong head some other table.
  const worded = FIGURES.filter((role) => /^\D{4,}$/.test(item.cells[role]));
  if ((worded.length > 1 && evidence === 0) || (!coded && mentionsSum(item.text))) return 'sum';
  if (
    has(item, 'total') &&
    (namedExclusion(description) || (isPriced(item) && /\d/.test(pack) && isNamed))
  )
    return 'product';
  if (afterSum || (!isNamed && evidence < 3)) return 'text';

  const isMisread = item.confidence !== null && coded && (/\d/.test(price + total) || pack !== '');
  const isPartial = description
    ? has(item, 'total') || evidence >= 2
    : isPriced(item) && evidence >= 2;
  return isMisread || isPartial ? 'product' : 'text';
}
