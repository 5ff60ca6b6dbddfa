import type { CheckStatus } from '@brunoise/core/contract/haccpChecks';
import { standingRecords } from '@brunoise/core/schedule/status';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueBadge } from '@/components/queue/QueueBadge';
import { Badge } from '@/components/ui/Badge';
import { details } from '@/components/ui/details';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { LiveCheck } from '@/hooks/useChecks';
import type { KitchenClock } from '@/hooks/useKitchenClock';
import { openCheck } from './links';
import { useCheckWords } from './useCheckWords';

const LOOKS: Record<CheckStatus, Omit<ComponentProps<typeof Badge>, 'label'>> = {
  due: { tone: 'muted', icon: 'time-outline' },
  overdue: { tone: 'bad', icon: 'alarm-outline' },
  missed: { tone: 'bad', icon: 'close-circle-outline' },
  done: { tone: 'good', icon: 'checkmark' },
};

export function CheckRow({ check, clock }: { check: LiveCheck; clock: KitchenClock }): ReactNode {
  const { t } = useTranslation();
  const words = useCheckWords();
  const { status, flagged, records, queued } = check;
  const standing = standingRecords(records);
  // Of two sign-offs, the one that flags the check is the one to show.
  const shown = standing.find(({ in_range }) => !in_range) ?? standing.at(-1);
  const unsent = queued.find(({ state }) => state !== 'sent')?.state;
  const detail = shown
    ? [
        shown.signed_by_name,
        clock.timeOn(check.date, shown.signed_at),
        shown.corrects_id && t('haccp.corrected'),
      ]
    : [words.terms(check)];

  return (
    <Row
      leading={<Text kind="strong">{clock.time(check.due_at)}</Text>}
      title={check.name}
      detail={details(...detail)}
      value={shown && words.reading(shown)}
      trailing={
        <>
          {(status !== 'done' || !(flagged || unsent)) && (
            <Badge {...LOOKS[status]} label={t(`haccp.status.${status}`)} />
          )}
          {flagged && <Badge tone="bad" label={words.fault(check)} />}
          <QueueBadge state={unsent} />
        </>
      }
      onPress={() => openCheck(check)}
    />
  );
}
