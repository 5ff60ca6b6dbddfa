import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { PackPriceFields } from './PackPriceFields';
import { SizeFields } from './SizeFields';
import { questionAbout, type PriceForm } from './usePriceForm';

/** A price as it is bought. A unit that the ingredient does not know is asked about under it. */
export function PriceFields({
  form,
  ingredient,
  onSubmit,
}: {
  onSubmit?(): void;
  form: PriceForm;
  ingredient: Ingredient;
}): ReactNode {
  const question = questionAbout(useWatch({ control: form.control, name: 'unit' }), ingredient);
  return (
    <FormProvider {...form}>
      <PackPriceFields
        onSubmit={onSubmit}
        ownUnits={ingredient.custom_units.map(({ name }) => name)}
      />
      {question && <SizeFields question={question} />}
    </FormProvider>
  );
}
