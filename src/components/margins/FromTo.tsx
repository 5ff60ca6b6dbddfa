import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface Props {
  from: string;
  to: string;
}

/** A figure before and after. */
export function FromTo({ from, to }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline
      wrap
      gap="xs"
      accessible
      role="img"
      aria-label={t('margins.fromTo', { from, to })}
      style={styles.figures}
    >
      <Text kind="tag" tone="muted">
        {from}
      </Text>
      <Icon name="arrow-forward" size={14} tone="muted" />
      <Text kind="strong">{to}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '100%' },
});
