import type { ComponentType, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField } from '@/components/ui/DateField';
import { NumberField } from '@/components/ui/NumberField';
import { ChoiceField, type ChoiceFieldProps } from '@/components/ui/Pills';
import { SelectField } from '@/components/ui/SelectField';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { TickField } from '@/components/ui/Tick';
import { UnitField } from '@/components/ui/UnitField';

type Bound<Props> = <Values extends FieldValues, Out>(
  props: Omit<Props, 'value' | 'onChange' | 'error'> & {
    control: Control<Values, unknown, Out>;
    name: FieldPath<Values>;
  },
) => ReactNode;

/** Ties a field of the kit to one value of a form, and to that value's error. */
function bound<Props>(Component: ComponentType<Props>): Bound<Props> {
  return function FormField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const binding = {
      value: field.value,
      onChange: field.onChange,
      inputRef: field.ref,
      error: fieldState.error?.message,
    };
    return <Component {...(props as Props)} {...binding} />;
  };
}

export const FormText = bound(TextField);
export const FormNumber = bound(NumberField);
export const FormUnit = bound(UnitField);
export const FormSelect = bound(SelectField);
export const FormChoice = bound<ChoiceFieldProps<unknown>>(ChoiceField);
export const FormTick = bound(TickField);
export const FormDate = bound(DateField);
export const FormStepper = bound(Stepper);
