import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, outline, radius, space } from '@/theme/tokens';
import { Field, type FieldProps } from './Field';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function Pill({ label, selected, onPress, role = 'radio' }: PillProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.pill, selected && styles.selected]}
    >
      <Text tone={selected ? 'inverse' : 'plain'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export interface Choice<T> {
  value: T;
  label: string;
}

export interface ChoiceFieldProps<T> extends FieldProps {
  choices: readonly Choice<T>[];
  value: T | null | undefined;
  onChange(value: T): void;
}

/** One of a few, all in view. */
export function ChoiceField<T>({
  choices,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<T>): ReactNode {
  return (
    <Field {...field}>
      <Inline wrap role="radiogroup" aria-label={field.label}>
        {choices.map((choice) => (
          <Pill
            key={String(choice.value)}
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...outline,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.ink },
});
