import { checkKey, isOpen, tally } from '@brunoise/core/schedule/status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { details } from '@/components/ui/details';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTodaysChecks, type Checks } from '@/hooks/useChecks';
import { useIdentity, useLocationHint } from '@/hooks/useIdentity';
import { CheckRow } from './CheckRow';
import { openSignOff } from './links';
import { dayTitle } from './useCheckWords';

function CheckGroup({ title, checks, clock }: Checks & { title: string }): ReactNode {
  if (checks.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {checks.map((check) => (
          <CheckRow key={checkKey(check)} check={check} clock={clock} />
        ))}
      </RowGroup>
    </Section>
  );
}

function TodaysChecks({ checks, clock }: Checks): ReactNode {
  const { t } = useTranslation();
  const { leads } = useIdentity();
  const { done, total } = tally(checks);
  if (total === 0) {
    return (
      <EmptyState
        icon="thermometer-outline"
        title={t('haccp.none')}
        message={t(leads ? 'haccp.noneForLeads' : 'haccp.noneForCooks')}
      >
        {leads && (
          <Button
            icon="add"
            label={t('haccp.tasks.add')}
            onPress={() => router.push('/haccp-tasks/new')}
          />
        )}
      </EmptyState>
    );
  }

  const tone = done === total ? 'good' : 'plain';
  return (
    <>
      <Inline gap="md">
        <Text kind="strong" tone={tone}>
          {done === total ? t('haccp.allDone') : t('haccp.progress', { done, total })}
        </Text>
        <Column grow>
          <Meter percent={(100 * done) / total} tone={tone} />
        </Column>
      </Inline>
      <CheckGroup
        title={t('haccp.toDo')}
        clock={clock}
        checks={checks.filter(({ status }) => status !== 'done')}
      />
      <CheckGroup
        title={t('haccp.signed')}
        clock={clock}
        checks={checks.filter(({ status }) => status === 'done')}
      />
    </>
  );
}

export function HaccpScreen(): ReactNode {
  const { t } = useTranslation();
  const { leads } = useIdentity();
  const today = useTodaysChecks();
  const day = today.data && dayTitle(today.data.clock.today);
  const next = today.data?.checks.find(isOpen);
  return (
    <Screen
      tab
      title={t('shell.places.haccp')}
      subtitle={details(useLocationHint(), day)}
      footer={next && <Button label={t('haccp.signNext')} onPress={() => openSignOff(next)} />}
    >
      <Loaded query={today}>{(data) => <TodaysChecks {...data} />}</Loaded>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={t('haccp.history.title')}
          detail={t('haccp.history.hint')}
          onPress={() => router.push('/haccp/history')}
        />
        {leads && (
          <Row
            icon="list-outline"
            title={t('haccp.tasks.link')}
            detail={t('haccp.tasks.hint')}
            onPress={() => router.push('/haccp-tasks')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
