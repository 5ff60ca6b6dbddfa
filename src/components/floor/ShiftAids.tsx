import type { ReactNode } from 'react';
import { TimeUp } from '@/components/cooking/TimeUp';
import { useFetchAhead } from '@/hooks/useFetchAhead';
import { useKitchenClock } from '@/hooks/useKitchenClock';

function FetchAhead({ today }: { today: string }): ReactNode {
  useFetchAhead(today);
  return null;
}

/** What goes on behind every screen: lists are fetched ahead, and timers ring. */
export function ShiftAids(): ReactNode {
  const today = useKitchenClock().data?.today;
  return (
    <>
      {today ? <FetchAhead today={today} /> : null}
      <TimeUp />
    </>
  );
}
