import type { RecipeRow, RecipeType } from '@brunoise/core/contract/recipes';
import { inOrder, RECIPE_ORDERS, type RecipeOrder } from '@brunoise/core/recipes/order';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { details } from '@/components/ui/details';
import { EmptyState, NoMatch } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { NoneArchived } from '@/components/ui/removal';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useDraftPaths } from '@/hooks/useRecipeDrafts';
import { useSearch } from '@/hooks/useSearch';
import { space } from '@/theme/tokens';
import { DraftRows } from './DraftRows';
import { RecipeListRow } from './RecipeListRow';

export type RecipeFilter = RecipeType | 'all' | 'archived';

interface SortProps {
  order: RecipeOrder;
  onChange(order: RecipeOrder): void;
}

export function SortButton({ order, onChange }: SortProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t('recipes.list.sort')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={t('recipes.list.sort')}
          options={RECIPE_ORDERS.map((id) => ({ id, name: t(`recipes.list.orders.${id}`) }))}
          describe={({ id }) => ({ detail: t(`recipes.list.directions.${id}`) })}
          selectedId={order}
          onPick={({ id }) => {
            setOpen(false);
            onChange(id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface Props {
  recipes: RecipeRow[];
  /** More are on their way. */
  partial: boolean;
  filter: RecipeFilter;
  order: RecipeOrder;
  query: string;
}

export const RecipeList = memo(function RecipeList({
  recipes,
  partial,
  filter,
  order,
  query,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const drafts = useDraftPaths();
  const found = useSearch(recipes, query);
  const shown = useMemo(() => {
    const anyType = filter === 'all' || filter === 'archived';
    return inOrder(anyType ? found : found.filter(({ type }) => type === filter), order);
  }, [found, filter, order]);

  const empty = (): ReactElement => {
    if (query) return <NoMatch />;
    if (filter === 'archived') return <NoneArchived />;
    return (
      <EmptyState
        icon="book-outline"
        title={t(`recipes.list.empty.${filter}`)}
        message={t(`recipes.list.emptyHint.${filter}`)}
      />
    );
  };
  const count = shown.length;
  const hasDrafts = filter === 'all' && !query && drafts.length > 0;
  return (
    <>
      {count > 0 && (
        <Inline justify="space-between" style={styles.legend}>
          <Text kind="caption" tone="muted">
            {details(
              partial
                ? t('common.loading')
                : t('recipes.list.count', { count, number: format.number(String(count)) }),
              order !== 'name' && t(`recipes.list.directions.${order}`),
            )}
          </Text>
          <Text kind="caption" tone="muted" align="right">
            {t('recipes.costPerPortion')}
          </Text>
        </Inline>
      )}
      <List
        topKey={`${filter} ${order} ${query}`}
        items={shown}
        header={hasDrafts ? <DraftRows paths={drafts} /> : undefined}
        renderRow={(recipe) => <RecipeListRow recipe={recipe} />}
        empty={empty()}
      />
    </>
  );
});

const styles = StyleSheet.create({
  legend: { paddingHorizontal: space.md },
});
