import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { hasTrim } from '@brunoise/core/costing/line';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { details } from '@/components/ui/details';
import { EmptyState, NoMatch } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { NoneArchived } from '@/components/ui/removal';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { TextTabs } from '@/components/ui/TextTabs';
import { useFormat } from '@/hooks/useFormat';
import { useIngredients } from '@/hooks/useIngredients';
import { useSearch } from '@/hooks/useSearch';

type Filter = 'all' | 'unpriced' | 'archived';

function IngredientRow({ ingredient }: { ingredient: Ingredient }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, base_unit, yield_pct, current_price, exact_price_per_base: price } = ingredient;
  const parts = [
    current_price && format.pack(current_price),
    hasTrim(ingredient) && t('ingredients.usableShare', { share: `${format.number(yield_pct)}%` }),
  ];
  return (
    <Row
      title={name}
      detail={details(...parts)}
      value={price && format.unitPrice(price, base_unit)}
      trailing={
        !price && <Badge tone="pending" icon="alert-circle" label={t('ingredients.noPrice')} />
      }
      onPress={() => router.push(`/ingredients/${id}`)}
    />
  );
}

function IngredientList({
  ingredients,
  filter,
  query,
}: {
  ingredients: Ingredient[];
  filter: Filter;
  query: string;
}): ReactNode {
  const { t } = useTranslation();
  const found = useSearch(ingredients, query);
  const empty: Record<Filter, ReactElement> = {
    all: (
      <EmptyState
        icon="nutrition-outline"
        title={t('ingredients.empty')}
        message={t('ingredients.emptyHint')}
      >
        <Button
          kind="outline"
          label={t('shell.places.imports')}
          onPress={() => router.push('/imports')}
        />
      </EmptyState>
    ),
    unpriced: (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('ingredients.allPriced')}
        message={t('ingredients.allPricedHint')}
      />
    ),
    archived: <NoneArchived />,
  };
  return (
    <List
      topKey={`${filter} ${query}`}
      items={filter === 'unpriced' ? found.filter(({ current_price }) => !current_price) : found}
      renderRow={(ingredient) => <IngredientRow ingredient={ingredient} />}
      empty={query ? <NoMatch /> : empty[filter]}
    />
  );
}

export function IngredientsScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const ingredients = useIngredients(filter === 'archived');
  return (
    <Screen
      fixed
      title={t('shell.places.ingredients')}
      footer={
        <Button
          icon="add"
          label={t('ingredients.add')}
          onPress={() => router.push('/ingredients/new')}
        />
      }
    >
      <SearchField value={query} onChange={setQuery} />
      <TextTabs<Filter>
        tabs={[
          { value: 'all', label: t('common.all') },
          { value: 'unpriced', label: t('ingredients.unpriced') },
          { value: 'archived', label: t('common.archived') },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <Loaded query={ingredients}>
        {(list) => <IngredientList ingredients={list} filter={filter} query={query} />}
      </Loaded>
    </Screen>
  );
}
