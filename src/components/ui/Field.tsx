import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, outline, radius, sizes, space, tones } from '@/theme/tokens';
import { fonts, textStyles } from '@/theme/type';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where the field's place says what it is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Takes an equal share of its row. */
  grow?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text kind="small" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text kind="small" tone="bad" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text kind="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface ButtonFieldProps extends FieldProps {
  shown: string;
  /** Nothing is chosen yet, so `shown` is a prompt. */
  empty?: boolean;
  icon?: IconName;
  onPress(): void;
}

/** A field that opens something to choose its value in. */
export function ButtonField({
  shown,
  empty,
  icon = 'chevron-down',
  onPress,
  ...field
}: ButtonFieldProps): ReactNode {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        style={[fieldStyles.box, fieldStyles.button, Boolean(field.error) && fieldStyles.invalid]}
      >
        <Text grow numberOfLines={2} tone={empty ? 'muted' : 'plain'}>
          {shown}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  button: { gap: space.xs, paddingVertical: space.sm, paddingHorizontal: space.inset },
  focused: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.ink },
  invalid: { borderColor: tones.bad.text, outlineColor: tones.bad.text },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: space.inset,
    fontFamily: fonts.body,
    fontSize: textStyles.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
