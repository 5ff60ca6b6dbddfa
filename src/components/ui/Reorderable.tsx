import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { sizes, space, type Space } from '@/theme/tokens';
import { Icon } from './Icon';

/** The screen's scroll view, which scrolls when an item is dragged to its edge. */
export const ScrollerContext = createContext<AnimatedRef<ScrollView> | undefined>(undefined);

const KEY_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

/** Dragged by touch or mouse, and moved by the arrow keys or a screen reader's actions. */
function Handle({ name, onStep }: { name: string; onStep(by: number): void }): ReactNode {
  const { t } = useTranslation();
  const onKeyDown = (event: KeyboardEvent): void => {
    const by = KEY_STEPS[event.key];
    if (!by) return;
    event.preventDefault();
    onStep(by);
  };
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('common.reorder', { name })}
        accessibilityActions={[
          { name: 'up', label: t('common.moveUp') },
          { name: 'down', label: t('common.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'up' ? -1 : 1)
        }
        style={styles.handle}
        {...(Platform.OS === 'web' && { onKeyDown })}
      >
        <Icon name="reorder-three-outline" size={26} tone="muted" />
      </View>
    </Sortable.Handle>
  );
}

interface Props<T> {
  items: T[];
  nameOf(item: T, index: number): string;
  /** Draws an item, with `handle` somewhere in it. */
  renderItem(item: T, index: number, handle: ReactNode): ReactNode;
  onMove(from: number, to: number): void;
  gap?: Space;
}

/** A short list whose items are reordered by a handle. */
export function Reorderable<T extends { id: string }>({
  items,
  nameOf,
  renderItem,
  onMove,
  gap = 'sm',
}: Props<T>): ReactNode {
  const move = (from: number, to: number): void => {
    if (to !== from && items[to]) onMove(from, to);
  };
  return (
    <Sortable.Grid
      customHandle
      data={items}
      rowGap={space[gap]}
      overDrag="vertical"
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      dragActivationDelay={0}
      dragActivationFailOffset={sizes.target}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={useContext(ScrollerContext)}
      onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
      renderItem={({ item, index }) =>
        renderItem(
          item,
          index,
          <Handle name={nameOf(item, index)} onStep={(by) => move(index, index + by)} />,
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
