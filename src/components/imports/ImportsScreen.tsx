import type { ImportDocument } from '@brunoise/core/contract/imports';
import { UNCLEAR_COLUMNS } from '@brunoise/core/imports/heading';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NeedsConnection } from '@/components/ui/Failure';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useImports } from '@/hooks/useImports';
import { space, type Tone } from '@/theme/tokens';
import { StartSheet } from './StartSheet';
import { UndoSheet } from './UndoSheet';
import { counted, documentName, sourceName } from './wording';

const LOOKS = {
  processing: { tone: 'muted', icon: 'hourglass-outline' },
  ready: { tone: 'pending', icon: 'eye-outline' },
  columns: { tone: 'pending', icon: 'help-circle-outline' },
  duplicate: { tone: 'muted', icon: 'copy-outline' },
  failed: { tone: 'bad', icon: 'warning-outline' },
  applied: { tone: 'good', icon: 'checkmark' },
  undone: { tone: 'muted', icon: 'arrow-undo-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function stateOf({ status, error_code, duplicate_of }: ImportDocument): keyof typeof LOOKS {
  if (error_code === UNCLEAR_COLUMNS) return 'columns';
  return duplicate_of ? 'duplicate' : status;
}

function ImportRow({ document, onUndo }: { document: ImportDocument; onUndo(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, tally, dated_on, created_at } = document;
  const state = stateOf(document);
  const name = documentName(document);
  return (
    <Inline gap="none">
      <Touchable style={styles.row} onPress={() => router.push(`/imports/${id}`)}>
        <Text numberOfLines={2}>{sourceName(document)}</Text>
        <Text kind="small" tone="muted">
          {name} · {format.day(dated_on ?? created_at)}
        </Text>
        <Inline wrap style={styles.badges}>
          <Badge label={t(`imports.status.${state}`)} {...LOOKS[state]} />
          {(state === 'ready' || state === 'applied') && tally.pending > 0 && (
            <Text kind="small" tone="pending">
              {t('imports.toCheck', counted(tally.pending, format))}
            </Text>
          )}
        </Inline>
      </Touchable>
      {state === 'applied' && (
        <IconButton
          icon="arrow-undo-outline"
          label={t('imports.line.action', { action: t('common.undo'), name })}
          onPress={onUndo}
        />
      )}
    </Inline>
  );
}

export function ImportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [starting, setStarting] = useState(false);
  const [undoing, setUndoing] = useState<string | null>(null);
  const empty = (
    <EmptyState
      icon="receipt-outline"
      title={t('imports.empty')}
      message={t('imports.emptyHint')}
    />
  );
  return (
    <Screen
      fixed
      title={t('shell.places.imports')}
      footer={<Button icon="add" label={t('imports.add')} onPress={() => setStarting(true)} />}
    >
      <Loaded query={useImports()}>
        {(documents) => (
          <>
            <NeedsConnection brief />
            <List
              items={documents}
              renderRow={(item) => <ImportRow document={item} onUndo={() => setUndoing(item.id)} />}
              empty={empty}
            />
          </>
        )}
      </Loaded>
      {starting && <StartSheet onClose={() => setStarting(false)} />}
      {undoing && <UndoSheet id={undoing} onClose={() => setUndoing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.inset },
  badges: { marginTop: space.xs },
});
