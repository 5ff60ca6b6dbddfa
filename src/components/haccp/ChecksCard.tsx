import type { ReactNode } from 'react';

/** On Today: the checks that are due or overdue. */
export function ChecksCard(): ReactNode {
  return null;
}
