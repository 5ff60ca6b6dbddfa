import { byId } from '@brunoise/core/collections';
import type { HurtDish } from '@brunoise/core/contract/alerts';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { pricePerBase, type PackPrice } from '@brunoise/core/costing/line';
import { findRise, type Rise } from '@brunoise/core/margins/alerts';
import { toDecimalOrNull, type Exact } from '@brunoise/core/numbers/exact';
import { insertRows, rows } from '../../db/sql';
import { getSettings } from '../../organizations/settings';
import { mapInSlices } from '../../slices';
import type { Work } from '../../work';
import { PriceAlerts } from '../entities';

export interface Entry extends PackPrice {
  id: string;
  effective_on: string;
}

/** An `Entry`, from a row of price_entries. */
const ENTRY = `json_build_object(
  'id', id, 'price', price::text, 'qty', qty::text, 'unit', unit, 'effective_on', effective_on
)`;

/** An alert's two entries, as columns of a query on price_alerts. */
export const ALERT_ENTRIES = `
  (SELECT ${ENTRY} FROM price_entries WHERE id = old_entry_id) AS old_entry,
  (SELECT ${ENTRY} FROM price_entries WHERE id = new_entry_id) AS new_entry`;

interface Price {
  id: string;
  perBase: Exact;
}

export interface PriceRise extends Rise<Price> {
  ingredient: Ingredient;
  to: Price;
}

/** An ingredient's units can only change in ways that keep its unvoided prices converting. */
export function priceOf(entry: Entry, ingredient: Ingredient): Price {
  return { id: entry.id, perBase: pricePerBase(entry, ingredient)! };
}

/**
 * Those of the entries that are a rise worth an alert. Each is held against the unvoided prices
 * that were really in use before it, back to the one that last alerted.
 */
export async function findRises(
  work: Work,
  ingredients: readonly Ingredient[],
  entryIds: readonly string[],
): Promise<PriceRise[]> {
  const before = `ingredient_id = e.ingredient_id AND was_current AND voided_at IS NULL
    AND (effective_on, seq) < (e.effective_on, e.seq)`;
  const found = await rows<{ ingredient_id: string; entry: Entry; earlier: Entry[] | null }>(
    work.db,
    `SELECT ingredient_id, ${ENTRY} AS entry, (
       SELECT json_agg(${ENTRY} ORDER BY effective_on DESC, seq DESC) FROM price_entries
       WHERE ${before} AND (effective_on, seq) >= (coalesce(since_day, '-infinity'), coalesce(since_seq, 0))
     ) AS earlier
     FROM price_entries e
     LEFT JOIN LATERAL (
       SELECT effective_on AS since_day, seq AS since_seq FROM price_entries p
       WHERE ${before} AND (SELECT true FROM price_alerts WHERE new_entry_id = p.id)
       ORDER BY effective_on DESC, seq DESC LIMIT 1
     ) alerted ON true
     WHERE id = ANY ($1) AND voided_at IS NULL`,
    [entryIds],
  );
  const { alert_threshold_pct } = await getSettings(work);
  const known = byId(ingredients);
  const rises = await mapInSlices(found, ({ ingredient_id, entry, earlier }) => {
    const ingredient = known.get(ingredient_id)!;
    const to = priceOf(entry, ingredient);
    const prices = (earlier ?? []).map((other) => priceOf(other, ingredient));
    const rise = findRise(to.perBase, prices, alert_threshold_pct);
    return rise ? [{ ...rise, ingredient, to }] : [];
  });
  return rises.flat();
}

export interface Alert {
  id: string;
  created_at: string;
  rise: PriceRise;
  affected: HurtDish[];
}

// Each may list thousands of dishes, so a few at a time keep the statements small.
const ALERTS_PER_STATEMENT = 100;

/** Adds alerts, or restates those that exist. Who has seen them stays as it is. */
export async function storeAlerts(work: Work, alerts: readonly Alert[]): Promise<void> {
  const records = alerts.map(({ rise, ...alert }) => ({
    ...alert,
    org_id: work.orgId,
    ingredient_id: rise.ingredient.id,
    old_entry_id: rise.from.id,
    new_entry_id: rise.to.id,
    change_pct: toDecimalOrNull(rise.pct),
    gradual: rise.gradual,
    affected_count: alert.affected.length,
  }));
  while (records.length > 0) {
    await insertRows(work.db, PriceAlerts, records.splice(0, ALERTS_PER_STATEMENT), ['id']);
  }
}
