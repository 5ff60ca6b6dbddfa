import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/ui/FormScroll';
import { Column } from '@/components/ui/Layout';
import { useDesk } from '@/hooks/useDesk';
import { colors, readable, space } from '@/theme/tokens';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  children: ReactNode;
  /** The main actions, which stay in view and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a `<List>`. */
  fixed?: boolean;
}

export function Screen({ children, footer, fixed, ...header }: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const desk = useDesk();
  const aboveTabBar = !desk && header.tab;
  const safe = {
    paddingTop: top + (desk ? space.sm : 0),
    paddingLeft: left,
    paddingRight: right,
    marginBottom: aboveTabBar ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, safe]}>
      <Header {...header} />
      {fixed ? (
        <Column gap="sm" grow style={[readable, styles.fixed]}>
          {children}
        </Column>
      ) : (
        <FormScroll tabIndex={0} contentContainerStyle={[readable, styles.scrolling]}>
          {children}
        </FormScroll>
      )}
      {footer && (
        <Column
          gap="sm"
          style={[readable, styles.footer, !aboveTabBar && bottom === 0 && styles.atEdge]}
        >
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fixed: { paddingHorizontal: space.md, paddingTop: space.xs },
  scrolling: { gap: space.lg, padding: space.md, paddingTop: space.xs },
  footer: { paddingHorizontal: space.md, paddingVertical: space.sm },
  atEdge: { paddingBottom: space.md },
});
