import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { quantityInput } from '@brunoise/core/contract/measures';
import type { RecipeRow } from '@brunoise/core/contract/recipes';
import { sizeQuestion, withAnswer } from '@brunoise/core/costing/question';
import { isRecipeUnit } from '@brunoise/core/units/standard';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Submit } from '@/components/form/Submit';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateIngredient } from '@/hooks/useIngredients';
import { useAmendRecipe } from '@/hooks/useRecipes';
import { useZodForm } from '@/hooks/useZodForm';
import { PriceFields } from './PriceFields';
import { SizeFields } from './SizeFields';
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

interface ConversionProps {
  item: Ingredient | RecipeRow;
  unit: string;
}

const answer = z.object({ size: quantityInput });

/** Asks for the fact that would let `unit` be used with an ingredient or a recipe, and saves it. */
export function AskConversion({ item, unit }: ConversionProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const updateIngredient = useUpdateIngredient();
  const amendRecipe = useAmendRecipe();
  const form = useZodForm(answer, { size: { qty: '', unit: '' } });
  const question = sizeQuestion(unit, 'base_unit' in item ? item.base_unit : 'batch', item);

  const save = form.submit(async ({ size }) => {
    const { id } = item;
    await ('base_unit' in item
      ? updateIngredient.mutateAsync({ params: { id }, body: withAnswer(item, question, size) })
      : amendRecipe.mutateAsync({ id, change: (recipe) => withAnswer(recipe, question, size) }));
    form.setValue('size.qty', '');
  });
  if ('base_unit' in item && isRecipeUnit(unit)) {
    return <Notice tone="pending" message={t('recipes.ask.onlyRecipes', { name: item.name })} />;
  }
  return (
    <Notice
      tone="pending"
      message={t('ingredients.ask.sizeHint', { name: item.name, unit: format.unit(unit) })}
    >
      <FormProvider {...form}>
        <SizeFields question={question} onSubmit={save} />
      </FormProvider>
      <Submit
        kind="outline"
        control={form.control}
        submitLabel={t('ingredients.ask.saveSize')}
        onSubmit={save}
      />
    </Notice>
  );
}
