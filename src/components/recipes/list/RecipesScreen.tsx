import type { RecipeRow } from '@brunoise/core/contract/recipes';
import type { RecipeOrder } from '@brunoise/core/recipes/order';
import { sortByName } from '@brunoise/core/text';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { SearchField } from '@/components/ui/SearchField';
import { TextTabs } from '@/components/ui/TextTabs';
import { usePantryAhead } from '@/hooks/usePantryContents';
import { useRecipes } from '@/hooks/useRecipes';
import { AddRecipeSheet } from './AddRecipeSheet';
import { RecipeList, SortButton, type RecipeFilter } from './RecipeList';

export function RecipesScreen(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const [filter, setFilter] = useState<RecipeFilter>('all');
  const [order, setOrder] = useState<RecipeOrder>('name');
  const [adding, setAdding] = useState(false);
  const [head, setHead] = useState<RecipeRow[]>();
  const archived = filter === 'archived';
  const { data, error, isPaused, refetch } = useRecipes(archived, (first) => {
    if (!archived) setHead(sortByName(first));
  });
  // A large book's first page can stand in for its top, but not for a search or another order.
  const recipes = data ?? (filter === 'all' && order === 'name' && !query ? head : undefined);
  usePantryAhead(data !== undefined);
  return (
    <Screen
      tab
      fixed
      title={t('shell.places.recipes')}
      actions={
        <IconButton
          icon="download-outline"
          label={t('recipes.list.export')}
          onPress={() => router.push('/recipes/export')}
        />
      }
      footer={<Button icon="add" label={t('recipes.add.title')} onPress={() => setAdding(true)} />}
    >
      <Column gap="none">
        <Inline gap="xs">
          <Column grow>
            <SearchField value={typed} onChange={setTyped} />
          </Column>
          <SortButton order={order} onChange={setOrder} />
        </Inline>
        <TextTabs<RecipeFilter>
          tabs={[
            { value: 'all', label: t('common.all') },
            { value: 'dish', label: t('recipes.list.dishes') },
            { value: 'sub', label: t('recipes.list.subs') },
            { value: 'archived', label: t('common.archived') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <Loaded query={{ data: recipes, error, isPaused, refetch }}>
        {(list) => (
          <RecipeList recipes={list} partial={!data} filter={filter} order={order} query={query} />
        )}
      </Loaded>
      {adding && <AddRecipeSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
