import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** One of a row of large choices, in an add sheet. */
export function Tile({ icon, label, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={28} />
      <Text kind="strong" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: space.xs,
  },
});
