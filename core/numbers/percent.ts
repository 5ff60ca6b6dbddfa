import { HUNDRED, isZero, type Exact } from './exact';

/** What an amount is multiplied by to add a percentage to it: 1.09 for 9. */
export function plusPct(pct: Exact | string): Exact {
  return HUNDRED.add(pct).div(HUNDRED);
}

/** What an amount is multiplied by to take a percentage off it: 0.9 for 10. */
export function minusPct(pct: Exact | string): Exact {
  return HUNDRED.sub(pct).div(HUNDRED);
}

/** A part as a percentage of a total. Null where the total is 0. */
export function shareOf(part: Exact, total: Exact): Exact | null {
  return isZero(total) ? null : part.mul(HUNDRED).div(total);
}

/** Null for a change from 0. */
export function changePct(from: Exact, to: Exact): Exact | null {
  return shareOf(to.sub(from), from);
}
