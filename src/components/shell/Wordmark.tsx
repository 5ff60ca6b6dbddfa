import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Rect } from 'react-native-svg';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';

const DIE = { width: 38, height: 38, rx: 9 };

/** Four dice of a brunoise, one just off the knife. `public/mark.svg` is the same drawing. */
function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G stroke={colors.ink} strokeWidth={5} fill={colors.card}>
        <Rect {...DIE} x={3} y={13} />
        <Rect {...DIE} x={3} y={59} />
        <Rect {...DIE} x={49} y={59} />
        <Rect {...DIE} x={55} y={7} fill={colors.ink} transform="rotate(14 74 26)" />
      </G>
    </Svg>
  );
}

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline>
      <Mark size={28} />
      <Text kind="title">{t('shell.appName')}</Text>
    </Inline>
  );
}
