import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme/tokens';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The box alone, for a row that takes the tap itself. */
export function TickBox({ ticked }: { ticked: boolean }): ReactNode {
  return (
    <View style={[styles.box, ticked && styles.ticked]}>
      {ticked && <Icon name="checkmark" size={20} tone="inverse" />}
    </View>
  );
}

export interface TickFieldProps extends FieldProps {
  value: boolean | null | undefined;
  onChange(value: boolean): void;
}

export function TickField({ value, onChange, hint, ...field }: TickFieldProps): ReactNode {
  return (
    <Field {...field} hideLabel>
      <Touchable
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.field}
      >
        <TickBox ticked={Boolean(value)} />
        <Column gap="none" grow>
          <Text>{field.label}</Text>
          {hint ? (
            <Text kind="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  ticked: { backgroundColor: colors.ink },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inset,
    borderRadius: radius.small,
  },
});
