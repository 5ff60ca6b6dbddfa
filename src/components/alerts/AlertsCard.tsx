import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayCard, WaitingCard } from '@/components/today/TodayCard';
import { Loaded } from '@/components/ui/Loaded';
import { useLatestUnseenAlerts } from '@/hooks/useAlerts';
import { useMenuSummary } from '@/hooks/useMargins';
import { AlertRow } from './AlertRow';

/** On Today: the price alerts that the member has not seen. */
export function AlertsCard(): ReactNode {
  const { t } = useTranslation();
  const alerts = useLatestUnseenAlerts();
  const isNewKitchen = useMenuSummary().data?.has_recipes === false;
  if (isNewKitchen && !alerts.data?.unseen_count) return null;
  const card = {
    icon: 'trending-up-outline',
    title: t('shell.places.alerts'),
    onPress: () => router.push('/alerts'),
  } as const;
  if (!alerts.data) return <WaitingCard {...card} query={alerts} />;
  return (
    <Loaded compact query={alerts}>
      {({ items, unseen_count: count }) => (
        <TodayCard
          {...card}
          status={
            count > 0 ? t('margins.alerts.unseenCount', { count }) : t('margins.alerts.nothingNew')
          }
          tone={count > 0 ? 'pending' : 'muted'}
        >
          {items.map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </TodayCard>
      )}
    </Loaded>
  );
}
