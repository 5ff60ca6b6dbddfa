import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useDraftName } from '@/hooks/useRecipeDrafts';

function DraftRow({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon="create-outline"
      title={useDraftName(path) || t('recipes.editor.new')}
      trailing={<Badge tone="pending" label={t('recipes.draft.unsaved')} />}
      onPress={() => router.push(path)}
    />
  );
}

/** Leads back to the edits that a restart cut short. */
export function DraftRows({ paths }: { paths: string[] }): ReactNode {
  return (
    <RowGroup>
      {paths.map((path) => (
        <DraftRow key={path} path={path} />
      ))}
    </RowGroup>
  );
}
