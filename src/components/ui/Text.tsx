import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { tones, type Tone } from '@/theme/tokens';
import { textGrowth, textStyles, type TextKind } from '@/theme/type';

interface Props extends TextProps {
  children: ReactNode;
  kind?: TextKind;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Takes the spare width of its row. */
  grow?: boolean;
}

export function Text({
  kind = 'body',
  tone = 'plain',
  align,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const look = { color: tones[tone].text, textAlign: align };
  return (
    <PaperText
      maxFontSizeMultiplier={Math.min(
        textGrowth.most,
        textGrowth.largestSize / textStyles[kind].fontSize,
      )}
      style={[styles.text, textStyles[kind], look, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  grow: { flex: 1 },
});
