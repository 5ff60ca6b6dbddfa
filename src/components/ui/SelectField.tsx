import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonField, type FieldProps } from './Field';
import { PickerSheet, type Option, type PickerProps } from './PickerSheet';

export interface SelectFieldProps
  extends FieldProps, Pick<PickerProps<Option>, 'options' | 'describe'> {
  value: string | null | undefined;
  onChange(id: string | null): void;
  /** The name of a first option that clears the field: "Anyone". */
  none?: string;
}

export function SelectField({
  options,
  describe,
  value,
  onChange,
  none,
  ...field
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = options.find(({ id }) => id === value)?.name ?? none;
  const pick = ({ id }: Option): void => {
    setOpen(false);
    onChange(id || null);
  };
  return (
    <>
      <ButtonField
        shown={shown ?? t('common.choose')}
        empty={!shown}
        onPress={() => setOpen(true)}
        {...field}
      />
      {open && (
        <PickerSheet
          title={field.label}
          options={none ? [{ id: '', name: none }, ...options] : options}
          selectedId={value ?? ''}
          describe={describe}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
