import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayCard } from '@/components/today/TodayCard';
import { useIdentity } from '@/hooks/useIdentity';
import { useFromClock } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { useQueueTrouble, useUnsent } from '@/hooks/useQueue';

const PROMPT_MS = 3000;

/** On Today: the member's work that waits to sync or was refused. */
export function QueueCard(): ReactNode {
  const { t } = useTranslation();
  const items = useUnsent(useIdentity().member.id);
  const { unreadable } = useQueueTrouble();
  const online = useOnline();
  const lingering = useFromClock(
    (now) =>
      items.filter(({ queuedAt }) => Math.abs(now - Date.parse(queuedAt)) > PROMPT_MS).length,
  );
  const refused = items.filter(({ state }) => state === 'refused').length;
  const waiting = items.length - refused;
  const status = [
    refused > 0 && t('queue.refusedCount', { count: refused }),
    waiting > 0 && t('queue.pendingCount', { count: waiting }),
    unreadable > 0 && t('queue.unreadable', { count: unreadable }),
  ].filter(Boolean);
  const needsHelp = refused + unreadable > 0;
  // Work that is sent at once must not make the cards jump.
  if (status.length === 0 || (online && !needsHelp && lingering === 0)) return null;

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
