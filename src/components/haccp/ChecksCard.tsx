import { checkKey, isOpen, tally } from '@brunoise/core/schedule/status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayCard, WaitingCard } from '@/components/today/TodayCard';
import { useTodaysChecks } from '@/hooks/useChecks';
import { CheckRow } from './CheckRow';

const USUAL_ROWS = 3;
/** Overdue checks get more room. */
const MOST_ROWS = 8;

/** On Today: the checks that are due or overdue. */
export function ChecksCard(): ReactNode {
  const { t } = useTranslation();
  const query = useTodaysChecks();
  const { data } = query;
  const card = {
    icon: 'thermometer-outline',
    title: t('haccp.checks'),
    onPress: () => router.navigate('/haccp'),
  } as const;

  if (!data) return <WaitingCard {...card} query={query} />;
  if (data.checks.length === 0) return <TodayCard {...card} status={t('haccp.none')} />;

  const counts = tally(data.checks);
  const news = (['overdue', 'missed', 'flagged', 'due'] as const).filter(
    (kind) => counts[kind] > 0,
  );
  if (news.length === 0) return <TodayCard {...card} tone="good" status={t('haccp.allDone')} />;

  const rows = Math.min(Math.max(counts.overdue, USUAL_ROWS), MOST_ROWS);
  const first = [...data.checks.filter(isOpen), ...data.checks.filter(({ flagged }) => flagged)];
  return (
    <TodayCard
      {...card}
      tone={news[0] === 'due' ? 'muted' : 'bad'}
      status={news.map((kind) => t(`haccp.counts.${kind}`, { count: counts[kind] })).join(' · ')}
    >
      {first.slice(0, rows).map((check) => (
        <CheckRow key={checkKey(check)} check={check} clock={data.clock} />
      ))}
    </TodayCard>
  );
}
