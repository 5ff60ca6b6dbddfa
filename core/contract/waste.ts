import { z } from 'zod';
import { MOST_WASTE, WASTE_REASONS, WASTE_UNITS } from '../floor/waste';
import { exact } from '../numbers/exact';
import { EVERYONE as roles } from '../roles';
import type { Calls } from './call';
import { floorItem } from './cooking';
import { day, figure, id, idParams, instant, positiveDecimal, removal } from './fields';
import { pageOf, pageQuery } from './paging';

/** What a cook says of the thing that was thrown away. */
export const wasteDetails = z
  .object({
    qty: positiveDecimal,
    unit: z.enum(WASTE_UNITS, 'Choose g, ml, piece or portion'),
    reason: z.enum(WASTE_REASONS, 'Choose a reason'),
  })
  .superRefine(({ qty, unit }, context) => {
    if (context.issues.length > 0 || exact(qty).lte(MOST_WASTE[unit])) return;
    context.addIssue({
      code: 'custom',
      path: ['qty'],
      message: `Enter at most ${MOST_WASTE[unit]}`,
    });
  });
export type WasteDetails = z.output<typeof wasteDetails>;

const wasteInput = wasteDetails
  .safeExtend({
    id,
    location_id: id,
    ingredient_id: id.nullable().default(null),
    recipe_id: id.nullable().default(null),
    logged_at: instant,
    photo_key: id.nullable().default(null),
  })
  .refine((input) => !input.ingredient_id !== !input.recipe_id, {
    path: ['ingredient_id'],
    error: 'Choose one ingredient or one recipe',
  });
export type WasteInput = z.output<typeof wasteInput>;

const wasteEntry = z.object({
  id,
  location_id: id,
  ingredient_id: id.nullable(),
  recipe_id: id.nullable(),
  name: z.string(),
  qty: figure,
  unit: z.enum(WASTE_UNITS),
  reason: z.enum(WASTE_REASONS),
  photo_key: id.nullable(),
  logged_at: instant,
  logged_by: id,
  logged_by_name: z.string().nullable(),
  /** Sent only to managers, and only once it is frozen. Null where it is not known. */
  cost: figure.nullable().optional(),
  exact_cost: figure.nullable().optional(),
});
export type WasteEntry = z.output<typeof wasteEntry>;

export const wasteCalls = {
  listWaste: {
    summary: "List a day's waste, the latest first, by default today's",
    method: 'GET',
    path: '/waste',
    roles,
    query: pageQuery.extend({ location_id: id, date: day.optional() }),
    reply: pageOf(wasteEntry),
  },
  logWaste: {
    summary: 'Log waste. Its cost is then frozen at the prices in effect at logged_at',
    method: 'POST',
    path: '/waste',
    roles,
    body: wasteInput,
    reply: wasteEntry,
    status: 201,
  },
  deleteWaste: {
    summary: 'Take back a mistaken entry. A cook can take back only their own',
    method: 'DELETE',
    path: '/waste/:id',
    roles,
    params: idParams,
    reply: removal,
  },
  getRecentWaste: {
    summary: 'Read what was last thrown away at a location, each with its last unit first',
    method: 'GET',
    path: '/waste/recent',
    roles,
    query: z.object({ location_id: id }),
    reply: z.object({ recent: z.array(floorItem) }),
  },
} as const satisfies Calls;
