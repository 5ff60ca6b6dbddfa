import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayCard } from '@/components/today/TodayCard';
import { Row } from '@/components/ui/Row';
import { useTimers } from '@/hooks/useTimers';
import { TimeLeft } from './timers';

/** On Today: the way into cooking mode, and back to each step whose timer runs. */
export function CookCard(): ReactNode {
  const { t } = useTranslation();
  const { timers } = useTimers();
  const count = timers.length;
  return (
    <TodayCard
      icon="flame-outline"
      title={t('floor.cooking.title')}
      status={count > 0 ? t('floor.cooking.running', { count }) : t('floor.cooking.invitation')}
      onPress={() => router.push('/cook')}
    >
      {timers.map((timer) => (
        <Row
          key={timer.id}
          icon="timer-outline"
          title={timer.name}
          trailing={<TimeLeft timer={timer} />}
          onPress={() => router.push(timer.path)}
        />
      ))}
    </TodayCard>
  );
}
