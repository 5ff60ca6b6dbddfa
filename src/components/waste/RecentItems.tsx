import type { FloorItem } from '@brunoise/core/contract/cooking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

interface Props {
  items: FloorItem[];
  onPick(item: FloorItem): void;
}

/** What was last thrown away, under the thumb. */
export function RecentItems({ items, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <Column gap="xs">
      <Text kind="small" tone="muted">
        {t('floor.waste.recent')}
      </Text>
      <ScrollView
        key={items[0]?.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        <Inline style={styles.items}>
          {items.map((item) => (
            <Button
              key={item.id}
              kind="outline"
              label={item.name}
              aria-label={t('floor.waste.logNamed', { name: item.name })}
              onPress={() => onPick(item)}
            />
          ))}
        </Inline>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  items: { paddingHorizontal: space.md },
});
