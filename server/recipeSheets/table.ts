import { invalid, tooLarge } from '@brunoise/core/contract/errors';
import { hasRequiredColumns, headerScore } from '@brunoise/core/recipeSheets/columns';
import type { Table } from '@brunoise/core/table';
import { checkTables, readTables } from '../tables/readTable';
import { compareTables } from '../tables/table';

/** A row per line: twenty thousand recipes of ten lines. */
const MOST_ROWS = 200_000;
const MOST_CELLS = 25 * MOST_ROWS;

/** The one table of a file that holds recipes. */
export async function readRecipeTable(bytes: Buffer): Promise<Table> {
  const tables = await readTables(bytes, headerScore, MOST_ROWS);
  const filled = tables.filter(
    ({ header, rows }) => rows.length > 0 && hasRequiredColumns(header?.cells ?? []),
  );
  if (filled.length > 1) {
    throw invalid(
      `This workbook has recipes on ${filled.length} sheets. Copy them onto one sheet, one below the other.`,
    );
  }
  const table =
    filled[0] ?? tables.reduce((a, b) => (compareTables(a, b, headerScore) > 0 ? b : a));
  checkTables([table], MOST_ROWS);
  if (table.rows.reduce((count, { cells }) => count + cells.length, 0) > MOST_CELLS) {
    throw tooLarge("This sheet is too large. Remove the columns you don't need, or split it up.");
  }
  return table;
}
