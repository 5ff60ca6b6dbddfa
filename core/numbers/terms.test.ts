import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { commonFactor } from './commonFactor';
import { exact, toRatio, ZERO } from './exact';
import { fromRatio, sum, times } from './terms';

function euclid(a, b) {
  while (b > 0n) [a, b] = [b, a % b];
  return a;
}

// Around the sizes at which floats stop being exact, and stop being finite.
const whole = fc
  .constantFrom(4n, 30n, 52n, 53n, 64n, 300n, 1024n, 3000n)
  .chain((bits) => fc.bigInt(0n, 1n << bits));

test("the common factor is Euclid's, for numbers of any length", () => {
  fc.assert(
    fc.property(whole, whole, fc.oneof(fc.constant(1n), whole), (a, b, shared) => {
      expect(commonFactor(a * shared, b * shared)).toBe(euclid(a, b) * shared);
      expect(commonFactor(a, a + shared)).toBe(euclid(a, shared));
    }),
    { numRuns: 2000 },
  );
});

test('and also where a long number becomes the wrong float, as on Hermes', async () => {
  const apply = (convert, _, [value]) =>
    convert(typeof value === 'bigint' ? BigInt.asIntN(64, value) : value);
  vi.stubGlobal('Number', new Proxy(Number, { apply })).resetModules();
  onTestFinished(() => void vi.unstubAllGlobals());
  const onPhone = await import('./commonFactor');
  fc.assert(fc.property(whole, whole, (a, b) => onPhone.commonFactor(a, b) === euclid(a, b)));
});

test('a sum of products is what the library gives, in lowest terms, and is read back the same', () => {
  const fraction = fc
    .tuple(fc.constantFrom('', '-'), whole, whole)
    .map(([sign, top, bottom]) => exact(`${sign}${top}/${bottom + 1n}`));
  fc.assert(
    fc.property(fc.array(fc.tuple(fraction, fraction), { maxLength: 4 }), (pairs) => {
      const expected = pairs.reduce((total, [a, b]) => total.add(a.mul(b)), ZERO);
      const products = pairs.map(([a, b]) => times(a, b));
      expect(sum(products)).toEqual(expected);
      expect(sum([...products, expected.neg()])).toEqual(ZERO);
      expect(fromRatio(toRatio(expected))).toEqual(expected);
    }),
  );
});
