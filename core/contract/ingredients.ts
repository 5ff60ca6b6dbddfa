import { z } from 'zod';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import { conversion, undefinedUnit } from '../units/convert';
import { BASE_UNITS, STANDARD_UNITS, type BaseUnit } from '../units/standard';
import type { Calls } from './call';
import {
  day,
  decimalBetween,
  figure,
  id,
  idParams,
  instant,
  name,
  removal,
  revision,
} from './fields';
import { checkNamedUnits, measures, measuresInput } from './measures';
import { archivableQuery, pageOf } from './paging';
import { priceInput } from './prices';

export const ingredientInput = z
  .object({
    name,
    base_unit: z.enum(BASE_UNITS, 'Choose g, ml or piece'),
    yield_pct: decimalBetween(1, 100).default('100'),
    /**
     * As the yield first falls below 100: whether the lines that count it mean whole ones. With
     * null, the save is refused if there are such lines. Left out, they stay as they are.
     */
    counted_whole: z.boolean().nullish(),
    ...measuresInput,
    /** A new price, entered in the same transaction. */
    new_price: priceInput.nullish(),
  })
  .superRefine(checkNamedUnits)
  .superRefine(({ new_price, base_unit, ...item }, context) => {
    if (context.issues.length > 0 || !new_price || conversion(new_price.unit, base_unit, item))
      return;
    const unknown = undefinedUnit(new_price.unit, base_unit, item);
    context.addIssue({
      code: 'custom',
      path: STANDARD_UNITS.has(unknown) ? [`grams_per_${unknown}`] : ['new_price', 'unit'],
      message: `For a price per ${new_price.unit}, say what one ${unknown} weighs`,
    });
  });
export type IngredientInput = z.output<typeof ingredientInput>;

/** One with no trim and no conversions. */
export function plainIngredient(name: string, base_unit: BaseUnit): IngredientInput {
  return {
    name,
    base_unit,
    yield_pct: '100',
    grams_per_piece: null,
    grams_per_ml: null,
    custom_units: [],
  };
}

export const ingredient = z.object({
  id,
  name: z.string(),
  base_unit: z.enum(BASE_UNITS),
  yield_pct: figure,
  ...measures,
  revision: z.number(),
  archived: z.boolean(),
  updated_at: instant,
  /** The ledger entry in use, as it was typed. */
  current_price: z
    .object({
      id,
      price: figure,
      qty: figure,
      unit: z.string(),
      effective_on: day,
      supplier_product_id: id.nullable(),
    })
    .nullable(),
  current_supplier_id: id.nullable(),
  current_price_per_base: figure.nullable(),
  exact_price_per_base: figure.nullable(),
});
export type Ingredient = z.output<typeof ingredient>;

const one = { path: '/ingredients/:id', params: idParams, roles } as const;

export const ingredientCalls = {
  listIngredients: {
    summary: 'List ingredients with their current prices',
    method: 'GET',
    path: '/ingredients',
    roles,
    query: archivableQuery,
    reply: pageOf(ingredient),
  },
  createIngredient: {
    summary: 'Add an ingredient',
    method: 'POST',
    path: '/ingredients',
    roles,
    effect: 'costing',
    body: ingredientInput,
    reply: ingredient,
    status: 201,
  },
  getIngredient: { ...one, summary: 'Read an ingredient', method: 'GET', reply: ingredient },
  updateIngredient: {
    ...one,
    summary: 'Save an ingredient and recost what uses it',
    method: 'PUT',
    effect: 'costing',
    body: ingredientInput.safeExtend({ revision }),
    reply: ingredient,
  },
  deleteIngredient: {
    ...one,
    summary: 'Delete an unused ingredient, or archive it if history refers to it',
    method: 'DELETE',
    effect: 'costing',
    reply: removal,
  },
  restoreIngredient: {
    ...one,
    summary: 'Bring an ingredient back from the archive',
    method: 'POST',
    path: '/ingredients/:id/restore',
    effect: 'costing',
    reply: ingredient,
  },
} as const satisfies Calls;
