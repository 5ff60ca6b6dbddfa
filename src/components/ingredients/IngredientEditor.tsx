import { isStaleRevision } from '@brunoise/core/contract/errors';
import type { Ingredient, IngredientInput } from '@brunoise/core/contract/ingredients';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Submit } from '@/components/form/Submit';
import { goBack } from '@/components/shell/places';
import { Screen } from '@/components/shell/Screen';
import { NeedsConnection } from '@/components/ui/Failure';
import { Loaded } from '@/components/ui/Loaded';
import { toast } from '@/components/ui/toast';
import { useCreateIngredient, useIngredient, useUpdateIngredient } from '@/hooks/useIngredients';
import { IngredientFields } from './IngredientFields';
import { blankIngredient, useIngredientForm } from './useIngredientForm';

interface Props {
  ingredient?: Ingredient;
  submitLabel?: string;
  onSave(values: IngredientInput): Promise<Ingredient>;
}

function IngredientEditor({ ingredient, submitLabel, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useIngredientForm(ingredient ?? blankIngredient());
  const save = form.submit(async (values) => {
    const { name } = await onSave(values);
    toast.done(t('common.saved', { name }));
    goBack('/ingredients');
  });
  return (
    <Screen
      title={t(ingredient ? 'ingredients.edit' : 'ingredients.new')}
      parent="/ingredients"
      footer={<Submit control={form.control} submitLabel={submitLabel} onSubmit={save} />}
    >
      <NeedsConnection />
      <IngredientFields form={form} id={ingredient?.id} />
      <LeaveGuard control={form.control} />
    </Screen>
  );
}

export function NewIngredientScreen(): ReactNode {
  const create = useCreateIngredient();
  return <IngredientEditor onSave={(body) => create.mutateAsync({ body })} />;
}

export function EditIngredientScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const start = useIngredient(id, { once: true });
  const latest = useIngredient(id);
  const update = useUpdateIngredient();
  if (!start.data) {
    return (
      <Screen title={t('ingredients.edit')} parent="/ingredients">
        <Loaded query={start} />
      </Screen>
    );
  }

  const overtaken = isStaleRevision(update.error);
  const { revision } = (overtaken && latest.data) || start.data;
  return (
    <IngredientEditor
      ingredient={start.data}
      submitLabel={overtaken ? t('common.saveOver') : undefined}
      onSave={(values) => update.mutateAsync({ params: { id }, body: { ...values, revision } })}
    />
  );
}
