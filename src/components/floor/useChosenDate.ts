import { day } from '@brunoise/core/contract/fields';
import { router, useLocalSearchParams } from 'expo-router';

/** The date in the screen's address. Null stands for today, so a screen left open turns with the day. */
export function useChosenDate(): [date: string | null, choose: (date: string | null) => void] {
  const { date } = useLocalSearchParams();
  return [
    day.safeParse(date).data ?? null,
    (chosen) => router.setParams({ date: chosen ?? undefined }),
  ];
}
