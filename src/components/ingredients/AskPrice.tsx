import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Submit } from '@/components/form/Submit';
import { Notice } from '@/components/ui/Notice';
import { PriceFields } from './PriceFields';
import { usePriceForm, type PriceForm, type SizedPrice } from './usePriceForm';

/** For answering one price after another without lifting the keyboard. */
export interface PriceFlow {
  focused?: boolean;
  onPriced?(): void;
}

interface PriceQuestionProps extends PriceFlow {
  name: string;
  form: Omit<PriceForm, 'record'>;
  onRecord(price: SizedPrice): Promise<unknown>;
  /** The price's fields, given what submits them. */
  children(submit: () => void): ReactNode;
}

export function PriceQuestion({
  name,
  form,
  focused,
  onRecord,
  onPriced,
  children,
}: PriceQuestionProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  useEffect(() => {
    if (focused) setFocus('price');
  }, [focused, setFocus]);
  const save = form.submit(async (price) => {
    await onRecord(price);
    onPriced?.();
  });
  const { isSubmitting } = useFormState({ control });
  return (
    <Notice
      tone="pending"
      title={t('ingredients.ask.price', { name })}
      message={t('ingredients.ask.priceHint')}
    >
      {children(() => isSubmitting || save())}
      <Submit
        kind="outline"
        control={control}
        submitLabel={t('ingredients.ask.savePrice')}
        onSubmit={save}
      />
    </Notice>
  );
}

/** Asks for a missing price where it is missed, and saves it. */
export function AskPrice({
  ingredient,
  ...flow
}: PriceFlow & { ingredient: Ingredient }): ReactNode {
  const form = usePriceForm(ingredient);
  return (
    <PriceQuestion name={ingredient.name} form={form} onRecord={form.record} {...flow}>
      {(save) => <PriceFields form={form} ingredient={ingredient} onSubmit={save} />}
    </PriceQuestion>
  );
}
