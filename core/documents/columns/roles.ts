import { fold } from '../../text';
import { unitFromWord } from '../../units/quantity';
import { isBareNumber, isMoney, splitFigure } from '../figures/amounts';
import { findPricedMeasure, readBasis } from '../packs/basis';
import type { Section } from '../documentText';
import { headingOf, type Heading } from './headings';
import { choosePrices, isCasePrice, isItemPrice, isUnitPrice } from './prices';
import type { ColumnChoice, ColumnRole, DocumentKind, Reading } from '../reading';

export interface Column {
  header: string;
  heading: Heading | null;
  /** Some of its filled cells. */
  cells: string[];
}

type Cast = Partial<Record<ColumnRole, Column>>;

const ROWS_LOOKED_AT = 400;
const SAMPLE_ROWS = 4;
const DELIVERED = /ship|shp|deliver|invoiced|supplied|gelever|geliefer|liefer|livr|factur/;

function mostly(column: Column | undefined, holds: (cell: string) => boolean): boolean {
  return column !== undefined && column.cells.filter(holds).length * 2 > column.cells.length;
}

const isFigure = (cell: string): boolean => splitFigure(cell) !== null;
const isCode = (cell: string): boolean => /^\S*\d\S*$/.test(cell.slice(0, 40));
const isWords = (cell: string): boolean => /\p{L}{3}/u.test(cell);
const isUnit = (cell: string): boolean =>
  unitFromWord(cell) !== null || /^(?:measure|each)$/.test(readBasis(cell)?.kind ?? '');

/** "No." may only number the rows. */
function numbersRows({ header, cells }: Column): boolean {
  const counted = cells.filter(isBareNumber).map(Number);
  return /^n[or°º]?\.?$/i.test(header) && counted.every((n, at) => n === (counted[0] ?? 1) + at);
}

/** Some headings name one thing and hold another, as the columns beside them show. */
function correctHeadings(columns: Column[], kind: DocumentKind): void {
  const all = (wanted: Heading): Column[] => columns.filter(({ heading }) => heading === wanted);
  const [[quantity], [total], prices] = [all('quantity'), all('total'), all('price')];
  const last = prices.at(-1);
  if (total && !quantity) {
    if (!last && kind === 'pricelist') total.heading = 'price';
    else if (/^amount$/i.test(total.header) && !mostly(total, isMoney)) total.heading = 'quantity';
    else if (/^net/i.test(total.header) && kind === 'pricelist') total.heading = 'price';
  } else if (quantity && !total && last && kind === 'invoice') {
    const isForPart = [isUnitPrice, isItemPrice, findPricedMeasure];
    const isPlain = ({ header }: Column): boolean => !isForPart.some((test) => test(header));
    if (isPlain(last) && !isCasePrice(last.header) && !prices.every(isPlain))
      last.heading = 'total';
  }
}

function castByHeading(columns: Column[]): Cast {
  const all = (heading: Heading): Column[] =>
    columns
      .filter((column) => column.heading === heading)
      .sort((a, b) => Number(b.cells.length > 0) - Number(a.cells.length > 0));
  const filled = (heading: Heading): Column | undefined =>
    all(heading).find(({ cells }) => cells.length > 0);
  const description =
    filled('description') ?? all('article').find((column) => !mostly(column, isCode));
  return {
    description,
    code:
      all('code').find((column) => !numbersRows(column)) ??
      all('article').find(
        (column) => column !== description && mostly(column, (cell) => !cell.includes(' ')),
      ) ??
      filled('barcode'),
    quantity:
      all('quantity').find(({ header }) => DELIVERED.test(fold(header))) ?? filled('quantity'),
    weight: filled('weight'),
    pack: filled('pack'),
    pack_count: filled('pack_count'),
    pack_size: filled('pack_size') ?? all('pack')[1],
    pack_unit: filled('pack_unit'),
    order_unit: filled('order_unit'),
    discount: filled('discount'),
    vat: all('vat').find((column) => !mostly(column, isMoney)) ?? filled('vat'),
    // An order form has a column for totals, all blank or zero.
    total: all('total').find(({ cells }) => cells.some((cell) => /[1-9]/.test(cell))),
  };
}

/** Settles the columns that tell the pack, whose headings mean different things by their cells. */
function castPack(cast: Cast, unit: Column | undefined, isList: boolean): void {
  const move = (from: ColumnRole, to: ColumnRole): void => {
    if (!cast[to]) [cast[to], cast[from]] = [cast[from], undefined];
  };
  const hasNoDigit = (cell: string): boolean => !/\d/.test(cell);
  if (cast.pack && mostly(cast.pack_size, hasNoDigit)) move('pack_size', 'order_unit');
  if (cast.pack_size && mostly(cast.pack, hasNoDigit)) move('pack', 'order_unit');
  if (isList && (!cast.pack || mostly(cast.pack, isBareNumber))) move('weight', 'pack_size');

  if (mostly(cast.pack_count, (cell) => !isBareNumber(cell)) && !cast.pack_size)
    move('pack_count', 'pack');

  const hasUnits = (cast.pack_unit ?? unit)?.cells.some(isUnit) ?? false;
  // "Loose" or "bag" tells no more than a unit beside it does.
  if (unit && cast.pack?.cells.every(hasNoDigit)) cast.pack = undefined;
  if (mostly(cast.pack, isBareNumber)) {
    move('pack', hasUnits && !cast.pack_size ? 'pack_size' : 'pack_count');
  }
  if (isList) {
    move(
      'quantity',
      (cast.pack_size ?? cast.pack) || !(hasUnits || !mostly(cast.quantity, isBareNumber))
        ? 'pack_count'
        : 'pack_size',
    );
    cast.quantity = cast.weight = undefined;
  }
  const lacksUnits = mostly(cast.pack_size ?? cast.pack, (cell) => /\d$/.test(cell));
  if ((lacksUnits || cast.order_unit) && !cast.pack_unit) cast.pack_unit = unit;
  else cast.order_unit ??= unit;
}

/** A list that counts the items in a case may price either, unless its words or custom tell. */
function leavesBasisOpen({ price, item_price, order_unit, pack, pack_count }: Cast): boolean {
  if (!price || item_price || findPricedMeasure(price.header)) return false;
  const counts = pack_count?.cells.some((cell) => cell !== '1') ?? false;
  // A plain "Quantity" may as well be what is in stock or on order.
  if (counts && pack_count?.heading === 'quantity' && !/case/i.test(pack_count.header)) return true;
  if (order_unit || isCasePrice(price.header)) return false;
  if (isItemPrice(price.header)) {
    return counts || (pack?.cells.some((cell) => /\d ?[x×*/] ?\d/i.test(cell)) ?? false);
  }
  // American lists give "Pack" and "Size", and price the case.
  return counts && !/^(?:case ?)?(?:pack|pk)$/.test(fold(pack_count?.header ?? ''));
}

/** A first offer for a person to correct, from the cells alone. */
function guessMissing(cast: Cast, columns: Column[]): void {
  const free = (): Column[] =>
    columns.filter((column) => !column.heading && !Object.values(cast).includes(column));
  const length = ({ cells }: Column): number => cells.join('').length;
  cast.price ??= free().find((column) =>
    mostly(column, (cell) => isMoney(cell) && isBareNumber(cell)),
  );
  const unit = free().find((column) => mostly(column, isUnit));
  const size = unit && free().find((column) => column === columns[columns.indexOf(unit) - 1]);
  if (!cast.pack && !cast.pack_size && mostly(size, isBareNumber)) {
    [cast.pack_size, cast.pack_unit] = [size, unit];
  } else cast.order_unit ??= unit;
  cast.description ??= free()
    .filter((column) => mostly(column, isWords))
    .sort((a, b) => length(b) - length(a))[0];
  if (!cast.pack_size) {
    cast.pack ??= free().find((column) => mostly(column, (cell) => /^\d.{0,12}[a-z]$/i.test(cell)));
  }
  cast.code ??= free().find((column) => mostly(column, (cell) => isCode(cell) && !isMoney(cell)));
}

function guessRoles(columns: Column[], kind: DocumentKind): { cast: Cast; sure: boolean } {
  correctHeadings(columns, kind);
  const cast = castByHeading(columns);
  const prices = choosePrices(
    columns.filter(({ heading, cells }) => heading === 'price' && cells.some(isFigure)),
  );
  cast.price = prices.price ?? columns.find(({ heading }) => heading === 'price');
  cast.item_price = prices.itemPrice;
  if (prices.isAfterDiscount) cast.discount = undefined;

  const isList = kind === 'pricelist' && !(cast.total && (cast.quantity ?? cast.weight));
  const unit = columns.find(({ heading, cells }) => heading === 'unit' && cells.length > 0);
  castPack(cast, unit, isList);

  const isNamed =
    cast.description !== undefined ||
    (cast.code !== undefined && columns.every(({ heading }) => heading));
  const isOpen = prices.areRivals || (!cast.total && leavesBasisOpen(cast));
  const sure = isNamed && cast.price !== undefined && !isOpen;
  if (!sure) guessMissing(cast, columns);
  // An offer would be confirmed unread, and here either answer gives believable prices.
  if (isOpen) cast.price = undefined;
  return { cast, sure };
}

function sameHeaders(a: readonly string[], b: readonly string[]): boolean {
  return a.length === b.length && a.every((header, at) => fold(header) === fold(b[at] ?? ''));
}

/** Gives each column its role: as a person chose for these headers, or by its heading and cells. */
export function takeColumns(
  { headers, rows }: Section,
  kind: DocumentKind,
  choices: readonly ColumnChoice[],
): Reading['columns'] {
  const products = rows
    .map(({ cells }) => cells)
    .filter((cells) => cells.filter(Boolean).length > 1 && cells.some(isFigure));
  const samples = products
    .slice(0, SAMPLE_ROWS)
    .map((cells) => headers.map((_, at) => cells[at] ?? ''));
  const chosen = choices.find((choice) => sameHeaders(choice.headers, headers));
  if (chosen) {
    return {
      headers,
      roles: headers.map((_, at) => chosen.roles[at] ?? null),
      samples,
      sure: true,
    };
  }

  const columns = headers.map((header, at): Column => {
    const cells = products.map((row) => row[at] ?? '').filter(Boolean);
    const step = Math.ceil(cells.length / ROWS_LOOKED_AT);
    return { header, heading: headingOf(header), cells: cells.filter((_, n) => n % step === 0) };
  });
  const { cast, sure } = guessRoles(columns, kind);
  const parts = Object.entries(cast) as [ColumnRole, Column | undefined][];
  const roles = columns.map((column) => parts.find(([, taken]) => taken === column)?.[0] ?? null);
  return { headers, roles, samples, sure };
}
