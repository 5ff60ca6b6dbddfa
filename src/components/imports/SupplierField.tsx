import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/ui/Loaded';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { useSuppliers } from '@/hooks/useSuppliers';

/** Left out while the kitchen has no supplier to choose. */
export function SupplierField(
  props: Pick<SelectFieldProps, 'value' | 'onChange' | 'none' | 'hideLabel'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded compact query={useSuppliers()}>
      {(suppliers) =>
        suppliers.length > 0 && (
          <SelectField label={t('imports.heading.supplier')} options={suppliers} {...props} />
        )
      }
    </Loaded>
  );
}
