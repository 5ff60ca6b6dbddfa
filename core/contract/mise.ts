import { z } from 'zod';
import { CHEFS_AND_MANAGERS, EVERYONE } from '../roles';
import type { Calls } from './call';
import {
  day,
  figure,
  id,
  idParams,
  instant,
  listOf,
  name,
  positiveDecimal,
  removal,
  unit,
} from './fields';
import { pageOf, pageQuery } from './paging';

const MOST_IDS = 10_000;

/** What a chef plans for one item. */
export const misePlan = z.object({
  label: name,
  qty: positiveDecimal,
  unit,
  recipe_id: id.nullable().default(null),
  assignee_id: id.nullable().default(null),
});
export type MisePlan = z.output<typeof misePlan>;

const miseList = z.object({ location_id: id, date: day });
export type MiseList = z.output<typeof miseList>;

const miseCopy = z.object({ location_id: id, from: day, to: day });
export type MiseCopy = z.output<typeof miseCopy>;

const tickInput = z.object({ id, done_at: instant });
export type TickInput = z.output<typeof tickInput>;

/** A name is null once its member no longer shares a location with the reader. */
const tick = tickInput.extend({ done_by: id, done_by_name: z.string().nullable() });
export type Tick = z.output<typeof tick>;

export const miseItem = miseList.extend({
  id,
  position: z.number(),
  label: z.string(),
  qty: figure,
  unit: z.string(),
  recipe_id: id.nullable(),
  assignee_id: id.nullable(),
  assignee_name: z.string().nullable(),
  /** The ticks that stand, the earliest first. The three fields below are that one's. */
  ticks: z.array(tick),
  done_at: instant.nullable(),
  done_by: id.nullable(),
  done_by_name: z.string().nullable(),
});
export type MiseItem = z.output<typeof miseItem>;

const colleague = z.object({ id, name: z.string() });
export type Colleague = z.output<typeof colleague>;

const planning = { method: 'POST', roles: CHEFS_AND_MANAGERS } as const;
const one = { path: '/mise-items/:id', params: idParams, roles: CHEFS_AND_MANAGERS } as const;
const ticking = { method: 'POST', params: idParams, roles: EVERYONE, reply: miseItem } as const;

export const miseCalls = {
  listMiseItems: {
    summary: "List a day's mise en place in its order, by default today's",
    method: 'GET',
    path: '/mise-items',
    roles: EVERYONE,
    query: pageQuery.extend({ location_id: id, date: day.optional() }),
    reply: pageOf(miseItem),
  },
  createMiseItem: {
    ...planning,
    summary: "Add an item to the end of a day's list",
    path: '/mise-items',
    body: misePlan.extend(miseList.shape),
    reply: miseItem,
    status: 201,
  },
  updateMiseItem: {
    ...one,
    summary: 'Change an item. Its ticks stay',
    method: 'PUT',
    body: misePlan,
    reply: miseItem,
  },
  deleteMiseItem: {
    ...one,
    summary: 'Take an item off its list',
    method: 'DELETE',
    reply: removal,
  },
  orderMiseItems: {
    ...planning,
    summary: "Put a day's items in this order. Any that are not named follow",
    path: '/mise-items/order',
    body: miseList.extend({ ids: listOf(id, MOST_IDS) }),
    reply: pageOf(miseItem),
  },
  copyMiseItems: {
    ...planning,
    summary: "Copy a day's items unticked to another day, but for those that it has already",
    path: '/mise-items/copy',
    body: miseCopy,
    reply: pageOf(miseItem).extend({ copied: z.number() }),
  },
  tickMiseItem: {
    ...ticking,
    summary: 'Tick an item. Of several ticks, the earliest counts',
    path: '/mise-items/:id/ticks',
    body: tickInput,
  },
  untickMiseItem: {
    ...ticking,
    summary: 'Cancel these ticks for good, also one that has yet to arrive',
    path: '/mise-items/:id/unticks',
    body: z.object({ tick_ids: listOf(id, MOST_IDS) }),
  },
  listColleagues: {
    summary: 'List the names of those who work at a location',
    method: 'GET',
    path: '/floor/colleagues',
    roles: CHEFS_AND_MANAGERS,
    query: pageQuery.extend({ location_id: id }),
    reply: pageOf(colleague),
  },
} as const satisfies Calls;
