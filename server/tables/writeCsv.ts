import { isAmbiguous, type DecimalMark } from '@brunoise/core/numbers/typed';
import { LIKE_A_FORMULA } from '@brunoise/core/recipeSheets/formulas';
import Papa from 'papaparse';
import type { Download } from '../http/handlers';

export type Cell = string | number | boolean | null | { decimal: string | null };

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

/** A decimal that reads one way: 1.125 could be taken for a thousand and more, 1.1250 cannot. */
export function spellDecimal(decimal: string, mark: DecimalMark): string {
  return decimal.replace('.', mark) + (decimal.at(-4) === '.' && isAmbiguous(decimal) ? '0' : '');
}

function spell(cell: Cell, mark: DecimalMark): string | null {
  if (cell === null || typeof cell === 'string') return cell;
  if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
  return spellDecimal(typeof cell === 'number' ? String(cell) : (cell.decimal ?? ''), mark);
}

type Rows = readonly (readonly Cell[])[];

/** Rows as CSV. Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
export function csvText(rows: Rows, mark: DecimalMark): string {
  return Papa.unparse(
    rows.map((row) => row.map((cell) => spell(cell, mark))),
    { delimiter: mark === ',' ? ';' : ',', escapeFormulae: LIKE_A_FORMULA },
  );
}

/** A file from pieces of `csvText`, so that a long one can be written with pauses. */
export function csvFile(name: string, pieces: readonly string[]): Download {
  return {
    name,
    contentType: 'text/csv; charset=utf-8',
    bytes: Buffer.from(`${BYTE_ORDER_MARK}${pieces.join('\r\n')}\r\n`),
  };
}
