import { toDecimal } from '@brunoise/core/numbers/exact';
import { isAmbiguous, parseNumber } from '@brunoise/core/numbers/typed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { fonts, textStyles } from '@/theme/type';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'onChange'> {
  /** A decimal as the API spells it; null when blank; the text itself when it is no number. */
  onChange(value: string | null): void;
  /** Adds a minus key, which a phone's decimal keypad lacks. */
  signed?: boolean;
}

const DECIMAL = /^-?\d+(\.\d+)?$/;

/** Takes `1,5`, `1.5`, `1/2` and `1½`, and says how it read an ambiguous `1,250`. */
export function NumberField({
  value,
  onChange,
  signed,
  hint,
  style,
  ...field
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const { decimalMark, editable } = useFormat();
  const [typed, setTyped] = useState<string | null>(null);

  const read = (text: string): string | null => {
    const number = parseNumber(text, decimalMark);
    return number ? toDecimal(number) : text.trim() || null;
  };
  const type = (text: string): void => {
    setTyped(text);
    onChange(read(text));
  };

  // What was typed stays as it is, until the value is changed from outside.
  const given = value && DECIMAL.test(value) ? editable(value) : (value ?? '');
  const isOwn = typed !== null && read(typed) === (value || null);
  const text = isOwn ? typed : given;
  const flipSign = (): void => type(text.startsWith('-') ? text.slice(1) : `-${text}`);

  return (
    <TextField
      inputMode="decimal"
      // An iPhone's keypad has no return key. This adds one, named for what it does.
      inputAccessoryViewButtonLabel={t(field.onSubmitEditing ? 'common.save' : 'common.done')}
      // A busy browser selects late, which in an empty field would catch the first digit typed.
      selectTextOnFocus={!signed && text !== ''}
      before={
        signed && (
          <IconButton
            icon="remove-circle-outline"
            label={t('common.flipSign')}
            onPress={flipSign}
          />
        )
      }
      value={text}
      onChange={type}
      hint={isOwn && isAmbiguous(text) ? t('common.readAs', { value: given }) : hint}
      style={[styles.figure, style]}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: fonts.display, fontSize: textStyles.strong.fontSize, textAlign: 'right' },
});
