import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { BaseUnit } from '@brunoise/core/units/standard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { useCreateIngredient } from '@/hooks/useIngredients';
import { IngredientFields } from './IngredientFields';
import { blankIngredient, useIngredientForm } from './useIngredientForm';

interface Props {
  name?: string;
  baseUnit?: BaseUnit;
  onCreated(ingredient: Ingredient): void;
  onClose(): void;
}

/** Makes an ingredient without leaving the screen that needs it. */
export function NewIngredientSheet({ name, baseUnit, onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useIngredientForm(blankIngredient(name, baseUnit));
  const create = useCreateIngredient();
  const save = form.submit(async (body) => {
    onCreated(await create.mutateAsync({ body }));
    onClose();
  });
  return (
    <FormSheet
      title={t('ingredients.new')}
      control={form.control}
      submitLabel={t('ingredients.add')}
      onSubmit={save}
      onClose={onClose}
    >
      <IngredientFields form={form} />
    </FormSheet>
  );
}
