import { useIsFocused } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { NoMatch } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useSearch } from '@/hooks/useSearch';

interface Props<T> {
  /** Of the sheet that holds them all. */
  title: string;
  items: readonly T[];
  shown: number;
  renderRow(item: T): ReactNode;
}

type Named = { id: string; name: string };

function WholeList<T extends Named>({
  items,
  renderRow,
}: Pick<Props<T>, 'items' | 'renderRow'>): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField value={query} onChange={setQuery} />
      <List
        topKey={query}
        items={useSearch(items, query)}
        renderRow={renderRow}
        empty={<NoMatch />}
      />
    </>
  );
}

/** The first rows of a list of any length. The rest are a tap away, with a search. */
export function ShortList<T extends Named>({
  title,
  items,
  shown,
  renderRow,
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  // A sheet would lie over the screen that one of its rows has opened.
  const inView = useIsFocused();
  const keyedRow = (item: T): ReactNode => <Fragment key={item.id}>{renderRow(item)}</Fragment>;
  return (
    <>
      <RowGroup>{items.slice(0, shown).map(keyedRow)}</RowGroup>
      {items.length > shown && (
        <Button
          kind="quiet"
          label={t('margins.showAll', { number: format.number(String(items.length)) })}
          onPress={() => setOpen(true)}
        />
      )}
      {open && inView && (
        <Sheet fixed title={title} onClose={() => setOpen(false)}>
          <WholeList items={items} renderRow={keyedRow} />
        </Sheet>
      )}
    </>
  );
}
