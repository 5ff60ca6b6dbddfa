import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { first, read, summary } from '../../test/support/rows';
import { decimal, positiveDecimal } from '../contract/fields';
import { STANDARD_UNITS } from '../units/standard';

describe('a price list', () => {
  const french = 'Réf.|Désignation|Conditionnement|Unité de commande|Prix HT';
  const american = 'SUPC|Case Qty|Pack|Size|Brand|Desc|Case $|Split $|Per Lb';

  it.each([
    ['code|description|price|qty|unit', 'B1|Butter|15.00|1|kg', '15 for 1 kg'],
    ['code|description|price|qty|unit', 'B1|Flour|19.95|25|kg', '19.95 for 25 kg'],
    ['code|description|price|qty|unit', 'B1|Eggs|7.20|30|piece', '7.2 for 30 piece'],
    ['supplier_code|description|pack_qty|pack_unit|unit_price', 'B1|Butter|250|g|3', '3 for 250 g'],
    ['sku|name|unit|price', 'B1|Butter|kg|15', '15 for 1 kg'],
    ['sku|name|amount|unit|price', 'B1|Butter|500|g|7.5', '7.5 for 500 g'],
    ['sku|name|quantity|price', 'B1|Butter|500 g|7.5', '7.5 for 500 g'],
    ['Désignation|Colisage|Prix', 'Lait|6x1L|7,14', '7.14 for 6 l'],
    ['Item|Unit|Price', 'Brie|ca. 3 kg|9.80', '9.8 for ?'],
    ['Item|Pack Size|UOM|Price', 'Milk|6x1|L|7.14', '7.14 for 6 l'],
    ['Item|Weight (g)|Price', 'Yeast|500|2.10', '2.1 for 500 g'],
    ['Item|Pack|Price per kg', 'Brie|3 kg|£9.80', '9.8 for 1 kg'],
    ['Item|Pack|Price', 'Brie|3 kg|£9.80/kg', '9.8 for 1 kg'],
    ['Item|Pack|Price', 'Milk|4 pint|£1.80', '1.8 for 2.273045 l'],
    ['Item|Pack|Price', 'Milk|6x1L|£1.10 each', '1.1 for ?'],
    ['Item|Pack|Unit|Price', 'Milk|6x1L|case|6.60', '6.6 for 6 l'],
    ['Item|Pack|Unit|Price', 'Milk|6x1L|bottle|1.10', '1.1 for 1 l'],
    ['Item|Pack|Unit|Price', 'Flour|25 kg|kg|19.95', '19.95 for ?'],
    ['Item|Unit|Price', 'Butter 250g|case|78.40', '78.4 for ?'],
    ['Item|Pack|Unit price|Case price', 'Milk|6x1L|1.10|6.60', '6.6 for 6 l'],
    ['Item|Pack|Unit price|Case price', 'Milk|1L|1.10|6.60', '6.6 for ?'],
    ['Item|Pack|Price per kg|Price', 'Rice|5 kg|2.00|10.00', '10 for 5 kg'],
    ['Item|Units per case|Size|Case price', 'Milk|6|1 L|6.60', '6.6 for 6 l'],
    ['Item|Case Qty|Size|Case price', 'Milk|6|1 L|6.60', '6.6 for 6 l'],
    ['Item|Case Size|Unit Size|Case price', 'Milk|6|1 L|6.60', '6.6 for 6 l'],
    ['Item|Case price', 'Butter 250g|78.40', '78.4 for ?'],
    ['Item|Pack|Old price|New price|RRP', 'Rice|5 kg|9.00|10.00|14.00', '10 for 5 kg'],
    ['Item|Pack|List price|Discount|Net price', 'Rice|5 kg|10.00|10%|9.00', '9 for 5 kg'],
    ['Item|Pack|Price|Discount %', 'Rice|5 kg|10.00|10+5', '10 for 5 kg, less 14.5%'],
    ['Item|Pack|Price|Discount', 'Rice|5 kg|10.00|2', '10 for 5 kg, less 2%, unclear_discount'],
    ['Item|Pack|Price', 'Saffron|1 kg|1,250', '1.25 for 1 kg, ambiguous_number'],
    ['Item|Pack|Price', 'Saffron|1 kg|€ 1.250,00', '1250 for 1 kg'],
    ['Item|Pack|Price', 'Rice|5 kg|12|50', '12 for 5 kg, ambiguous_number'],
    ['Item|Pack|Price', 'Lobster|1 kg|POA', 'null for 1 kg, no_price'],
    ['Item|Pack|Price', 'Lobster|1 kg|0.00', '0 for 1 kg, no_price'],
    ['Item|Pack|Price', 'Lobster|1 kg|1e3', 'null for 1 kg, no_price, ambiguous_number'],
    [french, '01|Farine|Sac de 1 kg. Colis de 6 sacs|Sac|1,20 €', '1.2 for 1 kg'],
    [french, '01|Farine|Sac de 1 kg. Colis de 6 sacs|Colis|7,20 €', '7.2 for 6 kg'],
    [french, '01|Farine|Sac de 2,5 kg. Colis de 4 sacs|Kg|1,20 €', '1.2 for 1 kg'],
    [french, '01|Farine|Sac de 1 kg. Colis de 6 sacs|Palette|700 €', '700 for ?'],
    [french, '01|Farine|Sac de 1 kg. Colis de 6 sacs||7,20 €', '7.2 for ?'],
    [french, '01|Brie|Pièce de 250 g. Colis de 12 pièces|Pièce|2,10', '2.1 for 250 g'],
    [american, '0012|2|4|5 LB|X|CHEDDAR|54.12||N', '54.12 for 20 lb'],
    [american, '0012|2|2|10#AVG|X|BEEF|3.89||Y', '3.89 for 1 lb'],
    ['Art.-Nr.|Bezeichnung|Inhalt|Einheit|Preis', '7|Senf|875|ml|3,-', '3 for 875 ml'],
    ['Art.-Nr.|Bezeichnung|PE|ME|Preis', '7|Mehl|100|kg|65,00', '65 for 100 kg'],
    [
      'Código|Descripción|Formato|Precio (IVA incluido)|IVA',
      '7|Aceite|5 L|33,00|10%',
      '33 for 5 l, with 10% VAT',
    ],
    ['Artikel|Inhoud|Prijs incl. btw|Btw', 'Olie|5 L|33,00|1', '33 for 5 l, unknown_vat'],
    ['Artikel|Inhoud|Prijs incl. btw|Prijs excl. btw', 'Olie|5 L|32,70|30,00', '30 for 5 l'],
  ])('under %s reads %s as %s', (header, row, expected) => {
    const { columns, lines } = read([header, row]);
    expect(summary(lines[0])).toBe(expected);
    expect(columns.sure).toBe(true);
  });

  it('keeps every product row, and no heading or sum', () => {
    const { lines, letterhead } = read([
      'Example Wholesale',
      'Code|Item|Pack|Price',
      'Dairy',
      '007|Total yoghurt|1 kg|4.10',
      '007|Total yoghurt|1 kg|4.20',
      '|Fish, per kg',
      '008|Cod||1,250',
      'Code|Item|Price per kg|Pack',
      '009|Brie|9.80|3 kg',
      '|Total|18.10',
    ]);
    expect(lines.map((line) => `${line.supplier_code}: ${summary(line)}`)).toEqual([
      '007: 4.1 for 1 kg',
      '007: 4.2 for 1 kg',
      '008: 1250 for 1 kg',
      '009: 9.8 for 1 kg',
    ]);
    expect(letterhead).toContain('Example Wholesale');
  });

  it('reads a header of two rows, and a list set in two halves', () => {
    expect(first(['Item|Pack|Price', '||per kg', 'Brie|3 kg|9.80'])).toBe('9.8 for 1 kg');
    const { lines } = read(['Item|Price||Item|Price', 'Rice 5 kg|10.00||Salt 1 kg|0.80']);
    expect(lines.map(summary)).toEqual(['10 for 5 kg', '0.8 for 1 kg']);
  });

  it.each([
    ['unknown headers', 'Kod|Nazwa|Opakowanie|Cena', 'A1|Butter|1 kg|15.00'],
    ['no headers', 'A0|Cream|1 l|4.00', 'A1|Butter|1 kg|15.00'],
    ['a quantity that may be the stock', 'Item|Pack|Qty|Case price', 'Milk|6x1L|40|6.60'],
    ['rival prices', 'Item|Pack|Price A|Price B', 'Butter|1 kg|15.00|14.00'],
    [
      'a price for the case or the item',
      'omschrijving|aantal|inhoud|eenheid|prijs',
      'Melk|12|1|l|2.82',
    ],
  ])('asks about %s', (_, ...rows) => {
    expect(read(rows).columns.sure).toBe(false);
  });

  it('follows a choice that was made for the same headers', () => {
    const rows = ['A|B|C|D|E', 'Milk|12|1|l|2.82'];
    const headers = read(rows).columns.headers;
    const roles = ['description', 'pack_count', 'pack_size', 'pack_unit'];
    const other = { headers: ['X'], roles: ['price'] };
    expect(read(rows, 'pricelist', [other]).columns.sure).toBe(false);
    expect(first(rows, 'pricelist', [other, { headers, roles: [...roles, 'price'] }])).toBe(
      '2.82 for 12 l',
    );
    expect(first(rows, 'pricelist', [{ headers, roles: [...roles, 'item_price'] }])).toBe(
      '2.82 for 1 l',
    );
  });
});

describe('an invoice', () => {
  const plain = 'Description|Qty|Price|Discount|Total';

  it.each([
    [plain, 'Rice 5 kg|3|10.00||30.00', '10 for 5 kg'],
    [plain, 'Rice 5 kg|3|10.00||31.00', '10 for 5 kg, total_disagrees'],
    [plain, 'Rice 5 kg|3|10.00|10|27.00', '10 for 5 kg, less 10%'],
    [plain, 'Rice 5 kg|3|10.00|6.00|24.00', '10 for 5 kg, less 20%'],
    [plain, 'Rice 5 kg|3|9.00|10%|27.00', '9 for 5 kg'],
    [plain, 'Rice 5 kg|3|2.00||30.00', '2 for 1 kg'],
    [plain, 'Milk 6x1L|2|1.10||13.20', '1.1 for 1 l'],
    [plain, 'Brie 3 kg|2.85 kg|9.80||27.93', '9.8 for 1 kg'],
    [plain, 'Brie 3 kg|2.85|9.80||27.93', '9.8 for ?'],
    [plain, 'Rice 5 kg|1|10.00|100%|0.00', '10 for 5 kg, less 100%, free'],
    [plain, 'Rice 5 kg, no charge|1|10.00||', '10 for 5 kg, free'],
    [plain, 'Rice 5 kg|-1|10.00||(10.00)', '10 for 5 kg, return'],
    [plain, 'Rice 5 kg|1|10,00||10,00-', '10 for 5 kg, return'],
    [plain, 'Free range eggs 30 pcs|1|7.20||7.20', '7.2 for 30 piece'],
    [plain, 'Cola 24x33cl excl. statiegeld|1|14.00||14.00', '14 for 7.92 l'],
    [plain, 'Fromage frais de brebis 1 kg|1|14.00||14.00', '14 for 1 kg'],
    [plain, 'Statiegeld krat|1|3.90||3.90', '3.9 for ?, deposit'],
    [plain, 'Frais de port|1|12.00||12.00', '12 for ?, freight'],
    [plain, 'Fuel surcharge|1|5.00||5.00', '5 for ?, freight'],
    ['code|description|price|qty|unit', 'B1|Butter|15.00|1|kg', '15 for 1 kg'],
    ['code|description|price|qty|unit', 'B1|Butter|15.00|5|kg', '15 for ?'],
    ['Item|Pack|Qty|Weight|Price|Amount', 'Beef|2/10 LB|1|21.4|3.89|83.25', '3.89 for 1 lb'],
    ['Item|Ordered|Shipped|Price|Amount', 'Rice 5 kg|4|3|10.00|30.00', '10 for 5 kg'],
    ['Item|Qty|Price|VAT|Total incl. VAT', 'Rice 5 kg|3|10.00|9%|32.70', '10 for 5 kg'],
    [
      'Item|Qty|Price|VAT|Total incl. VAT',
      'Rice 5 kg|3|10.90|9%|32.70',
      '10.9 for 5 kg, with 9% VAT',
    ],
  ])('under %s reads %s as %s', (header, row, expected) => {
    expect(first([header, row], 'invoice')).toBe(expected);
  });

  it.each([[['All prices include 9% VAT']], [['Total||||21.80', 'of which VAT 9%||||1.80']]])(
    'takes VAT to be included from %j',
    (footer) => {
      const { lines } = read([plain, 'Rice 5 kg|2|10.90||21.80', ...footer], 'invoice');
      expect(lines.map(summary)).toEqual(['10.9 for 5 kg, with 9% VAT']);
    },
  );

  it.each([
    [['Customer no. 77', 'Invoice No: INV-0042'], { number: 'INV-0042', credit_note: false }],
    [['Rechnung Nr. 2027/15 vom 01.02.2027'], { number: '2027/15', dates: ['2027-02-01'] }],
    [['Invoice date 01/02/2027'], { number: null, dates: ['2027-02-01', '2027-01-02'] }],
    [['Due date 01/30/2027', 'Date 01/02/2027'], { dates: ['2027-01-02'] }],
    [['Factuurdatum 01-02-2027'], { dates: ['2027-02-01'] }],
    [['Valid until 31 March 2027', 'Valid from Feb 1, 2027'], { dates: ['2027-02-01'] }],
    [['Fecha: 3 de enero de 2027'], { dates: ['2027-01-03'] }],
    [['Date 31/02/2027'], { dates: [] }],
    [['Euro Foods Ltd'], { currencies: [] }],
    [['Prices in CAD $'], { currencies: ['CAD'] }],
    [['No credit note without a receipt'], { credit_note: false, currencies: [] }],
    [
      ['Invoice no 41', 'Credit note CN-7'],
      { number: 'CN-7', lines: [{ exclusion: 'credit_note' }] },
    ],
  ])('headed %j has %j', (preamble, expected) => {
    expect(read([...preamble, plain, 'Rice 5 kg|3|10.00||30.00'], 'invoice')).toMatchObject(
      expected,
    );
  });

  it('is refused with prices in two currencies, or with no products', () => {
    expect(() => read(['Item|Price', 'Rice|€1.00', 'Salt|£1.00'])).toThrow(
      'more than one currency',
    );
    expect(() => read(['Dear customer'])).toThrow('No products');
  });
});

it('gives storable lines or a refusal for any cells', () => {
  const bits = fc.constantFrom(
    ...'0 1 25 999999999999 0,75 1.250 x / - % # kg g LB doz € ( ) \0 \ud800 colis de per'.split(
      ' ',
    ),
    ' ',
  );
  const cell = fc.oneof(
    fc.array(bits, { maxLength: 6 }).map((parts) => parts.join('')),
    fc.string({ unit: 'binary' }),
  );
  const row = fc.array(cell, { minLength: 9, maxLength: 10 }).map((cells) => cells.join('|'));
  const header = 'Code|Item|Pack|Size|Qty|Per|Price incl. VAT|Discount|Total';
  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 6 }),
      fc.constantFrom('invoice', 'pricelist'),
      (rows, kind) => {
        try {
          for (const line of read([header, ...rows], kind).lines) {
            expect(line.raw_text).not.toMatch(/[\0\ud800-\udfff]/u);
            for (const figure of [line.qty, line.total, line.discount_pct])
              decimal.nullable().parse(figure);
            if (!line.exclusion) positiveDecimal.parse(line.unit_price);
            positiveDecimal.nullable().parse(line.pack_qty);
            expect(STANDARD_UNITS.has(line.pack_unit)).toBe(line.pack_qty !== null);
          }
        } catch (error) {
          if (error.name !== 'Refusal') throw error;
        }
      },
    ),
    { numRuns: 400 },
  );
});
