import type { RecipeOrder } from '@brunoise/core/recipes/order';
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
  const recipes = useRecipes(filter === 'archived');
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
      <Loaded query={recipes}>
        {(list) => <RecipeList recipes={list} filter={filter} order={order} query={query} />}
      </Loaded>
      {adding && <AddRecipeSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
