import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, radius, space } from '@/theme/tokens';
import { sortRowsInPage } from './rowOrder';

interface Props<T> {
  items: readonly T[];
  renderRow(item: T): ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onEndReached?(): void;
  /** The search or filter in force. The list returns to its top when this changes. */
  topKey?: string;
}

/** A browser reports a layout late, by when a search may have removed the row or reused its cell. */
function Cell({ onLayout, index, ...view }: ViewProps & { index: number }): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [onLayout]);
  const place = Platform.OS === 'web' && { dataSet: { row: index } };
  return <View {...view} {...place} onLayout={(event) => latest.current?.(event)} />;
}

/** A list of any length, drawn as one card of rows. It scrolls itself: use `<Screen fixed>`. */
export function List<T extends { id: string }>({
  items,
  renderRow,
  header,
  footer,
  empty,
  onEndReached,
  topKey,
}: Props<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [topKey]);
  const sortRows = (): void => sortRowsInPage(list.current?.getScrollableNode());
  return (
    <FlashList
      ref={list}
      data={items}
      CellRendererComponent={Cell}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider bold />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.below}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.above}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onCommitLayoutEffect={Platform.OS === 'web' ? sortRows : undefined}
      contentContainerStyle={styles.below}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A browser would also take the jump to the top, after a keystroke, for a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.ink,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  above: { paddingTop: space.md },
  below: { paddingBottom: space.md },
});
