import type { ReactNode } from 'react';

/** On Today: the way into cooking mode. */
export function CookCard(): ReactNode {
  return null;
}
