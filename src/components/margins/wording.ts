import type { Formats } from '@/hooks/useFormat';
import { i18n } from '@/locales/i18n';

/** The first few of `count` names: `Onion soup · Set menu and 4 more`. */
export function someNames(names: readonly string[], count: number, format: Formats): string {
  const number = format.number(String(count - names.length));
  const listed = names.join(' · ');
  return count > names.length ? i18n.t('margins.andMore', { names: listed, number }) : listed;
}
