import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space } from '@/theme/tokens';
import { fonts, textStyles } from '@/theme/type';
import { Button } from './Button';
import { ButtonField, Field, fieldStyles, type FieldProps } from './Field';
import { Sheet } from './Sheet';

export interface DateFieldProps extends FieldProps {
  /** A date is `YYYY-MM-DD` and a time `HH:mm`. Neither has a time zone. */
  mode?: 'date' | 'time';
  value: string | null | undefined;
  onChange(value: string): void;
}

function PhoneDateField({ mode = 'date', value, onChange, ...field }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [spinning, setSpinning] = useState<Date | null>(null);
  const isDate = mode === 'date';

  const choose = (date: Date): void => {
    setSpinning(null);
    onChange(dayjs(date).format(isDate ? 'YYYY-MM-DD' : 'HH:mm'));
  };
  const open = (): void => {
    const start = value ? dayjs(isDate ? value : `2000-01-01T${value}`).toDate() : new Date();
    if (Platform.OS === 'ios') setSpinning(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        is24Hour: true,
        onValueChange: (_, date) => choose(date),
      });
  };
  const shown = value && (isDate ? format.day(value) : value);

  return (
    <>
      <ButtonField
        shown={shown || t('common.choose')}
        empty={!shown}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={open}
        {...field}
      />
      {spinning && (
        <Sheet
          title={field.label}
          onClose={() => setSpinning(null)}
          footer={<Button label={t('common.done')} onPress={() => choose(spinning)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            style={{ alignSelf: 'center' }}
            value={spinning}
            onValueChange={(_, date) => setSpinning(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const browserInput: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `0 ${space.inset}px`,
  border: 0,
  borderRadius: radius.field,
  background: 'none',
  color: colors.ink,
  fontFamily: fonts.body,
  fontSize: textStyles.body.fontSize,
};

/** The picker library draws nothing in a browser. While half typed, the value is blank. */
function BrowserDateField({ mode = 'date', value, onChange, ...field }: DateFieldProps): ReactNode {
  return (
    <Field {...field}>
      <View style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalid]}>
        <input
          type={mode}
          aria-label={field.label}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value)}
          style={browserInput}
        />
      </View>
    </Field>
  );
}

export const DateField = Platform.select({ web: BrowserDateField, default: PhoneDateField });
