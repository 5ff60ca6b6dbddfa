import { supplierInput, type Supplier } from '@brunoise/core/contract/suppliers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useCreateSupplier, useUpdateSupplier } from '@/hooks/useSuppliers';
import { useZodForm } from '@/hooks/useZodForm';

interface Props {
  /** Without an `id`, a new supplier's starting values. */
  supplier?: Partial<Supplier>;
  onSaved?(supplier: Supplier): void;
  onClose(): void;
}

export function SupplierSheet({
  supplier: { id, name = '', customer_no } = {},
  onSaved,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const create = useCreateSupplier();
  const update = useUpdateSupplier();
  const { control, submit } = useZodForm(supplierInput, { name, customer_no: customer_no ?? '' });
  const save = submit(async (body) => {
    const saved = await (id
      ? update.mutateAsync({ params: { id }, body })
      : create.mutateAsync({ body }));
    onSaved?.(saved);
    onClose();
  });
  return (
    <FormSheet
      title={t(id ? 'suppliers.edit' : 'suppliers.new')}
      control={control}
      onSubmit={save}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('common.name')} autoFocus={!id} />
      <FormText
        control={control}
        name="customer_no"
        label={t('suppliers.customerNo')}
        autoCapitalize="characters"
      />
    </FormSheet>
  );
}
