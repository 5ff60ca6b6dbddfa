import { expect, test } from 'vitest';
import { readLine } from '../../test/support/imports';
import { corrected, takesInBulk } from './decide';
import { toReviewLine } from './line';
import { triage } from './triage';

const butter = {
  id: 'butter',
  base_unit: 'g',
  exact_price_per_base: '1/100',
  current_price: { supplier_product_id: 'usual' },
};
const usual = { id: 'usual', ingredient_id: 'butter', pack_qty: '1000', pack_unit: 'g' };
const facts = {
  kind: 'invoice',
  ingredients: new Map([['butter', butter]]),
  products: new Map([['usual', usual]]),
};

/** Butter is at 10.00 a kg. */
const line = (price, more = {}) => ({
  ...toReviewLine(readLine('Butter', price), price, 0),
  matched_ingredient_id: 'butter',
  confidence: 1,
  ...more,
});
const verdicts = (...lines) =>
  triage(lines, facts).map(({ decision, reasons }) => [decision, ...reasons].join(' '));

test.each(
  [
    [line('14.00'), 'accept'],
    [line('6.00', { confidence: 0.8, product_id: 'usual' }), 'accept'],
    [line('14.01'), 'pending big_move'],
    [line('10.00', { discount_pct: '40.1' }), 'pending big_move'],
    [line('10.00', { confidence: 0.79 }), 'pending low_confidence'],
    [line('10.00', { pack_qty: null }), 'pending unknown_pack'],
    [line('10.00', { pack_qty: '0.9', product_id: 'usual' }), 'pending pack_changed'],
    [line('10.00', { pack_unit: 'l', choice: 'accept' }), 'pending no_conversion'],
    [line('10.00', { doubts: ['total_disagrees'] }), 'pending total_disagrees'],
    [line('10.00', { doubts: ['unconfirmed_photo'] }), 'pending unconfirmed_photo'],
    [line(null, { doubts: ['unconfirmed_photo'] }), 'pending no_price'],
    [line('0.00', { choice: 'accept' }), 'skip no_price'],
    [line('10.00', { discount_pct: '100' }), 'skip free'],
    [line('10.00', { exclusion: 'deposit', choice: 'accept' }), 'skip deposit'],
  ].map(([given, expected]) => [expected, given]),
)('%s', (expected, given) => {
  expect(verdicts(given)).toEqual([expected]);
});

test('lines that disagree wait, unless one is the product in use', () => {
  const inUse = { product_id: 'usual' };
  expect(verdicts(line('11'), line('12'))).toEqual(['pending conflict', 'pending conflict']);
  expect(verdicts(line('11'), line('22', { pack_qty: '2' }))).toEqual(['accept', 'accept']);
  expect(verdicts(line('11'), line('12', { choice: 'skip' }))).toEqual(['accept', 'skip']);
  expect(verdicts(line('11'), line('12', { confidence: 0.5 }))[0]).toBe('accept');
  expect(verdicts(line('11', inUse), line('12'))).toEqual(['accept', 'accept']);
  expect(verdicts(line('11', inUse), line('12', inUse))[0]).toBe('pending conflict');
  expect(verdicts(line('19', inUse), line('12'))[1]).toBe('pending conflict');
});

test('a doubt is lifted by another price, and not by the same one sent back', () => {
  const doubted = line('10.80', { doubts: ['unconfirmed_photo'] });
  expect(verdicts(corrected(doubted, { unit_price: '10.8' }))).toEqual([
    'pending unconfirmed_photo',
  ]);
  expect(verdicts(corrected(doubted, { unit_price: '10.30' }))).toEqual(['accept']);
});

test('bulk confirming leaves doubtful figures and contested guesses', () => {
  const taken = (...lines) => {
    const triaged = triage(lines, facts);
    return triaged.filter(takesInBulk('accept', triaged)).length;
  };
  expect(taken(line('11', { confidence: 0.6 }))).toBe(1);
  expect(taken(line('19', { confidence: 0.6 }))).toBe(0);
  expect(taken(line('11', { confidence: 0.6 }), line('12', { confidence: 0.7 }))).toBe(0);
});
