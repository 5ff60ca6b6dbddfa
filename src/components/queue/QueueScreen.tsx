import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity } from '@/hooks/useIdentity';
import { useKitchenClock } from '@/hooks/useKitchenClock';
import { useOnline } from '@/hooks/useOnline';
import { useQueueActions, useQueueTrouble, useUnsent, type QueueItem } from '@/hooks/useQueue';
import { failureMessage } from '@/locales/failure';
import { Unreachable } from '@/services/backend';
import { QueueBadge } from './QueueBadge';

interface ItemProps {
  item: QueueItem;
  when: string;
  /** It fails without being refused, and the rest wait behind it. */
  stuck: boolean;
}

function ItemCard({ item, when, stuck }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const { retry, discard } = useQueueActions();
  const [discarding, setDiscarding] = useState(false);
  const { label, state, reason, hasPhoto } = item;
  const refused = state === 'refused';
  return (
    <Card>
      <Inline align="flex-start">
        <Column gap="none" grow>
          <Text>{label}</Text>
          <Text kind="small" tone="muted">
            {hasPhoto ? t('queue.withPhoto', { when }) : when}
          </Text>
        </Column>
        <QueueBadge state={state} />
      </Inline>
      {refused && <Text tone="bad">{reason}</Text>}
      {(refused || stuck) && (
        <Inline>
          <Button
            grow
            kind={refused ? 'danger' : 'quiet'}
            label={t('common.discard')}
            aria-label={t('queue.discardItem', { label })}
            onPress={() => setDiscarding(true)}
          />
          {refused && (
            <Button
              grow
              kind="outline"
              label={t('common.retry')}
              aria-label={t('queue.retryItem', { label })}
              onPress={() => retry(item).catch(toast.failed)}
            />
          )}
        </Inline>
      )}
      {discarding && (
        <ConfirmSheet
          title={t('queue.discardTitle')}
          message={t('queue.discardMessage', { label })}
          confirmLabel={t('common.discard')}
          onConfirm={() => discard(item)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useUnsent(useIdentity().member.id);
  const { setback, unreadable } = useQueueTrouble();
  const format = useFormat();
  const { moment } = useKitchenClock().data ?? format;
  const next = items.find(({ state }) => state === 'waiting');
  const failing = useOnline() && Boolean(setback);
  const stalled = failing && !(setback instanceof Unreachable);

  return (
    <Screen title={t('queue.title')}>
      {unreadable > 0 && (
        <Notice
          tone="bad"
          title={t('queue.unreadable', { count: unreadable })}
          message={t('queue.unreadableHint')}
        />
      )}
      {next && !stalled && <Notice message={t('queue.safe')} />}
      {next && stalled && (
        <Notice tone="pending" title={t('queue.stalled')} message={failureMessage(setback)} />
      )}
      {items.map((item) => (
        <ItemCard
          key={item.id}
          item={item}
          when={moment(item.queuedAt)}
          stuck={failing && item === next}
        />
      ))}
      {items.length + unreadable === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title={t('queue.empty')}
          message={t('queue.emptyHint')}
        />
      )}
    </Screen>
  );
}
