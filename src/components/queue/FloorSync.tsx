import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ShiftAids } from '@/components/floor/ShiftAids';
import { toast } from '@/components/ui/toast';
import { useCheckNotices } from '@/hooks/useCheckNotices';
import { useQueueSender } from '@/hooks/useQueue';
import type { ReceivedNotice } from '@/services/push';

function showNotice({ title, body, path, tapped }: ReceivedNotice): void {
  if (!tapped) toast.notice(`${title}: ${body}`);
  else if (path) router.navigate(path);
}

/** Sends queued work and schedules notices while a member is signed in. */
export function FloorSync(): ReactNode {
  useQueueSender();
  useCheckNotices(showNotice);
  return <ShiftAids />;
}
