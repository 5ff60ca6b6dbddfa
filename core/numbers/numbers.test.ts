import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { exact, toDecimal, toRatio, toRounded } from './exact';
import { createNumberFormats } from './format';
import { detectDecimalMark, parseNumber } from './typed';

const fractions = fc
  .tuple(fc.integer(), fc.integer({ min: 1, max: 1e6 }))
  .map(([n, d]) => exact(n).div(d));

describe('exact values', () => {
  test.each([
    ['2/3', '0.666666666666'],
    ['-2/3', '-0.666666666666'],
    ['100', '100'],
    ['0', '0'],
    ['1/2', '0.5'],
    ['-1/10000000000000', '0'],
  ])('%s is sent as %s', (ratio, decimal) => {
    expect(toDecimal(exact(ratio))).toBe(decimal);
  });

  test('a ratio loses nothing, and a cut decimal rounds as its fraction does', () => {
    fc.assert(
      fc.property(fractions, fc.nat(6), (value, places) => {
        expect(exact(toRatio(value)).equals(value)).toBe(true);
        expect(toRounded(exact(toDecimal(value)), places)).toBe(toRounded(value, places));
      }),
    );
  });
});

describe('typed numbers', () => {
  test.each([
    ['1,5', '1.5'],
    ['1.5', '1.5'],
    ['.5', '0.5'],
    ['5,', '5'],
    ['0,125', '0.125'],
    ['1/2', '0.5'],
    ['1½', '1.5'],
    ['1 1/2', '1.5'],
    ['1 250', '1250'],
    ['1.234,50', '1234.5'],
    ['1,234.50', '1234.5'],
    ['−18', '-18'],
  ])('%s is %s everywhere', (text, value) => {
    for (const mark of ['.', ',', null]) expect(toDecimal(parseNumber(text, mark))).toBe(value);
  });

  test.each(['', '.', '-', 'lots', '1e3', '1/0', '1,2,3', '2-3', '9'.repeat(100)])(
    '"%s" is no number',
    (text) => {
      expect(parseNumber(text, '.')).toBeNull();
    },
  );

  test("1,250 follows the reader's or the document's mark, and is never guessed", () => {
    expect(toDecimal(parseNumber('1,250', '.'))).toBe('1250');
    expect(toDecimal(parseNumber('1,250', detectDecimalMark(['1,250', '3,5'])))).toBe('1.25');
    expect(parseNumber('1,250', detectDecimalMark(['1,250', '12']))).toBeNull();
    expect(detectDecimalMark(['3,5', '3.5'])).toBeNull();
  });
});

describe('figures on screen', () => {
  const english = createNumberFormats('en-GB', 'EUR');

  test.each([
    ['0.415', '€0.42'],
    ['1.005', '€1.01'],
    ['0', '€0.00'],
    ['0.00079', '€0.001'],
    ['-0.415', '−€0.42'],
    ['1234.5', '€1,234.50'],
  ])('%s shows as %s', (value, shown) => {
    expect(english.money(value)).toBe(shown);
  });

  test.each([
    ['13.717', '€13.71'],
    ['13.71', '€13.71'],
    ['0.0079', '€0.007'],
  ])('a limit of %s shows as %s', (value, shown) => {
    expect(english.moneyLimit(exact(value))).toBe(shown);
  });

  test("money is in the kitchen's currency and the reader's locale", () => {
    expect(createNumberFormats('de-DE', 'EUR').money('1234.5')).toBe('1.234,50\u00a0€');
    expect(createNumberFormats('en-US', 'JPY').money('1234.5')).toBe('¥1,235');
  });

  test('a field shows what reads back as the same value, in any locale', () => {
    expect(english.editable('1.333333333333')).toBe('1 1/3');
    fc.assert(
      fc.property(
        fractions,
        fc.constantFrom('en-US', 'nl-NL', 'fr-FR', 'de-CH', 'ar-EG'),
        (value, locale) => {
          const { editable, decimalMark } = createNumberFormats(locale, 'EUR');
          expect(toDecimal(parseNumber(editable(toDecimal(value)), decimalMark))).toBe(
            toDecimal(value),
          );
        },
      ),
    );
  });
});
