import type { ImportDocument, ImportLine } from '@brunoise/core/contract/imports';
import { STAGES, type Stage } from '@brunoise/core/imports/line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { NoMatch } from '@/components/ui/EmptyState';
import { NeedsConnection } from '@/components/ui/Failure';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextTabs } from '@/components/ui/TextTabs';
import { useFormat } from '@/hooks/useFormat';
import { useImportLines } from '@/hooks/useImports';
import { BulkSheet } from './BulkSheet';
import { Heading } from './Heading';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { Notices } from './Notices';
import { ReviewActions } from './ReviewActions';
import { counted } from './wording';

interface Props {
  document: ImportDocument;
  header: HeaderProps;
}

export function ReviewScreen({ document, header }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, tally, duplicate_of } = document;
  const closed = status === 'undone' || duplicate_of !== null;
  const [chosen, setChosen] = useState<Stage>(status === 'undone' ? 'applied' : 'pending');
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<ImportLine | null>(null);
  const [inBulk, setInBulk] = useState(false);

  const stages = STAGES.filter((each) => tally[each] > 0);
  const stage = stages.includes(chosen) ? chosen : (stages[0] ?? chosen);
  const search = query.trim();
  const lines = useImportLines(id, { stage, search });
  const showApplied = (): void => {
    setQuery('');
    setChosen('applied');
  };

  const top = (
    <Column gap="sm">
      <Heading document={document} />
      <Notices document={document} />
      <TextTabs
        tabs={stages.map((value) => ({
          value,
          label: t(`imports.stages.${value}`, counted(tally[value], format)),
        }))}
        value={stage}
        onChange={setChosen}
      />
      <Inline gap="xs">
        <Column grow>
          <SearchField value={query} onChange={setQuery} />
        </Column>
        {!closed && stage !== 'applied' && (
          <IconButton
            icon="checkmark-done-outline"
            label={t('imports.bulk.title')}
            onPress={() => setInBulk(true)}
          />
        )}
      </Inline>
    </Column>
  );
  const end = (
    <Loaded query={lines}>
      {({ length }) =>
        length === 0 && search ? <NoMatch /> : lines.hasMore && <Skeleton rows={1} />
      }
    </Loaded>
  );

  return (
    <Screen
      fixed
      {...header}
      footer={!closed && <ReviewActions document={document} onApplied={showApplied} />}
    >
      <NeedsConnection brief />
      <List
        // Applying starts the list from its top, where the outcome is told.
        topKey={String(tally.applied)}
        items={lines.data ?? []}
        renderRow={(line) => (
          <LineRow line={line} closed={closed} onEdit={() => setEditing(line)} />
        )}
        header={top}
        footer={end}
        onEndReached={lines.loadMore}
      />
      {editing && <LineSheet line={editing} onClose={() => setEditing(null)} />}
      {inBulk && stage !== 'applied' && (
        <BulkSheet id={id} stage={stage} search={search} onClose={() => setInBulk(false)} />
      )}
    </Screen>
  );
}
