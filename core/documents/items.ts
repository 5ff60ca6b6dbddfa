import { splitFigure } from './amounts';
import { findPricedMeasure } from './basis';
import { rowText, type Row } from './documentText';
import type { Size } from './pack';
import { COLUMN_ROLES, type ColumnRole } from './reading';
import { isDiscountLabel, isSumLabel, mentionsSum, namedExclusion } from './rowKinds';

/** A text for each role, blank where there is none. */
export type Cells = Record<ColumnRole, string>;

/** One product, gathered from the rows that it is printed on. */
export interface Item {
  cells: Cells;
  text: string;
  /** How surely each cell was recognised. Null unless it was photographed. */
  confidence: Partial<Record<ColumnRole, number>> | null;
  /** The cells that stand past the last header. */
  overflow: string[];
  /** A discount that is printed on a row of its own, under the product. */
  discountRow: Item | null;
  /** The measure that the heading of its category prices by: "Fish, per kg". */
  categoryMeasure: Size | null;
}

type RowKind = 'product' | 'discount' | 'sum' | 'text';

const FIGURES = ['quantity', 'weight', 'price', 'item_price', 'total'] as const;
const MOST_WRAPPED_ROWS = 3;
const BLANK = Object.fromEntries(COLUMN_ROLES.map((role) => [role, ''])) as Cells;

export function byRole(cells: readonly string[], roles: readonly (ColumnRole | null)[]): Cells {
  const taken = { ...BLANK };
  roles.forEach((role, at) => {
    if (role) taken[role] = rowText([taken[role], cells[at] ?? '']);
  });
  return taken;
}

function toItem({ cells, confidence }: Row, roles: readonly (ColumnRole | null)[]): Item {
  const scores = confidence && roles.flatMap((role, at) => (role ? [[role, confidence[at]]] : []));
  return {
    cells: byRole(cells, roles),
    text: rowText(cells),
    confidence: scores ? Object.fromEntries(scores) : null,
    overflow: cells.slice(roles.length),
    discountRow: null,
    categoryMeasure: null,
  };
}

const has = ({ cells }: Item, role: ColumnRole): boolean => splitFigure(cells[role]) !== null;
const isPriced = (item: Item): boolean => has(item, 'price') || has(item, 'item_price');
const isCoded = ({ cells }: Item): boolean => /^\S{0,20}\d\S{0,20}(?: \S{1,8})?$/.test(cells.code);

function kindInSheet(item: Item): RowKind {
  const { code, description, price, pack, pack_size, order_unit } = item.cells;
  if (isSumLabel(code + description)) return 'sum';
  if (!code && !description) return 'text';
  if (!code && isDiscountLabel(description) && /%|-/.test(item.text)) return 'discount';
  const details = [code && description, price, pack, pack_size, order_unit];
  return isPriced(item) || has(item, 'total') || details.some(Boolean) ? 'product' : 'text';
}

/** On a page, notes and other tables run through the columns too. */
function kindOnPage(item: Item, hasTotals: boolean, afterSum: boolean): RowKind {
  const { code, description, price, total } = item.cells;
  const figures = FIGURES.filter((role) => has(item, role)).length;
  const evidence = figures + Number(isCoded(item));
  if (
    isSumLabel(item.text) ||
    (hasTotals && evidence < 3 && mentionsSum(item.text) && !isCoded(item))
  )
    return 'sum';
  if (!isCoded(item) && isDiscountLabel(item.text)) {
    return !afterSum && (has(item, 'total') || item.text.includes('%')) ? 'discount' : 'text';
  }
  if (!isCoded(item) && !/\p{L}{2}/u.test(code + description)) return 'text';
  if (!hasTotals) {
    return isPriced(item) || (isCoded(item) && description && price) ? 'product' : 'text';
  }
  // Words where the figures belong head some other table.
  const worded = FIGURES.filter((role) => /^\D{4,}$/.test(item.cells[role]));
  if (worded.length > 1 && evidence === 0) return 'sum';
  if (has(item, 'total') && namedExclusion(description)) return 'product';
  if (afterSum)
    return evidence >= 3 && isPriced(item) && !mentionsSum(code + description) ? 'product' : 'text';
  const isMisread =
    item.confidence !== null &&
    isCoded(item) &&
    (/\d/.test(price + total) || item.cells.pack !== '');
  return isMisread ||
    (description && has(item, 'total')) ||
    (evidence >= 2 && (description || isPriced(item)))
    ? 'product'
    : 'text';
}

/** Adds a further row of the same product. Texts run on; any other cell only fills a blank. */
function join(first: Item, second: Item): Item {
  const cells = { ...first.cells };
  const confidence = first.confidence && { ...first.confidence };
  for (const role of COLUMN_ROLES) {
    const runsOn = role === 'description' || role === 'pack';
    if (!second.cells[role] || (cells[role] && !runsOn)) continue;
    cells[role] = rowText([cells[role], second.cells[role]]);
    if (confidence)
      confidence[role] = Math.min(confidence[role] ?? 1, second.confidence?.[role] ?? 1);
  }
  return { ...first, cells, confidence, text: rowText([first.text, second.text]) };
}

/** Whether a row holds the figures that the product above it still lacks. */
function completes(above: Item, item: Item): boolean {
  const figures = FIGURES.filter((role) => has(item, role));
  return (
    (isPriced(item) || has(item, 'total')) &&
    figures.every((role) => !above.cells[role]) &&
    !(item.cells.code && item.cells.description) &&
    !namedExclusion(item.cells.description)
  );
}

/** Whether a row has nothing but more of a name, code or pack, and is no note such as "Lot: 12". */
function mayWrap(item: Item): boolean {
  return FIGURES.every((role) => !item.cells[role]) && !item.text.includes(':');
}

/** Whether a row holds the code of the product above it, and at most the tail of its name. */
function addsCode(above: Item, item: Item): boolean {
  return (
    !above.cells.code && isCoded(item) && mayWrap(item) && !/^\p{Lu}/u.test(item.cells.description)
  );
}

/** Sorts a table's rows into its products and the text between and after them. */
export function gatherItems(
  rows: readonly Row[],
  roles: readonly (ColumnRole | null)[],
  onPage: boolean,
): { items: Item[]; notes: string[] } {
  const items: Item[] = [];
  const notes: string[] = [];
  let categoryMeasure: Size | null = null;
  let afterSum = false;
  /** The rows that have been joined to the last product; Infinity once any other has come. */
  let wrapped = Infinity;
  /** Text that opens a product whose figures are still to come. */
  let opening: Item | null = null;

  for (const row of rows) {
    const item: Item = { ...toItem(row, roles), categoryMeasure };
    const kind: RowKind = onPage
      ? kindOnPage(item, roles.includes('total'), afterSum)
      : kindInSheet(item);
    const last = wrapped < MOST_WRAPPED_ROWS ? items.at(-1) : undefined;
    const isPart = onPage && (kind === 'product' || kind === 'text');
    const opened: Item | null = opening;
    opening = null;

    if (kind === 'discount' && last) last.discountRow = item;
    else if (
      isPart &&
      opened &&
      (kind === 'product' ? !(opened.cells.code && item.cells.code) : completes(opened, item))
    ) {
      items.push(join(opened, item));
      [wrapped, afterSum] = [0, false];
    } else if (
      isPart &&
      last &&
      (completes(last, item) || (wrapped === 0 && addsCode(last, item)))
    ) {
      items[items.length - 1] = join(last, item);
    } else if (kind === 'product') {
      items.push(item);
      [wrapped, afterSum] = [0, false];
    } else if (
      isPart &&
      mayWrap(item) &&
      (opened ||
        row.joins === 'below' ||
        (isCoded(item) && item.cells.description && (!last || last.cells.code)))
    ) {
      opening = opened && !isCoded(item) ? join(opened, item) : item;
      wrapped = Infinity;
    } else if (isPart && last && row.joins === 'above' && mayWrap(item)) {
      items[items.length - 1] = join(last, item);
      wrapped += 1;
    } else {
      notes.push(item.text);
      if (kind === 'text') categoryMeasure = findPricedMeasure(item.text);
      afterSum ||= kind === 'sum';
      wrapped = Infinity;
    }
  }
  return { items, notes };
}
