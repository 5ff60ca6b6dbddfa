import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { triedPrice } from '@brunoise/core/margins/whatIf';
import { TRADE_UNITS } from '@brunoise/core/units/standard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { TextTabs } from '@/components/ui/TextTabs';
import { useFormat } from '@/hooks/useFormat';
import { FromTo } from './FromTo';
import { readDraft, type TrialDraft } from './trialDrafts';

interface Props {
  ingredient: Ingredient;
  draft: TrialDraft;
  /** Null removes it. */
  onChange(draft: TrialDraft | null): void;
}

const WAYS = ['pct', 'price'] as const;

export function TrialCard({ ingredient, draft, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, base_unit, exact_price_per_base: current } = ingredient;
  const { trial, error } = readDraft(draft, ingredient);
  const now = current ? format.unitPrice(current, base_unit) : t('ingredients.noPrice');
  const around =
    draft.by === 'pct'
      ? { signed: true, after: '%' }
      : { before: format.currencySymbol, after: `/ ${format.unit(TRADE_UNITS[base_unit].unit)}` };
  return (
    <Card>
      <Inline>
        <Column gap="none" grow>
          <Text kind="heading">{name}</Text>
          {trial ? (
            <FromTo from={now} to={format.unitPrice(triedPrice(ingredient, trial), base_unit)} />
          ) : (
            <Text kind="strong" tone="muted">
              {now}
            </Text>
          )}
        </Column>
        <IconButton
          icon="close"
          label={t('margins.whatIf.remove', { name })}
          onPress={() => onChange(null)}
        />
      </Inline>
      {current && (
        <TextTabs
          tabs={WAYS.map((value) => ({ value, label: t(`margins.whatIf.by.${value}`) }))}
          value={draft.by}
          onChange={(by) => onChange({ ...draft, by })}
        />
      )}
      <NumberField
        key={draft.by}
        hideLabel
        selectTextOnFocus
        label={t(`margins.whatIf.${draft.by}`, { name })}
        value={draft[draft.by]}
        error={error}
        onChange={(value) => onChange({ ...draft, [draft.by]: value })}
        {...around}
      />
    </Card>
  );
}
