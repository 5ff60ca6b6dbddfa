import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayCard } from '@/components/today/TodayCard';
import { useIdentity } from '@/hooks/useIdentity';
import { useQueueTrouble, useUnsent } from '@/hooks/useQueue';

/** On Today: the member's work that waits to sync or was refused. */
export function QueueCard(): ReactNode {
  const { t } = useTranslation();
  const items = useUnsent(useIdentity().member.id);
  const { unreadable } = useQueueTrouble();
  const refused = items.filter(({ state }) => state === 'refused').length;
  const waiting = items.length - refused;
  const status = [
    refused > 0 && t('queue.refusedCount', { count: refused }),
    waiting > 0 && t('queue.pendingCount', { count: waiting }),
    unreadable > 0 && t('queue.unreadable', { count: unreadable }),
  ].filter(Boolean);
  if (status.length === 0) return null;

  const needsHelp = refused + unreadable > 0;
  return (
    <TodayCard
      icon={needsHelp ? 'warning-outline' : 'cloud-upload-outline'}
      tone={needsHelp ? 'bad' : 'pending'}
      title={t('queue.title')}
      status={status.join(' · ')}
      onPress={() => router.push('/queue')}
    />
  );
}
