import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { unitFor } from '@brunoise/core/paste/units';
import { tiedTo, type DraftLine, type LineState } from '@brunoise/core/recipes/draftLine';
import { isIngredient, type Item } from '@brunoise/core/recipes/pantry';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AskConversion } from '@/components/ingredients/AskConversion';
import { AskFirstPrice } from '@/components/ingredients/AskFirstPrice';
import { AskPrice, type PriceFlow } from '@/components/ingredients/AskPrice';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { useAddStep, usePantry } from './context';
import { describeItem } from './ItemPicker';

export interface LineActions {
  line: DraftLine;
  onChange(changes: Partial<DraftLine>): void;
  /** Opens the search, to choose what the line names. */
  onSearch(): void;
  onRemove(options: { undoable: boolean }): void;
}

function AskItem({ line, onChange, onSearch }: LineActions): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const pantry = usePantry();
  const { name } = line;
  const unsure = line.candidates.length > 0;
  const gone = Boolean(line.ingredient_id ?? line.sub_recipe_id);
  return (
    <Notice
      tone="pending"
      title={unsure ? t('recipes.ask.which', { name }) : t('recipes.ask.what')}
      message={gone ? t('recipes.ask.gone') : undefined}
    >
      <RowGroup>
        {line.candidates
          .flatMap((id) => pantry.find(id) ?? [])
          .map((item) => (
            <Row
              key={item.id}
              title={item.name}
              chevron={false}
              onPress={() => onChange(tiedTo(line, item))}
              {...describeItem(item, format)}
            />
          ))}
        {unsure && (
          <Row
            icon="add"
            title={t('recipes.lines.newNamed', { name })}
            chevron={false}
            onPress={() => onChange({ candidates: [] })}
          />
        )}
        <Row icon="search-outline" title={t('recipes.ask.search')} onPress={onSearch} />
      </RowGroup>
    </Notice>
  );
}

function AskAmount({
  line: { doubt },
  item,
  onChange,
  onRemove,
}: LineActions & { item?: Item }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const addStep = useAddStep();
  if (!doubt) return null;
  const keepAsStep = (): void => {
    addStep(doubt.raw);
    onRemove({ undoable: false });
  };
  return (
    <Notice
      tone="pending"
      title={t('recipes.ask.howMuch')}
      message={t(`recipes.ask.doubts.${doubt.kind}`, { raw: doubt.raw })}
    >
      <Inline wrap>
        {doubt.options.map(({ qty, unit }, index) => (
          <Button
            key={index}
            grow
            kind="outline"
            label={`${format.editable(qty)} ${format.unit(unit, qty)}`}
            onPress={() => onChange({ qty, unit: item ? unitFor(unit, item) : unit, doubt: null })}
          />
        ))}
        {doubt.kind === 'no_quantity' && (
          <Button grow kind="outline" label={t('recipes.ask.keepAsStep')} onPress={keepAsStep} />
        )}
      </Inline>
    </Notice>
  );
}

function AskTrim({ ingredient, onChange }: LineActions & { ingredient: Ingredient }): ReactNode {
  const { t } = useTranslation();
  const share = useFormat().number(ingredient.yield_pct);
  return (
    <Notice tone="pending" title={t('recipes.ask.trim')}>
      <RowGroup>
        {(['whole', 'trimmed'] as const).map((answer) => (
          <Row
            key={answer}
            title={t(`recipes.ask.${answer}`)}
            detail={t(`recipes.ask.${answer}Hint`, { share })}
            chevron={false}
            onPress={() => onChange({ as_bought: answer === 'whole' })}
          />
        ))}
      </RowGroup>
    </Notice>
  );
}

/** Asks, under a line, for the next thing that it lacks. */
export function LineQuestion({
  state: { question, item },
  focused,
  onPriced,
  ...actions
}: LineActions & PriceFlow & { state: LineState }): ReactNode {
  const { t } = useTranslation();
  const { name, unit } = actions.line;
  const flow = { focused, onPriced };
  if (question === 'item') return <AskItem {...actions} />;
  if (question === 'amount') return <AskAmount item={item} {...actions} />;
  if (!item) return <AskFirstPrice key={unit} name={name} usedIn={unit} {...flow} />;
  if (question === 'conversion') return <AskConversion key={item.id} item={item} unit={unit} />;
  if (isIngredient(item)) {
    return question === 'trim' ? (
      <AskTrim ingredient={item} {...actions} />
    ) : (
      <AskPrice key={item.id} ingredient={item} {...flow} />
    );
  }
  return (
    <Notice tone="pending" message={t('recipes.ask.subIncomplete', { name: item.name })}>
      <Button
        kind="outline"
        label={t('recipes.page.open', { name: item.name })}
        onPress={() => router.push(`/recipes/${item.id}`)}
      />
    </Notice>
  );
}
