import { z } from 'zod';
import { STANDINGS } from '../margins/standing';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import { BASE_UNITS } from '../units/standard';
import type { Calls } from './call';
import { day, figure, flag, id, idParams, instant, nothing } from './fields';
import { pageOf, pageQuery } from './paging';

/** A dish as the rise left it. The margin of an incomplete dish is the most that it can be. */
const hurtDish = z.object({
  recipe_id: id,
  old_margin: figure,
  new_margin: figure,
  was_complete: z.boolean(),
  complete: z.boolean(),
  below_target: z.boolean(),
  newly_below: z.boolean(),
});
export type HurtDish = z.output<typeof hurtDish>;

/** With the name and the standing that it has today. */
const affectedDish = hurtDish.extend({ name: z.string(), standing: z.enum(STANDINGS) });
export type AffectedDish = z.output<typeof affectedDish>;

const priceAlert = z.object({
  id,
  ingredient_id: id,
  ingredient_name: z.string(),
  base_unit: z.enum(BASE_UNITS),
  old_price: figure,
  new_price: figure,
  /** Null for a rise from 0. */
  change_pct: figure.nullable(),
  /** The price crept up: no single step reached the threshold. */
  gradual: z.boolean(),
  old_price_on: day,
  new_price_on: day,
  affected: z.array(affectedDish),
  affected_count: z.number(),
  seen: z.boolean(),
  seen_by: z.array(id),
  created_at: instant,
});
export type PriceAlert = z.output<typeof priceAlert>;

const alertQuery = pageQuery.extend({
  unseen: flag.default(false),
  /** Lists only the first few of each alert's dishes. */
  most_affected: z.coerce.number<number>().int().min(0).optional(),
});
export type AlertQuery = z.output<typeof alertQuery>;

const alertPage = pageOf(priceAlert).extend({ unseen_count: z.number() });
export type AlertPage = z.output<typeof alertPage>;

export const alertCalls = {
  listPriceAlerts: {
    summary: 'List price alerts, the latest first. A page ends early if it lists very many dishes',
    method: 'GET',
    path: '/price-alerts',
    roles,
    query: alertQuery,
    reply: alertPage,
  },
  getPriceAlert: {
    summary: 'Read a price alert',
    method: 'GET',
    path: '/price-alerts/:id',
    roles,
    params: idParams,
    reply: priceAlert,
  },
  markAlertSeen: {
    summary: 'Mark an alert as seen by this member, or as not seen',
    method: 'POST',
    path: '/price-alerts/:id/seen',
    roles,
    params: idParams,
    body: z.object({ seen: z.boolean().default(true) }),
    reply: nothing,
  },
  markAlertsSeen: {
    summary: 'Mark an alert and all earlier ones as seen by this member',
    method: 'POST',
    path: '/price-alerts/seen',
    roles,
    body: z.object({ latest_id: id }),
    reply: nothing,
  },
} as const satisfies Calls;
