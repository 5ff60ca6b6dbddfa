import { expect, test } from 'vitest';
import { settleDate, supplierByCodes, supplierInLetterhead } from './heading';

test.each([
  [[], 'pricelist', '2027-03-10'],
  [['2027-04-01'], 'pricelist', '2027-04-01'],
  [['2027-01-02', '2027-02-01'], 'invoice', null],
  [['2027-03-09', '2027-09-03'], 'invoice', '2027-03-09'],
  [['2027-03-09', '2027-09-03'], 'pricelist', null],
])('on 10 March, %j dates a document of kind %s %s', (dates, kind, expected) => {
  expect(settleDate(dates, kind, '2027-03-10')).toBe(expected);
});

const suppliers = [
  { id: 'creamery', name: 'Crèmerie du Nord SARL', customer_no: null },
  { id: 'hartley', name: 'Hartley Catering', customer_no: null },
  { id: 'metro', name: 'Metro', customer_no: '0044172' },
  { id: 'fish', name: 'Metro Fish', customer_no: '12' },
];

test.each([
  [['CREMERIEDU NORD S.A.R.L.'], 'creamery'],
  [['Harley Catering Supplies'], 'hartley'],
  [['Metro Fish Ltd'], 'fish'],
  [['Cash & Carry', 'Customer: 0044172'], 'metro'],
  [['Metropolitan Meats', '12 Market Street'], null],
  [['Metro', 'Delivered for Crèmerie du Nord'], null],
])('the letterhead %j is from %s', (letterhead, id) => {
  expect(supplierInLetterhead(letterhead, suppliers)).toBe(id);
});

test.each([
  ['Unsalted butter', 'creamery'],
  ['1001', 'creamery'],
  ['Bin liners', null],
])('a known code that is described as %s is from %s', (description, id) => {
  const products = [{ supplier_id: 'creamery', supplier_code: '1001', wording: 'Butter' }];
  expect(supplierByCodes([{ supplier_code: '1001', description }], products)).toBe(id);
});
