import type { RecipeRow } from '@brunoise/core/contract/recipes';
import { costPerBase, savedCost } from '@brunoise/core/costing/earnings';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { MarginBadge } from '../MarginBadge';
import { costWords, outputWords } from '../wording';
import { Thumbnail } from './Thumbnail';

export const RecipeListRow = memo(function RecipeListRow({
  recipe,
}: {
  recipe: RecipeRow;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { selling_price, selling_price_ex_vat, complete } = recipe;
  const perBase = recipe.type === 'sub' && complete && costPerBase(recipe, savedCost(recipe).total);
  return (
    <Row
      leading={<Thumbnail recipe={recipe} />}
      title={recipe.name}
      titleLines={3}
      detail={
        selling_price && selling_price_ex_vat
          ? t('recipes.list.sellsAt', { price: format.money(selling_price) })
          : outputWords(recipe, format)
      }
      value={costWords(format.money(recipe.cost_per_portion), complete)}
      trailing={
        perBase ? (
          <Text kind="tag" tone="muted">
            {format.unitPrice(perBase.cost, perBase.base)}
          </Text>
        ) : (
          <MarginBadge recipe={recipe} />
        )
      }
      onPress={() => router.push(`/recipes/${recipe.id}`)}
    />
  );
});
