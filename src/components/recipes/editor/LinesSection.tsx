import { LIMITS } from '@brunoise/core/limits';
import { lineState, type DraftLine } from '@brunoise/core/recipes/draftLine';
import {
  useCallback,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
  type ReactNode,
  type Ref,
} from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { useFirstRows } from '../useFirstRows';
import { AddLine } from './AddLine';
import { useDraftForm, usePantry } from './context';
import { LineRow } from './LineRow';
import { ScaleButton } from './OutputSection';
import { Remarks } from './PasteSheet';

/** The first line from this one on that has a question. It changes rarely, unlike the lines. */
function useNextQuestion(from: number): number {
  const { subscribe, getValues } = useDraftForm();
  const pantry = usePantry();
  return useSyncExternalStore(
    useCallback(
      (callback) => subscribe({ name: 'lines', formState: { values: true }, callback }),
      [subscribe],
    ),
    () =>
      getValues('lines').findIndex((line, at) => at >= from && lineState(line, pantry).question),
  );
}

export interface LinesHandle {
  /** Opens a line's question and scrolls to it. */
  ask(index: number): void;
}

/** One question is open at a time, so a pasted recipe is worked through from the top. */
export function LinesSection({ ref }: { ref: Ref<LinesHandle> }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useDraftForm();
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'lines' });
  const rows = useFirstRows(fields);
  const [place, setPlace] = useState({ from: 0, scroll: false });
  const asking = useNextQuestion(place.from);

  const ask = useCallback((from: number) => setPlace({ from, scroll: true }), []);
  useImperativeHandle(ref, () => ({ ask }), [ask]);

  const add = (line: DraftLine): void => {
    const from = fields.length;
    append(
      line,
      line.qty || line.doubt ? { shouldFocus: false } : { focusName: `lines.${from}.qty` },
    );
    setPlace({ from, scroll: false });
  };
  const removeWithUndo = useCallback(
    (index: number) => {
      const line = getValues(`lines.${index}`);
      remove(index);
      toast.done(t('recipes.line.removed'), async () =>
        insert(index, line, { shouldFocus: false }),
      );
    },
    [getValues, insert, remove, t],
  );

  return (
    <Section
      title={t('recipes.lines.title')}
      hint={fields.length === 0 ? t('recipes.lines.hint') : undefined}
      aside={fields.length > 0 && <ScaleButton />}
    >
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ id }, index) => (
            <LineRow
              key={id}
              index={index}
              asking={index === asking}
              attention={place.scroll && index === place.from ? place : null}
              onAsk={ask}
              onMove={move}
              onRemove={removeWithUndo}
            />
          ))}
        </RowGroup>
      )}
      {fields.length < LIMITS.recipeLines ? (
        <AddLine onAdd={add} />
      ) : (
        <Notice message={t('recipes.lines.full', { most: LIMITS.recipeLines })} />
      )}
      <Remarks />
    </Section>
  );
}
