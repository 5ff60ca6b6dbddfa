import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, outline, radius, space } from '@/theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props): ReactNode {
  const look = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** A card of rows, with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...outline, borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
  padded: { padding: space.md, gap: space.sm },
});
