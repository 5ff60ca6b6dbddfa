import {
  baseUnitFor,
  lineState,
  tiedTo,
  type DraftLine,
  type LineState,
} from '@brunoise/core/recipes/draftLine';
import { ownUnitsOf } from '@brunoise/core/recipes/pantry';
import { memo, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { details } from '@/components/ui/details';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { radius, space } from '@/theme/tokens';
import { AS_EDIT, useDraftForm, usePantry } from './context';
import { InView } from './EditorScroll';
import { ItemPicker } from './ItemPicker';
import { LineQuestion, type LineActions } from './LineQuestion';
import { LineSheet } from './LineSheet';
import { QuantityField } from './QuantityField';

const QUANTITY_WIDTH = 128;

function LineStatus({ line, state }: { line: DraftLine; state: LineState }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { item, question, cost, complete } = state;
  const remarks = details(
    !item && question !== 'item' && t('recipes.line.new'),
    line.as_bought && t('recipes.line.asBought'),
    line.note,
  );
  return (
    <Inline wrap style={styles.status}>
      {complete ? (
        <Text kind="tag">{format.money(cost)}</Text>
      ) : (
        <Badge tone="pending" label={t(`recipes.needs.${question ?? 'amount'}`)} />
      )}
      {remarks !== '' && (
        <Text kind="small" tone="muted" numberOfLines={2}>
          {remarks}
        </Text>
      )}
    </Inline>
  );
}

interface Props {
  index: number;
  /** This line's question is the one that is open. */
  asking: boolean;
  /** Rises each time that the line should be scrolled to. */
  attention: number;
  onAsk(index: number): void;
  onMove(from: number, to: number): void;
  onRemove(index: number, undoable: boolean): void;
}

export const LineRow = memo(function LineRow({
  index,
  asking,
  attention,
  onAsk,
  onMove,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const pantry = usePantry();
  const { control, getValues, setValue, clearErrors } = useDraftForm();
  const path = `lines.${index}` as const;
  // `compute` compares values, so that line 1 is not drawn again for a change to line 10.
  const line = useWatch({ control, name: path, compute: (now?: DraftLine) => now && { ...now } });
  const { fontScale } = useWindowDimensions();
  const faults = useFormState({ control, name: path }).errors.lines?.[index];
  const [open, setOpen] = useState<'details' | 'search' | null>(null);
  if (!line) return null;

  const state = lineState(line, pantry);
  const name = state.item?.name ?? (line.name || t('recipes.line.unnamed'));
  const fault = faults?.ingredient_id ?? faults?.as_bought ?? faults?.unit ?? faults?.note;
  const close = (): void => setOpen(null);
  const actions: LineActions = {
    line,
    onChange(changes) {
      setValue(path, { ...getValues(path), ...changes }, AS_EDIT);
      clearErrors(path);
    },
    onSearch: () => setOpen('search'),
    onRemove: ({ undoable }) => onRemove(index, undoable),
  };

  return (
    <InView when={attention}>
      <Column gap="sm" style={styles.line}>
        <Inline gap="xs" align="flex-start">
          <View style={{ width: QUANTITY_WIDTH * Math.min(fontScale, 1.4) }}>
            <QuantityField
              hideLabel
              name={`${path}.qty`}
              label={t('recipes.line.quantityOf', { name })}
              unit={line.unit}
              unitLabel={t('recipes.line.unitOf', { name })}
              ownUnits={state.item ? ownUnitsOf(state.item) : []}
              onUnit={(unit) => actions.onChange({ unit, as_bought: line.as_bought || null })}
            />
          </View>
          <Touchable
            onPress={() => (state.question && !asking ? onAsk(index) : setOpen('details'))}
            style={styles.item}
          >
            <Column gap="none" grow>
              <Text numberOfLines={3}>{name}</Text>
              <LineStatus line={line} state={state} />
            </Column>
            <Icon
              name={state.question && !asking ? 'chevron-down' : 'ellipsis-vertical'}
              size={18}
              tone="muted"
            />
          </Touchable>
        </Inline>
        {fault && (
          <Text kind="small" tone="bad" role="alert">
            {fault.message}
          </Text>
        )}
        {asking && state.question && (
          <LineQuestion
            state={state}
            focused={attention > 0}
            onPriced={() => onAsk(index)}
            {...actions}
          />
        )}
      </Column>
      {open === 'details' && (
        <LineSheet
          title={name}
          count={getValues('lines').length}
          {...{ index, state, onMove }}
          {...actions}
          onClose={close}
        />
      )}
      {open === 'search' && (
        <ItemPicker
          baseUnit={baseUnitFor(line.unit)}
          onPick={(item) => actions.onChange(tiedTo(line, item))}
          onClose={close}
        />
      )}
    </InView>
  );
});

const styles = StyleSheet.create({
  line: { padding: space.sm },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    borderRadius: radius.field,
  },
  status: { rowGap: 0 },
});
