/** The part of a query that a screen needs to show its data, or why it has none. */
export interface Loading<T> {
  data: T | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch(): unknown;
}

/** Several queries as one, which has its data once they all have. */
export function together<T extends unknown[]>(
  ...queries: { [K in keyof T]: Loading<T[K]> }
): Loading<T> {
  const data = queries.map((query) => query.data);
  return {
    data: data.includes(undefined) ? undefined : (data as T),
    error: queries.map((query) => query.error).find(Boolean) ?? null,
    isPaused: queries.map((query) => query.isPaused).includes(true),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}

/** What was worked out from a query, with that query's state. */
export function derived<T>(
  { error, isPaused, refetch }: Loading<unknown>,
  data: T | undefined,
): Loading<T> {
  return { data, error, isPaused, refetch };
}
