import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, tones, type Tone } from '@/theme/tokens';

interface Props {
  /** From 0 to 100. */
  percent: number;
  /** A target, drawn as a mark across the bar. */
  mark?: number;
  tone?: Tone;
  thickness?: number;
}

const along = (percent: number): string => `${Math.max(0, Math.min(100, percent))}%`;

/** A bar for a share, a margin or progress. Its figure must stand in words beside it. */
export function Meter({ percent, mark, tone = 'plain', thickness = 8 }: Props): ReactNode {
  const overhang = mark === undefined ? 0 : 4;
  const bar = { y: overhang, height: thickness, rx: thickness / 2 };
  return (
    <View aria-hidden>
      <Svg width="100%" height={thickness + 2 * overhang}>
        <Rect {...bar} width="100%" fill={colors.rule} />
        <Rect {...bar} width={along(percent)} fill={tones[tone].text} />
        {mark !== undefined && (
          <Rect x={along(mark)} width={2} height="100%" rx={1} fill={colors.ink} />
        )}
      </Svg>
    </View>
  );
}
