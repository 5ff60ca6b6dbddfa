import type { ReactNode } from 'react';

/** On Today: how the menu stands against its targets. */
export function MenuCard(): ReactNode {
  return null;
}
