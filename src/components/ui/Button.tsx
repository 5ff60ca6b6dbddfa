import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, outline, radius, space, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  main: 'inverse',
  outline: 'plain',
  quiet: 'plain',
  danger: 'bad',
  add: 'plain',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  onPress(): void;
  /** `add` is the dashed row that ends a list. */
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  grow?: boolean;
  /** A fuller name, where several buttons on a screen share a label. */
  'aria-label'?: string;
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  disabled,
  grow,
  ...rest
}: Props): ReactNode {
  const tone = TONES[kind];
  const shownIcon = icon ?? (kind === 'add' ? 'add' : undefined);
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], grow && styles.grow, disabled && styles.disabled]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={tones[tone].text} aria-hidden />
      ) : (
        shownIcon && <Icon name={shownIcon} size={20} tone={tone} />
      )}
      <Text
        kind={kind === 'add' ? 'body' : 'strong'}
        tone={tone}
        align="center"
        style={kind === 'quiet' && styles.link}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  main: { ...outline, backgroundColor: colors.ink },
  outline: { ...outline, backgroundColor: colors.card },
  danger: { ...outline, borderColor: tones.bad.text, backgroundColor: colors.card },
  add: { ...outline, borderStyle: 'dashed' },
  quiet: { paddingHorizontal: space.sm },
  link: { textDecorationLine: 'underline' },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
