import { byId } from '@brunoise/core/collections';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { Supplier, SupplierProduct } from '@brunoise/core/contract/suppliers';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/shell/places';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { ArchivedNotice, DeleteButton } from '@/components/ui/removal';
import { Row } from '@/components/ui/Row';
import { together } from '@/hooks/loading';
import { useFormat } from '@/hooks/useFormat';
import { useIngredients } from '@/hooks/useIngredients';
import {
  useDeleteSupplier,
  useRestoreSupplier,
  useSupplierProducts,
  useSuppliers,
} from '@/hooks/useSuppliers';
import { ProductSheet } from './ProductSheet';
import { SupplierSheet } from './SupplierSheet';

interface ProductsProps {
  supplier: Supplier;
  products: SupplierProduct[];
  ingredients: Ingredient[];
  onOpen(product: SupplierProduct): void;
}

function Products({
  supplier: { id, name, archived },
  products,
  ingredients,
  onOpen,
}: ProductsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useDeleteSupplier();
  const restore = useRestoreSupplier();
  const named = useMemo(() => byId(ingredients), [ingredients]);
  return (
    <List
      items={products}
      renderRow={(product) => (
        <Row
          title={product.description}
          detail={[product.supplier_code, named.get(product.ingredient_id)?.name]
            .filter((part) => part && part !== product.description)
            .join(' · ')}
          value={format.quantity(product.pack_qty, product.pack_unit)}
          onPress={() => onOpen(product)}
        />
      )}
      empty={
        <EmptyState
          icon="cube-outline"
          title={t('suppliers.products.empty')}
          message={t('suppliers.products.emptyHint')}
        />
      }
      header={
        archived ? (
          <ArchivedNotice name={name} onRestore={() => restore.mutateAsync({ params: { id } })} />
        ) : undefined
      }
      footer={
        archived ? undefined : (
          <DeleteButton
            name={name}
            label={t('suppliers.delete')}
            message={t('suppliers.deleteMessage')}
            onDelete={() => remove.mutateAsync({ params: { id } })}
            onDeleted={() => goBack('/suppliers')}
          />
        )
      }
    />
  );
}

export function SupplierScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const page = together(
    useSuppliers(),
    useSuppliers(true),
    useSupplierProducts({ supplier_id: id }),
    useIngredients(),
  );
  const [live = [], archived = [], products = [], ingredients = []] = page.data ?? [];
  const supplier = [...live, ...archived].find((candidate) => candidate.id === id);
  const [editing, setEditing] = useState<'supplier' | { product?: SupplierProduct } | null>(null);
  const close = (): void => setEditing(null);

  return (
    <Screen
      fixed
      title={supplier?.name ?? t('suppliers.title')}
      subtitle={
        supplier?.customer_no
          ? t('suppliers.customerNoIs', { number: supplier.customer_no })
          : undefined
      }
      parent="/suppliers"
      actions={
        supplier && (
          <IconButton
            icon="create-outline"
            label={t('suppliers.edit')}
            onPress={() => setEditing('supplier')}
          />
        )
      }
      footer={
        supplier?.archived === false && (
          <Button icon="add" label={t('suppliers.products.add')} onPress={() => setEditing({})} />
        )
      }
    >
      <Loaded query={page}>
        {() =>
          supplier ? (
            <Products
              {...{ supplier, products, ingredients }}
              onOpen={(product) => setEditing({ product })}
            />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('suppliers.gone')}
              message={t('suppliers.goneHint')}
            />
          )
        }
      </Loaded>
      {editing === 'supplier' && <SupplierSheet supplier={supplier} onClose={close} />}
      {editing && editing !== 'supplier' && (
        <ProductSheet
          supplierId={id}
          product={editing.product}
          ingredients={ingredients}
          onClose={close}
        />
      )}
    </Screen>
  );
}
