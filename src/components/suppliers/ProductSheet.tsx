import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { supplierProductInput, type SupplierProduct } from '@brunoise/core/contract/suppliers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSelect, FormText, FormUnit } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { RowGroup } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { DeleteButton } from '@/components/ui/removal';
import { Row } from '@/components/ui/Row';
import {
  useCreateSupplierProduct,
  useDeleteSupplierProduct,
  useUpdateSupplierProduct,
} from '@/hooks/useSuppliers';
import { useZodForm } from '@/hooks/useZodForm';

interface Props {
  supplierId: string;
  product?: SupplierProduct;
  ingredients: Ingredient[];
  onClose(): void;
}

export function ProductSheet({ supplierId, product, ingredients, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const create = useCreateSupplierProduct();
  const update = useUpdateSupplierProduct();
  const remove = useDeleteSupplierProduct();
  const blank = {
    supplier_id: supplierId,
    ingredient_id: '',
    supplier_code: '',
    description: '',
    pack_qty: '1',
    pack_unit: 'kg',
  };
  const { control, submit } = useZodForm(supplierProductInput, product ?? blank);
  const ingredientId = useWatch({ control, name: 'ingredient_id' });
  const ingredient = ingredients.find(({ id }) => id === ingredientId);

  const save = submit(async (body) => {
    await (product
      ? update.mutateAsync({ params: { id: product.id }, body })
      : create.mutateAsync({ body }));
    onClose();
  });
  const openIngredient = (): void => {
    onClose();
    router.push(`/ingredients/${ingredientId}`);
  };

  return (
    <FormSheet
      title={t(product ? 'suppliers.products.edit' : 'suppliers.products.new')}
      control={control}
      onSubmit={save}
      onClose={onClose}
    >
      {!product && (
        <FormSelect
          control={control}
          name="ingredient_id"
          label={t('suppliers.products.ingredient')}
          options={ingredients}
        />
      )}
      {product && ingredient && (
        <RowGroup>
          <Row
            icon="nutrition-outline"
            title={t('suppliers.products.open', { name: ingredient.name })}
            onPress={openIngredient}
          />
        </RowGroup>
      )}
      <FormText control={control} name="description" label={t('suppliers.products.description')} />
      <FormText
        control={control}
        name="supplier_code"
        label={t('suppliers.products.code')}
        autoCapitalize="characters"
      />
      <Inline align="flex-start">
        <FormNumber grow control={control} name="pack_qty" label={t('suppliers.products.pack')} />
        <FormUnit
          grow
          control={control}
          name="pack_unit"
          label={t('common.unit')}
          own={ingredient?.custom_units.map(({ name }) => name)}
        />
      </Inline>
      {product && (
        <DeleteButton
          name={product.description}
          label={t('suppliers.products.delete')}
          message={t('suppliers.products.deleteMessage')}
          onDelete={() => remove.mutateAsync({ params: { id: product.id } })}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
