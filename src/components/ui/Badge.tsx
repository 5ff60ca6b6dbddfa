import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: Props): ReactNode {
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text kind="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.field,
  },
  label: { textTransform: 'lowercase' },
});
