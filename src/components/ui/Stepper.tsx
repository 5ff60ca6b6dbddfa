import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius } from '@/theme/tokens';
import { fonts, textGrowth, textStyles } from '@/theme/type';
import { Field, fieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';

export interface StepperProps extends FieldProps {
  value: number;
  onChange(value: number): void;
  most: number;
}

/** A count from 1, stepped or typed. Anything else that is typed is dropped on leaving it. */
export function Stepper({ value, onChange, most, ...field }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const { label } = field;
  const type = (text: string): void => {
    setTyped(text);
    if (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= most) onChange(Number(text));
  };
  const step = (by: number): void => {
    setTyped(null);
    onChange(value + by);
  };
  const unusable = Boolean(typed) && Number(typed) !== value;
  return (
    <Field {...field} error={unusable ? t('common.wholeNumber', { least: 1, most }) : field.error}>
      <View style={[fieldStyles.box, focused && fieldStyles.focused, styles.pill]}>
        <IconButton
          icon="remove"
          label={t('common.less', { label })}
          disabled={value <= 1}
          onPress={() => step(-1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          inputAccessoryViewButtonLabel={t('common.done')}
          maxFontSizeMultiplier={textGrowth.mostInFields}
          selectTextOnFocus
          value={typed ?? String(value)}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setTyped(null);
          }}
          style={[fieldStyles.input, styles.figure]}
        />
        <IconButton
          icon="add"
          label={t('common.more', { label })}
          disabled={value >= most}
          onPress={() => step(1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pill: { width: 160, maxWidth: '100%', borderRadius: radius.pill },
  figure: {
    padding: 0,
    fontFamily: fonts.display,
    fontSize: textStyles.heading.fontSize,
    textAlign: 'center',
  },
});
