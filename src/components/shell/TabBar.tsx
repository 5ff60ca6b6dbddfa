import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIdentity } from '@/hooks/useIdentity';
import { colors, radius, space } from '@/theme/tokens';
import { mayOpen, partOf, TABS } from './places';

export function TabBar({ route }: { route: string }): ReactNode {
  const { t } = useTranslation();
  const { role } = useIdentity().member;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {TABS.filter(({ path }) => mayOpen(role, path)).map(({ name, path, icon }) => {
        const selected = partOf(path) === partOf(route);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => router.navigate(path)}
            style={styles.tab}
          >
            <View style={[styles.icon, selected && styles.selected]}>
              <Icon name={icon} tone={selected ? 'inverse' : 'muted'} />
            </View>
            <Text
              kind="caption"
              tone={selected ? 'plain' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`shell.places.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  icon: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.ink },
});
