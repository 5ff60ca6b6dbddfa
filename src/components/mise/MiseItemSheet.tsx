import type { FloorItem } from '@brunoise/core/contract/cooking';
import { misePlan, type MiseItem } from '@brunoise/core/contract/mise';
import { fold } from '@brunoise/core/text';
import { convertibleUnits } from '@brunoise/core/units/convert';
import { RECIPE_UNITS } from '@brunoise/core/units/standard';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSelect, FormText, FormUnit } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { NeedsConnection } from '@/components/ui/Failure';
import { Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import type { Option } from '@/components/ui/PickerSheet';
import { DeleteButton } from '@/components/ui/removal';
import { SelectField } from '@/components/ui/SelectField';
import { useCooking, useFloorRecipes } from '@/hooks/useCooking';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity } from '@/hooks/useIdentity';
import {
  useColleagues,
  useCreateMiseItem,
  useDeleteMiseItem,
  useUpdateMiseItem,
} from '@/hooks/useMise';
import { useZodForm } from '@/hooks/useZodForm';

interface Props {
  date: string;
  item?: MiseItem;
  onClose(): void;
}

const BLANK = { label: '', qty: '1', unit: 'batch', recipe_id: null, assignee_id: null };

/** What an item names stays a choice, also once it is archived or has left. */
function including(options: Option[], id?: string | null, name?: string | null): Option[] {
  return id && name && !options.some((option) => option.id === id)
    ? [{ id, name }, ...options]
    : options;
}

export function MiseItemSheet({ date, item, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { location } = useIdentity();
  const recipes = useFloorRecipes();
  const colleagues = useColleagues();
  const create = useCreateMiseItem();
  const update = useUpdateMiseItem();
  const remove = useDeleteMiseItem();
  const { control, submit, getFieldState, getValues, setValue } = useZodForm(
    misePlan,
    item ?? BLANK,
  );
  const { field: chosen } = useController({ control, name: 'recipe_id' });
  const recipe = useCooking(chosen.value).data?.recipe;

  const find = (wanted?: string | null): FloorItem | undefined =>
    recipes.data?.find(({ id }) => id === wanted);
  // The recipe names the item, unless the chef has put it in their own words.
  const chooseRecipe = (recipeId: string | null): void => {
    const nameOf = (wanted?: string | null): string => find(wanted)?.name ?? '';
    const label = getValues('label');
    if (label === nameOf(chosen.value) || fold(nameOf(recipeId)).includes(fold(label))) {
      setValue('label', nameOf(recipeId), { shouldValidate: recipeId !== null });
    }
    // "30" beside a dish means portions.
    if (!item && !getFieldState('unit').isDirty) {
      setValue('unit', find(recipeId)?.kind === 'dish' ? 'portion' : BLANK.unit);
    }
    chosen.onChange(recipeId);
  };
  const save = submit(async (plan) => {
    await (item
      ? update.mutateAsync({ params: { id: item.id }, body: plan })
      : create.mutateAsync({ body: { ...plan, location_id: location.id, date } }));
    onClose();
  });

  return (
    <FormSheet
      title={t(item ? 'floor.mise.edit' : 'floor.mise.add')}
      control={control}
      onSubmit={save}
      onClose={onClose}
    >
      <NeedsConnection />
      <Loaded compact query={recipes}>
        {(options) => (
          <SelectField
            label={t('floor.mise.recipe')}
            none={t('floor.mise.noRecipe')}
            hint={
              recipe &&
              t('floor.mise.batchMakes', {
                yield: format.quantity(recipe.yield_qty, recipe.yield_unit),
              })
            }
            options={including(options, recipe?.id, recipe?.name)}
            value={chosen.value}
            onChange={chooseRecipe}
          />
        )}
      </Loaded>
      <FormText
        control={control}
        name="label"
        label={t('floor.mise.label')}
        placeholder={t('floor.mise.labelExample')}
      />
      <Inline align="flex-start">
        <FormNumber grow control={control} name="qty" label={t('common.quantity')} />
        <FormUnit
          grow
          control={control}
          name="unit"
          label={t('common.unit')}
          own={RECIPE_UNITS}
          only={recipe && convertibleUnits('batch', recipe)}
        />
      </Inline>
      <Loaded compact query={colleagues}>
        {(options) => (
          <FormSelect
            control={control}
            name="assignee_id"
            label={t('floor.mise.assignee')}
            none={t('floor.mise.anyone')}
            options={including(options, item?.assignee_id, item?.assignee_name)}
          />
        )}
      </Loaded>
      {item && (
        <DeleteButton
          name={item.label}
          label={t('floor.mise.delete')}
          message={t('floor.mise.deleteMessage')}
          onDelete={() => remove.mutateAsync({ params: { id: item.id } })}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
