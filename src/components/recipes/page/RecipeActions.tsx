import type { Recipe } from '@brunoise/core/contract/recipes';
import type { Exact } from '@brunoise/core/numbers/exact';
import { scaleBatch } from '@brunoise/core/recipes/scale';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipeCardSheet } from '@/components/recipeSheets/RecipeCardSheet';
import { RowGroup } from '@/components/ui/Card';
import { Failure } from '@/components/ui/Failure';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/useFormat';
import { useArchiveRecipe, useRestoreRecipe, useUpdateRecipe } from '@/hooks/useRecipes';
import { ScaleSheet } from '../ScaleSheet';
import { outputWords } from '../wording';

/** The header's menu of everyday edits. */
export function RecipeActions({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState<'menu' | 'scale' | 'card' | null>(null);
  const archive = useArchiveRecipe();
  const restore = useRestoreRecipe();
  const update = useUpdateRecipe();
  const params = { id: recipe.id };

  const close = (): void => {
    archive.reset();
    setOpen(null);
  };
  const archived = (): void => {
    close();
    toast.done(t('recipes.page.archived', { name: recipe.name }), () =>
      restore.mutateAsync({ params }),
    );
  };
  const duplicate = (): void => {
    close();
    router.push(`/recipes/new?from=${recipe.id}`);
  };
  const scale = async (factor: Exact): Promise<void> => {
    const scaled = await update.mutateAsync({ params, body: scaleBatch(recipe, factor) });
    toast.done(t('recipes.scale.done', { output: outputWords(scaled, format) }), () =>
      update.mutateAsync({ params, body: { ...recipe, revision: scaled.revision } }),
    );
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={recipe.name} onClose={close}>
          <RowGroup>
            <Row icon="copy-outline" title={t('recipes.page.duplicate')} onPress={duplicate} />
            <Row
              icon="resize-outline"
              title={t('recipes.scale.title')}
              onPress={() => setOpen('scale')}
            />
            <Row
              icon="print-outline"
              title={t('recipes.page.print')}
              onPress={() => setOpen('card')}
            />
            <Row
              icon="archive-outline"
              title={t('recipes.page.archive')}
              chevron={false}
              onPress={() => archive.mutate({ params }, { onSuccess: archived })}
            />
          </RowGroup>
          <Failure error={archive.error} />
        </Sheet>
      )}
      {open === 'scale' && <ScaleSheet recipe={recipe} onScale={scale} onClose={close} />}
      {open === 'card' && <RecipeCardSheet recipeId={recipe.id} onClose={close} />}
    </>
  );
}
