import type { Member } from '@brunoise/core/contract/identity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, outline, radius } from '@/theme/tokens';

/** A die with the first letters of a name's first and last words. */
export function Initials({ name, large }: { name: string; large?: boolean }): ReactNode {
  const [first, ...others] = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return (
    <View aria-hidden style={[styles.die, large && styles.large]}>
      <Text
        kind={large ? 'title' : 'strong'}
        tone={large ? 'inverse' : 'plain'}
        allowFontScaling={false}
      >
        {[first, others.pop()].join('').toUpperCase()}
      </Text>
    </View>
  );
}

export function PersonCard({ member, detail }: { member: Member; detail: string }): ReactNode {
  return (
    <Card>
      <Inline gap="md">
        <Initials large name={member.display_name} />
        <Column gap="none" grow>
          <Text kind="heading">{member.display_name}</Text>
          <Text>{detail}</Text>
          <Text kind="small" tone="muted">
            {member.email}
          </Text>
        </Column>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  die: {
    ...outline,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.wash,
  },
  large: { width: 64, height: 64, borderRadius: radius.card, backgroundColor: colors.ink },
});
