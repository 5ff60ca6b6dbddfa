import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { quantityInput } from '@brunoise/core/contract/measures';
import type { RecipeRow } from '@brunoise/core/contract/recipes';
import { sizeQuestion, withAnswer } from '@brunoise/core/costing/question';
import { isRecipeUnit } from '@brunoise/core/units/standard';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Submit } from '@/components/form/Submit';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateIngredient } from '@/hooks/useIngredients';
import { useAmendRecipe } from '@/hooks/useRecipes';
import { useZodForm } from '@/hooks/useZodForm';
import { SizeFields } from './SizeFields';

interface Props {
  item: Ingredient | RecipeRow;
  unit: string;
}

const answer = z.object({ size: quantityInput });

/** Asks for the fact that would let `unit` be used with an ingredient or a recipe, and saves it. */
export function AskConversion({ item, unit }: Props): ReactNode {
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
