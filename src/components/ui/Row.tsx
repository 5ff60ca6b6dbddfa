import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleLines?: number;
  detail?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** A figure at the right. */
  value?: string | null;
  /** At the right, under the figure: a badge, or a button if the row itself takes no tap. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?(): void;
  /** Shown by default on a row that takes a tap and has nothing else at its right. */
  chevron?: boolean;
}

export function Row({
  title,
  titleLines,
  detail,
  icon,
  leading,
  value,
  trailing,
  tone,
  onPress,
  chevron,
}: Props): ReactNode {
  const hasEnd = Boolean(value || trailing);
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone} />}
      <Column gap="none" style={styles.words}>
        <Text tone={tone} numberOfLines={titleLines}>
          {title}
        </Text>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {hasEnd && (
        <Column gap="xs" align="flex-end" style={styles.end}>
          {value ? (
            <Text kind="strong" align="right" style={styles.value}>
              {value}
            </Text>
          ) : null}
          {trailing}
        </Column>
      )}
      {(chevron ?? (onPress && !hasEnd)) && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.inset,
    minHeight: sizes.target + space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  // With less room than this for the words, as in large text, the figure goes under them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  value: { alignSelf: 'stretch' },
  end: { maxWidth: '100%', marginLeft: 'auto' },
});
