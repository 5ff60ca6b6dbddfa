import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { space } from '@/theme/tokens';
import { useIsCovered } from './Layer';
import { ScrollerContext } from './Reorderable';

/** A scroll view whose focused field stays in view when the keyboard takes some of its room. */
export function FormScroll({ children, ...rest }: ScrollViewProps): ReactNode {
  const scroller = useAnimatedRef<ScrollView>();
  const isCovered = useIsCovered();
  const seen = useRef({ top: 0, height: 0 });

  const resize = (height: number): void => {
    const shrank = height < seen.current.height;
    seen.current.height = height;
    const frame = shrank && !isCovered() && scroller.current?.getNativeScrollRef();
    if (!frame) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(frame, (_left, top, _width, size) => {
      const y = Math.min(top, top + size + space.md - height);
      if (y > seen.current.top) scroller.current?.scrollTo({ y });
    });
  };
  // Android and browsers follow the focus by themselves.
  const following: ScrollViewProps | undefined = Platform.select({
    ios: {
      onScroll: ({ nativeEvent }) => void (seen.current.top = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => resize(nativeEvent.layout.height),
    },
  });

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...following} {...rest}>
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}
