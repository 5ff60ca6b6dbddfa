import { expect, test } from 'vitest';
import { inSlices } from './slices';

test('other work gets a turn during a long calculation', async () => {
  let served = false;
  setImmediate(() => (served = true));
  function* calculation() {
    for (let step = 0; step < 1e8 && !served; step++) yield;
    return served;
  }
  expect(await inSlices(calculation())).toBe(true);
});
