import { distinct } from '@brunoise/core/collections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useUnsent } from '@/hooks/useQueue';

/** Says that queued work waits on this device: one member's, or anyone's. Nothing if none does. */
export function WaitingWork({ memberId }: { memberId?: string }): ReactNode {
  const { t } = useTranslation();
  const items = useUnsent(memberId);
  if (items.length === 0) return null;
  const names = distinct(items.map(({ author }) => author.name)).join(', ');
  return (
    <Notice
      tone="pending"
      icon="cloud-upload-outline"
      title={t('queue.waiting', { count: items.length })}
      message={memberId ? t('queue.keptForYou') : t('queue.keptFor', { names })}
    />
  );
}
