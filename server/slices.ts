import { setImmediate, setTimeout } from 'node:timers/promises';
import { mapInSteps, type Steps } from '@brunoise/core/steps';

const SLICE_MS = 10;
const LONG_SLICE_MS = 40;

/** Runs a long calculation in slices, letting other requests run in between. */
export async function inSlices<T>(steps: Steps<T>): Promise<T> {
  let began = performance.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    const took = performance.now() - began;
    if (took < SLICE_MS) continue;
    // A request needs a turn for each of its queries, so after a long slice one turn is too little.
    await (took > LONG_SLICE_MS ? setTimeout(SLICE_MS) : setImmediate());
    began = performance.now();
  }
}

export function mapInSlices<T, R>(items: Iterable<T>, map: (item: T) => R): Promise<R[]> {
  return inSlices(mapInSteps(items, map));
}
