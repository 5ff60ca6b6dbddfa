import { groupBy } from '@brunoise/core/collections';
import { period as periodRule, type Period } from '@brunoise/core/contract/haccpChecks';
import { addDays } from '@brunoise/core/schedule/dates';
import { checkKey, tally } from '@brunoise/core/schedule/status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { TextTabs } from '@/components/ui/TextTabs';
import { toast } from '@/components/ui/toast';
import { useCheckHistory, type Checks, type LiveCheck } from '@/hooks/useChecks';
import { useExportChecks } from '@/hooks/useHaccp';
import { useIdentity } from '@/hooks/useIdentity';
import { useKitchenClock } from '@/hooks/useKitchenClock';
import { colors, space } from '@/theme/tokens';
import { CheckRow } from './CheckRow';
import { dayTitle } from './useCheckWords';
import { usePrintLog } from './usePrintLog';

const DAYS_BACK = 7;

/** A check, or with none the heading of the day that `id` names. */
interface Line {
  id: string;
  check?: LiveCheck;
}

function newestDayFirst(checks: LiveCheck[]): Line[] {
  return [...groupBy(checks, ({ date }) => date)]
    .reverse()
    .flatMap(([date, day]) => [
      { id: date },
      ...day.map((check) => ({ id: checkKey(check), check })),
    ]);
}

function HistoryList({
  checks,
  clock,
  problemsOnly,
}: Checks & { problemsOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const { done, missed, flagged, total } = tally(checks);
  if (total === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('haccp.history.empty')}
        message={t('haccp.history.emptyHint')}
      />
    );
  }
  const shown = checks.filter(
    (check) => !problemsOnly || check.flagged || check.status === 'missed',
  );
  const renderRow = ({ id, check }: Line): ReactNode =>
    check ? (
      <CheckRow check={check} clock={clock} />
    ) : (
      <Text kind="strong" role="heading" aria-level={2} style={styles.day}>
        {dayTitle(id)}
      </Text>
    );
  return (
    <List
      items={newestDayFirst(shown)}
      renderRow={renderRow}
      header={
        <Card>
          <Inline justify="space-between">
            <Stat
              label={t('haccp.status.done')}
              value={t('haccp.history.share', { done, total })}
            />
            <Stat
              label={t('haccp.status.missed')}
              value={String(missed)}
              tone={missed ? 'bad' : 'plain'}
            />
            <Stat
              label={t('haccp.flagged')}
              value={String(flagged)}
              tone={flagged ? 'bad' : 'plain'}
            />
          </Inline>
        </Card>
      }
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('haccp.history.noProblems')}
          message={t('haccp.history.noProblemsHint')}
        />
      }
    />
  );
}

function History({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const { location } = useIdentity();
  const [period, setPeriod] = useState<Period>({ from: addDays(today, -DAYS_BACK), to: today });
  const [problemsOnly, setProblemsOnly] = useState(false);
  const faults = periodRule.safeParse(period).error?.issues;
  const history = useCheckHistory(period, !faults);
  const print = usePrintLog(period);
  const exporting = useExportChecks();
  const { data } = history;
  const disabled = !data?.checks.length;

  const footer = (
    <Inline>
      <Button
        grow
        kind="outline"
        label={t('haccp.history.export')}
        busy={exporting.isPending}
        disabled={disabled}
        onPress={() => exporting.mutate(period, { onError: toast.failed })}
      />
      <Button
        grow
        icon="print-outline"
        label={t('haccp.history.print')}
        disabled={disabled}
        onPress={() => data && print(data).catch(toast.failed)}
      />
    </Inline>
  );
  return (
    <Screen
      fixed
      title={t('haccp.history.title')}
      subtitle={location.name}
      parent="/haccp"
      footer={footer}
    >
      <Inline align="flex-start">
        {(['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            grow
            label={t(`haccp.history.${end}`)}
            value={period[end]}
            error={faults?.find(({ path }) => path[0] === end)?.message}
            onChange={(date) => setPeriod({ ...period, [end]: date })}
          />
        ))}
      </Inline>
      <TextTabs<boolean>
        tabs={[
          { value: false, label: t('common.all') },
          { value: true, label: t('haccp.history.problems') },
        ]}
        value={problemsOnly}
        onChange={setProblemsOnly}
      />
      {!faults && (
        <Loaded query={history}>
          {(found) => <HistoryList {...found} problemsOnly={problemsOnly} />}
        </Loaded>
      )}
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const clock = useKitchenClock();
  if (clock.data) return <History today={clock.data.today} />;
  return (
    <Screen title={t('haccp.history.title')} parent="/haccp">
      <Loaded query={clock} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.wash },
});
