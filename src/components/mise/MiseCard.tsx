import type { ReactNode } from 'react';

/** On Today: how far the mise en place is. */
export function MiseCard(): ReactNode {
  return null;
}
