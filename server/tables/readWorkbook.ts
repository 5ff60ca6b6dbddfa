import { invalid, Refusal, tooLarge } from '@brunoise/core/contract/errors';
import { MEGABYTE } from '@brunoise/core/limits';
import { isAmbiguous } from '@brunoise/core/numbers/typed';
import type { Table } from '@brunoise/core/table';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import {
  MOST_COLUMNS,
  SHEET_ROWS,
  tooManyColumns,
  toRow,
  toTable,
  type HeaderScore,
} from './table';

const MOST_UNPACKED_BYTES = 120 * MEGABYTE;
const MOST_CELLS = 10_000_000;
const PLACED = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br\s*=\s*["']([A-Z]*)([^"'<>]*)[^<>]*>/g;

const plainDigits = new Intl.NumberFormat('en', {
  useGrouping: false,
  // A double holds 15 digits, of which a formula's rounding spoils the last.
  maximumSignificantDigits: 14,
});

function tooBig(): Refusal {
  return tooLarge('This workbook is too large to read. Save the sheet you need as CSV.');
}

/** The cells from A1 to the furthest filled one, for each of which the reader takes memory. */
function areaOf(xml: string): number {
  let [width, height] = [0, 0];
  for (const [tag, letters = '', digits] of xml.matchAll(PLACED)) {
    if (!(Number(digits) <= SHEET_ROWS)) throw tooBig();
    if (!letters || tag.endsWith('/>')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    if (column > MOST_COLUMNS) throw tooManyColumns();
    width = Math.max(width, column);
    height = Math.max(height, Number(digits));
  }
  return width * height;
}

/** fflate, which the reader uses too, unpacks no more than the sizes that the archive declares. */
function unpack(bytes: Buffer): [name: string, xml: string][] {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked > MOST_UNPACKED_BYTES) throw tooBig();
      return /\.(?:xml|rels)$/.test(name);
    },
  });
  const texts = Object.entries(parts).map(([name, part]): [string, string] => [
    name,
    strFromU8(part),
  ]);
  if (texts.reduce((cells, [, xml]) => cells + areaOf(xml), 0) > MOST_CELLS) throw tooBig();
  return texts;
}

/** The reader takes a failed formula for a blank cell, so its `#DIV/0!` is passed off as text. */
function showingErrors(parts: [name: string, xml: string][]): Blob {
  const edited = parts.map(([name, xml]) => [name, strToU8(xml.replaceAll(' t="e"', ' t="str"'))]);
  return new Blob([zipSync(Object.fromEntries(edited), { level: 0 })]);
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value !== 'number') return String(value ?? '').replaceAll('\0', '');
  if (Number.isSafeInteger(value)) return String(value);
  const digits = plainDigits.format(value);
  // 1.1250 cannot be taken for a thousand and more, as 1.125 can.
  return isAmbiguous(digits) ? `${digits}0` : digits;
}

export async function readWorkbook(bytes: Buffer, score: HeaderScore): Promise<Table[]> {
  let sheets;
  try {
    sheets = await readXlsx(showingErrors(unpack(bytes)));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('This workbook is damaged. Save it again as .xlsx or CSV.');
  }
  return sheets.map(({ data }) => {
    const rows = data.flatMap((values, index) => toRow(values.map(cellText), index + 1) ?? []);
    return toTable('xlsx', rows, score);
  });
}
