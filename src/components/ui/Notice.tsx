import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';

const ICONS = {
  muted: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  pending: 'alert-circle-outline',
  bad: 'warning-outline',
} satisfies Record<string, IconName>;

interface Props {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({
  tone = 'muted',
  icon = ICONS[tone],
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      <Inline align="flex-start" role={tone === 'bad' ? 'alert' : undefined}>
        <Icon name={icon} size={20} tone={tone} />
        <Column gap="none" grow>
          {title ? (
            <Text kind="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text kind="small">{message}</Text> : null}
        </Column>
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.inset, borderRadius: radius.field },
});
