import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDate, FormSelect, FormTick } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { Loaded } from '@/components/ui/Loaded';
import { toast } from '@/components/ui/toast';
import { together } from '@/hooks/loading';
import { useCreateSupplierProduct, useSupplierProducts, useSuppliers } from '@/hooks/useSuppliers';
import { PriceFields } from './PriceFields';
import { usePriceForm } from './usePriceForm';

export function PriceSheet({
  ingredient,
  onClose,
}: {
  ingredient: Ingredient;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = usePriceForm(ingredient);
  const { control } = form;
  const createProduct = useCreateSupplierProduct();
  const sources = together(useSuppliers(), useSupplierProducts({ ingredient_id: ingredient.id }));
  const [suppliers = [], products = []] = sources.data ?? [];

  // A supplier that has no product for this ingredient is offered itself, and gets one on saving.
  const options = suppliers.flatMap((supplier) => {
    const own = products.filter(({ supplier_id }) => supplier_id === supplier.id);
    return own.length > 0
      ? own.map(({ id, description }) => ({ id, name: `${supplier.name} · ${description}` }))
      : [supplier];
  });

  const save = form.submit(async (price) => {
    const supplier = suppliers.find(({ id }) => id === price.supplier_product_id);
    if (supplier) {
      const product = await createProduct.mutateAsync({
        body: {
          supplier_id: supplier.id,
          ingredient_id: ingredient.id,
          description: ingredient.name,
          pack_qty: price.qty,
          pack_unit: price.unit,
        },
      });
      form.setValue('supplier_product_id', product.id);
    }
    const inUse = await form.record({
      ...price,
      supplier_product_id: form.getValues('supplier_product_id'),
    });
    onClose();
    toast.done(t(inUse ? 'ingredients.price.saved' : 'ingredients.price.savedAside'));
  });

  return (
    <FormSheet
      title={t('ingredients.price.new')}
      control={control}
      submitLabel={t('ingredients.ask.savePrice')}
      onSubmit={save}
      onClose={onClose}
    >
      <PriceFields form={form} ingredient={ingredient} />
      <Loaded compact query={sources}>
        {() =>
          options.length > 0 && (
            <FormSelect
              control={control}
              name="supplier_product_id"
              label={t('ingredients.price.supplier')}
              none={t('ingredients.price.noSupplier')}
              options={options}
            />
          )
        }
      </Loaded>
      <FormDate
        control={control}
        name="effective_on"
        label={t('ingredients.price.from')}
        hint={t('ingredients.price.fromHint')}
      />
      <FormTick
        control={control}
        name="offer"
        label={t('ingredients.price.offer')}
        hint={t('ingredients.price.offerHint')}
      />
    </FormSheet>
  );
}
