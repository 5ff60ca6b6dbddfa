import { costPerBase, earningsOf } from '@brunoise/core/costing/earnings';
import { isOneBatch } from '@brunoise/core/recipes/batch';
import {
  draftCost,
  draftMeasures,
  draftTerms,
  NO_MENU_PRICE,
} from '@brunoise/core/recipes/liveCost';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NeedsConnection } from '@/components/ui/Failure';
import { Column, Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { radius, space } from '@/theme/tokens';
import { EarningsBadge } from '../MarginBadge';
import { MarginMeter } from '../MarginMeter';
import { costWords } from '../wording';
import { useDraftForm, usePantry } from './context';

function LiveCost(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, getValues } = useDraftForm();
  useWatch({ control });
  const draft = getValues();
  const cost = draftCost(draft.lines, usePantry());
  const terms = draft.type === 'dish' ? draftTerms(draft) : NO_MENU_PRICE;
  const earnings = earningsOf({ ...(terms ?? NO_MENU_PRICE), portions: draft.portions }, cost);
  const measures = draft.type === 'sub' && cost.complete && draftMeasures(draft);
  const perBase = measures && costPerBase(measures, cost.total);
  if (draft.lines.length === 0) {
    return (
      <Text kind="small" tone="muted" role="status" grow>
        {t('recipes.editor.noCostYet')}
      </Text>
    );
  }
  return (
    <Column gap="none" grow accessible role="status">
      <Inline wrap align="baseline" style={styles.cost}>
        <Text kind="heading">
          {costWords(format.money(earnings.costPerPortion), cost.complete)}
        </Text>
        <Text kind="small" tone="muted">
          {t(isOneBatch(draft) ? 'recipes.editor.perBatch' : 'recipes.editor.perPortion')}
        </Text>
      </Inline>
      <Inline>
        {terms ? (
          <EarningsBadge type={draft.type} earnings={earnings} />
        ) : (
          <Badge tone="pending" icon="alert-circle" label={t('recipes.price.check')} />
        )}
        {perBase && (
          <Text kind="tag" tone="muted">
            {format.unitPrice(perBase.cost, perBase.base)}
          </Text>
        )}
        {terms && earnings.margin && (
          <Column grow>
            <MarginMeter
              margin={earnings.margin}
              complete={cost.complete}
              target={terms.target_margin_pct}
            />
          </Column>
        )}
      </Inline>
    </Column>
  );
}

interface Props {
  busy: boolean;
  onSave(): void;
  /** What can be done about the last failure. */
  remedy?: ReactNode;
}

/** Stays in view under the form: the cost as it is typed, Save, and why a save failed. */
export function CostBar({ busy, onSave, remedy }: Props): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: useDraftForm().control });
  const { root, lines, ...fields } = errors;
  const message =
    root?.message ??
    (Object.keys(fields).length > 0
      ? t('common.checkFields')
      : lines && t('recipes.editor.checkLines'));
  return (
    <>
      {!root && <NeedsConnection brief />}
      {message && (
        <Notice tone="bad" message={message}>
          {remedy}
        </Notice>
      )}
      <Card style={styles.bar}>
        <LiveCost />
        <Button label={t('common.save')} busy={busy || isSubmitting} onPress={onSave} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.sheet,
  },
  cost: { rowGap: 0, columnGap: space.xs },
});
