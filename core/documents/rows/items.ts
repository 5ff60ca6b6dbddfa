import { splitFigure } from '../figures/amounts';
import { rowText, type Row } from '../documentText';
import type { Size } from '../packs/pack';
import { COLUMN_ROLES, type ColumnRole } from '../reading';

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

export const FIGURES = ['quantity', 'weight', 'price', 'item_price', 'total'] as const;
const BLANK = Object.fromEntries(COLUMN_ROLES.map((role) => [role, ''])) as Cells;

export function byRole(cells: readonly string[], roles: readonly (ColumnRole | null)[]): Cells {
  const taken = { ...BLANK };
  roles.forEach((role, at) => {
    if (role) taken[role] = rowText([taken[role], cells[at] ?? '']);
  });
  return taken;
}

export function toItem({ cells, confidence }: Row, roles: readonly (ColumnRole | null)[]): Item {
  const scores = confidence && roles.flatMap((role, at) => (role ? [[role, confidence[at]]] : []));
  const taken = byRole(cells, roles);
  // Some accounting packages have no column for codes, and write "[B-12] Butter".
  const [, code, description] =
    (taken.code ? null : /^\[(\S{2,30})\] (.+)/.exec(taken.description)) ?? [];
  return {
    cells: code && description ? { ...taken, code, description } : taken,
    text: rowText(cells),
    confidence: scores ? Object.fromEntries(scores) : null,
    overflow: cells.slice(roles.length),
    discountRow: null,
    categoryMeasure: null,
  };
}

export const has = ({ cells }: Item, role: ColumnRole): boolean =>
  splitFigure(cells[role]) !== null;
export const isPriced = (item: Item): boolean => has(item, 'price') || has(item, 'item_price');
export const isCoded = ({ cells }: Item): boolean =>
  /^\S{0,20}\d\S{0,20}(?: \S{1,8})?$/.test(cells.code);
