import { unit } from '@brunoise/core/contract/fields';
import { z } from 'zod';

/** How much of a recipe is cooked. `qty` is a decimal or an exact ratio. */
export interface Amount {
  qty: string;
  unit: string;
}

/** The address of a recipe in cooking mode: one batch and its quantities, unless told otherwise. */
export function cookPath(recipeId: string, amount?: Amount, step?: number): string {
  if (!amount) return `/cook/${recipeId}`;
  const scaled = `qty=${encodeURIComponent(amount.qty)}&unit=${encodeURIComponent(amount.unit)}`;
  return `/cook/${recipeId}?${scaled}${step ? `&step=${step}` : ''}`;
}

const ABOVE_ZERO = /^(?=[0.]*[1-9])\d+(\.\d+|\/[1-9]\d*)?$/;
const linkedAmount = z.object({ qty: z.string().max(1000).regex(ABOVE_ZERO), unit });
const linkedStep = z.coerce.number().int().min(1);

/** What an address asks for. Anything in it that makes no sense is left out. */
export function readCookParams(params: Record<string, unknown>): {
  amount?: Amount;
  step?: number;
} {
  return {
    amount: linkedAmount.safeParse(params).data,
    step: linkedStep.safeParse(params.step).data,
  };
}
