import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayCard } from '@/components/today/TodayCard';
import { Loaded } from '@/components/ui/Loaded';
import { useLatestUnseenAlerts } from '@/hooks/useAlerts';
import { AlertRow } from './AlertRow';

/** On Today: the price alerts that the member has not seen. */
export function AlertsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded compact query={useLatestUnseenAlerts()}>
      {({ items, unseen_count: count }) => (
        <TodayCard
          icon="trending-up-outline"
          title={t('shell.places.alerts')}
          status={
            count > 0 ? t('margins.alerts.unseenCount', { count }) : t('margins.alerts.nothingNew')
          }
          tone={count > 0 ? 'pending' : 'muted'}
          onPress={() => router.push('/alerts')}
        >
          {items.map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </TodayCard>
      )}
    </Loaded>
  );
}
