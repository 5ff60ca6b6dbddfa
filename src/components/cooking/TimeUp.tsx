import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFromClock } from '@/hooks/useNow';
import { useTimers, type Timer } from '@/hooks/useTimers';
import { ring } from '@/services/bell';
import { outline, radius, sizes, space, tones } from '@/theme/tokens';
import { StopButton } from './timers';

const RING_EVERY_MS = 3000;
const RINGS_FOR_MS = 60_000;

function Ringing({ timer }: { timer: Timer }): ReactNode {
  const { t } = useTranslation();
  const title = t('floor.cooking.timeUp');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}: ${timer.name}`);
    ring();
    const ringing = setInterval(ring, RING_EVERY_MS);
    const silence = setTimeout(() => clearInterval(ringing), RINGS_FOR_MS);
    return () => {
      clearInterval(ringing);
      clearTimeout(silence);
    };
  }, [title, timer.name]);

  return (
    <Inline role="alert" gap="md" style={styles.banner}>
      <Icon name="alarm-outline" size={30} tone="inverse" />
      <Column gap="none" grow>
        <Text kind="heading" tone="inverse">
          {title}
        </Text>
        <Text tone="inverse" numberOfLines={2}>
          {timer.name}
        </Text>
      </Column>
      <StopButton timer={timer} />
    </Inline>
  );
}

/** Lies over every screen, for each timer that has ended, until it is stopped. */
export function TimeUp(): ReactNode {
  const { timers } = useTimers();
  const { top } = useSafeAreaInsets();
  const ended = useFromClock((now) => timers.filter(({ endsAt }) => endsAt <= now).length);
  if (ended === 0) return null;
  return (
    <Column gap="sm" align="center" style={[styles.over, { top: top + space.sm }]}>
      {timers.slice(0, ended).map((timer) => (
        <Ringing key={timer.id} timer={timer} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', left: space.sm, right: space.sm, pointerEvents: 'box-none' },
  banner: {
    ...outline,
    width: '100%',
    maxWidth: sizes.sheet,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: tones.bad.text,
  },
});
