import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme/tokens';
import { Column, Inline } from './Layout';
import { Text } from './Text';

export interface DatedAmount {
  day: string;
  /** Money, as a decimal. */
  amount: string;
}

interface Props {
  /** What the chart shows, in words. */
  label: string;
  /** At least one, the earliest first. Each holds until the next, and the last until today. */
  points: readonly DatedAmount[];
}

const HEIGHT = 140;
const EDGE = 9;
const FLOOR = 24;

/** An amount of money over time, as steps between its lowest and its highest. */
export function HistoryChart({ label, points }: Props): ReactNode {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [today] = useState(() => dayjs().format('YYYY-MM-DD'));
  const byAmount = points.map(({ amount }) => amount).sort((a, b) => Number(a) - Number(b));
  const [low = '0', high = low] = [byAmount[0], byAmount.at(-1)];
  const days = [...points.map(({ day }) => day), today].sort();
  const [from = today, until = today] = [days[0], days.at(-1)];

  const range = Number(high) - Number(low);
  const levels = range > 0 ? [high, low] : [high];
  const x = (day: string): number =>
    EDGE + (dayjs(day).diff(from) / (dayjs(until).diff(from) || 1)) * (width - 2 * EDGE);
  const y = (amount: string): number =>
    EDGE + ((Number(high) - Number(amount)) / (range || 1)) * (HEIGHT - 2 * EDGE - FLOOR);
  const steps = points.map(({ day, amount }, index) =>
    index === 0 ? `M${x(day)} ${y(amount)}` : `H${x(day)}V${y(amount)}`,
  );
  const line = `${steps.join('')}H${width - EDGE}`;

  return (
    <Inline align="flex-start" accessible role="img" aria-label={label}>
      <Column justify="space-between" align="flex-end" style={styles.levels}>
        {levels.map((level) => (
          <Text key={level} kind="tag" tone="muted">
            {format.money(level)}
          </Text>
        ))}
      </Column>
      <Column gap="xs" grow>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              <Path d={`${line}V${HEIGHT}H${EDGE}Z`} fill={colors.wash} />
              {levels.map((level) => (
                <Line
                  key={level}
                  x1={0}
                  x2={width}
                  y1={y(level)}
                  y2={y(level)}
                  stroke={colors.muted}
                  strokeDasharray="1 5"
                />
              ))}
              <Path
                d={line}
                fill="none"
                stroke={colors.ink}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              <Circle
                cx={width - EDGE}
                cy={y(points.at(-1)?.amount ?? high)}
                r={5}
                fill={colors.ink}
              />
            </Svg>
          )}
        </View>
        <Inline justify="space-between">
          <Text kind="caption" tone="muted">
            {format.day(from)}
          </Text>
          <Text kind="caption" tone="muted">
            {format.day(until)}
          </Text>
        </Inline>
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  levels: { height: HEIGHT - FLOOR },
  plot: { height: HEIGHT },
});
