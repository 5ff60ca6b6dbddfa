import fc from 'fast-check';
import { expect, test } from 'vitest';
import { crashOf, PARSERS } from '../support/parsers';

const PIECES = [
  ...'0012½/.,-x×%€()";e \n\0\ud800',
  ...'kg ml doz 31 02 2027 0000 9999 feb date: 1/0 999999999999999 __proto__ constructor'.split(
    ' ',
  ),
];
const anyText = fc.oneof(
  { weight: 3, arbitrary: fc.string({ unit: fc.constantFrom(...PIECES) }) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

test.each(PARSERS)('the %s parser reads or refuses any text', async (_, parse) => {
  await fc.assert(
    fc.asyncProperty(anyText, async (text) => void expect(await crashOf(parse, text)).toBeNull()),
    { numRuns: 200 * Number(process.env.TEST_EFFORT ?? 1) },
  );
});
