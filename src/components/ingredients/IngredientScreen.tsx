import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { hasTrim, usablePrice } from '@brunoise/core/costing/line';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IngredientImpact } from '@/components/margins/IngredientImpact';
import { goBack } from '@/components/shell/places';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { ArchivedNotice, DeleteButton } from '@/components/ui/removal';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useDeleteIngredient, useIngredient, useRestoreIngredient } from '@/hooks/useIngredients';
import { usePrices } from '@/hooks/usePrices';
import { AskPrice } from './AskPrice';
import { PriceHistory } from './PriceHistory';
import { PriceSheet } from './PriceSheet';
import { SupplierComparison } from './SupplierComparison';

function PriceInUse({ ingredient }: { ingredient: Ingredient }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { base_unit, yield_pct, current_price, exact_price_per_base } = ingredient;
  if (!current_price || !exact_price_per_base) return <AskPrice ingredient={ingredient} />;

  const usable = usablePrice(exact_price_per_base, ingredient);
  return (
    <Card>
      <Inline wrap justify="space-between" align="flex-end">
        <Stat
          size="hero"
          label={t('ingredients.price.inUse')}
          value={format.unitPrice(exact_price_per_base, base_unit)}
        />
        {hasTrim(ingredient) && (
          <Stat
            label={t('ingredients.price.afterTrim', { share: format.number(yield_pct) })}
            value={format.unitPrice(usable, base_unit)}
          />
        )}
      </Inline>
      <Text tone="muted">
        {t('ingredients.price.since', {
          pack: format.pack(current_price),
          day: format.day(current_price.effective_on),
        })}
      </Text>
    </Card>
  );
}

function IngredientDetails({ ingredient }: { ingredient: Ingredient }): ReactNode {
  const { t } = useTranslation();
  const params = { id: ingredient.id };
  const prices = usePrices(ingredient.id);
  const remove = useDeleteIngredient();
  const restore = useRestoreIngredient();
  return (
    <>
      {ingredient.archived && (
        <ArchivedNotice name={ingredient.name} onRestore={() => restore.mutateAsync({ params })} />
      )}
      <PriceInUse ingredient={ingredient} />
      <Loaded compact query={prices}>
        {(entries) =>
          entries.length > 0 && (
            <>
              <SupplierComparison ingredient={ingredient} entries={entries} />
              <PriceHistory ingredient={ingredient} entries={entries} />
            </>
          )
        }
      </Loaded>
      <IngredientImpact ingredient={ingredient} />
      {!ingredient.archived && (
        <DeleteButton
          name={ingredient.name}
          label={t('ingredients.delete')}
          message={t('ingredients.deleteMessage')}
          onDelete={() => remove.mutateAsync({ params })}
          onDeleted={() => goBack('/ingredients')}
        />
      )}
    </>
  );
}

export function IngredientScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const ingredient = useIngredient(id);
  const [pricing, setPricing] = useState(false);
  const live = ingredient.data?.archived === false ? ingredient.data : null;
  return (
    <Screen
      title={ingredient.data?.name ?? t('ingredients.title')}
      parent="/ingredients"
      actions={
        live && (
          <IconButton
            icon="create-outline"
            label={t('ingredients.edit')}
            onPress={() => router.push(`/ingredients/${id}/edit`)}
          />
        )
      }
      footer={
        live && (
          <Button
            icon="pricetag-outline"
            label={t('ingredients.price.new')}
            onPress={() => setPricing(true)}
          />
        )
      }
    >
      <Loaded query={ingredient}>{(loaded) => <IngredientDetails ingredient={loaded} />}</Loaded>
      {pricing && live && <PriceSheet ingredient={live} onClose={() => setPricing(false)} />}
    </Screen>
  );
}
