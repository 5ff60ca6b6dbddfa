import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

/** Leads back to the edits that a restart cut short. `drafts` holds their names by editor path. */
export function DraftRows({ drafts }: { drafts: Record<string, string> }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(drafts).map(([path, name]) => (
        <Row
          key={path}
          icon="create-outline"
          title={name || t('recipes.editor.new')}
          trailing={<Badge tone="pending" label={t('recipes.draft.unsaved')} />}
          onPress={() => router.push(path)}
        />
      ))}
    </RowGroup>
  );
}
