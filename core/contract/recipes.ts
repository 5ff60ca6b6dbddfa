import { z } from 'zod';
import { LIMITS } from '../limits';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import type { Calls } from './call';
import {
  amount,
  decimalBetween,
  figure,
  id,
  idParams,
  instant,
  listOf,
  name,
  positiveDecimal,
  removal,
  revision,
  text,
  unit,
  wholeNumber,
} from './fields';
import { ingredient } from './ingredients';
import { checkNamedUnits, measures, measuresInput } from './measures';
import { archivableQuery, pageOf } from './paging';

export const RECIPE_TYPES = ['dish', 'sub'] as const;
export type RecipeType = (typeof RECIPE_TYPES)[number];

export const vatPct = decimalBetween(0, 100);
export const targetMarginPct = decimalBetween(0, 99);

const WEEK_IN_SECONDS = 7 * 24 * 3600;

const lineInput = z
  .object({
    ingredient_id: id.nullable().default(null),
    sub_recipe_id: id.nullable().default(null),
    qty: positiveDecimal,
    unit,
    as_bought: z.boolean().default(false),
    /** How it is prepared: "crushed". */
    note: text(200).nullable().default(null),
  })
  .refine((line) => !line.ingredient_id !== !line.sub_recipe_id, {
    path: ['ingredient_id'],
    error: 'Choose one ingredient or one recipe',
  });

const stepInput = z.object({
  text: text(5000).min(1, 'Describe the step, or remove it'),
  timer_s: wholeNumber(1, WEEK_IN_SECONDS).nullable().default(null),
});

export const recipeInput = z
  .object({
    name,
    type: z.enum(RECIPE_TYPES, 'Choose dish or sub'),
    /** What is left after cooking. A yield in `portion` always equals `portions`. */
    yield_qty: positiveDecimal,
    yield_unit: unit,
    portions: wholeNumber(1, LIMITS.portions),
    selling_price: amount.nullish(),
    price_includes_vat: z.boolean().nullish(),
    /** Counts where `selling_price` is left out or unchanged. */
    selling_price_ex_vat: amount.nullish(),
    vat_pct: vatPct.nullish(),
    target_margin_pct: targetMarginPct.nullish(),
    ...measuresInput,
    /** Null removes the photo. Left out, it stays. */
    photo_key: id.nullish(),
    steps: listOf(stepInput, LIMITS.recipeSteps).default([]),
    lines: listOf(lineInput, LIMITS.recipeLines),
  })
  .refine((input) => input.yield_unit !== 'batch' || Number(input.yield_qty) === 1, {
    path: ['yield_qty'],
    error: 'A recipe makes one batch: give its yield in another unit',
  })
  .superRefine(checkNamedUnits);
export type RecipeInput = z.output<typeof recipeInput>;

/** A recipe as lists show it, with all that is needed to cost a line of it. */
export const recipeRow = z.object({
  id,
  name: z.string(),
  type: z.enum(RECIPE_TYPES),
  yield_qty: figure,
  yield_unit: z.string(),
  portions: z.number(),
  ...measures,
  photo_key: id.nullable(),
  revision: z.number(),
  archived: z.boolean(),
  updated_at: instant,
  selling_price: figure.nullable(),
  price_includes_vat: z.boolean(),
  vat_pct: figure,
  target_margin_pct: figure,
  selling_price_ex_vat: figure.nullable(),
  exact_total_cost: figure,
  total_cost: figure,
  cost_per_portion: figure,
  /** Null without a menu price, and while the recipe is incomplete. */
  margin_pct: figure.nullable(),
  /** The most that an incomplete dish can earn; null once it is complete. */
  margin_at_most_pct: figure.nullable(),
  below_target: z.boolean(),
  complete: z.boolean(),
});
export type RecipeRow = z.output<typeof recipeRow>;

export const recipeLine = z.object({
  ingredient_id: id.nullable(),
  sub_recipe_id: id.nullable(),
  qty: figure,
  unit: z.string(),
  as_bought: z.boolean(),
  note: z.string().nullable(),
});
export type RecipeLine = z.output<typeof recipeLine>;

const recipeStep = z.object({
  order: z.number(),
  text: z.string(),
  timer_s: z.number().nullable(),
});
export type RecipeStep = z.output<typeof recipeStep>;

export const recipe = recipeRow.extend({ steps: z.array(recipeStep), lines: z.array(recipeLine) });
export type Recipe = z.output<typeof recipe>;

/** A recipe with every sub-recipe and ingredient under it: the contents of a `Book`. */
const recipeTree = z.object({ recipes: z.array(recipe), ingredients: z.array(ingredient) });
export type RecipeTree = z.output<typeof recipeTree>;

const one = { path: '/recipes/:id', params: idParams, roles } as const;
const change = { ...one, method: 'POST', effect: 'costing', reply: recipe } as const;

export const recipeCalls = {
  listRecipes: {
    summary: 'List recipes with their costs and margins',
    method: 'GET',
    path: '/recipes',
    roles,
    query: archivableQuery,
    reply: pageOf(recipeRow),
  },
  createRecipe: {
    summary: 'Add a recipe',
    method: 'POST',
    path: '/recipes',
    roles,
    effect: 'costing',
    body: recipeInput.safeExtend({
      /** Sent again with the same name, it saves the same recipe and not a second one. */
      client_id: id.optional(),
    }),
    reply: recipe,
    status: 201,
  },
  getRecipe: { ...one, summary: 'Read a recipe', method: 'GET', reply: recipe },
  getRecipeTree: {
    ...one,
    summary: 'Read a recipe with every sub-recipe and ingredient under it',
    method: 'GET',
    path: '/recipes/:id/tree',
    reply: recipeTree,
  },
  updateRecipe: {
    ...change,
    summary: 'Save a recipe and recost what uses it',
    method: 'PUT',
    body: recipeInput.safeExtend({ revision }),
  },
  deleteRecipe: {
    ...change,
    summary: 'Delete an unused recipe, or archive it if history refers to it',
    method: 'DELETE',
    reply: removal,
  },
  archiveRecipe: { ...change, summary: 'Archive an unused recipe', path: '/recipes/:id/archive' },
  restoreRecipe: {
    ...change,
    summary: 'Bring a recipe back from the archive, with all that it uses',
    path: '/recipes/:id/restore',
  },
} as const satisfies Calls;
