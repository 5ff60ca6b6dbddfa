import type { Earnings } from '../costing/earnings';

export const STANDINGS = ['below_target', 'incomplete', 'no_price', 'on_target'] as const;
export type Standing = (typeof STANDINGS)[number];

/** A dish that misses its target on the cost known so far misses it whatever the rest costs. */
export function standingOf({ margin, complete }: Earnings): Standing {
  if (margin?.belowTarget) return 'below_target';
  if (!complete) return 'incomplete';
  return margin ? 'on_target' : 'no_price';
}
