import type { HaccpRecord } from '@brunoise/core/contract/haccpChecks';
import { standingRecords } from '@brunoise/core/schedule/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { QueueBadge } from '@/components/queue/QueueBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useQueuedPhoto } from '@/hooks/useQueue';
import { AddressedCheck, CheckFrame, type CheckProps } from './AddressedCheck';
import { openSignOff } from './links';
import { useCheckWords } from './useCheckWords';

function Remark({ label, text }: { label: string; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Column gap="none">
      <Text kind="small" tone="muted">
        {label}
      </Text>
      <Text>{text}</Text>
    </Column>
  );
}

function RecordCard({ record, check, clock }: CheckProps & { record: HaccpRecord }): ReactNode {
  const { t } = useTranslation();
  const words = useCheckWords();
  const queued = check.queued.find(({ input }) => input.body.id === record.id);
  const photo = useQueuedPhoto(queued) ?? record.photo_key;
  const stands = standingRecords(check.records).includes(record);
  const flags = stands && !record.in_range;
  return (
    <Card>
      <Column gap="none">
        <Inline wrap justify="space-between">
          <Text kind="hero" tone={flags ? 'bad' : 'plain'} style={!stands && styles.struck}>
            {words.reading(record)}
          </Text>
          <Inline gap="xs">
            {flags && <Badge tone="bad" icon="warning-outline" label={words.fault(record)} />}
            {!stands && <Badge icon="create-outline" label={t('haccp.corrected')} />}
            <QueueBadge state={queued?.state} />
          </Inline>
        </Inline>
        {words.provenance(record, check, clock).map((line) => (
          <Text key={line} kind="small" tone="muted">
            {line}
          </Text>
        ))}
      </Column>
      <Remark label={t('haccp.correctiveNote')} text={record.corrective_note} />
      <Remark label={t('haccp.note')} text={record.note} />
      {photo && <Photo whole photo={photo} label={t('photos.photo')} style={styles.photo} />}
      {stands && (
        <Button
          kind="outline"
          icon="create-outline"
          label={t('haccp.correct')}
          onPress={() => openSignOff(check, record.id)}
        />
      )}
    </Card>
  );
}

const NEXT_STEPS = {
  due: 'signOff',
  overdue: 'signOff',
  missed: 'signLate',
  done: 'signAgain',
} as const;

/** A check's sign-offs and corrections, oldest first. */
export function CheckScreen(): ReactNode {
  const { t } = useTranslation();
  const words = useCheckWords();
  return (
    <AddressedCheck>
      {({ check, clock }) => (
        <CheckFrame
          check={check}
          clock={clock}
          footer={
            <Button
              kind="outline"
              label={t(`haccp.${NEXT_STEPS[check.status]}`)}
              onPress={() => openSignOff(check)}
            />
          }
        >
          <Remark label={t('haccp.asksFor')} text={words.terms(check)} />
          {check.records.map((record) => (
            <RecordCard key={record.id} record={record} check={check} clock={clock} />
          ))}
        </CheckFrame>
      )}
    </AddressedCheck>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  photo: { width: '100%', height: 300 },
});
