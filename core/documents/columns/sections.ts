import { splitFigure } from '../figures/amounts';
import { rowText, type Row, type Section } from '../documentText';
import { findPricedMeasure } from '../packs/basis';
import { headingOf, isFullHeader } from './headings';
import { isCasePrice, isItemPrice, isUnitPrice } from './prices';
import { headingExcludesVat, headingIncludesVat } from '../figures/vat';

/** A sheet's rows, split at its header where one is known. */
export interface Sheet {
  preamble: string[][];
  header: string[] | null;
  rows: string[][];
}

const hasFigure = (cells: string[]): boolean => cells.some((cell) => splitFigure(cell) !== null);
const filled = (cells: string[]): number => cells.filter(Boolean).length;
const widest = (rows: string[][]): number =>
  rows.reduce((most, { length }) => Math.max(most, length), 0);

/** Where no heading is known, the table starts at the first full row with a figure. */
function findTable(rows: string[][]): Sheet {
  const counts = rows.filter(hasFigure).map(filled);
  const usual = counts.sort((a, b) => a - b)[Math.floor(counts.length / 2)] ?? 0;
  const isFull = (cells: string[]): boolean => filled(cells) >= Math.max(2, usual * 0.6);
  const start = rows.findIndex((cells) => isFull(cells) && hasFigure(cells));
  if (start < 0) return { preamble: rows, header: null, rows: [] };
  const above = rows[start - 1];
  const header = above && isFull(above) ? above : null;
  return { preamble: rows.slice(0, header ? start - 1 : start), header, rows: rows.slice(start) };
}

const QUALIFIERS = [
  findPricedMeasure,
  isCasePrice,
  isItemPrice,
  isUnitPrice,
  headingIncludesVat,
  headingExcludesVat,
];

/** Whether a row finishes the header above it, as "per kg" does under "Price". */
function finishesHeader(headers: string[], cells: string[]): boolean {
  const namesGoods = (at: number): boolean =>
    /^(?:description|article)$/.test(headingOf(headers[at] ?? '') ?? '');
  return (
    !hasFigure(cells) &&
    !isFullHeader(cells) &&
    cells.every((cell, at) => !cell || !namesGoods(at) || headingOf(cell)) &&
    cells.some(
      (cell, at) =>
        at > 0 && (headingOf(cell) === 'price' || QUALIFIERS.some((test) => test(cell))),
    )
  );
}

/** A list that is set in two halves, side by side, repeats its headers. Each half is a table. */
export function splitHalves(section: Section): Section[] {
  const { headers, rows } = section;
  const second = headers.findLastIndex((header) => header === headers.find(Boolean));
  const [left, right] = [headers.slice(0, second), headers.slice(second)];
  if (rowText(left) !== rowText(right) || !isFullHeader(left)) return [section];
  return [[0, second], [second]].map((range) => ({
    headers: headers.slice(...range),
    rows: rows
      .map(({ cells, confidence }) => ({
        cells: cells.slice(...range),
        confidence: confidence?.slice(...range),
      }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
}

/** A sheet's tables. Each further header starts one, since its columns may differ. */
export function splitSheet(sheet: Sheet): { preamble: string[][]; sections: Section[] } {
  const { preamble, header, rows } = sheet.header ? sheet : findTable(sheet.rows);
  const width = header && isFullHeader(header) ? header.length : widest([header ?? [], ...rows]);
  let section = {
    headers: Array.from({ length: width }, (_, at) => header?.[at] ?? ''),
    rows: [] as Row[],
  };
  const sections = [section];
  for (const cells of rows) {
    const { headers } = section;
    if (section.rows.length === 0 && finishesHeader(headers, cells)) {
      // A heading that is merged across columns stands in the first of them only.
      const over = (at: number): string => headers.slice(0, at + 1).findLast(Boolean) ?? '';
      section.headers = Array.from({ length: widest([headers, cells]) }, (_, at) =>
        cells[at] ? `${over(at)} ${cells[at]}`.trim() : (headers[at] ?? ''),
      );
    } else if (!hasFigure(cells) && isFullHeader(cells)) {
      section = { headers: cells, rows: [] };
      sections.push(section);
    } else section.rows.push({ cells });
  }
  return { preamble, sections };
}
