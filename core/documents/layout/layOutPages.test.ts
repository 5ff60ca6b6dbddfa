import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readRows } from '../readRows';
import { layOutPages } from './layOutPages';
import { straighten } from './straighten';

const HEADER = ['Code', 'Description', 'Pack', 'Qty', 'Price', 'Total'];

/** The boxes that recognition would give for these rows, on a page that tilts and fans out. */
function photograph(rows, { tilt = 0, fan = 0, lean = 0 } = {}) {
  return [HEADER, ...rows].flatMap((cells, row) =>
    cells.flatMap((text, column) => {
      const [x, y] = [[0, 140, 560, 760, 880, 1020][column], row * 32];
      const slope = tilt + (fan * y) / 500;
      const [left, width] = [x + lean * y, text.length * 11];
      const middle = y + slope * (left + width / 2);
      return text
        ? { text, left, right: left + width, middle, height: 20, slope, confidence: 0.99 }
        : [];
    }),
  );
}

const read = (boxes) => readRows(layOutPages([straighten(boxes)]), { kind: 'invoice' }).lines;

it('keeps each price with its code, however the page lies', () => {
  const rows = Array.from({ length: 15 }, (_, n) => [
    `10${n + 10}`,
    'Plain flour',
    '16 kg',
    '2',
    `${n + 10}.00`,
    `${2 * n + 20}.00`,
  ]);
  const upTo = (most) => fc.integer({ min: -100, max: 100 }).map((share) => (most * share) / 100);
  fc.assert(
    fc.property(fc.record({ tilt: upTo(0.08), fan: upTo(0.08), lean: upTo(0.1) }), (pose) => {
      const found = read(photograph(rows, pose)).map((line) => [
        line.supplier_code,
        Number(line.unit_price),
      ]);
      expect(found).toEqual(rows.map((row) => [row[0], Number(row[4])]));
    }),
    { numRuns: 10 },
  );
});

it.each([
  ['a sign read as a letter', ['2', 'E19.80', 'f39.60'], '19.8', []],
  ['a split decimal', ['2', '19 80', '39, 6O'], '19.8', []],
  ['a lost quantity', ['', '19.80', '39.60'], '19.8', []],
  ['a misread digit', ['2', '10.80', '39.60'], '10.8', ['total_disagrees']],
  ['a misread last digit', ['1', '19.81', '19.80'], '19.81', ['total_disagrees']],
  ['a misread digit and a lost quantity', ['', '10.80', '39.60'], '10.8', ['unconfirmed_photo']],
  ['a lost total', ['2', '19.80', ''], '19.8', ['unconfirmed_photo']],
  ['two lost marks', ['2', '1980', '3960'], '1980', ['unconfirmed_photo']],
])('on a photo, handles %s', (_, figures, unit_price, doubts) => {
  const rows = [
    ['1O11', 'Parmesan', '1 kg', ...figures],
    ['1012', 'Rice', '5 kg', '3', '10.00', '30.00'],
    ['1013', 'Salt', '1 kg', '2', '0.80', '1.60'],
  ];
  expect(read(photograph(rows))[0]).toMatchObject({ supplier_code: '1011', unit_price, doubts });
});

it('does not trust a price that only equals its total, once another line is misread', () => {
  const rows = [
    ['1011', 'Butter', '10 kg', '1', '578.40', '578.40'],
    ['1012', 'Cream', '2 l', '2', '59.85', '19.70'],
  ];
  expect(read(photograph(rows)).map(({ doubts }) => doubts)).toEqual([
    ['unconfirmed_photo'],
    ['total_disagrees'],
  ]);
});

it('lays out any boxes, or refuses them', () => {
  const text = fc.constantFrom(
    ...HEADER,
    'Qty Price',
    '1,50',
    '12.00',
    '2',
    '€',
    'Rice 5 kg',
    '-----',
    ' ',
  );
  const box = fc
    .record({ text, left: fc.nat(600), width: fc.nat(90), row: fc.nat(5), height: fc.nat(14) })
    .map((made) => ({ ...made, right: made.left + made.width, middle: made.row * 12 }));
  fc.assert(
    fc.property(
      fc.array(fc.array(box, { maxLength: 40, size: 'max' }), { maxLength: 3 }),
      (pages) => {
        try {
          expect(readRows(layOutPages(pages), { kind: 'invoice' }).columns.headers).not.toEqual([]);
        } catch (error) {
          if (error.name !== 'Refusal') throw error;
        }
      },
    ),
  );
});

it('joins a word that a PDF breaks at a ligature', () => {
  const box = (text, left, middle) => ({
    text,
    left,
    right: left + text.length * 5,
    middle,
    height: 10,
  });
  const boxes = [
    box('Item', 0, 0),
    box('Price', 200, 0),
    box('Rinder', 0, 14),
    box('fi', 30, 14),
    box('let', 40, 14),
    box('3,12', 200, 14),
  ];
  expect(layOutPages([boxes]).sections[0].rows[0].cells).toEqual(['Rinderfilet', '3,12']);
});
