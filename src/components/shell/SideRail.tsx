import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIdentity } from '@/hooks/useIdentity';
import { colors, radius, sizes, space } from '@/theme/tokens';
import { goTo, isAt, MENU, placesFor, TABS } from './places';
import { Wordmark } from './Wordmark';

export function SideRail(): ReactNode {
  const { t } = useTranslation();
  const { role } = useIdentity().member;
  const here = usePathname();
  return (
    <SafeAreaView role="navigation" edges={['top', 'left', 'bottom']} style={styles.rail}>
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <ScrollView>
        {placesFor(role, [TABS, ...MENU]).map((group, index) => (
          <View key={index} style={styles.group}>
            {group.map((place) => {
              const current = isAt(place, here);
              const tone = current ? 'inverse' : 'plain';
              return (
                <Touchable
                  key={place.name}
                  role="link"
                  aria-current={current ? 'page' : undefined}
                  onPress={() => goTo(place)}
                  style={[styles.place, current && styles.current]}
                >
                  <Icon name={place.icon} tone={tone} />
                  <Text tone={tone} grow>
                    {t(`shell.places.${place.name}`)}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: sizes.rail,
    borderRightWidth: 1,
    borderColor: colors.ink,
    backgroundColor: colors.card,
  },
  brand: { paddingHorizontal: space.lg, paddingVertical: space.md },
  group: { padding: space.sm, borderTopWidth: 1, borderColor: colors.rule },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inset,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  current: { backgroundColor: colors.ink },
});
