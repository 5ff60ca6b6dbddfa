import { expect, test } from 'vitest';
import { crashOf, PARSERS } from '../support/parsers';

/** So long that a parser whose work grows with the square of its text would run out of time. */
const LENGTH = 600_000;
const RUNS = [' ', '1', 'a', '1.', '1 x', '(', '""'];

test.each(PARSERS)(
  'the %s parser gets through long runs of one thing',
  async (_, parse) => {
    for (const run of RUNS)
      expect(await crashOf(parse, `1${''.padEnd(LENGTH, run)}!`), run).toBeNull();
  },
  90_000,
);
