import type { SizeQuestion } from '@brunoise/core/costing/question';
import { useEffect, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormUnit } from '@/components/form/fields';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** "What does one bunch weigh?", answered into `size` of the form above. */
export function SizeFields({
  question,
  onSubmit,
}: {
  question: SizeQuestion;
  onSubmit?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<{ size: { qty: string; unit: string } }>();
  const [likeliest = 'g'] = question.answerUnits;
  useEffect(() => setValue('size.unit', likeliest), [likeliest, setValue]);

  const unit = question.unit === 'l' ? t('ingredients.ask.litre') : question.unit;
  const label = t(likeliest === 'g' ? 'ingredients.ask.weight' : 'ingredients.ask.size', { unit });
  return (
    <Column gap="xs">
      <Text kind="strong" aria-hidden>
        {label}
      </Text>
      <Inline align="flex-start">
        <FormNumber
          grow
          hideLabel
          control={control}
          name="size.qty"
          label={label}
          onSubmitEditing={onSubmit}
        />
        <FormUnit
          grow
          hideLabel
          control={control}
          name="size.unit"
          label={t('ingredients.form.unitSizeUnit')}
          only={question.answerUnits}
        />
      </Inline>
    </Column>
  );
}
