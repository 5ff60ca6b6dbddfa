import { exact, ONE, type Exact } from '../../numbers/exact';
import { fold } from '../../text';
import { STANDARD_UNITS } from '../../units/standard';
import { isBareNumber, splitFigure } from '../figures/amounts';
import { agree, type Charged } from '../figures/arithmetic';
import { findPricedMeasure, readBasis, type Basis } from './basis';
import type { Conventions } from '../conventions';
import { headingOf } from '../columns/headings';
import type { Cells, Item } from '../rows/items';
import { inBaseUnit, product, readPack, sameSize, wholeOf, type Pack, type Size } from './pack';
import { containerOf } from './containers';
import { isCasePrice, isUnitPrice } from '../columns/prices';
import type { StatedPack } from './statedPack';

/** All that bears on what one line's price buys. */
export interface Pricing {
  item: Item;
  headers: Cells;
  conventions: Conventions;
  pack: StatedPack;
  /** The column that the price was taken from. */
  role: 'price' | 'item_price';
  quantity: Exact | null;
  /** Null where no total shows it. */
  charged: Charged | null;
}

const ONE_PIECE: Size = { qty: ONE, unit: 'piece' };
/** A name may end in its unit: "Lemons, each". */
const CLOSING_UNIT = /(?<![\d¼-¾] ?|[a-z/])(kg|lb|each|piece|stuk|stuck|ud)\W*$/;
const IMPERIAL_LITRES: Record<string, string> = {
  pt: '0.56826125',
  qt: '1.1365225',
  gal: '4.54609',
};

const suffixOf = (cell: string): string => splitFigure(cell)?.suffix ?? '';
const asMeasure = (size: Size | null): Basis | null => size && { kind: 'measure', size };
const known = (basis: Basis | null): Basis | null => (basis?.kind === 'unknown' ? null : basis);

function orderBasis({ item: { cells }, headers, conventions }: Pricing): Basis | null {
  if (/^(?:y|yes|true)$/i.test(cells.order_unit)) {
    return asMeasure(findPricedMeasure(headers.order_unit)) ?? { kind: 'unknown' };
  }
  if (/^(?:n|no|false)$/i.test(cells.order_unit) || isBareNumber(cells.order_unit)) return null;
  const sized = readPack(cells.order_unit, 'column', conventions.packMark);
  if (!sized || sized === 'unclear') return readBasis(cells.order_unit);
  if (sized.approximate || sized.offersBoth) return null;
  return sameSize(wholeOf(sized), ONE_PIECE) ? { kind: 'each' } : asMeasure(wholeOf(sized));
}

/** What the line says that it is sold by, the most telling place first. */
function findBasis(pricing: Pricing): Basis | null {
  const { cells } = pricing.item;
  const unsized = [cells.pack, cells.pack_size || cells.pack_unit].find((cell) =>
    /^\D+$/.test(cell),
  );
  // A pack of just "L" is large, as likely as it is a litre.
  const inPack = /\d|^L$/.test(cells.pack || cells.pack_size) ? null : readBasis(unsized ?? '');
  return (
    asMeasure(findPricedMeasure(cells.pack)) ??
    orderBasis(pricing) ??
    readBasis(suffixOf(cells.quantity).replace(/^x$/i, '')) ??
    inPack ??
    asMeasure(findPricedMeasure(cells.description)) ??
    readBasis(CLOSING_UNIT.exec(fold(cells.description))?.[1] ?? '')
  );
}

/** The unit of a weight column: from its cell, its header, or the line's other cells. */
function weighedUnit({ item: { cells }, headers }: Pricing): Size | null {
  const text = [
    cells.weight,
    headers.weight,
    cells.order_unit,
    cells.pack,
    cells.pack_size,
    cells.description,
  ];
  const word = /(?<![a-z])(?:kg|kilo|lb)|\d#/i.exec(text.join(' '))?.[0];
  return word ? { qty: ONE, unit: /^k/i.test(word) ? 'kg' : 'lb' } : null;
}

/** A unit of "kg" may only say how the goods are measured, and not what the price is for. */
function byMeasure(size: Size, pricing: Pricing): Size | null {
  const { item, headers, pack, quantity, charged } = pricing;
  const isPlainUnit = headingOf(headers.order_unit) === 'unit' && item.cells.order_unit !== '';
  if (charged || !isPlainUnit || findPricedMeasure(item.cells.order_unit)) return size;
  if (isCasePrice(headers.price)) return pack && pack !== 'unclear' ? wholeOf(pack) : null;
  if (/\d/.test(item.cells.order_unit)) return size;
  if (quantity && !headers.total)
    return quantity.equals(1) || isUnitPrice(headers.price) ? size : null;
  if (!pack) return size;
  if (pack === 'unclear') return null;
  return pack.place === 'description' || pack.approximate || sameSize(wholeOf(pack), size)
    ? size
    : null;
}

function partOfPack(
  pack: Exclude<StatedPack, 'unclear' | null>,
  basis: Basis,
  { item }: Pricing,
): Size | null {
  const whole = wholeOf(pack);
  const isSingle = product(pack.counts).equals(1);
  if ('name' in basis && basis.name === pack.wholeName) return whole;
  if ('name' in basis && basis.name === pack.itemName) return pack.item;
  switch (basis.kind) {
    case 'case':
      // A case of "Butter 250 g" holds an unknown number of them.
      return !isSingle ||
        (pack.place === 'column' && !pack.itemName && (item.cells.pack || item.cells.pack_count))
        ? whole
        : null;
    case 'vessel':
      return pack.item.unit === 'piece' && isSingle ? null : pack.item;
    case 'each':
      if (pack.itemName === 'piece') return pack.item;
      // Beside a pack of several, "each" is the pack to some suppliers and one of them to others.
      return (isSingle && whole.unit !== 'piece') ||
        whole.qty.equals(1) ||
        (pack.place === 'description' && whole.unit !== 'piece')
        ? whole
        : null;
    default:
      return isSingle ? whole : null;
  }
}

function findSize(pricing: Pricing): Size | null {
  const { item, headers, conventions, pack, role, quantity, charged } = pricing;
  const suffix = suffixOf(item.cells[role]);
  const named = findPricedMeasure(suffix) ?? findPricedMeasure(headers[role]);
  const beside = suffix.length > 1 ? known(readBasis(suffix)) : null;
  if (named && (!beside || beside.kind === 'measure')) return named;
  if (charged === 'weight') return weighedUnit(pricing);
  if (pack && pack !== 'unclear') {
    if (charged === 'contents') return { qty: ONE, unit: tradeSize(wholeOf(pack)).unit };
    if (charged === 'items') return pack.item;
  }

  const basis = beside ?? findBasis(pricing);
  if (basis?.kind === 'measure') return byMeasure(basis.size, pricing);
  const general = item.categoryMeasure ?? conventions.measure;
  if (general && !basis) return pack ? null : general;
  // A broken quantity was weighed, in a unit that the line does not give.
  if (pack === 'unclear' || (quantity && quantity.d !== 1n && !known(basis))) {
    return pack && pack !== 'unclear' && wholeOf(pack).qty.equals(1) ? wholeOf(pack) : null;
  }
  if (!pack) return basis?.kind === 'each' ? ONE_PIECE : null;
  if (pack.approximate && !isCasePrice(headers[role])) return null;
  if (role === 'item_price') return wholeOf({ ...pack, counts: pack.counts.slice(1) });
  if (isCasePrice(headers.price)) {
    const isWhole =
      item.cells.item_price !== '' ||
      /pac?k/i.test(headers.price) ||
      containerOf(pack.wholeName ?? '')?.kind === 'case';
    return isWhole ? wholeOf(pack) : partOfPack(pack, { kind: 'case', name: '' }, pricing);
  }
  if (basis) return partOfPack(pack, basis, pricing);
  return pack.offersBoth ? null : wholeOf(pack);
}

/** In the unit that such goods are priced by: kg, l, lb or piece. */
export function tradeSize(size: Size): Size {
  const base = inBaseUnit(size);
  const metric = { g: 'kg', ml: 'l' }[base.unit] ?? base.unit;
  const unit = size.unit === 'lb' || size.unit === 'oz' ? 'lb' : metric;
  return { qty: base.qty.div(STANDARD_UNITS.get(unit)?.size ?? ONE), unit };
}

/** Whether the price of one item, or of a kilo, fits the price of this pack. */
export function fitsItemPrice(pack: Pack, price: Exact, itemPrice: Exact): boolean {
  const whole = wholeOf(pack);
  const { qty } = tradeSize(whole);
  const levels = pack.counts.map((_, at) => product(pack.counts.slice(0, at + 1)));
  return [ONE, ...levels, whole.qty, qty, qty.mul(10)].some((parts) =>
    agree(price.div(parts), itemPrice, exact('0.005').div(parts)),
  );
}

/** All that a line's price buys. Null where the line leaves that open. */
export function pricedSize(pricing: Pricing): Size | null {
  const size = findSize(pricing);
  const litres = size && IMPERIAL_LITRES[size.unit];
  if (!size || !litres) return size;
  const { liquids } = pricing.conventions;
  if (liquids === 'imperial') return { qty: size.qty.mul(litres), unit: 'l' };
  // British milk comes in pints too, a fifth larger.
  return size.unit === 'pt' && !liquids && !pricing.item.cells.pack.includes('/') ? null : size;
}
