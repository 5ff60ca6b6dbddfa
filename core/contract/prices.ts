import { z } from 'zod';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import type { Calls } from './call';
import { amount, day, figure, id, idParams, instant, positiveDecimal, unit } from './fields';
import { pageOf, pageQuery } from './paging';

export const priceInput = z.object({
  price: amount,
  qty: positiveDecimal,
  unit,
  /** By default today, in the first location's time zone. */
  effective_on: day.nullish(),
  supplier_product_id: id.nullish(),
  /** An offer is for comparison and never becomes the current price. */
  offer: z.boolean().optional(),
});
export type PriceInput = z.output<typeof priceInput>;

const priceEntry = z.object({
  id,
  ingredient_id: id,
  price: figure,
  qty: figure,
  unit: z.string(),
  /** Null only for a voided entry whose unit no longer converts. */
  price_per_base: figure.nullable(),
  effective_on: day,
  source: z.enum(['manual', 'invoice', 'pricelist']),
  document_id: id.nullable(),
  supplier_product_id: id.nullable(),
  supplier_id: id.nullable(),
  offer: z.boolean(),
  current: z.boolean(),
  /** Its date has not come yet. */
  upcoming: z.boolean(),
  voided_at: instant.nullable(),
  created_at: instant,
});
export type PriceEntry = z.output<typeof priceEntry>;

const ledger = { path: '/ingredients/:id/prices', params: idParams, roles } as const;
const entry = {
  params: idParams.extend({ price_id: id }),
  roles,
  effect: 'costing',
  reply: priceEntry,
} as const;

export const priceCalls = {
  listPrices: {
    ...ledger,
    summary: "List an ingredient's prices, the latest first",
    method: 'GET',
    query: pageQuery,
    reply: pageOf(priceEntry),
  },
  addPrice: {
    ...ledger,
    summary: 'Enter a price as it is bought',
    method: 'POST',
    effect: 'costing',
    body: priceInput,
    reply: priceEntry,
    status: 201,
  },
  voidPrice: {
    ...entry,
    summary: 'Void a mistaken price, restoring costs and withdrawing its alerts',
    method: 'DELETE',
    path: '/ingredients/:id/prices/:price_id',
  },
  adoptPrice: {
    ...entry,
    summary: "Buy from this supplier: copy an entry as today's price",
    method: 'POST',
    path: '/ingredients/:id/prices/:price_id/adopt',
    status: 201,
  },
} as const satisfies Calls;
