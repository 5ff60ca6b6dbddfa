import type { Recipe, RecipeTree } from '@brunoise/core/contract/recipes';
import { Book } from '@brunoise/core/costing/book';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostStory } from '@/components/margins/CostStory';
import { DishFixes } from '@/components/margins/DishFixes';
import { Photo } from '@/components/photos/Photo';
import { goBack } from '@/components/shell/places';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { details } from '@/components/ui/details';
import { Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { ArchivedNotice, DeleteButton } from '@/components/ui/removal';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { usePantryAhead } from '@/hooks/usePantryContents';
import { useDeleteRecipe, useRecipeTree, useRestoreRecipe } from '@/hooks/useRecipes';
import { outputWords } from '../wording';
import { CostedLines } from './CostedLines';
import { Figures } from './Figures';
import { Method } from './Method';
import { RecipeActions } from './RecipeActions';

function RecipeDetails({ recipe, tree }: { recipe: Recipe; tree: RecipeTree }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useMemo(() => new Book(tree), [tree]);
  const remove = useDeleteRecipe();
  const restore = useRestoreRecipe();
  const { id, name, archived } = recipe;
  const params = { id };
  const cost = book.costOf(id);
  const onMenu = recipe.type === 'dish' && !archived;
  return (
    <>
      {archived && <ArchivedNotice name={name} onRestore={() => restore.mutateAsync({ params })} />}
      {recipe.photo_key && <Photo photo={recipe.photo_key} label={name} />}
      <Figures recipe={recipe} cost={cost} />
      {recipe.lines.length > 0 ? (
        <Section
          title={t('recipes.lines.title')}
          hint={t('recipes.page.linesHint', { output: outputWords(recipe, format) })}
        >
          <RowGroup>
            <CostedLines recipe={recipe} book={book} total={cost.total} depth={0} />
          </RowGroup>
        </Section>
      ) : (
        <Notice
          tone="pending"
          title={t('recipes.page.noLines')}
          message={t('recipes.page.noLinesHint')}
        />
      )}
      {onMenu && <DishFixes recipe={recipe} />}
      <Method steps={recipe.steps} />
      {onMenu && <CostStory recipe={recipe} />}
      {!archived && (
        <DeleteButton
          name={name}
          label={t('recipes.page.delete')}
          message={t('recipes.page.deleteMessage')}
          onDelete={() => remove.mutateAsync({ params })}
          onDeleted={() => goBack('/recipes')}
        />
      )}
    </>
  );
}

export function RecipeScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const tree = useRecipeTree(id);
  const recipe = tree.data?.recipes.find((one) => one.id === id.toLowerCase());
  const live = recipe?.archived === false;
  usePantryAhead(live);
  return (
    <Screen
      title={recipe?.name ?? t('recipes.page.title')}
      subtitle={recipe && details(t(`recipes.types.${recipe.type}`), outputWords(recipe, format))}
      parent="/recipes"
      actions={live && <RecipeActions recipe={recipe} />}
      footer={
        live && (
          <Inline>
            <Button
              grow
              kind="outline"
              icon="flame-outline"
              label={t('recipes.page.cook')}
              onPress={() => router.push(`/cook/${id}`)}
            />
            <Button
              grow
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => router.push(`/recipes/${id}/edit`)}
            />
          </Inline>
        )
      }
    >
      <Loaded query={tree}>
        {(loaded) => recipe && <RecipeDetails recipe={recipe} tree={loaded} />}
      </Loaded>
    </Screen>
  );
}
