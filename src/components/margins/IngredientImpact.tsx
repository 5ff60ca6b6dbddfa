import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { IngredientUse, PriceLimit } from '@brunoise/core/contract/margins';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { together } from '@/hooks/loading';
import { useFormat } from '@/hooks/useFormat';
import { useIngredientUses, usePriceLimit } from '@/hooks/useMargins';
import { ShortList } from './ShortList';

interface Props {
  ingredient: Ingredient;
}

function Limit({ ingredient, limit }: Props & { limit: PriceLimit }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { price_per_base, recipe_name, headroom_pct, below_target_count: count } = limit;
  return (
    <Column gap="sm">
      {price_per_base && recipe_name && (
        <Card>
          <Inline wrap justify="space-between">
            <Stat
              label={t('margins.impact.limit')}
              value={format.unitPriceLimit(price_per_base, ingredient.base_unit)}
            />
            {headroom_pct && (
              <Stat
                align="right"
                label={t('margins.impact.headroom')}
                value={format.percent(headroom_pct)}
              />
            )}
          </Inline>
          <Text tone="muted">{t('margins.impact.limitDish', { name: recipe_name })}</Text>
        </Card>
      )}
      {count > 0 && <Notice tone="bad" message={t('margins.impact.alreadyBelow', { count })} />}
      <Button
        kind="outline"
        icon="flask-outline"
        label={t('margins.impact.tryPrice')}
        onPress={() => router.push(`/what-if?ingredient=${ingredient.id}`)}
      />
    </Column>
  );
}

function UseRow({ ingredient, use }: Props & { use: IngredientUse }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { base_unit } = ingredient;
  const number = format.number(use.qty, base_unit === 'piece' ? 2 : 1);
  const quantity = `${number} ${format.unit(base_unit, use.qty)}`;
  return (
    <Row
      title={use.name}
      detail={t(`margins.impact.use.${use.type}`, { quantity })}
      value={use.cost && format.money(use.cost)}
      onPress={() => router.push(`/recipes/${use.id}`)}
    />
  );
}

/** The most that an ingredient may cost, and every recipe that uses it. */
export function IngredientImpact({ ingredient }: Props): ReactNode {
  const { t } = useTranslation();
  const impact = together(usePriceLimit(ingredient.id), useIngredientUses(ingredient.id));
  const title = t('margins.impact.usedIn');
  return (
    <Loaded compact query={impact}>
      {([limit, { recipes }]) =>
        recipes.length === 0 ? (
          <Section title={title}>
            <Notice message={t('margins.impact.unused')} />
          </Section>
        ) : (
          <>
            <Limit ingredient={ingredient} limit={limit} />
            <Section title={title} hint={t('margins.impact.usedInHint')}>
              <ShortList
                title={title}
                items={recipes}
                shown={6}
                renderRow={(use) => <UseRow ingredient={ingredient} use={use} />}
              />
            </Section>
          </>
        )
      }
    </Loaded>
  );
}
