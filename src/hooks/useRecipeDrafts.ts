import type { RecipeDraft } from '@brunoise/core/recipes/draft';
import { useLayoutEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useShallow } from 'zustand/react/shallow';
import { dropDraft, keepDraft, useDraftStore } from '@/stores/drafts';

export function keptDraft(path: string): RecipeDraft | undefined {
  return useDraftStore.getState()[path];
}

/** The editors that hold an unsaved recipe. */
export function useDraftPaths(): string[] {
  return useDraftStore(useShallow((drafts) => Object.keys(drafts)));
}

export function useDraftName(path: string): string | undefined {
  return useDraftStore((drafts) => drafts[path]?.name);
}

interface DraftKeeper {
  /** The form was filled from an earlier draft. */
  restored: boolean;
  /** Goes back to what the form started from. */
  startOver(): void;
  /** The edit is saved or given up: nothing more is kept. */
  finish(): void;
}

/** Fills a form from its kept draft, and keeps each change as it is made. */
export function useDraftKeeper(
  path: string,
  { reset, subscribe }: UseFormReturn<RecipeDraft>,
  start: RecipeDraft,
): DraftKeeper {
  const [kept, setKept] = useState(() => keptDraft(path));
  const finished = useRef(false);

  useLayoutEffect(() => {
    if (kept) reset(kept, { keepDefaultValues: true });
    const untouched = JSON.stringify(start);
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (finished.current) return;
        if (JSON.stringify(values) === untouched) dropDraft(path);
        else keepDraft(path, values);
      },
    });
  }, [kept, path, reset, start, subscribe]);

  return {
    restored: kept !== undefined,
    startOver() {
      setKept(undefined);
      reset(start);
      dropDraft(path);
    },
    finish() {
      finished.current = true;
      dropDraft(path);
    },
  };
}
