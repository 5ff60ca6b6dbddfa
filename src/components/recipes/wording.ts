import { i18n } from '@/locales/i18n';

/** A formatted cost, as a lower bound while something is unknown: `at least €2.00`. */
export function costWords(cost: string, complete: boolean): string {
  return complete ? cost : i18n.t('recipes.atLeast', { cost });
}

/** A formatted margin, as an upper bound while something is unknown: `at most 61.0%`. */
export function marginWords(margin: string, complete: boolean): string {
  return complete ? margin : i18n.t('recipes.atMost', { margin });
}
