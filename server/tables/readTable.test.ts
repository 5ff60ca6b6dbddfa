import { randomBytes } from 'node:crypto';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { checkTables, readTables } from './readTable';

const score = (cells) => cells.filter((cell) => ['name', 'price'].includes(cell)).length;
async function read(content) {
  const tables = await readTables(Buffer.from(content), score, 1000);
  checkTables(tables, 1000);
  return tables.at(-1);
}
const workbook = (...sheets) =>
  writeXlsx(
    sheets.map((data, index) => ({ data, sheet: `Sheet ${index}`, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();

describe('a CSV', () => {
  it.each([',', ';', '\t', '|'])('finds its header under a preamble, with %j', async (mark) => {
    const preamble = 'Prices, in euro, from Monday, 4 January\r\n'.repeat(11);
    const table = await read(`${preamble}\r\nname${mark}price\r\n\r\n"Leek\nwhite"${mark}"1,50"\n`);
    expect(table.preamble).toHaveLength(11);
    expect(table.header).toEqual({ number: 13, cells: ['name', 'price'] });
    expect(table.rows).toEqual([{ number: 15, cells: ['Leek\nwhite', '1,50'] }]);
  });

  it('is split sensibly where no header is known', async () => {
    const table = await read('Leek;1,50\nKale;2,25');
    expect(table.header).toBeNull();
    expect(table.rows[1].cells).toEqual(['Kale', '2,25']);
  });

  it.each(['utf8', 'utf16', 'windows-1252'])('is read in %s', async (encoding) => {
    const bytes = iconv.encode('name;price\nCrème fraîche épaisse;€ 5,19', encoding);
    expect((await read(bytes)).rows[0].cells).toEqual(['Crème fraîche épaisse', '€ 5,19']);
  });

  it('may have as many rows as are allowed and no more', async () => {
    const text = `name,price\n${'a,1\n'.repeat(1000)}`;
    expect((await read(text)).rows).toHaveLength(1000);
    await expect(read(`${text}a,1`)).rejects.toThrow('more than 1,000 rows');
  });

  it('is refused where a quote would swallow rows, or where it is blank', async () => {
    await expect(read('name,price\n"Leek,1\nKale,2')).rejects.toThrow('Row 2 has a stray');
    await expect(read(' \n\n')).rejects.toThrow('empty');
  });
});

describe('a workbook', () => {
  it('gives values that read one way', async () => {
    const values = [1.125, 0.1 + 0.2, 1125, 1e-7, 8717438100418, new Date('2027-02-01'), '007'];
    const table = await read(await workbook([['Terms']], [[], ['name', 'price'], values]));
    expect(table.rows).toEqual([
      {
        number: 3,
        cells: ['1.1250', '0.3', '1125', '0.0000001', '8717438100418', '2027-02-01', '007'],
      },
    ]);
  });

  it('shows a failed formula', async () => {
    const cells = '<c r="A1" t="e"><f>1/0</f><v>#DIV/0!</v></c>';
    const sheet = strToU8(
      `<worksheet><sheetData><row r="1">${cells}</row></sheetData></worksheet>`,
    );
    const parts = { ...unzipSync(await workbook([[1]])), 'xl/worksheets/sheet1.xml': sheet };
    expect((await read(zipSync(parts))).rows[0].cells).toEqual(['#DIV/0!']);
  });

  it('is refused with the cause when it is old, damaged or huge', async () => {
    const bytes = await workbook([['name', 'price']]);
    const withSheet = (xml) => zipSync({ ...unzipSync(bytes), 'xl/worksheets/sheet1.xml': xml });
    const farCell = strToU8('<row r="999999"><c r="HZ999999"><v>1</v></c></row>');
    const swollen = Buffer.from(zipSync({ 'sheet.xml': randomBytes(200_000) }));
    swollen.writeUInt32LE(2 ** 27, swollen.indexOf('PK\x01\x02') + 24);

    await expect(read(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).rejects.toThrow('old Excel file');
    await expect(read(bytes.subarray(0, 900))).rejects.toThrow('damaged');
    await expect(read(withSheet(farCell))).rejects.toThrow('too large');
    await expect(read(swollen)).rejects.toThrow('too large');
  });
});
