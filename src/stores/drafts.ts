import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from './storage';

/** What was typed and not yet saved, by form. It survives a restart, but not a sign-out. */
export const useDraftStore = create<Record<string, unknown>>()(
  persist(() => ({}), keptAs('drafts')),
);

export function keepDraft(key: string, values: unknown): void {
  useDraftStore.setState({ [key]: values });
}

export function dropDraft(key: string): void {
  useDraftStore.setState(({ [key]: _, ...others }) => others, true);
}

export function dropAllDrafts(): void {
  useDraftStore.setState({}, true);
}
