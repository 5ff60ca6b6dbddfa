import {
  ingredientInput,
  plainIngredient,
  type Ingredient,
  type IngredientInput,
} from '@brunoise/core/contract/ingredients';
import { checkDensity } from '@brunoise/core/contract/measures';
import {
  isNamedUnit,
  STANDARD_UNITS,
  TRADE_UNITS,
  type BaseUnit,
} from '@brunoise/core/units/standard';
import { useEffect } from 'react';
import { z } from 'zod';
import { useZodForm, type ZodForm } from '@/hooks/useZodForm';

export type IngredientValues = z.input<typeof ingredientInput>;
export type IngredientFormState = ZodForm<IngredientValues, IngredientInput>;

/** A price that is left blank is no price. */
const schema = z.preprocess(
  (values: IngredientValues) => ({
    ...values,
    new_price: values.new_price?.price ? values.new_price : null,
  }),
  ingredientInput.superRefine(checkDensity),
);

export function blankIngredient(name = '', base_unit: BaseUnit = 'g'): IngredientValues {
  const new_price = { price: '', qty: '1', unit: TRADE_UNITS[base_unit].unit };
  return {
    ...plainIngredient(name, base_unit),
    new_price,
  };
}

/** On a new ingredient, the measure and the price's unit follow each other until both are chosen. */
export function useIngredientForm(start: IngredientValues | Ingredient): IngredientFormState {
  const form = useZodForm(schema, { ...start, counted_whole: null });
  const { subscribe, setValue } = form;

  useEffect(() => {
    const chosen = new Set<string | undefined>();
    return subscribe({
      name: ['base_unit', 'new_price.unit'],
      formState: { values: true },
      callback({ name, type, values: { base_unit, new_price, custom_units = [] } }) {
        if (type !== 'change' || !new_price) return;
        chosen.add(name);
        const { unit } = new_price;
        const base = STANDARD_UNITS.get(unit)?.base;
        if (!chosen.has('new_price.unit')) setValue('new_price.unit', TRADE_UNITS[base_unit].unit);
        else if (base && !chosen.has('base_unit')) setValue('base_unit', base);
        else if (isNamedUnit(unit) && !custom_units.some((named) => named.name === unit)) {
          setValue('custom_units', [...custom_units, { name: unit, qty: '', unit: base_unit }]);
        }
      },
    });
  }, [subscribe, setValue]);

  return form;
}
