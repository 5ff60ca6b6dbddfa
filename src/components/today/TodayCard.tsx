import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Loading } from '@/hooks/loading';
import { radius, space, tones, type Tone } from '@/theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  /** How things stand, in a line: "3 of 8 done". */
  status: string;
  tone?: Tone;
  /** From 0 to 100. */
  progress?: number;
  /** Opens the card's own screen. */
  onPress(): void;
  /** A few `<Row>`s: what needs attention first. */
  children?: ReactNode;
}

export function TodayCard({
  icon,
  title,
  status,
  tone = 'muted',
  progress,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <RowGroup>
      <Touchable onPress={onPress} style={styles.head}>
        <Inline style={styles.line}>
          <View style={[styles.die, { backgroundColor: tones[tone].fill }]}>
            <Icon name={icon} size={24} tone={tone === 'muted' ? 'plain' : tone} />
          </View>
          <Column gap="none" grow>
            <Text kind="heading">{title}</Text>
            <Text tone={tone}>{status}</Text>
          </Column>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Inline>
        {progress !== undefined && (
          <Meter percent={progress} tone={tone === 'good' ? tone : 'plain'} />
        )}
      </Touchable>
      {children}
    </RowGroup>
  );
}

/** A card with no data yet keeps its name and its place, and says why. */
export function WaitingCard({
  query,
  ...card
}: Omit<Props, 'status'> & { query: Loading<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) return <TodayCard {...card} status={t('common.needsConnection')} />;
  if (!query.error) return <TodayCard {...card} status={t('common.loading')} />;
  return (
    <TodayCard {...card} tone="pending" status={t('common.loadFailed')}>
      <Row icon="refresh" title={t('common.retry')} chevron={false} onPress={query.refetch} />
    </TodayCard>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.inset, paddingHorizontal: space.md, paddingVertical: space.inset },
  line: { gap: space.inset },
  die: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
