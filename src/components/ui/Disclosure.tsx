import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';
import { space } from '@/theme/tokens';

interface Props {
  summary: ReactNode;
  open: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** A row that opens in place. */
export function Disclosure({ summary, open, onToggle, children }: Props): ReactNode {
  return (
    <View>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.summary}>
        <Column gap="xs" grow>
          {summary}
        </Column>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
      {open && (
        <Column gap="xs" style={styles.details}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.inset,
  },
  details: { padding: space.md, paddingTop: 0 },
});
