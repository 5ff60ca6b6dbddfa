import { sizeQuestion, withAnswer } from '@brunoise/core/costing/question';
import { baseUnitFor } from '@brunoise/core/recipes/draftLine';
import { isNamedUnit, STANDARD_UNITS, TRADE_UNITS } from '@brunoise/core/units/standard';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCreateIngredient } from '@/hooks/useIngredients';
import { useZodForm } from '@/hooks/useZodForm';
import { PriceQuestion, type PriceFlow } from './AskPrice';
import { PackPriceFields } from './PackPriceFields';
import { SizeFields } from './SizeFields';
import { sizedPrice, type PriceValues, type SizedPrice } from './usePriceForm';

const schema = z.preprocess(
  (values: PriceValues) => ({
    ...values,
    size: STANDARD_UNITS.has(values.unit) ? null : values.size,
  }),
  sizedPrice,
);

interface Props extends PriceFlow {
  name: string;
  /** The unit that a recipe uses it in. It is measured that way, unless its price says otherwise. */
  usedIn: string;
}

/** Asks for the price of an ingredient that does not exist yet, and makes it with the answer. */
export function AskFirstPrice({ name, usedIn, ...flow }: Props): ReactNode {
  const baseUnit = baseUnitFor(usedIn);
  const create = useCreateIngredient();
  const form = useZodForm(schema, {
    price: '',
    qty: '1',
    unit: TRADE_UNITS[baseUnit].unit,
    size: { qty: '', unit: '' },
  });
  const unit = useWatch({ control: form.control, name: 'unit' });
  const standard = STANDARD_UNITS.get(unit);
  const question = standard ? null : sizeQuestion(unit, baseUnit, {});

  const record = ({ size, ...new_price }: SizedPrice): Promise<unknown> => {
    const plain = { name, base_unit: standard?.base ?? baseUnit, custom_units: [], new_price };
    return create.mutateAsync({
      body: question && size ? withAnswer(plain, question, size) : plain,
    });
  };
  return (
    <PriceQuestion name={name} form={form} onRecord={record} {...flow}>
      {(save) => (
        <FormProvider {...form}>
          <PackPriceFields ownUnits={[usedIn].filter(isNamedUnit)} onSubmit={save} />
          {question && <SizeFields question={question} onSubmit={save} />}
        </FormProvider>
      )}
    </PriceQuestion>
  );
}
