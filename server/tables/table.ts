import { tooLarge, type Refusal } from '@brunoise/core/contract/errors';
import type { Table, TableRow } from '@brunoise/core/table';

/** How much a row looks like the header: 0 for not at all. */
export type HeaderScore = (cells: string[]) => number;

/** How far down a header is looked for. */
export const HEADER_DEPTH = 100;
export const MOST_COLUMNS = 250;
/** The rows of a spreadsheet, filled or not. */
export const SHEET_ROWS = 2 ** 20;

export function tooManyRows(mostRows: number): Refusal {
  const most = mostRows.toLocaleString('en');
  return tooLarge(`This file has more than ${most} rows. Split it into smaller files.`);
}

export function tooManyColumns(): Refusal {
  return tooLarge(`This file has more than ${MOST_COLUMNS} columns. Remove those you don't need.`);
}

/** Null for a blank row. */
export function toRow(texts: string[], number: number): TableRow | null {
  const width = texts.findLastIndex((text) => text.trim() !== '') + 1;
  const cells = texts.slice(0, width).map((text) => text.trim());
  return width > 0 ? { number, cells } : null;
}

/** Splits rows at the first of those that score best. */
export function toTable(format: Table['format'], rows: TableRow[], score: HeaderScore): Table {
  const scores = rows
    .slice(0, HEADER_DEPTH)
    .map(({ cells }) => score(cells.slice(0, MOST_COLUMNS)));
  const best = Math.max(0, ...scores);
  const at = best > 0 ? scores.indexOf(best) : -1;
  return {
    format,
    preamble: rows.slice(0, Math.max(at, 0)),
    header: rows[at] ?? null,
    rows: rows.slice(at + 1),
  };
}

/** Ranks by the header, and without one by how many rows have the same few columns. */
export function compareTables(a: Table, b: Table, score: HeaderScore): number {
  const headed = ({ header }: Table): number => (header ? score(header.cells) : 0);
  return headed(b) - headed(a) || regularity(b) - regularity(a);
}

function regularity({ rows }: Table): number {
  const widths = rows.slice(0, HEADER_DEPTH).map(({ cells }) => cells.length);
  const borders = (width: number): number =>
    widths.filter((other) => other === width).length * (width - 1);
  return Math.max(0, ...widths.map(borders));
}
