import { z } from 'zod';
import { STANDINGS } from '../margins/standing';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import { BASE_UNITS } from '../units/standard';
import { alertCalls } from './alerts';
import type { Calls } from './call';
import {
  amount,
  day,
  decimalBetween,
  figure,
  id,
  idParams,
  instant,
  listOf,
  positiveDecimal,
  revision,
} from './fields';
import { quantityInput } from './measures';
import { recipe, RECIPE_TYPES } from './recipes';

const aboutIngredient = {
  ingredient_id: id,
  ingredient_name: z.string(),
  base_unit: z.enum(BASE_UNITS),
};

const cause = z.object({
  ...aboutIngredient,
  kind: z.enum(['price', 'quantity']),
  amount: figure,
  /** Uncut, as a ratio. These add up to the change exactly. */
  exact_amount: figure,
  /** The price per base unit, or the base units bought for a portion. Null where not known. */
  from: figure.nullable(),
  to: figure.nullable(),
});
export type Cause = z.output<typeof cause>;

const costChange = z.object({
  /** When the menu price was set, or when a recipe that never had one was written. */
  since: instant,
  from_cost: figure,
  to_cost: figure,
  was_complete: z.boolean(),
  complete: z.boolean(),
  causes: z.array(cause),
});
export type CostChange = z.output<typeof costChange>;

const costPoint = z.object({ day, cost: figure, complete: z.boolean() });
export type CostPoint = z.output<typeof costPoint>;

const supplierFix = z.object({
  ...aboutIngredient,
  price_id: id,
  supplier_name: z.string(),
  price_per_base: figure,
  current_price_per_base: figure,
  effective_on: day,
  /** While the dish is incomplete, the most that it would earn. */
  margin_pct: figure,
  standing: z.enum(STANDINGS),
});
export type SupplierFix = z.output<typeof supplierFix>;

const fixes = z.object({
  /** Of the recipe that the fixes were worked out for. */
  revision: z.number(),
  complete: z.boolean(),
  menu_price: z
    .object({ from: figure, to: figure, price_includes_vat: z.boolean(), margin_pct: figure })
    .nullable(),
  suppliers: z.array(supplierFix),
});
export type Fixes = z.output<typeof fixes>;

const priceLimit = z.object({
  price_per_base: figure.nullable(),
  recipe_id: id.nullable(),
  recipe_name: z.string().nullable(),
  /** How far the price in use can rise. Null from a price of 0. */
  headroom_pct: figure.nullable(),
  /** The dishes that use it and miss their target already. */
  below_target_count: z.number(),
});
export type PriceLimit = z.output<typeof priceLimit>;

const ingredientUse = z.object({
  id,
  name: z.string(),
  type: z.enum(RECIPE_TYPES),
  /** The base units bought for a portion, and what they cost. */
  qty: figure,
  cost: figure.nullable(),
});
export type IngredientUse = z.output<typeof ingredientUse>;

export const trialPct = decimalBetween(-100, 1000);
export const MOST_TRIALS = 50;

const trial = z.union(
  [
    quantityInput.extend({ ingredient_id: id, price: amount }).strict(),
    z.strictObject({ ingredient_id: id, change_pct: trialPct }),
  ],
  'Give a price with its qty and unit, or a change_pct',
);
export type Trial = z.output<typeof trial>;

const outcome = z.object({
  cost_per_portion: figure,
  /** While the dish is incomplete, the most that it earns. */
  margin_pct: figure.nullable(),
  complete: z.boolean(),
  standing: z.enum(STANDINGS),
});
export type Outcome = z.output<typeof outcome>;

const triedDish = z.object({ id, name: z.string(), before: outcome, after: outcome });
export type TriedDish = z.output<typeof triedDish>;

const menuSummary = z.object({
  has_recipes: z.boolean(),
  dishes: z.record(z.enum(STANDINGS), z.number()),
});
export type MenuSummary = z.output<typeof menuSummary>;

const menuGap = z.object({
  id: z.string(),
  kind: z.enum(['price', 'conversion', 'lines']),
  item: z.enum(['ingredient', 'recipe']),
  item_id: id,
  name: z.string(),
  /** The unit that does not convert. */
  unit: z.string().nullable(),
  /** The dishes that it keeps incomplete, and the names of the first few. */
  dish_count: z.number(),
  dish_names: z.array(z.string()),
});
export type MenuGap = z.output<typeof menuGap>;

const oldPrice = z.object({
  id,
  name: z.string(),
  price: figure,
  qty: figure,
  unit: z.string(),
  effective_on: day,
});
export type OldPrice = z.output<typeof oldPrice>;

const read = { method: 'GET', roles } as const;
const readOne = { ...read, params: idParams } as const;

export const marginCalls = {
  ...alertCalls,
  getCostChange: {
    ...readOne,
    summary: "Split the change in a portion's cost since it was priced, by ingredient",
    path: '/recipes/:id/cost-change',
    reply: costChange,
  },
  getCostHistory: {
    ...readOne,
    summary: "Read a portion's cost over the last year",
    path: '/recipes/:id/cost-history',
    reply: z.object({ points: z.array(costPoint) }),
  },
  getSuggestedPrice: {
    ...readOne,
    summary: "Find the lowest multiple of a step that meets a dish's target",
    path: '/recipes/:id/suggested-price',
    query: z.object({ step: positiveDecimal.default('0.50') }),
    reply: z.object({ selling_price: figure.nullable() }),
  },
  getFixes: {
    ...readOne,
    summary: 'Find the menu price and the cheaper suppliers that would help a dish below target',
    path: '/recipes/:id/fixes',
    reply: fixes,
  },
  undoMenuPrice: {
    summary: "Go back to a dish's previous menu price, and count its cost's change from then again",
    method: 'POST',
    path: '/recipes/:id/undo-price',
    roles,
    effect: 'costing',
    params: idParams,
    body: z.object({ revision }),
    reply: recipe,
  },
  getPriceLimit: {
    ...readOne,
    summary: 'Find the most that an ingredient may cost before a dish that is on target misses it',
    path: '/ingredients/:id/price-limit',
    reply: priceLimit,
  },
  getIngredientUses: {
    ...readOne,
    summary: 'Find every recipe that uses an ingredient, at any depth',
    path: '/ingredients/:id/uses',
    reply: z.object({ recipes: z.array(ingredientUse) }),
  },
  tryPrices: {
    summary: 'See every dish before and after other prices. Nothing is saved',
    method: 'POST',
    path: '/what-if',
    roles,
    effect: 'read',
    body: z.object({ prices: listOf(trial, MOST_TRIALS) }),
    reply: z.object({ dishes: z.array(triedDish) }),
  },
  getMenuSummary: {
    ...read,
    summary: 'Count the dishes by how they stand against their targets',
    path: '/menu/summary',
    reply: menuSummary,
  },
  getMenuGaps: {
    ...read,
    summary: 'Find what keeps recipes incomplete, and the prices in use that are over 90 days old',
    path: '/menu/gaps',
    reply: z.object({ gaps: z.array(menuGap), old_prices: z.array(oldPrice) }),
  },
} as const satisfies Calls;
