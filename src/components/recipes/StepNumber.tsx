import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/theme/tokens';

export function StepNumber({ number }: { number: number }): ReactNode {
  return (
    <View style={styles.disc}>
      <Text kind="tag" tone="inverse" align="center">
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { minWidth: 26, padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.ink },
});
