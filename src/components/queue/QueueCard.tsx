import type { ReactNode } from 'react';

/** On Today: the member's work that waits to sync or was refused. */
export function QueueCard(): ReactNode {
  return null;
}
