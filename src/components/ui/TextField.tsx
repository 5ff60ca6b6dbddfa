import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, space } from '@/theme/tokens';
import { textGrowth } from '@/theme/type';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'onFocus'> {
  value: string | null | undefined;
  onChange(value: string): void;
  /** Inside the box, before and after the text: `€`, `%`, or a button. */
  before?: ReactNode;
  after?: ReactNode;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  value,
  onChange,
  onBlur,
  before,
  after,
  inputRef,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {typeof before === 'string' ? (
          <Text tone="muted" style={styles.before}>
            {before}
          </Text>
        ) : (
          before
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          maxFontSizeMultiplier={textGrowth.mostInFields}
          placeholderTextColor={colors.muted}
          autoComplete="off"
          style={[fieldStyles.input, input.multiline && styles.tall, style]}
          {...input}
        />
        {typeof after === 'string' ? (
          <Text tone="muted" style={styles.after}>
            {after}
          </Text>
        ) : (
          after
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  before: { flexShrink: 0, marginLeft: space.inset, marginRight: -space.sm },
  after: { flexShrink: 0, marginRight: space.inset, marginLeft: -space.xs },
  tall: { minHeight: 88, textAlignVertical: 'top' },
});
