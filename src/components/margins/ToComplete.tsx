import type { MenuGap, OldPrice } from '@brunoise/core/contract/margins';
import type { RecipeRow } from '@brunoise/core/contract/recipes';
import { OLD_PRICE_DAYS } from '@brunoise/core/margins/menu';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AskConversion } from '@/components/ingredients/AskConversion';
import { AskPrice } from '@/components/ingredients/AskPrice';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIngredient } from '@/hooks/useIngredients';
import { useMenuGaps } from '@/hooks/useMargins';
import { ShortList } from './ShortList';
import { someNames } from './wording';

function AskAboutIngredient({ gap: { item_id, unit } }: { gap: MenuGap }): ReactNode {
  return (
    <Loaded compact query={useIngredient(item_id)}>
      {(item) =>
        unit ? <AskConversion item={item} unit={unit} /> : <AskPrice ingredient={item} />
      }
    </Loaded>
  );
}

function Question({ gap, recipes }: { gap: MenuGap; recipes: RecipeRow[] }): ReactNode {
  const { t } = useTranslation();
  if (gap.item === 'ingredient') return <AskAboutIngredient gap={gap} />;
  const recipe = recipes.find(({ id }) => id === gap.item_id);
  if (recipe && gap.unit) return <AskConversion item={recipe} unit={gap.unit} />;
  return (
    <Button
      kind="outline"
      label={t('margins.menu.write')}
      onPress={() => router.push(`/recipes/${gap.item_id}/edit`)}
    />
  );
}

function GapSummary({ gap }: { gap: MenuGap }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, name, unit, dish_count, dish_names } = gap;
  return (
    <Column gap="none">
      <Text>{t(`margins.menu.gaps.${kind}`, { name, unit: format.unit(unit ?? '') })}</Text>
      <Text kind="small" tone="muted">
        {dish_count > 0
          ? t('margins.menu.holdsUp', { names: someNames(dish_names, dish_count, format) })
          : t('margins.menu.holdsUpNone')}
      </Text>
    </Column>
  );
}

function Gaps({ gaps, recipes }: { gaps: MenuGap[]; recipes: RecipeRow[] }): ReactNode {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string | null>();
  const title = t('margins.menu.toComplete');
  if (gaps.length === 0) {
    return (
      <Section title={title}>
        <Notice tone="good" message={t('margins.menu.allComplete')} />
      </Section>
    );
  }
  // Once the open one is answered it leaves the list, and the most pressing opens in its turn.
  const open = chosenId === null ? null : (gaps.find(({ id }) => id === chosenId) ?? gaps[0]);
  return (
    <Section title={title} hint={t('margins.menu.toCompleteHint')}>
      <ShortList
        title={title}
        items={gaps}
        shown={10}
        renderRow={(gap) => (
          <Disclosure
            summary={<GapSummary gap={gap} />}
            open={gap === open}
            onToggle={() => setChosenId(gap === open ? null : gap.id)}
          >
            <Question gap={gap} recipes={recipes} />
          </Disclosure>
        )}
      />
    </Section>
  );
}

function OldPrices({ prices }: { prices: OldPrice[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t('margins.menu.oldPrices', { days: OLD_PRICE_DAYS });
  return (
    <Section title={title} hint={t('margins.menu.oldPricesHint')}>
      <ShortList
        title={title}
        items={prices}
        shown={5}
        renderRow={(price) => (
          <Row
            title={price.name}
            detail={t('ingredients.price.since', {
              pack: format.pack(price),
              day: format.day(price.effective_on),
            })}
            onPress={() => router.push(`/ingredients/${price.id}`)}
          />
        )}
      />
    </Section>
  );
}

/** What the menu's figures lack, asked for in place, and the prices that may have gone stale. */
export function ToComplete({ recipes }: { recipes: RecipeRow[] }): ReactNode {
  return (
    <Loaded compact query={useMenuGaps()}>
      {({ gaps, old_prices }) => (
        <>
          <Gaps gaps={gaps} recipes={recipes} />
          {old_prices.length > 0 && <OldPrices prices={old_prices} />}
        </>
      )}
    </Loaded>
  );
}
