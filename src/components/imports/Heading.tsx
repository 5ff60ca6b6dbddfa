import { importChanges, type ImportDocument } from '@brunoise/core/contract/imports';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate, FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { SupplierSheet } from '@/components/suppliers/SupplierSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { details } from '@/components/ui/details';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateImport } from '@/hooks/useImports';
import { useZodForm } from '@/hooks/useZodForm';
import { SupplierField } from './SupplierField';
import { documentName } from './wording';

/** Adds a supplier, starting from the name on the document. */
export function AddSupplier({
  document: { sender },
  onAdded,
}: {
  document: ImportDocument;
  onAdded(id: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="add" label={t('suppliers.add')} onPress={() => setOpen(true)} />
      {open && (
        <SupplierSheet
          supplier={{ name: sender ?? '' }}
          onSaved={({ id }) => onAdded(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function HeadingSheet({
  document,
  onClose,
}: {
  document: ImportDocument;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateImport();
  const { id, supplier_id, number, dated_on, printed_dates } = document;
  const { control, submit } = useZodForm(importChanges, {
    supplier_id,
    number,
    dated_on: dated_on ?? undefined,
  });
  const { value, onChange } = useController({ control, name: 'supplier_id' }).field;
  const save = submit(async (body) => {
    await update.mutateAsync({ params: { id }, body });
    onClose();
  });
  return (
    <FormSheet
      title={t('imports.heading.edit')}
      control={control}
      onSubmit={save}
      onClose={onClose}
    >
      <SupplierField none={t('imports.heading.noSupplier')} value={value} onChange={onChange} />
      <AddSupplier document={document} onAdded={onChange} />
      <FormText control={control} name="number" label={t('imports.heading.number')} />
      <FormDate
        control={control}
        name="dated_on"
        label={t('imports.heading.date')}
        hint={printed_dates.length === 0 ? t('imports.heading.noDate') : undefined}
      />
    </FormSheet>
  );
}

/** The supplier, number and date, which can be corrected until a line is applied. */
export function Heading({ document }: { document: ImportDocument }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const { status, supplier_name, dated_on, printed_dates } = document;
  const open = status === 'ready';
  const date = dated_on && format.day(dated_on);
  const assumed = open && date && printed_dates.length === 0;
  return (
    <>
      <RowGroup>
        <Row
          icon="storefront-outline"
          title={supplier_name ?? t('imports.heading.noSupplier')}
          detail={details(
            documentName(document),
            assumed ? t('imports.heading.assumedDate', { date }) : date,
          )}
          trailing={open && <Icon name="create-outline" />}
          onPress={open ? () => setEditing(true) : undefined}
        />
      </RowGroup>
      {editing && <HeadingSheet document={document} onClose={() => setEditing(false)} />}
    </>
  );
}
