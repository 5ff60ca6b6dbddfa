import { readRows } from '@brunoise/core/documents/readRows';
import { extractText } from '@brunoise/server/documents/extractText';
import { readDocument } from '@brunoise/server/documents/readDocument';
import { describe, expect, it } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { asFiles, codeAndPrice, makePdf, sample, truthOf } from '../support/documents';
import { makeInvoice } from '../support/invoices';

const LIST = 'code;description;pack;price\n007;Butter;1 kg;15,00';

async function read(kind, ...contents) {
  return readRows(await extractText(await asFiles(...contents), () => {}), { kind });
}

describe('a PDF', () => {
  it.each(['nl', 'uk', 'us'])('%s gives every code and price', async (name) => {
    const { number, lines } = truthOf(name);
    const reading = await read('invoice', sample(`${name}.pdf`));
    expect(reading).toMatchObject({ number, dates: ['2026-12-14'], columns: { sure: true } });
    expect(reading.lines.map(codeAndPrice)).toEqual(lines.map(codeAndPrice));
    expect(reading.lines.flatMap(({ doubts }) => doubts)).toEqual([]);
  });

  it.each(Array.from({ length: 30 }, (_, seed) => seed))(
    'in layout %i is read whole',
    async (seed) => {
      const { bytes, truth } = await makeInvoice(seed);
      expect(await read('invoice', bytes), truth.style).toMatchObject({
        number: truth.number,
        dates: ['2026-12-14'],
        columns: { sure: true },
        lines: truth.lines.map(({ code, unitPrice, size, discountPct }) => ({
          supplier_code: code,
          unit_price: String(unitPrice),
          pack_qty: size.split(' ')[0],
          pack_unit: size.split(' ')[1],
          discount_pct: discountPct ? String(discountPct) : null,
          exclusion: null,
          doubts: [],
        })),
      });
    },
  );

  it('from a line printer gives its discounts, deposits and freight', async () => {
    const text = `
      Factuurnummer    Datum         Klantnummer
      270012           04-01-2027    5512

      Code  Omschrijving           Aantal   Prijs  Bedrag
      ---------------------------------------------------
      0101  Roomboter 10x250g           2   27,50   55,00
            Korting 10%                             -5,50
      0102  Kipfilet naturel
                                 7,556 kg    9,38   70,88
      0103  Pils 24x30cl                1   14,00   14,00
            Lot: 2231, THT 01-06-2027
            Statiegeld                  1    3,90    3,90
            Vrachtkosten                            12,50
      ---------------------------------------------------
            Subtotaal                              150,78
            BTW 9%                  120,38   9,00   10,83`;
    const reading = await read(
      'invoice',
      await makePdf((pdf) => pdf.font('Courier').fontSize(9).text(text)),
    );
    expect(reading).toMatchObject({
      number: '270012',
      dates: ['2027-01-04'],
      lines: [
        {
          supplier_code: '0101',
          unit_price: '27.5',
          pack_qty: '2.5',
          discount_pct: '10',
          doubts: [],
        },
        { supplier_code: '0102', qty: '7.556', unit_price: '9.38', pack_qty: '1', pack_unit: 'kg' },
        { supplier_code: '0103', description: 'Pils 24x30cl', pack_qty: '7.2', exclusion: null },
        { exclusion: 'deposit' },
        { exclusion: 'freight' },
      ],
    });
  });

  it('with unknown headers asks for its columns', async () => {
    const text =
      'Kod    Nazwa          Cena\n0101   Butter 1 kg    15,00\n0102   Cream 1 l       4,10';
    const { columns } = await read(
      'pricelist',
      await makePdf((pdf) => pdf.font('Courier').text(text)),
    );
    expect(columns).toMatchObject({
      sure: false,
      headers: ['Kod', 'Nazwa', 'Cena'],
      roles: ['code', 'description', 'price'],
    });
  });
});

it('reads every sheet of a workbook that has a header', async () => {
  const header = ['Code', 'Item', 'Pack', 'Price'];
  const bytes = await writeXlsx([
    { sheet: 'Terms', data: [['Minimum order', 150]] },
    { sheet: 'Dairy', data: [header, ['007', 'Milk', '1 l', 1.125]] },
    { sheet: 'Dry', data: [header, [8, 'Saffron', '1,250 kg', 1125]] },
  ]).toBuffer();
  expect((await read('pricelist', bytes)).lines).toMatchObject([
    { supplier_code: '007', unit_price: '1.125', pack_qty: '1', doubts: [] },
    { supplier_code: '8', unit_price: '1125', pack_qty: null },
  ]);
});

it.each([
  ['30 pages at most', () => [makePdf((pdf) => Array.from({ length: 30 }, () => pdf.addPage()))]],
  ['has a password', () => [makePdf((pdf) => pdf.text('Invoice'), { userPassword: 'kitchen' })]],
  ['PDF is damaged', () => [sample('nl.pdf').subarray(0, 2000)]],
  ['No products', () => [makePdf((pdf) => pdf.text('Dear customer, we are closed on Monday.'))]],
  ['spreadsheet by itself', () => [sample('nl.pdf'), LIST]],
])('refuses with "%s"', async (message, contents) => {
  await expect(read('invoice', ...(await Promise.all(contents())))).rejects.toThrow(message);
});

describe('the reading process', () => {
  it('hands back a reading or a refusal', async () => {
    const { lines } = await readDocument(await asFiles(LIST), { kind: 'pricelist' });
    expect(lines).toMatchObject([{ supplier_code: '007', unit_price: '15', pack_unit: 'kg' }]);
    await expect(readDocument(await asFiles('Hello'), { kind: 'pricelist' })).rejects.toMatchObject(
      { name: 'Refusal', status: 422 },
    );
  });

  it('stops when it is told to', async () => {
    const stop = new AbortController();
    const reading = readDocument(await asFiles(sample('nl.photo.jpg')), {
      kind: 'invoice',
      signal: stop.signal,
    });
    stop.abort();
    await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
  });
});
