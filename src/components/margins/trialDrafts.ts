import { amount } from '@brunoise/core/contract/fields';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { trialPct, type Trial } from '@brunoise/core/contract/margins';
import { TRADE_UNITS } from '@brunoise/core/units/standard';

/** A price being tried, as it is typed: a percentage, or an amount per kg, litre or piece. */
export interface TrialDraft {
  ingredientId: string;
  by: 'pct' | 'price';
  pct: string | null;
  price: string | null;
}

export function firstDraft({ id, current_price }: Ingredient): TrialDraft {
  return { ingredientId: id, by: current_price ? 'pct' : 'price', pct: '10', price: null };
}

/** Neither a trial nor an error while the field is blank. */
export function readDraft(
  draft: TrialDraft,
  ingredient: Ingredient,
): { trial?: Trial; error?: string } {
  if (draft[draft.by] === null) return {};
  const { data, error } = (draft.by === 'pct' ? trialPct : amount).safeParse(draft[draft.by]);
  if (error) return { error: error.issues[0]?.message };
  const { unit } = TRADE_UNITS[ingredient.base_unit];
  const change = draft.by === 'pct' ? { change_pct: data } : { price: data, qty: '1', unit };
  return { trial: { ingredient_id: ingredient.id, ...change } };
}
