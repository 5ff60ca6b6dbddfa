import { toDecimal } from '../../numbers/exact';
import { isBareNumber, readAmount } from '../figures/amounts';
import { readBasis } from './basis';
import type { Conventions } from '../conventions';
import { rowText } from '../documentText';
import type { Cells, Item } from '../rows/items';
import { readPack, sameSize, wholeOf, type Pack } from './pack';
import type { PackPlace } from './notation';

/** A line's pack as its cells state it, before asking how much of it the price buys. */
export type StatedPack = (Pack & { place: PackPlace }) | 'unclear' | null;

/** Below this, a photographed pack may have lost a digit or a comma that no total would show. */
const LEGIBLE = 0.8;

function read(text: string, place: PackPlace, { packMark }: Conventions): StatedPack {
  const pack = readPack(text, place, packMark);
  return pack && pack !== 'unclear' ? { ...pack, place } : pack;
}

/** The size columns as one text. A bare number takes its unit from a column or from its header. */
function sizeText(cells: Cells, headers: Cells): string {
  const size = [cells.pack, cells.pack_size]
    .filter(Boolean)
    .join(isBareNumber(cells.pack) ? ' x ' : ' ; ');
  if (!size) return cells.pack_unit;
  if (!/\d$/.test(size)) return size;
  const inHeader = /\b(?:kg|g|gr|lbs?|oz|ml|cl|l|ltr)\b/i.exec(headers.pack_size || headers.pack);
  const unit = cells.pack_unit || (inHeader?.[0] ?? '');
  return /^\d/.test(unit) ? `${size} x ${unit}` : rowText([size, unit]);
}

function withCount(pack: StatedPack, cells: Cells, conventions: Conventions): StatedPack {
  const cell = cells.pack_count;
  if (!cell || pack === 'unclear') return pack;
  const count = readAmount(cell, conventions.mark);
  if (!count || count.otherwise || count.value.lte(0) || count.value.gt(1e4)) return 'unclear';
  if (readBasis(count.suffix)?.kind === 'measure') return 'unclear';
  if (count.value.equals(1)) return pack && { ...pack, place: 'column' };
  if (!pack) {
    const unit = [cells.pack_unit, cells.order_unit].find(
      (word) => readBasis(word)?.kind === 'measure',
    );
    return read(`${toDecimal(count.value)} ${unit ?? 'piece'}`, 'column', conventions);
  }
  if (pack.counts[0]?.equals(count.value)) return { ...pack, place: 'column' };
  // With "Eggs 30 pcs", a count of 30 may say the same again.
  if (sameSize(wholeOf(pack), { qty: count.value, unit: 'piece' })) return 'unclear';
  return { ...pack, counts: [count.value, ...pack.counts], place: 'column' };
}

export function statedPack(item: Item, headers: Cells, conventions: Conventions): StatedPack {
  const { cells, confidence } = item;
  if (conventions.runsPacksTogether && /^\d{2,} ?(?:lb|#|oz|gal)/i.test(cells.pack))
    return 'unclear';
  const ordered = isBareNumber(cells.order_unit) ? '' : cells.order_unit;
  const inColumns = read(sizeText(cells, headers) || ordered, 'column', conventions);
  const inName = read(cells.description, 'description', conventions);

  // "1 piece" of "Olive oil 5 L" is five litres.
  const isOne =
    inColumns &&
    inColumns !== 'unclear' &&
    inColumns.item.unit === 'piece' &&
    wholeOf(inColumns).qty.equals(1);
  const isSized = inName && inName !== 'unclear' && !inName.approximate;
  const pack = isOne && isSized ? inName : (inColumns ?? inName);
  if (pack && pack !== 'unclear') {
    // "Cola 24x33cl" with a size of "33 cl" leaves open which of them is priced.
    const isContested =
      isSized &&
      !cells.pack_count &&
      sameSize(wholeOf(pack), inName.item) &&
      !sameSize(wholeOf(pack), wholeOf(inName));
    const scores =
      pack.place === 'column'
        ? [confidence?.pack, confidence?.pack_size]
        : [confidence?.description];
    if (isContested || scores.some((score = 1) => score < LEGIBLE)) return 'unclear';
  }
  return withCount(pack, cells, conventions);
}
