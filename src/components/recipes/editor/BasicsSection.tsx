import { RECIPE_TYPES } from '@brunoise/core/contract/recipes';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '@/components/form/fields';
import { Column } from '@/components/ui/Layout';
import { useDraftForm, usePantry } from './context';

export function BasicsSection(): ReactNode {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const pantry = usePantry();
  const name = useWatch({ control, name: 'name' });
  const { defaultValues } = useFormState({ control, name: 'name' });
  const taken = name !== defaultValues?.name && pantry.hasRecipeNamed(name);
  return (
    <Column gap="sm">
      <FormText
        control={control}
        name="name"
        label={t('common.name')}
        hint={taken ? t('recipes.editor.nameTaken') : undefined}
      />
      <FormChoice
        hideLabel
        control={control}
        name="type"
        label={t('recipes.editor.type')}
        choices={RECIPE_TYPES.map((value) => ({ value, label: t(`recipes.types.${value}`) }))}
      />
    </Column>
  );
}
