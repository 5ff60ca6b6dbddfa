import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { space } from '@/theme/tokens';
import { useIsCovered } from './Layer';
import { ScrollerContext } from './Reorderable';

interface Props extends ScrollViewProps {
  ref?: AnimatedRef<ScrollView>;
}

/** A scroll view whose focused field stays in view when the keyboard takes some of its room. */
export function FormScroll({ ref, children, ...rest }: Props): ReactNode {
  const own = useAnimatedRef<ScrollView>();
  const scroller = ref ?? own;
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

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...rest}
      onScroll={(event) => {
        seen.current.top = event.nativeEvent.contentOffset.y;
        rest.onScroll?.(event);
      }}
      onLayout={(event) => {
        // Android and browsers follow the focus by themselves.
        if (Platform.OS === 'ios') resize(event.nativeEvent.layout.height);
        rest.onLayout?.(event);
      }}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}
