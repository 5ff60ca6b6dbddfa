import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { FormScroll } from '@/components/ui/FormScroll';
import { space } from '@/theme/tokens';

/** The keyboard or a notice may take room just after something was brought into view. */
const SETTLING_MS = 1000;

const RevealContext = createContext<((view: RefObject<View | null>) => void) | null>(null);

interface InViewProps {
  /** Scrolls each time this changes to something truthy. */
  when: unknown;
  children: ReactNode;
}

/** Brings its content into view, above the cost bar and the keyboard, by the shortest way. */
export function InView({ when, children }: InViewProps): ReactNode {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (when) reveal?.(view);
  }, [reveal, when]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

export function EditorScroll({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useAnimatedRef<ScrollView>();
  const content = useRef<View>(null);
  const seen = useRef({ top: 0, height: 0 });
  const last = useRef<{ view: RefObject<View | null>; at: number }>(null);
  const reveal = useCallback(
    (view: RefObject<View | null>) => {
      last.current = { view, at: Date.now() };
      if (!content.current) return;
      view.current?.measureLayout(content.current, (_left, top, _width, height) => {
        const bottomInView = top + height + space.sm - seen.current.height;
        const y = Math.min(top - space.sm, Math.max(seen.current.top, bottomInView));
        if (y !== seen.current.top) scrollRef.current?.scrollTo({ y });
      });
    },
    [scrollRef],
  );
  const resize = (height: number): void => {
    seen.current.height = height;
    if (last.current && Date.now() - last.current.at < SETTLING_MS) reveal(last.current.view);
  };
  return (
    <FormScroll
      ref={scrollRef}
      onScroll={({ nativeEvent }) => void (seen.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout.height)}
      style={styles.scroll}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -space.md },
  content: { gap: space.lg, padding: space.md, paddingTop: 0 },
});
