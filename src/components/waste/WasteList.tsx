import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueBadge } from '@/components/queue/QueueBadge';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity } from '@/hooks/useIdentity';
import type { KitchenClock } from '@/hooks/useKitchenClock';
import { useWasteList, type ShownWaste } from '@/hooks/useWaste';
import { WasteEntrySheet } from './WasteEntrySheet';
import { WasteTotal } from './WasteTotal';

/** Under an entry's quantity: its cost if the reader was sent one, or that it has not synced. */
function Standing({ entry: { cost, queueState } }: { entry: ShownWaste }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (cost === undefined) return <QueueBadge state={queueState} />;
  if (cost === null) return <Badge tone="pending" label={t('floor.waste.costUnknown')} />;
  return (
    <Text kind="tag" tone="muted">
      {format.money(cost)}
    </Text>
  );
}

export function WasteList({ date, clock }: { date: string; clock: KitchenClock }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const manages = useIdentity().member.role === 'manager';
  const waste = useWasteList(date, clock);
  const [opened, setOpened] = useState<ShownWaste | null>(null);

  const renderRow = (entry: ShownWaste): ReactNode => {
    const { name, qty, unit, reason, logged_at, queueState = 'sent' } = entry;
    return (
      <Row
        title={name}
        detail={`${clock.time(logged_at)} · ${t(`floor.waste.reasons.${reason}`)}`}
        value={format.quantity(qty, unit)}
        trailing={<Standing entry={entry} />}
        onPress={() => (queueState === 'sent' ? setOpened(entry) : router.push('/queue'))}
      />
    );
  };
  const empty = (
    <EmptyState
      icon="trash-outline"
      title={t('floor.waste.empty')}
      message={t(date === clock.today ? 'floor.waste.emptyHint' : 'floor.waste.emptyDayHint')}
    />
  );

  return (
    <>
      <Loaded query={waste}>
        {(entries) => (
          <List
            items={entries}
            renderRow={renderRow}
            header={manages && entries.length > 0 ? <WasteTotal entries={entries} /> : undefined}
            empty={empty}
          />
        )}
      </Loaded>
      {opened && <WasteEntrySheet entry={opened} clock={clock} onClose={() => setOpened(null)} />}
    </>
  );
}
