import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme/tokens';
import { Inline } from './Layout';
import type { Choice } from './Pills';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  tabs: readonly Choice<T>[];
  value: T;
  onChange(value: T): void;
}

export function TextTabs<T>({ tabs, value, onChange }: Props<T>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Inline gap="xs" role="tablist">
        {tabs.map((tab) => (
          <Touchable
            key={tab.label}
            role="tab"
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            style={styles.target}
          >
            <View style={[styles.tab, tab.value === value && styles.selected]}>
              <Text tone={tab.value === value ? 'plain' : 'muted'} align="center">
                {tab.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </Inline>
    </ScrollView>
  );
}

/** Room for the press and the focus ring to show around a label. */
const INSET = 6;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -INSET },
  target: { paddingHorizontal: INSET, borderRadius: radius.field },
  tab: { paddingVertical: space.xs, borderBottomWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.ink },
});
