import type { MiseItem } from '@brunoise/core/contract/mise';
import { i18n } from '@/locales/i18n';

/** How far a list with at least one item is. */
export function progressOf(items: readonly MiseItem[]): {
  words: string;
  percent: number;
  finished: boolean;
} {
  const total = items.length;
  const done = items.filter((item) => item.done_at).length;
  return {
    words: i18n.t('floor.mise.progress', { done, total }),
    percent: (100 * done) / total,
    finished: done === total,
  };
}
