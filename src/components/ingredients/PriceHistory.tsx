import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { PriceEntry } from '@brunoise/core/contract/prices';
import { toDecimal } from '@brunoise/core/numbers/exact';
import { pricesPaid } from '@brunoise/core/prices/ledger';
import { TRADE_UNITS } from '@brunoise/core/units/standard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { HistoryChart } from '@/components/ui/HistoryChart';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useVoidPrice } from '@/hooks/usePrices';

const SHOWN_AT_FIRST = 5;

function StateBadge({ entry }: { entry: PriceEntry }): ReactNode {
  const { t } = useTranslation();
  const state = entry.voided_at
    ? 'voided'
    : (['offer', 'upcoming', 'current'] as const).find((flag) => entry[flag]);
  return (
    state && (
      <Badge
        tone={state === 'current' ? 'inverse' : 'muted'}
        label={t(`ingredients.history.states.${state}`)}
      />
    )
  );
}

/** The ledger, charted and listed. A tap on an entry offers to void it. */
export function PriceHistory({
  ingredient,
  entries,
}: {
  ingredient: Ingredient;
  entries: PriceEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const voidPrice = useVoidPrice();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [voiding, setVoiding] = useState<PriceEntry | null>(null);
  const { size, unit } = TRADE_UNITS[ingredient.base_unit];
  const points = pricesPaid(entries).map((entry) => ({
    day: entry.effective_on,
    amount: toDecimal(size.mul(entry.price_per_base ?? 0)),
  }));

  return (
    <Section
      title={t('ingredients.history.title')}
      hint={t('ingredients.history.per', { unit: format.unit(unit) })}
    >
      {points.length > 1 && (
        <Card>
          <HistoryChart
            label={t('ingredients.history.chart', { name: ingredient.name })}
            points={points}
          />
        </Card>
      )}
      <RowGroup>
        {entries.slice(0, shown).map((entry) => (
          <Row
            key={entry.id}
            tone={entry.voided_at ? 'muted' : 'plain'}
            title={format.day(entry.effective_on)}
            detail={`${format.pack(entry)} · ${t(`ingredients.history.sources.${entry.source}`)}`}
            value={
              entry.price_per_base && format.unitPrice(entry.price_per_base, ingredient.base_unit)
            }
            trailing={<StateBadge entry={entry} />}
            onPress={entry.voided_at ? undefined : () => setVoiding(entry)}
          />
        ))}
      </RowGroup>
      {entries.length > shown && (
        <Button
          kind="quiet"
          label={t('ingredients.history.showAll', { count: entries.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
      {voiding && (
        <ConfirmSheet
          title={t('ingredients.history.voidTitle')}
          message={t('ingredients.history.voidMessage', {
            pack: format.pack(voiding),
            day: format.day(voiding.effective_on),
          })}
          confirmLabel={t('ingredients.history.void')}
          onConfirm={() =>
            voidPrice.mutateAsync({ params: { id: ingredient.id, price_id: voiding.id } })
          }
          onClose={() => setVoiding(null)}
        />
      )}
    </Section>
  );
}
