import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFromClock } from '@/hooks/useNow';
import { useTimers, type Timer } from '@/hooks/useTimers';
import { durationText } from './amounts';

function useSecondsLeft({ endsAt }: Timer): number {
  return useFromClock((now) => Math.max(0, Math.ceil((endsAt - now) / 1000)));
}

export function TimeLeft({ timer }: { timer: Timer }): ReactNode {
  return (
    <Text kind="strong" role="timer">
      {durationText(useSecondsLeft(timer))}
    </Text>
  );
}

export function StopButton({ timer: { id, name } }: { timer: Timer }): ReactNode {
  const { t } = useTranslation();
  const { stop } = useTimers();
  return (
    <Button
      kind="outline"
      label={t('floor.cooking.stopTimer')}
      aria-label={t('floor.cooking.stopNamed', { name })}
      onPress={() => stop(id)}
    />
  );
}

function Countdown({ timer, seconds }: { timer: Timer; seconds: number }): ReactNode {
  const left = useSecondsLeft(timer);
  return (
    <Card>
      <Inline>
        <Icon name="timer-outline" size={30} />
        <Text kind="hero" role="timer" grow>
          {durationText(left)}
        </Text>
        <StopButton timer={timer} />
      </Inline>
      <Meter percent={(100 * left) / seconds} />
    </Card>
  );
}

export function StepTimer({
  timer,
  seconds,
}: {
  timer: Omit<Timer, 'endsAt'>;
  seconds: number;
}): ReactNode {
  const { t } = useTranslation();
  const { timers, start } = useTimers();
  const running = timers.find(({ id }) => id === timer.id);
  if (running) return <Countdown timer={running} seconds={seconds} />;
  return (
    <Button
      kind="outline"
      icon="timer-outline"
      label={t('floor.cooking.startTimer', { time: durationText(seconds) })}
      onPress={() => start(timer, seconds)}
    />
  );
}

/** The timers of other steps and other recipes. */
export function RunningTimers({ except }: { except?: string }): ReactNode {
  const { t } = useTranslation();
  const { timers, stop } = useTimers();
  const others = timers.filter(({ id }) => id !== except);
  if (others.length === 0) return null;
  return (
    <RowGroup>
      {others.map((timer) => (
        <Row
          key={timer.id}
          icon="timer-outline"
          title={timer.name}
          trailing={
            <Inline gap="none">
              <TimeLeft timer={timer} />
              <IconButton
                icon="stop-circle-outline"
                label={t('floor.cooking.stopNamed', { name: timer.name })}
                onPress={() => stop(timer.id)}
              />
            </Inline>
          }
        />
      ))}
    </RowGroup>
  );
}
