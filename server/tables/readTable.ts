import { invalid } from '@brunoise/core/contract/errors';
import type { Table } from '@brunoise/core/table';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { MOST_COLUMNS, tooManyColumns, tooManyRows, type HeaderScore } from './table';

const ZIP = '504b0304';
/** The container of an old .xls, and of an .xlsx with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** Every sheet of a workbook that holds something, in its order, or the one table of a CSV. */
export async function readTables(
  bytes: Buffer,
  score: HeaderScore,
  mostRows: number,
): Promise<Table[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) {
    throw invalid(
      'This is an old Excel file (.xls), or one with a password. Save it as a plain .xlsx or CSV.',
    );
  }
  const sheets =
    signature === ZIP ? await readWorkbook(bytes, score) : [readCsv(bytes, score, mostRows)];
  const tables = sheets.filter(({ header, rows }) => header || rows.length > 0);
  if (tables.length === 0) throw invalid('This file is empty.');
  return tables;
}

/** Refuses tables that together are past the limits. */
export function checkTables(tables: Table[], mostRows: number): void {
  const rows = tables.flatMap((table) => table.rows);
  if (rows.length > mostRows) throw tooManyRows(mostRows);
  const headers = tables.flatMap(({ header }) => header ?? []);
  if (rows.concat(headers).some(({ cells }) => cells.length > MOST_COLUMNS)) throw tooManyColumns();
}
