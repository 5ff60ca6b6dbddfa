import type { Recipe } from '@brunoise/core/contract/recipes';
import type { Cost } from '@brunoise/core/costing/book';
import { costPerBase, earningsOf, type Margin } from '@brunoise/core/costing/earnings';
import { isOneBatch } from '@brunoise/core/recipes/batch';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { MarginMeter, marginTone } from '../MarginMeter';
import { costWords, marginWords } from '../wording';

interface MarginProps {
  recipe: Recipe;
  margin: Margin;
  complete: boolean;
}

function AgainstTarget({ recipe, margin, complete }: MarginProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const reached = complete ? 'onTarget' : 'notKnown';
  return (
    <Column gap="xs">
      <MarginMeter margin={margin} complete={complete} target={recipe.target_margin_pct} />
      <Inline justify="space-between">
        <Text kind="tag" tone={marginTone(margin, complete)}>
          {t(`recipes.page.${margin.belowTarget ? 'belowTarget' : reached}`)}
        </Text>
        <Text kind="small" tone="muted">
          {t('recipes.page.target', { target: format.number(recipe.target_margin_pct) })}
        </Text>
      </Inline>
    </Column>
  );
}

function Takings({ recipe, margin, complete }: MarginProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    [
      t('recipes.page.withVat', { rate: format.number(recipe.vat_pct) }),
      format.money(margin.priceIncVat),
    ],
    [t('recipes.page.withoutVat'), format.money(margin.priceExVat)],
    [t('recipes.page.foodCost'), costWords(format.percent(margin.foodCostPct), complete)],
    [t('recipes.page.cashMargin'), marginWords(format.money(margin.cash), complete)],
  ];
  return (
    <Column gap="xs">
      {figures.map(([label, value]) => (
        <Inline key={label} accessible justify="space-between">
          <Text tone="muted">{label}</Text>
          <Text kind="strong" align="right">
            {value}
          </Text>
        </Inline>
      ))}
    </Column>
  );
}

/** The answer first: what a portion costs, and what it earns. */
export function Figures({ recipe, cost }: { recipe: Recipe; cost: Cost }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { costPerPortion, margin, complete } = earningsOf(recipe, cost);
  const perBase = recipe.type === 'sub' && costPerBase(recipe, cost.total);
  const unpriced = recipe.type === 'dish' && !margin;
  const size = complete ? 'hero' : 'heading';
  const hasFigure = margin && (complete || margin.belowTarget);
  return (
    <Card>
      <Inline wrap justify="space-between" align="flex-start">
        <Stat
          size={size}
          label={t(isOneBatch(recipe) ? 'recipes.costPerBatch' : 'recipes.costPerPortion')}
          value={costWords(format.money(costPerPortion), complete)}
          detail={
            recipe.portions > 1
              ? t('recipes.page.perBatch', { cost: costWords(format.money(cost.total), complete) })
              : undefined
          }
        />
        {margin && (
          <Stat
            size={size}
            align="right"
            tone={marginTone(margin, complete)}
            label={t('recipes.margin')}
            value={
              hasFigure
                ? marginWords(format.percent(margin.pct), complete)
                : t('recipes.incomplete')
            }
          />
        )}
        {unpriced && (
          <Stat
            align="right"
            tone="muted"
            label={t('recipes.margin')}
            value={t('recipes.noPrice')}
          />
        )}
        {perBase && (
          <Stat
            align="right"
            label={t(`recipes.page.costBy.${perBase.base}`)}
            value={costWords(format.unitPrice(perBase.cost, perBase.base), complete)}
          />
        )}
      </Inline>
      {!complete && (hasFigure || !margin) && (
        <Inline>
          <Badge tone="pending" icon="alert-circle" label={t('recipes.incomplete')} />
        </Inline>
      )}
      {margin && (
        <>
          <AgainstTarget recipe={recipe} margin={margin} complete={complete} />
          <Divider bold />
          <Takings recipe={recipe} margin={margin} complete={complete} />
        </>
      )}
      {unpriced && !recipe.archived && (
        <Button
          kind="add"
          label={t('recipes.page.setPrice')}
          onPress={() => router.push(`/recipes/${recipe.id}/edit?first=price`)}
        />
      )}
    </Card>
  );
}
