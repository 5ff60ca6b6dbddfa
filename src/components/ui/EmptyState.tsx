import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, outline, radius, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <Column align="center" style={styles.state}>
      <View>
        <View style={[styles.die, styles.behind]} />
        <View style={styles.die}>
          <Icon name={icon} size={34} />
        </View>
      </View>
      <Column gap="xs">
        <Text kind="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function NoMatch(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatch')}
      message={t('common.noMatchHint')}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    paddingVertical: space.lg * 1.5,
    paddingHorizontal: space.md,
  },
  die: {
    ...outline,
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  behind: { position: 'absolute', backgroundColor: colors.wash, transform: [{ rotate: '14deg' }] },
  actions: { alignSelf: 'stretch' },
});
