import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextTabs } from '@/components/ui/TextTabs';
import { toast } from '@/components/ui/toast';
import { useAlerts, useMarkAlertsSeen } from '@/hooks/useAlerts';
import { AlertRow } from './AlertRow';

function NoAlerts({ onlyUnseen }: { onlyUnseen: boolean }): ReactNode {
  const { t } = useTranslation();
  return onlyUnseen ? (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('margins.alerts.nothingNew')}
      message={t('margins.alerts.nothingNewHint')}
    />
  ) : (
    <EmptyState
      icon="trending-up-outline"
      title={t('margins.alerts.empty')}
      message={t('margins.alerts.emptyHint')}
    >
      <Button
        kind="outline"
        label={t('shell.places.imports')}
        onPress={() => router.push('/imports')}
      />
    </EmptyState>
  );
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const [onlyUnseen, setOnlyUnseen] = useState(false);
  const alerts = useAlerts(onlyUnseen);
  const markAll = useMarkAlertsSeen();
  const { firstPage } = alerts;
  const latest = firstPage?.unseen_count ? firstPage.items[0] : undefined;

  return (
    <Screen
      fixed
      title={t('shell.places.alerts')}
      footer={
        latest && (
          <Button
            icon="checkmark-done"
            label={t('margins.alerts.markAllSeen')}
            busy={markAll.isPending}
            onPress={() =>
              markAll.mutateAsync({ body: { latest_id: latest.id } }).catch(toast.failed)
            }
          />
        )
      }
    >
      <TextTabs
        tabs={[
          { value: false, label: t('common.all') },
          { value: true, label: t('margins.alerts.unseen') },
        ]}
        value={onlyUnseen}
        onChange={setOnlyUnseen}
      />
      <Loaded query={alerts}>
        {(items) => (
          <List
            topKey={String(onlyUnseen)}
            items={items}
            renderRow={(alert) => <AlertRow alert={alert} markNew={!onlyUnseen} />}
            empty={<NoAlerts onlyUnseen={onlyUnseen} />}
            footer={alerts.loadingMore ? <Skeleton rows={1} /> : undefined}
            onEndReached={alerts.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}
