import { LIMITS } from '@brunoise/core/limits';
import { holdsUpSave, lineState, type DraftLine } from '@brunoise/core/recipes/draftLine';
import {
  useCallback,
  useEffect,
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
import { Remarks } from './PasteSheet';
import { ScaleButton } from './ScaleButton';

/** The next line with a question, going round from this one. It changes rarely, unlike the lines. */
function useNextQuestion(from: number): number {
  const { subscribe, getValues } = useDraftForm();
  const pantry = usePantry();
  return useSyncExternalStore(
    useCallback(
      (callback) => subscribe({ name: 'lines', formState: { values: true }, callback }),
      [subscribe],
    ),
    () => {
      const asks = getValues('lines').map((line) => Boolean(lineState(line, pantry).question));
      return asks.indexOf(true, asks.includes(true, from) ? from : 0);
    },
  );
}

export interface LinesHandle {
  /** Leads to the first line that held up a save. */
  showFault(): void;
}

/** One question is open at a time, so a pasted recipe is worked through from the top. */
export function LinesSection({ ref }: { ref: Ref<LinesHandle> }): ReactNode {
  const { t } = useTranslation();
  const pantry = usePantry();
  const { control, getValues, getFieldState, setFocus, subscribe } = useDraftForm();
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'lines' });
  const rows = useFirstRows(fields);
  const [from, setFrom] = useState(0);
  const asking = useNextQuestion(from);
  // The screen follows the open question from one answer to the next, until the chef types elsewhere.
  const [attention, setAttention] = useState(0);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setAttention(0),
      }),
    [subscribe],
  );

  const ask = useCallback((index: number) => {
    setFrom(index);
    setAttention((count) => count + 1);
  }, []);
  useImperativeHandle(ref, () => ({
    showFault() {
      const at = fields.findIndex((_, index) => getFieldState(`lines.${index}`).invalid);
      if (at < 0) return;
      if (holdsUpSave(lineState(getValues(`lines.${at}`), pantry))) ask(at);
      else setFocus(`lines.${at}.qty`);
    },
  }));

  const add = (line: DraftLine): void => {
    const at = fields.length;
    append(
      line,
      line.qty || line.doubt ? { shouldFocus: false } : { focusName: `lines.${at}.qty` },
    );
    setFrom(at);
  };
  const removeLine = useCallback(
    (index: number, undoable: boolean) => {
      const line = getValues(`lines.${index}`);
      remove(index);
      if (!undoable) return;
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
              attention={index === asking ? attention : 0}
              onAsk={ask}
              onMove={move}
              onRemove={removeLine}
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
