import { distinct } from '@brunoise/core/collections';
import { unitFromWord } from '@brunoise/core/units/quantity';
import { BASE_UNITS, STANDARD_UNITS } from '@brunoise/core/units/standard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Button } from './Button';
import { ButtonField, type FieldProps } from './Field';
import { Inline } from './Layout';
import { ChoiceField } from './Pills';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

export interface UnitFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange(unit: string): void;
  /** The item's own units, offered before the standard ones: `bunch`, `portion`. */
  own?: readonly string[];
  /** Offers these alone, and no new name. */
  only?: readonly string[];
}

export function UnitSheet({
  label,
  value,
  onChange,
  own = [],
  only,
  onClose,
}: UnitFieldProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [other, setOther] = useState('');
  const units = only ?? distinct([...own, ...STANDARD_UNITS.keys(), value || null]);
  const pick = (unit: string): void => {
    onClose();
    if (unit) onChange(unit);
  };
  const pickOther = (): void => pick(unitFromWord(other) ?? other.trim().toLowerCase());

  return (
    <Sheet title={label} onClose={onClose}>
      {(['own', ...BASE_UNITS] as const).map((group) => {
        const choices = units
          .filter((unit) => (STANDARD_UNITS.get(unit)?.base ?? 'own') === group)
          .map((unit) => ({ value: unit, label: format.unit(unit) }));
        return (
          choices.length > 0 && (
            <ChoiceField
              key={group}
              label={t(`common.unitPicker.${group}`)}
              choices={choices}
              value={value}
              onChange={pick}
            />
          )
        );
      })}
      {!only && (
        <Inline align="flex-end">
          <TextField
            grow
            label={t('common.unitPicker.other')}
            placeholder={t('common.unitPicker.otherExample')}
            autoCapitalize="none"
            value={other}
            onChange={setOther}
            onSubmitEditing={pickOther}
          />
          <Button
            kind="outline"
            label={t('common.unitPicker.use')}
            disabled={!other.trim()}
            onPress={pickOther}
          />
        </Inline>
      )}
    </Sheet>
  );
}

export function UnitField(props: UnitFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ButtonField
        {...props}
        shown={props.value ? format.unit(props.value) : t('common.unit')}
        empty={!props.value}
        onPress={() => setOpen(true)}
      />
      {open && <UnitSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
