import { useState, type ReactNode } from 'react';
import { useSearch } from '@/hooks/useSearch';
import { RowGroup } from './Card';
import { NoMatch } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { List } from './List';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface Option {
  id: string;
  name: string;
}

export interface PickerProps<T extends Option> {
  title: string;
  options: readonly T[];
  selectedId?: string | null;
  /** More for an option's row. It is asked only for the rows in view. */
  describe?(option: T): { detail?: string | null; value?: string | null; icon?: IconName };
  /** Under the list, given what is searched for: a way to add what is missing. */
  footer?(query: string): ReactNode;
  onPick(option: T): void;
  onClose(): void;
}

const MOST_WITHOUT_SEARCH = 7;

/** Picks one of any number of things, with a search once there are more than a few. */
export function PickerSheet<T extends Option>({
  title,
  options,
  selectedId,
  describe,
  footer,
  onPick,
  onClose,
}: PickerProps<T>): ReactNode {
  const [query, setQuery] = useState('');
  const found = useSearch(options, query);
  const renderRow = (option: T): ReactNode => (
    <Row
      key={option.id}
      title={option.name}
      trailing={option.id === selectedId && <Icon name="checkmark" />}
      chevron={false}
      onPress={() => onPick(option)}
      {...describe?.(option)}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH && !footer) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.length > 0 ? <RowGroup>{options.map(renderRow)}</RowGroup> : <NoMatch />}
      </Sheet>
    );
  }
  return (
    <Sheet fixed title={title} onClose={onClose} footer={footer?.(query.trim())}>
      <SearchField autoFocus value={query} onChange={setQuery} />
      <List
        topKey={query}
        items={found}
        renderRow={renderRow}
        empty={query ? <NoMatch /> : undefined}
      />
    </Sheet>
  );
}
