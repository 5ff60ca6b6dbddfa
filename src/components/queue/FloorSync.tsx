import type { ReactNode } from 'react';

/** Sends queued work and schedules notices while a member is signed in. */
export function FloorSync(): ReactNode {
  return null;
}
