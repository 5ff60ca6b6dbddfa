import { isNotFound } from '@brunoise/core/contract/errors';
import type { Recipe } from '@brunoise/core/contract/recipes';
import { blankDraft, draftOf } from '@brunoise/core/recipes/draft';
import { Pantry } from '@brunoise/core/recipes/pantry';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Screen } from '@/components/shell/Screen';
import { Loaded } from '@/components/ui/Loaded';
import { together, type Loading } from '@/hooks/loading';
import { usePantryContents } from '@/hooks/usePantryContents';
import { keptDraft } from '@/hooks/useRecipeDrafts';
import { useRecipe } from '@/hooks/useRecipes';
import { useSettings } from '@/hooks/useSettings';
import { RecipeForm, type EditorProps } from './RecipeForm';

/** Loads all that a line can name, so that the form costs each keystroke with no request. */
function RecipeEditor({
  source,
  ...editor
}: EditorProps & { source?: Loading<Recipe> }): ReactNode {
  const { ingredients, recipes } = usePantryContents();
  const settings = useSettings();
  const pantry = useMemo(
    () =>
      ingredients.data &&
      recipes.data &&
      new Pantry(
        ingredients.data,
        recipes.data.filter(({ id }) => id !== editor.id),
      ),
    [ingredients.data, recipes.data, editor.id],
  );
  const defaults = settings.data;

  if (!pantry || !defaults || (source && !source.data)) {
    return (
      <Screen title={editor.title} parent="/recipes">
        <Loaded
          query={together<unknown[]>(ingredients, recipes, settings, ...(source ? [source] : []))}
        />
      </Screen>
    );
  }
  return (
    <RecipeForm
      key={editor.path}
      {...editor}
      pantry={pantry}
      vatChosen={defaults.vat_chosen}
      startFrom={() => ({
        ...(source?.data ? draftOf(source.data, defaults, pantry) : blankDraft(defaults)),
        ...(!editor.id && { client_id: uuid.v4() }),
      })}
    />
  );
}

function CopyEditor({ from }: { from: string }): ReactNode {
  const { t } = useTranslation();
  const source = useRecipe(from, {
    once: true,
    select: (recipe) => ({ ...recipe, name: t('recipes.editor.copyOf', { name: recipe.name }) }),
  });
  return (
    <RecipeEditor
      title={t('recipes.editor.new')}
      path={`/recipes/new?from=${from}`}
      source={source}
    />
  );
}

export function NewRecipeScreen(): ReactNode {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams<{ from?: string }>();
  if (from) return <CopyEditor from={from} />;
  return <RecipeEditor title={t('recipes.editor.new')} path="/recipes/new" />;
}

export function EditRecipeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const path = `/recipes/${id}/edit`;
  const source = useRecipe(id, { once: true });
  const [hadDraft] = useState(() => keptDraft(path) !== undefined);
  // The draft of a recipe that was deleted meanwhile can still be saved, as a new one.
  if (hadDraft && isNotFound(source.error)) {
    return <RecipeEditor title={t('recipes.editor.new')} path={path} />;
  }
  return <RecipeEditor title={t('recipes.editor.edit')} path={path} id={id} source={source} />;
}
