import { isAmbiguous, type DecimalMark } from '@brunoise/core/numbers/typed';
import { LIKE_A_FORMULA } from '@brunoise/core/recipeSheets/formulas';
import Papa from 'papaparse';
import type { Download } from '../http/handlers';

export type Cell = string | number | null | { decimal: string | null };

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

/** A decimal that reads one way: 1.125 could be taken for a thousand and more, 1.1250 cannot. */
export function spellDecimal(decimal: string, mark: DecimalMark): string {
  return decimal.replace('.', mark) + (decimal.at(-4) === '.' && isAmbiguous(decimal) ? '0' : '');
}

function spell(cell: Cell, mark: DecimalMark): string {
  if (cell === null || typeof cell === 'string') return cell ?? '';
  return spellDecimal(typeof cell === 'number' ? String(cell) : (cell.decimal ?? ''), mark);
}

/** A CSV file. Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
export function writeCsv(
  name: string,
  rows: readonly (readonly Cell[])[],
  mark: DecimalMark = '.',
): Download {
  const text = Papa.unparse(
    rows.map((row) => row.map((cell) => spell(cell, mark))),
    { delimiter: mark === ',' ? ';' : ',', escapeFormulae: LIKE_A_FORMULA },
  );
  return {
    name,
    contentType: 'text/csv; charset=utf-8',
    bytes: Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`),
  };
}
