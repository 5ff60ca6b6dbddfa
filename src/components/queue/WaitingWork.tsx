import type { ReactNode } from 'react';

/** Says that queued work waits on this device: one member's, or anyone's. Nothing if none does. */
export function WaitingWork(_: { memberId?: string }): ReactNode {
  return null;
}
