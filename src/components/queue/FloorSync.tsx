import type { ReactNode } from 'react';
import { useQueueSender } from '@/hooks/useQueue';

/** Sends queued work and schedules notices while a member is signed in. */
export function FloorSync(): ReactNode {
  useQueueSender();
  return null;
}
