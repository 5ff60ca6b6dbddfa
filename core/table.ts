export interface TableRow {
  /** As a spreadsheet shows it: from 1, with blank rows counted. */
  number: number;
  /** Trimmed, and without the blank cells at the row's end. */
  cells: string[];
}

/** Blank rows are left out. Where no row scores as a header, all of them are in `rows`. */
export interface Table {
  /** A workbook's numbers are written with a point, which says nothing about its typed texts. */
  format: 'csv' | 'xlsx';
  preamble: TableRow[];
  header: TableRow | null;
  rows: TableRow[];
}
