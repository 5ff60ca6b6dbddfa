import type { Supplier } from '@brunoise/core/contract/suppliers';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { NoneArchived } from '@/components/ui/removal';
import { Row } from '@/components/ui/Row';
import { TextTabs } from '@/components/ui/TextTabs';
import { useSuppliers } from '@/hooks/useSuppliers';
import { SupplierSheet } from './SupplierSheet';

export function SuppliersScreen(): ReactNode {
  const { t } = useTranslation();
  const [archived, setArchived] = useState(false);
  const [adding, setAdding] = useState(false);
  const suppliers = useSuppliers(archived);

  const renderRow = ({ id, name, customer_no }: Supplier): ReactNode => (
    <Row
      icon="storefront-outline"
      title={name}
      detail={customer_no && t('suppliers.customerNoIs', { number: customer_no })}
      onPress={() => router.push(`/suppliers/${id}`)}
    />
  );
  const empty = archived ? (
    <NoneArchived />
  ) : (
    <EmptyState
      icon="storefront-outline"
      title={t('suppliers.empty')}
      message={t('suppliers.emptyHint')}
    />
  );

  return (
    <Screen
      fixed
      title={t('shell.places.suppliers')}
      footer={<Button icon="add" label={t('suppliers.add')} onPress={() => setAdding(true)} />}
    >
      <TextTabs<boolean>
        tabs={[
          { value: false, label: t('common.all') },
          { value: true, label: t('common.archived') },
        ]}
        value={archived}
        onChange={setArchived}
      />
      <Loaded query={suppliers}>
        {(items) => <List items={items} renderRow={renderRow} empty={empty} />}
      </Loaded>
      {adding && (
        <SupplierSheet onSaved={() => setArchived(false)} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}
