import type { FloorItem } from '@brunoise/core/contract/cooking';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '@/components/recipes/list/Thumbnail';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState, NoMatch } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { useFloorRecipes } from '@/hooks/useCooking';
import { useIdentity } from '@/hooks/useIdentity';
import { useSearch } from '@/hooks/useSearch';
import { cookPath } from './cookPath';

function Recipes({ recipes }: { recipes: FloorItem[] }): ReactNode {
  const { t } = useTranslation();
  const { leads } = useIdentity();
  const [query, setQuery] = useState('');
  const found = useSearch(recipes, query);

  if (recipes.length === 0) {
    return (
      <EmptyState
        icon="flame-outline"
        title={t('floor.cooking.empty')}
        message={t('floor.cooking.emptyHint')}
      >
        {leads && (
          <Button
            label={t('floor.cooking.addRecipe')}
            onPress={() => router.push('/recipes/new')}
          />
        )}
      </EmptyState>
    );
  }
  const renderRow = ({ id, name, kind }: FloorItem): ReactNode => (
    <Row
      leading={
        kind !== 'ingredient' && <Thumbnail recipe={{ name, type: kind, photo_key: null }} />
      }
      title={name}
      detail={t(`floor.kinds.${kind}`)}
      onPress={() => router.push(cookPath(id))}
    />
  );
  return (
    <>
      <SearchField value={query} onChange={setQuery} />
      <List topKey={query} items={found} renderRow={renderRow} empty={<NoMatch />} />
    </>
  );
}

export function CookListScreen(): ReactNode {
  const { t } = useTranslation();
  const recipes = useFloorRecipes();
  return (
    <Screen fixed title={t('floor.cooking.title')}>
      <Loaded query={recipes}>{(items) => <Recipes recipes={items} />}</Loaded>
    </Screen>
  );
}
