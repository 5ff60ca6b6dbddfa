import { Book } from '@brunoise/core/costing/book';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Failure';
import { Loaded } from '@/components/ui/Loaded';
import { ChoiceField } from '@/components/ui/Pills';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity } from '@/hooks/useIdentity';
import { useRecipeTree } from '@/hooks/useRecipes';
import { usePrinting } from '@/hooks/useRecipeSheets';
import { recipeCard } from './recipeCard';

const VERSIONS = ['withoutCosts', 'withCosts'] as const;

/** Prints or shares a recipe card, with costs or without. */
export function RecipeCardSheet({
  recipeId,
  onClose,
}: {
  recipeId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { organization } = useIdentity();
  const tree = useRecipeTree(recipeId);
  const printing = usePrinting();
  const [version, setVersion] = useState<(typeof VERSIONS)[number]>('withoutCosts');

  const send = (share: boolean): void => {
    const book = tree.data && new Book(tree.data);
    const recipe = book?.recipes.get(recipeId);
    if (!book || !recipe) return;
    const footer = `${organization.name} · ${format.day(new Date().toISOString())}`;
    const page = recipeCard({ recipe, book, format, footer, withCosts: version === 'withCosts' });
    printing.mutate({ page, shareAs: share ? recipe.name : undefined });
  };
  const disabled = !tree.data || printing.isPending;

  const actions = (
    <>
      <Failure error={printing.error} />
      {printing.canShare && (
        <Button
          kind="outline"
          icon="share-outline"
          label={t('recipeSheets.card.share')}
          disabled={disabled}
          onPress={() => send(true)}
        />
      )}
      <Button
        icon="print-outline"
        label={t(`recipeSheets.card.${printing.canShare ? 'print' : 'printOrSave'}`)}
        disabled={disabled}
        onPress={() => send(false)}
      />
    </>
  );
  return (
    <Sheet title={t('recipeSheets.card.title')} onClose={onClose} footer={actions}>
      <Loaded compact query={tree}>
        {() => (
          <ChoiceField
            label={t('recipeSheets.card.version')}
            hint={t(`recipeSheets.card.${version}Hint`)}
            choices={VERSIONS.map((value) => ({ value, label: t(`recipeSheets.card.${value}`) }))}
            value={version}
            onChange={setVersion}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
