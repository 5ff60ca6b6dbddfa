import type { MiseItem } from '@brunoise/core/contract/mise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { RowGroup } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Reorderable, ScrollerContext } from '@/components/ui/Reorderable';
import { Row } from '@/components/ui/Row';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/useFormat';
import { useOrderMise } from '@/hooks/useMise';
import { space } from '@/theme/tokens';
import { MiseItemSheet } from './MiseItemSheet';

/** A day's items, each to be dragged to its place or opened. */
export function MiseEditor({ date, items }: { date: string; items: MiseItem[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const scroller = useAnimatedRef<ScrollView>();
  const order = useOrderMise(date);
  const [opened, setOpened] = useState<MiseItem | null>(null);

  const move = (from: number, to: number): void => {
    const ids = items.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    order(ids).catch(toast.failed);
  };
  const renderItem = (item: MiseItem, _index: number, handle: ReactNode): ReactNode => (
    <RowGroup>
      <Inline gap="none">
        <Column grow>
          <Row
            icon="create-outline"
            title={item.label}
            detail={item.assignee_name ?? t('floor.mise.anyone')}
            value={format.quantity(item.qty, item.unit)}
            onPress={() => setOpened(item)}
          />
        </Column>
        {handle}
      </Inline>
    </RowGroup>
  );

  return (
    <>
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <ScrollerContext value={scroller}>
          <Reorderable
            items={items}
            nameOf={(item) => item.label}
            renderItem={renderItem}
            onMove={move}
          />
        </ScrollerContext>
      </ScrollView>
      {opened && <MiseItemSheet date={date} item={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.md },
});
