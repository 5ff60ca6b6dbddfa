import { z } from 'zod';
import { WASTE_UNITS } from '../floor/waste';
import { EVERYONE as roles } from '../roles';
import type { Calls } from './call';
import { id, idParams } from './fields';
import { pageOf, pageQuery } from './paging';
import { recipe, RECIPE_TYPES, recipeLine } from './recipes';

/** An ingredient or a recipe as the floor's lists and pickers show it. */
export const floorItem = z.object({
  id,
  name: z.string(),
  kind: z.enum(['ingredient', ...RECIPE_TYPES]),
  /** Those in which it can be logged as waste. */
  units: z.array(z.enum(WASTE_UNITS)),
});
export type FloorItem = z.output<typeof floorItem>;

const namedLine = recipeLine.extend({ name: z.string() });
const cookingLine = namedLine.omit({ ingredient_id: true });
export type CookingLine = z.output<typeof cookingLine>;

export const cookingRecipe = recipe
  .pick({
    id: true,
    name: true,
    type: true,
    yield_qty: true,
    yield_unit: true,
    portions: true,
    grams_per_piece: true,
    grams_per_ml: true,
    custom_units: true,
    photo_key: true,
    steps: true,
  })
  .extend({ lines: z.array(cookingLine) });
export type CookingRecipe = z.output<typeof cookingRecipe>;

const cooking = cookingRecipe.extend({
  lines: z.array(namedLine),
  /** Every recipe under this one, at any depth, once each. */
  sub_recipes: z.array(cookingRecipe),
});
export type Cooking = z.output<typeof cooking>;

const listing = { method: 'GET', roles, query: pageQuery, reply: pageOf(floorItem) } as const;

/** The recipe book with no money in it. */
export const cookingCalls = {
  listFloorRecipes: { ...listing, summary: 'List recipes with no money', path: '/floor/recipes' },
  listFloorIngredients: {
    ...listing,
    summary: 'List ingredients with no money',
    path: '/floor/ingredients',
  },
  getCooking: {
    summary: "Read a recipe's lines, steps and sub-recipes, with no money",
    method: 'GET',
    path: '/recipes/:id/cooking',
    roles,
    params: idParams,
    reply: cooking,
  },
  getCookingBook: {
    summary: 'Read as many recipes as a phone keeps offline, those on the mise en place first',
    method: 'GET',
    path: '/floor/cooking-book',
    roles,
    query: z.object({ location_id: id }),
    reply: z.object({ recipes: z.array(cookingRecipe) }),
  },
} as const satisfies Calls;
