import type { DocumentText } from '@brunoise/core/documents/documentText';
import { scoreHeader } from '@brunoise/core/documents/columns/headings';
import { splitSheet } from '@brunoise/core/documents/columns/sections';
import { LIMITS } from '@brunoise/core/limits';
import type { Table } from '@brunoise/core/table';
import { checkTables, readTables } from '../tables/readTable';

/** CSV files and workbooks. Every sheet with a header counts, as lists often have one a category. */
export async function readSheets(files: Buffer[]): Promise<DocumentText> {
  const tables: Table[] = [];
  for (const bytes of files) {
    const sheets = await readTables(bytes, scoreHeader, LIMITS.priceListRows);
    const headed = sheets.filter(({ header }) => header);
    tables.push(...(headed.length > 0 ? headed : sheets));
    checkTables(tables, LIMITS.priceListRows);
  }
  const sheets = tables.map(({ preamble, header, rows }) =>
    splitSheet({
      preamble: preamble.map(({ cells }) => cells),
      header: header?.cells ?? null,
      rows: rows.map(({ cells }) => cells),
    }),
  );
  return {
    format: tables.some(({ format }) => format === 'xlsx') ? 'xlsx' : 'csv',
    preamble: sheets.flatMap(({ preamble }) => preamble),
    captions: [],
    sections: sheets.flatMap(({ sections }) => sections),
  };
}
