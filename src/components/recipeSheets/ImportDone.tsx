import type { RecipeImport } from '@brunoise/core/contract/recipeSheets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function ImportDone({ result: { recipes } }: { result: RecipeImport }): ReactNode {
  const { t } = useTranslation();
  const incomplete = recipes.filter(({ costing }) => !costing?.complete).length;
  return (
    <Screen title={t('recipeSheets.importTitle')} parent="/recipes">
      <EmptyState
        icon="checkmark-outline"
        title={t('recipeSheets.imported', { count: recipes.length })}
        message={
          incomplete > 0
            ? t('recipeSheets.incomplete', { count: incomplete })
            : t('recipeSheets.allCosted')
        }
      >
        {incomplete > 0 && (
          <Button label={t('recipeSheets.fillIn')} onPress={() => router.replace('/overview')} />
        )}
        <Button
          kind={incomplete > 0 ? 'outline' : 'main'}
          label={t('recipeSheets.seeRecipes')}
          onPress={() => router.dismissTo('/recipes')}
        />
      </EmptyState>
    </Screen>
  );
}
