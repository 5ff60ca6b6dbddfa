import { addDays, daysBetween } from '@brunoise/core/schedule/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { toast } from '@/components/ui/toast';
import { useIdentity } from '@/hooks/useIdentity';
import { useCopyMiseItems } from '@/hooks/useMise';
import { MiseItemSheet } from './MiseItemSheet';

const COPY_LABELS = ['copyYesterday', 'copyToday'] as const;

/** A chef's two ways to fill a day's list. */
export function PlanButtons({ date, today }: { date: string; today: string }): ReactNode {
  const { t } = useTranslation();
  const { location } = useIdentity();
  const copy = useCopyMiseItems();
  const [adding, setAdding] = useState(false);

  const copyDayBefore = (): void =>
    copy.mutate(
      { body: { location_id: location.id, from: addDays(date, -1), to: date } },
      {
        onSuccess: ({ copied: count }) =>
          toast.done(count > 0 ? t('floor.mise.copied', { count }) : t('floor.mise.noneCopied')),
        onError: toast.failed,
      },
    );

  return (
    <Inline align="stretch">
      <Button
        grow
        kind="outline"
        label={t(`floor.mise.${COPY_LABELS[daysBetween(today, date)] ?? 'copyDayBefore'}`)}
        busy={copy.isPending}
        onPress={copyDayBefore}
      />
      <Button grow icon="add" label={t('floor.mise.add')} onPress={() => setAdding(true)} />
      {adding && <MiseItemSheet date={date} onClose={() => setAdding(false)} />}
    </Inline>
  );
}
