import { z } from 'zod';
import { amount, positiveDecimal, unit } from '../contract/fields';
import { measuresInput } from '../contract/measures';
import { targetMarginPct, vatPct } from '../contract/recipes';
import type { Cost } from '../costing/book';
import type { MenuTerms } from '../costing/menuTerms';
import { sum } from '../numbers/terms';
import type { RecipeMeasures } from '../units/convert';
import { outputOf, type DraftTerms, type RecipeDraft } from './draft';
import { lineState, type DraftLine } from './draftLine';
import type { Pantry } from './pantry';

/** The cost of a batch so far. A line that is unresolved or has no quantity leaves it incomplete. */
export function draftCost(lines: readonly DraftLine[], pantry: Pantry): Cost {
  const states = lines.map((line) => lineState(line, pantry));
  return {
    total: sum(states.map(({ cost }) => cost)),
    complete: states.length > 0 && states.every(({ complete }) => complete),
  };
}

const usableTerms = z.object({
  selling_price: amount.nullable(),
  price_includes_vat: z.boolean(),
  vat_pct: vatPct,
  target_margin_pct: targetMarginPct,
});

export const NO_MENU_PRICE: MenuTerms = {
  selling_price: null,
  price_includes_vat: false,
  vat_pct: '0',
  target_margin_pct: '0',
};

/** The terms that a margin is worked out from. Null while one of them is half typed. */
export function draftTerms(terms: DraftTerms): MenuTerms | null {
  if (!terms.selling_price) return NO_MENU_PRICE;
  const unasked = terms.price_includes_vat === null && terms.vat_pct === null;
  const given = unasked ? { ...terms, price_includes_vat: false, vat_pct: '0' } : terms;
  return usableTerms.safeParse(given).data ?? null;
}

const usableMeasures = z.object({
  ...measuresInput,
  yield_qty: positiveDecimal,
  yield_unit: unit,
  portions: z.number(),
});

/** How the draft's output converts. Null while a figure of it is half typed. */
export function draftMeasures(draft: RecipeDraft): RecipeMeasures | null {
  return usableMeasures.safeParse({ ...draft, ...outputOf(draft) }).data ?? null;
}
