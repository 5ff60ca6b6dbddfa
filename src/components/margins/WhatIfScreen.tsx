import { byId } from '@brunoise/core/collections';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { MOST_TRIALS } from '@brunoise/core/contract/margins';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useFormat } from '@/hooks/useFormat';
import { useIngredients } from '@/hooks/useIngredients';
import { TrialCard } from './TrialCard';
import { firstDraft, readDraft, type TrialDraft } from './trialDrafts';
import { TrialResults } from './TrialResults';

function Trials({ ingredients }: { ingredients: Ingredient[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const params = useLocalSearchParams<{ ingredient?: string }>();
  const [drafts, setDrafts] = useState(() =>
    ingredients.filter(({ id }) => id === params.ingredient).map(firstDraft),
  );
  const [picking, setPicking] = useState(false);
  const known = useMemo(() => byId(ingredients), [ingredients]);

  const cards = drafts.flatMap((draft) => {
    const ingredient = known.get(draft.ingredientId);
    return ingredient ? { draft, ingredient } : [];
  });
  const trials = cards.flatMap(({ draft, ingredient }) => readDraft(draft, ingredient).trial ?? []);
  const replace = (old: TrialDraft, next: TrialDraft | null): void =>
    setDrafts(drafts.flatMap((draft) => (draft === old ? (next ?? []) : draft)));
  const add = (ingredient: Ingredient): void => {
    setDrafts([...drafts, firstDraft(ingredient)]);
    setPicking(false);
  };

  return (
    <>
      {cards.length === 0 ? (
        <EmptyState
          icon="flask-outline"
          title={t('margins.whatIf.empty')}
          message={t('margins.whatIf.emptyHint')}
        >
          {ingredients.length > 0 ? (
            <Button label={t('margins.whatIf.choose')} onPress={() => setPicking(true)} />
          ) : (
            <Button label={t('ingredients.add')} onPress={() => router.push('/ingredients/new')} />
          )}
        </EmptyState>
      ) : (
        <Column gap="sm">
          {cards.map((card) => (
            <TrialCard
              key={card.ingredient.id}
              {...card}
              onChange={(next) => replace(card.draft, next)}
            />
          ))}
          {cards.length < Math.min(MOST_TRIALS, ingredients.length) && (
            <Button
              kind="add"
              label={t('margins.whatIf.another')}
              onPress={() => setPicking(true)}
            />
          )}
          {trials.length === 0 && <Notice message={t('margins.whatIf.waiting')} />}
        </Column>
      )}
      {trials.length > 0 && <TrialResults trials={trials} />}
      {picking && (
        <PickerSheet
          title={t('margins.whatIf.choose')}
          options={ingredients.filter(({ id }) =>
            drafts.every((draft) => draft.ingredientId !== id),
          )}
          describe={({ exact_price_per_base: price, base_unit }) => ({
            value: price && format.unitPrice(price, base_unit),
          })}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function WhatIfScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.places.whatIf')} subtitle={t('margins.whatIf.subtitle')}>
      <Loaded query={useIngredients()}>{(list) => <Trials ingredients={list} />}</Loaded>
    </Screen>
  );
}
