import { hasTrim } from '@brunoise/core/costing/line';
import type { LineState } from '@brunoise/core/recipes/draftLine';
import { isIngredient } from '@brunoise/core/recipes/pantry';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { TickField } from '@/components/ui/Tick';
import { LineWorking } from '../LineWorking';
import { usePantry } from './context';
import type { LineActions } from './LineQuestion';
import { MoveButtons, type MoveProps } from './MoveButtons';

interface Props extends LineActions, MoveProps {
  title: string;
  state: LineState;
  onClose(): void;
}

/** A line's sum, and all that is changed less often than its quantity. */
export function LineSheet({
  title,
  line,
  state: { item, settled },
  onChange,
  onSearch,
  onRemove,
  onClose,
  ...move
}: Props): ReactNode {
  const { t } = useTranslation();
  const { book } = usePantry();
  // As it was on opening: a name being typed may pass through that of an existing ingredient.
  const [isNew] = useState(!item && !line.ingredient_id && !line.sub_recipe_id);
  const trimmable = item && isIngredient(item) && hasTrim(item);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {settled && <LineWorking line={settled} book={book} />}
      {isNew && (
        <TextField
          label={t('recipes.line.newName')}
          value={line.name}
          onChange={(name) => onChange({ name, candidates: [] })}
        />
      )}
      <TextField
        label={t('recipes.line.note')}
        placeholder={t('recipes.line.noteExample')}
        autoCapitalize="none"
        value={line.note}
        onChange={(note) => onChange({ note })}
      />
      {(trimmable || line.as_bought) && (
        <TickField
          label={t('recipes.ask.whole')}
          hint={t('recipes.ask.wholeHint')}
          value={line.as_bought}
          onChange={(as_bought) => onChange({ as_bought })}
        />
      )}
      <MoveButtons {...move} />
      <RowGroup>
        <Row icon="swap-horizontal" title={t('recipes.line.replace')} onPress={onSearch} />
        <Row
          icon="trash-outline"
          tone="bad"
          title={t('recipes.line.remove')}
          chevron={false}
          onPress={() => onRemove({ undoable: true })}
        />
      </RowGroup>
    </Sheet>
  );
}
