import type { ImportDocument } from '@brunoise/core/contract/imports';
import type { Formats } from '@/hooks/useFormat';
import { i18n } from '@/locales/i18n';

/** `Invoice 2026-32891`. */
export function documentName({ kind, number }: ImportDocument): string {
  return [i18n.t(`imports.kinds.${kind}`), number].filter(Boolean).join(' ');
}

/** Who a document is from, or else its file's name. */
export function sourceName({ supplier_name, sender, files }: ImportDocument): string {
  return supplier_name ?? sender ?? (files[0]?.name || i18n.t('imports.heading.noSupplier'));
}

/** For a message with a count: `count` picks the plural, and `n` is shown. */
export function counted(count: number, format: Formats): { count: number; n: string } {
  return { count, n: format.number(String(count)) };
}
