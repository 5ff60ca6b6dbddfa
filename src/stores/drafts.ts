import type { RecipeDraft } from '@brunoise/core/recipes/draft';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from './storage';

/** Unsaved recipes, by the path of their editor. They survive a restart, but not a sign-out. */
export const useDraftStore = create<Record<string, RecipeDraft>>()(
  persist(() => ({}), keptAs('drafts')),
);

export function keepDraft(path: string, draft: RecipeDraft): void {
  useDraftStore.setState({ [path]: draft });
}

export function dropDraft(path: string): void {
  useDraftStore.setState(({ [path]: _, ...others }) => others, true);
}

export function dropAllDrafts(): void {
  useDraftStore.setState({}, true);
}
