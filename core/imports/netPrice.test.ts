import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exact, toDecimal } from '../numbers/exact';
import { netPrice } from './netPrice';

const printed = (unit_price, more) => ({ unit_price, pack_qty: '1', pack_unit: 'kg', ...more });

test.each([
  [printed('27.85', { discount_pct: '12.5' }), '24.36875', '1'],
  [printed('3.00', { discount_pct: '33.333333333333' }), '2', '1'],
  [printed('128.45', { discount_pct: '0.389256520046' }), '127.95', '1'],
  [printed('10.90', { included_vat_pct: '9' }), '10', '1'],
  [printed('10.00', { included_vat_pct: '9' }), '10', '1.09'],
])('%j is %s for %s kg', (line, price, qty) => {
  expect(netPrice(line)).toEqual({ price, qty, unit: 'kg' });
});

test('no discount or VAT rate rounds the price of a kilogram', () => {
  const decimal = (most, places) =>
    fc
      .integer({ min: 1, max: most * 10 ** places - 1 })
      .map((digits) => toDecimal(exact(digits).div(10 ** places)));
  fc.assert(
    fc.property(
      fc.record({
        unit_price: fc.oneof(decimal(500, 2), decimal(2, 9)),
        pack_qty: decimal(50, 3),
        discount_pct: decimal(100, 2),
        included_vat_pct: decimal(30, 1),
      }),
      (line) => {
        const { price, qty } = netPrice({ ...line, pack_unit: 'kg' });
        const paid = exact(line.unit_price).mul(exact(100).sub(line.discount_pct));
        const expected = paid.div(exact(100).add(line.included_vat_pct)).div(line.pack_qty);
        expect(exact(price).div(qty).equals(expected)).toBe(true);
      },
    ),
  );
});
