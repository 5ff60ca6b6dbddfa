import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { QueueItem } from '@/hooks/useQueue';

/** Marks a row whose work has not reached the server. */
export function QueueBadge({ state }: { state: QueueItem['state'] | undefined }): ReactNode {
  const { t } = useTranslation();
  if (state === 'waiting')
    return <Badge tone="pending" icon="cloud-upload-outline" label={t('queue.pending')} />;
  if (state === 'refused')
    return <Badge tone="bad" icon="warning-outline" label={t('queue.refused')} />;
  return null;
}
