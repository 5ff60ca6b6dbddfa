import type { Cause } from '@brunoise/core/contract/margins';
import { exact } from '@brunoise/core/numbers/exact';
import { sum } from '@brunoise/core/numbers/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { costWords } from '@/components/recipes/wording';
import { Column, Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useCostChange } from '@/hooks/useMargins';
import type { margins } from '@/locales/en/margins';
import { FromTo } from './FromTo';
import { ShortList } from './ShortList';

function wordFor({ kind, amount, from, to }: Cause): keyof typeof margins.story.causes {
  const adds = !amount.startsWith('-');
  if (kind === 'price') {
    if (from === null || to === null) return adds ? 'priced' : 'unpriced';
    return adds ? 'dearer' : 'cheaper';
  }
  if (from === '0' || to === '0') return adds ? 'added' : 'removed';
  return adds ? 'more' : 'less';
}

function CauseRow({ cause }: { cause: Cause }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, from, to, base_unit } = cause;
  const write = kind === 'price' ? format.unitPrice : format.quantity;
  const detail = kind === 'price' ? 'margins.story.prices' : 'margins.story.quantities';
  return (
    <Row
      title={t(`margins.story.causes.${wordFor(cause)}`, { name: cause.ingredient_name })}
      detail={from && to && t(detail, { from: write(from, base_unit), to: write(to, base_unit) })}
      value={format.signedMoney(cause.exact_amount)}
    />
  );
}

/** The change in a portion's cost since the dish was priced, and its parts. */
export function CostCauses({ recipeId, priced }: { recipeId: string; priced: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Loaded compact query={useCostChange(recipeId)}>
      {({ since, from_cost, to_cost, was_complete, complete, causes }) => {
        const day = format.day(since);
        if (causes.length === 0) return <Notice message={t('margins.story.unchanged', { day })} />;
        const change = sum(causes.map((cause) => exact(cause.exact_amount)));
        return (
          <Column gap="sm">
            <Column gap="none">
              <Text kind="small" tone="muted">
                {t(priced ? 'margins.story.sincePriced' : 'margins.story.since', { day })}
              </Text>
              <Inline wrap justify="space-between">
                <FromTo
                  from={costWords(format.money(from_cost), was_complete)}
                  to={costWords(format.money(to_cost), complete)}
                />
                <Text kind="title">{format.signedMoney(change)}</Text>
              </Inline>
            </Column>
            <ShortList
              title={t('margins.story.why')}
              shown={5}
              items={causes.map((cause) => ({
                ...cause,
                id: `${cause.kind} ${cause.ingredient_id}`,
                name: cause.ingredient_name,
              }))}
              renderRow={(cause) => <CauseRow cause={cause} />}
            />
          </Column>
        );
      }}
    </Loaded>
  );
}
