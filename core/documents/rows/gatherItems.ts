import { findPricedMeasure, readBasis } from '../packs/basis';
import { rowText, type Row } from '../documentText';
import { FIGURES, has, isCoded, isPriced, toItem, type Item } from './items';
import type { Size } from '../packs/pack';
import { COLUMN_ROLES, type ColumnRole } from '../reading';
import { namedExclusion } from './labels';
import { kindInSheet, kindOnPage, type RowKind } from './kinds';

const MOST_WRAPPED_ROWS = 4;

/** Adds a further row of the same product. Texts run on; any other cell only fills a blank. */
function join(first: Item, second: Item): Item {
  const cells = { ...first.cells };
  const confidence = first.confidence && { ...first.confidence };
  for (const role of COLUMN_ROLES) {
    const runsOn = role === 'description' || role === 'pack';
    if (!second.cells[role] || (cells[role] && !runsOn)) continue;
    cells[role] = rowText([cells[role], second.cells[role]]);
    if (confidence) {
      confidence[role] = Math.min(confidence[role] ?? 1, second.confidence?.[role] ?? 1);
    }
  }
  return { ...first, cells, confidence, text: rowText([first.text, second.text]) };
}

/** Whether a row holds the figures that the product above it still lacks. */
function completes(above: Item, item: Item): boolean {
  const { code, description } = item.cells;
  return (
    (isPriced(item) ||
      has(item, 'total') ||
      (has(item, 'quantity') && item.text === item.cells.quantity)) &&
    FIGURES.every((role) => !has(item, role) || !above.cells[role]) &&
    !(description && (code || isPriced(above) || has(above, 'total'))) &&
    !namedExclusion(description)
  );
}

/** Whether a row has nothing but more of a name, code or pack, and is no note such as "Lot: 12". */
function mayWrap(item: Item): boolean {
  return FIGURES.every((role) => !item.cells[role]) && !item.text.includes(':');
}

/** Whether a row holds the code of the product above it, and at most the tail of its name. */
function addsCode(above: Item, item: Item): boolean {
  return !above.cells.code && isCoded(item) && !/^\p{Lu}/u.test(item.cells.description);
}

/** Sorts a table's rows into its products and the text between and after them. */
export function gatherItems(
  rows: readonly Row[],
  roles: readonly (ColumnRole | null)[],
  onPage: boolean,
): { items: Item[]; notes: string[] } {
  const products: Item[][] = [];
  const notes: string[] = [];
  let categoryMeasure: Size | null = null;
  let afterSum = false;
  /** The rows of the product that is being read, and those that open one whose figures are to come. */
  let [current, opening]: [Item[], Item[]] = [[], []];

  for (const row of rows) {
    const item: Item = { ...toItem(row, roles), categoryMeasure };
    const kind: RowKind = onPage
      ? kindOnPage(item, roles.includes('total'), afterSum)
      : kindInSheet(item);
    const isPart = onPage && (kind === 'product' || kind === 'text');
    const [above, opened] = [current, opening].map((parts) =>
      isPart && parts.length > 0 && parts.length <= MOST_WRAPPED_ROWS ? parts.reduce(join) : null,
    );
    const wraps = isPart && mayWrap(item);
    const isNew = isCoded(item) && item.cells.description !== '';

    if (kind === 'discount' && current[0]) current[0].discountRow = item;
    else if (
      above &&
      (completes(above, item) ||
        (wraps && (addsCode(above, item) || (row.joins === 'above' && !isNew))))
    ) {
      current.push(item);
    } else if (kind === 'product' || (opened && completes(opened, item))) {
      current = opened && !(opened.cells.code && item.cells.code) ? [opened, item] : [item];
      products.push(current);
      [opening, afterSum] = [[], false];
    } else if (wraps && (isNew || row.joins === 'below' || (opened && row.joins))) {
      [current, opening] = [[], isNew ? [item] : [...opening, item]];
    } else {
      notes.push(item.text);
      // A bare "per kg" is the tail of one product, and no heading over the next ones.
      if (kind === 'text' && readBasis(item.text)?.kind !== 'measure')
        categoryMeasure = findPricedMeasure(item.text);
      afterSum ||= kind === 'sum';
      [current, opening] = [[], []];
    }
  }
  return { items: products.map((parts) => parts.reduce(join)), notes };
}
