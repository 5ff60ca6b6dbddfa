import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme/tokens';
import { Column } from './Layout';

const WIDTHS = ['62%', '44%', '70%', '52%'] as const;

export function Skeleton({ rows = 4 }: { rows?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="progressbar" aria-label={t('common.loading')}>
      {WIDTHS.slice(0, rows).map((width) => (
        <Column key={width} gap="sm" style={styles.row}>
          <View style={[styles.bar, { width }]} />
          <View style={[styles.bar, styles.short]} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.wash },
  bar: { height: 14, borderRadius: radius.pill, backgroundColor: colors.rule },
  short: { width: '28%', height: 10 },
});
