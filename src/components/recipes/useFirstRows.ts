import { useDeferredValue } from 'react';

const SCREENFUL = 10;

/** Draws a screenful of a long recipe at once, and the rest without holding up a touch. */
export function useFirstRows<T>(rows: readonly T[]): T[] {
  return rows.slice(0, useDeferredValue(Infinity, SCREENFUL));
}
