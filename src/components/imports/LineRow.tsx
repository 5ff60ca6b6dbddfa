import type { ImportLine } from '@brunoise/core/contract/imports';
import { isBarred, readyDecision, SURE, type Decision } from '@brunoise/core/imports/line';
import { ingredientName } from '@brunoise/core/imports/wording';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { details } from '@/components/ui/details';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateLine } from '@/hooks/useImports';
import { space } from '@/theme/tokens';
import { PriceMove, Reasons, Remark } from './LineParts';

interface Props {
  line: ImportLine;
  onEdit(): void;
}

function AsPrinted({ line }: Pick<Props, 'line'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { unit_price: price, pack_qty: qty, pack_unit: unit } = line;
  const rate = (name: 'discount' | 'withVat', pct: string | null): string | null =>
    pct && Number(pct) !== 0 ? t(`imports.line.${name}`, { percent: format.number(pct) }) : null;
  const parts = [
    line.supplier_code,
    price && (qty && unit ? format.pack({ price, qty, unit }) : format.money(price)),
    rate('discount', line.discount_pct),
    rate('withVat', line.included_vat_pct),
    line.reasons.includes('total_disagrees') &&
      line.qty &&
      line.total &&
      t('imports.line.charged', { qty: format.number(line.qty), total: format.money(line.total) }),
  ];
  return (
    <View>
      <Text kind="strong" numberOfLines={3}>
        {line.description}
      </Text>
      <Text kind="small" tone="muted">
        {details(...parts)}
      </Text>
    </View>
  );
}

function Match({ line }: Pick<Props, 'line'>): ReactNode {
  const { t } = useTranslation();
  const { decision, confidence } = line;
  const isNew = decision === 'new';
  const name =
    line.ingredient_name ?? (isNew && (line.new_name ?? ingredientName(line.description)));
  if (!name) return null;
  const percent = Math.round(confidence * 100);
  return (
    <Inline gap="xs">
      <Icon name="return-down-forward-outline" size={18} tone="muted" />
      <Text grow>{name}</Text>
      {isNew && <Badge icon="add" label={t('imports.line.made')} />}
      {!isNew && !line.applied && (
        <Badge
          tone={confidence >= SURE ? 'good' : decision === 'pending' ? 'pending' : 'muted'}
          label={t('imports.line.confidence', { percent })}
        />
      )}
    </Inline>
  );
}

function Decide({ line, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateLine();
  const ready = readyDecision(line.reasons);
  const decide = (decision: Decision) => (): void =>
    update.mutate(
      { params: { id: line.document_id, line_id: line.id }, body: { decision } },
      { onError: toast.failed },
    );
  const button = (
    name: 'skip' | 'change' | 'match' | 'complete' | 'confirm' | 'asNew',
    onPress: () => void,
    quiet = false,
  ): ReactNode => {
    const action = t(`imports.line.${name}`);
    return (
      <Button
        kind={quiet ? 'quiet' : 'outline'}
        label={action}
        aria-label={t('imports.line.action', { action, name: line.description })}
        disabled={update.isPending}
        onPress={onPress}
      />
    );
  };
  return (
    <Inline wrap justify="flex-end" style={styles.buttons}>
      {button('skip', decide('skip'), true)}
      {ready && button(ready === 'new' ? 'match' : 'change', onEdit, true)}
      {ready
        ? button(ready === 'new' ? 'asNew' : 'confirm', decide(ready))
        : button('complete', onEdit)}
    </Inline>
  );
}

/** A line of the review. One that is `closed` can no longer be decided. */
export function LineRow({ line, onEdit, closed }: Props & { closed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { decision, reasons, outcome, applied } = line;
  const pending = decision === 'pending';
  const barred = isBarred(reasons);
  const aside = outcome !== null && outcome !== 'current';
  const content = (
    <Column gap="xs">
      <AsPrinted line={line} />
      {decision !== 'skip' && <Match line={line} />}
      {decision !== 'skip' && <PriceMove comparison={line} aside={aside} />}
      {(pending || barred || reasons.includes('no_price')) && (
        <Reasons reasons={reasons} urgent={pending} />
      )}
      {aside && <Remark text={t(`imports.outcomes.${outcome}`)} />}
    </Column>
  );
  if (barred || (closed && !applied)) return <View style={styles.line}>{content}</View>;
  const openIngredient = (): void => router.push(`/ingredients/${line.matched_ingredient_id}`);
  return (
    <>
      <Touchable
        style={[styles.line, pending && styles.aboveButtons]}
        onPress={applied ? openIngredient : onEdit}
      >
        {content}
      </Touchable>
      {pending && <Decide key={line.id} line={line} onEdit={onEdit} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, paddingVertical: space.inset },
  aboveButtons: { paddingBottom: space.xs },
  buttons: { paddingHorizontal: space.inset, paddingBottom: space.inset },
});
