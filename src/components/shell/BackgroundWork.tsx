import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TimeUp } from '@/components/cooking/TimeUp';
import { toast } from '@/components/ui/toast';
import { useCheckNotices } from '@/hooks/useCheckNotices';
import { useFetchAhead } from '@/hooks/useFetchAhead';
import { useKitchenClock } from '@/hooks/useKitchenClock';
import { useQueueSender } from '@/hooks/useQueue';
import type { ReceivedNotice } from '@/services/push';

function FetchAhead({ today }: { today: string }): ReactNode {
  useFetchAhead(today);
  return null;
}

function showNotice({ title, body, path, tapped }: ReceivedNotice): void {
  if (!tapped) toast.notice(`${title}: ${body}`);
  else if (path) router.navigate(path);
}

/** Behind every screen: queued work is sent, notices are set, lists are fetched ahead, timers ring. */
export function BackgroundWork(): ReactNode {
  useQueueSender();
  useCheckNotices(showNotice);
  const today = useKitchenClock().data?.today;
  return (
    <>
      {today ? <FetchAhead today={today} /> : null}
      <TimeUp />
    </>
  );
}
