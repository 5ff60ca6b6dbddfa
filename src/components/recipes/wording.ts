import type { Output } from '@brunoise/core/recipes/scale';
import { isRecipeUnit } from '@brunoise/core/units/standard';
import { details } from '@/components/ui/details';
import type { Formats } from '@/hooks/useFormat';
import { i18n } from '@/locales/i18n';

/** A formatted cost, as a lower bound while something is unknown: `at least €2.00`. */
export function costWords(cost: string, complete: boolean): string {
  return complete ? cost : i18n.t('recipes.atLeast', { cost });
}

/** A formatted margin, as an upper bound while something is unknown: `at most 61.0%`. */
export function marginWords(margin: string, complete: boolean): string {
  return complete ? margin : i18n.t('recipes.atMost', { margin });
}

/** What a batch makes: `1.2 l · 24 portions`. */
export function outputWords({ yield_qty, yield_unit, portions }: Output, format: Formats): string {
  const measured = !isRecipeUnit(yield_unit);
  return details(
    measured && format.quantity(yield_qty, yield_unit),
    (!measured || portions > 1) && format.quantity(String(portions), 'portion'),
  );
}

/** `1 h 30 min`, `45 s`. */
export function timerWords(seconds: number): string {
  const parts = {
    h: Math.floor(seconds / 3600),
    min: Math.floor(seconds / 60) % 60,
    s: seconds % 60,
  };
  return (['h', 'min', 's'] as const)
    .flatMap((unit) =>
      parts[unit] ? i18n.t(`recipes.steps.${unit}`, { number: parts[unit] }) : [],
    )
    .join(' ');
}
