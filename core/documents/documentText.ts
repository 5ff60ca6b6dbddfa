/** A row of a table, with a cell for each column. */
export interface Row {
  cells: string[];
  /** On a page, the neighbour that a row without figures is set closest to, or runs on from. */
  joins?: 'above' | 'below';
  /** On a photo, how surely each cell was recognised, from 0 to 1. */
  confidence?: number[];
}

/** Rows under one header. A table without a header has blank ones. */
export interface Section {
  headers: string[];
  rows: Row[];
}

/** What every reader makes of its files. */
export interface DocumentText {
  format: 'csv' | 'xlsx' | 'pages';
  /** The text before the table, a row of phrases to each line. */
  preamble: string[][];
  /** Each phrase of the preamble joined to the one beneath it, for labels set above their values. */
  captions: string[];
  sections: Section[];
}

export function rowText(cells: readonly string[]): string {
  return cells.filter(Boolean).join(' ');
}

const LONGEST_CELL = 400;

/** Cuts a text short, leaving no half of a character behind. */
export function clip(text: string, longest: number): string {
  return text.length > longest ? text.slice(0, longest).replace(/\p{Cs}/gu, '') : text;
}

/** One line of text, without invisible characters or wide forms of digits and letters. */
export function tidy(cell: string): string {
  const text = clip(cell, LONGEST_CELL);
  if (!/[^!-~ à-ÿ€£]| {2}/.test(text)) return text.trim();
  return text
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
