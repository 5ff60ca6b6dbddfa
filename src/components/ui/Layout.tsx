import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the spare room of its parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: Props): ReactNode {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column gap="sm" align="center" style={[styles.inline, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
