import { invalid } from '@brunoise/core/contract/errors';
import type { Table, TableRow } from '@brunoise/core/table';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {
  compareTables,
  HEADER_DEPTH,
  SHEET_ROWS,
  tooManyRows,
  toRow,
  toTable,
  type HeaderScore,
} from './table';

/** The comma comes last, so that a tie is not won by decimal commas. */
const DELIMITERS = ['\t', ';', '|', ','];
const OPENING_CHARACTERS = 200_000;

/** papaparse's own guess goes wrong under a long preamble, so each delimiter seeks the header. */
function chooseDelimiter(text: string, score: HeaderScore): string | undefined {
  const opening = text.slice(0, OPENING_CHARACTERS);
  const trials = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(opening, { delimiter, newline: '\n' });
    const rows = data.flatMap((cells, index) => toRow(cells, index + 1) ?? []);
    return { delimiter, table: toTable('csv', rows, score) };
  });
  return trials.sort((a, b) => compareTables(a.table, b.table, score))[0]?.delimiter;
}

export function readCsv(bytes: Buffer, score: HeaderScore, mostRows: number): Table {
  const decoded = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8');
  if (decoded.includes('\0')) {
    throw invalid('This file holds no readable table. Save it again as CSV or .xlsx.');
  }
  const text = decoded.replace(/\r\n?/g, '\n');
  const rows: TableRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text, score),
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // A stray quote swallows the cells and rows after it.
      if (errors.length > 0) {
        throw invalid(`Row ${number} has a stray quotation mark ("). Remove it and try again.`);
      }
      const row = toRow(data, number);
      if (row) rows.push(row);
      if (rows.length > mostRows + HEADER_DEPTH || number > SHEET_ROWS + 1) {
        throw tooManyRows(mostRows);
      }
    },
  });
  return toTable('csv', rows, score);
}
