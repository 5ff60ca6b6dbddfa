import { invalid } from '@brunoise/core/contract/errors';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { quantityInput } from '@brunoise/core/contract/measures';
import { priceInput } from '@brunoise/core/contract/prices';
import { sizeQuestion, withAnswer, type SizeQuestion } from '@brunoise/core/costing/question';
import { conversion } from '@brunoise/core/units/convert';
import { TRADE_UNITS } from '@brunoise/core/units/standard';
import { z } from 'zod';
import { useUpdateIngredient } from '@/hooks/useIngredients';
import { useAddPrice } from '@/hooks/usePrices';
import { useZodForm, type ZodForm } from '@/hooks/useZodForm';
import { i18n } from '@/locales/i18n';

/** A price, with the size of its unit where the ingredient does not know that yet. */
export const sizedPrice = priceInput.extend({ size: quantityInput.nullable() });
export type PriceValues = z.input<typeof sizedPrice>;
export type SizedPrice = z.output<typeof sizedPrice>;

export interface PriceForm extends ZodForm<PriceValues, SizedPrice> {
  /** Enters the price, and tells whether it is now the one in use. */
  record(price: SizedPrice): Promise<boolean>;
}

export function questionAbout(unit: string, ingredient: Ingredient): SizeQuestion | null {
  const { base_unit } = ingredient;
  return conversion(unit, base_unit, ingredient) ? null : sizeQuestion(unit, base_unit, ingredient);
}

export function usePriceForm(ingredient: Ingredient): PriceForm {
  const addPrice = useAddPrice();
  const update = useUpdateIngredient();
  const params = { id: ingredient.id };
  const last = ingredient.current_price;

  const schema = z.preprocess(
    (values: PriceValues) => ({
      ...values,
      effective_on: values.effective_on || null,
      size: questionAbout(values.unit, ingredient) && values.size,
    }),
    sizedPrice,
  );
  const form = useZodForm(schema, {
    price: '',
    qty: last?.qty ?? '1',
    unit: last?.unit ?? TRADE_UNITS[ingredient.base_unit].unit,
    supplier_product_id: last?.supplier_product_id ?? null,
    effective_on: null,
    offer: false,
    size: { qty: '', unit: '' },
  });

  return {
    ...form,
    async record({ size, ...new_price }) {
      const question = questionAbout(new_price.unit, ingredient);
      if (!question || !size)
        return (await addPrice.mutateAsync({ params, body: new_price })).current;

      const measured = withAnswer(ingredient, question, size);
      if (questionAbout(new_price.unit, measured)) {
        // Pieces and litres meet in grams, so there is a second question. The first answer is kept.
        await update.mutateAsync({ params, body: measured });
        form.setValue('size.qty', '');
        throw invalid(i18n.t('ingredients.ask.oneMore'), 'size.qty');
      }
      const saved = await update.mutateAsync({ params, body: { ...measured, new_price } });
      return saved.current_price?.id !== last?.id;
    },
  };
}
