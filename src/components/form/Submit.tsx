import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export interface SubmitProps<Values extends FieldValues, Out> {
  control: Control<Values, unknown, Out>;
  /** From `form.submit(save)`. */
  onSubmit(): void;
  submitLabel?: string;
  kind?: 'main' | 'outline';
}

/** A form's main button, under the reason why its last save failed. */
export function Submit<Values extends FieldValues, Out>({
  control,
  onSubmit,
  submitLabel,
  kind,
}: SubmitProps<Values, Out>): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control });
  const { root, ...fields } = errors;
  const message = root?.message ?? (Object.keys(fields).length > 0 && t('common.checkFields'));
  return (
    <>
      {message ? <Notice tone="bad" message={message} /> : null}
      <Button
        kind={kind}
        label={submitLabel ?? t('common.save')}
        busy={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
