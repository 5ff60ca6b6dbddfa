import type { ReactNode } from 'react';

/** On Today: the price alerts that the member has not seen. */
export function AlertsCard(): ReactNode {
  return null;
}
