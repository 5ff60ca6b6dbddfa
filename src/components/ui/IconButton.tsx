import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone, ...rest }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, rest.disabled && styles.disabled]}
      {...rest}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.35 },
});
