/** A long calculation that can pause at each `yield`, so that a server stays free for others. */
export type Steps<T> = Generator<void, T>;

export function* mapInSteps<T, R>(items: Iterable<T>, map: (item: T) => R): Steps<R[]> {
  const results: R[] = [];
  for (const item of items) {
    results.push(map(item));
    yield;
  }
  return results;
}
