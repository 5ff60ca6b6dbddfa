import { randomUUID } from 'node:crypto';
import { distinct } from '@brunoise/core/collections';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { atPrice, hurtBetween } from '@brunoise/core/margins/alerts';
import { exact, toDecimalOrNull } from '@brunoise/core/numbers/exact';
import { changePct } from '@brunoise/core/numbers/percent';
import { Any } from 'typeorm';
import { openReach } from '../../costing/open';
import { rows } from '../../db/sql';
import { findIngredients } from '../../ingredients/read';
import { mapInSlices } from '../../slices';
import type { Work } from '../../work';
import { PriceAlerts, type AlertRecord } from '../entities';
import { ALERT_ENTRIES, findRises, priceOf, storeAlerts, type Entry } from './rises';

type Candidate = Pick<AlertRecord, 'id' | 'ingredient_id' | 'new_entry_id' | 'created_at'>;

interface Raised extends Candidate, Pick<AlertRecord, 'change_pct'> {
  old_entry: Entry;
  new_entry: Entry;
}

// Locked in the order in which marking them seen locks them, so that the two cannot deadlock.
function lockAlerts(work: Work, where: string, value: unknown): Promise<Raised[]> {
  return rows<Raised>(
    work.db,
    `SELECT id, ingredient_id, new_entry_id, change_pct, created_at, ${ALERT_ENTRIES}
     FROM price_alerts WHERE ${where} ORDER BY seq FOR UPDATE`,
    [value],
  );
}

/** Withdraws alerts that no longer tell of a rise, and restates the rest on today's recipes. */
async function judgeAgain(work: Work, alerts: readonly Candidate[]): Promise<void> {
  if (alerts.length === 0) return;
  const byEntry = new Map(alerts.map((alert) => [alert.new_entry_id, alert]));
  const ingredients = await findIngredients(
    work,
    alerts.map((alert) => alert.ingredient_id),
  );
  const rises = await findRises(work, ingredients, [...byEntry.keys()]);

  const risen = new Set(rises.map(({ to }) => to.id));
  const withdrawn = [...byEntry.keys()].filter((entryId) => !risen.has(entryId));
  await work.db.delete(PriceAlerts, { new_entry_id: Any(withdrawn) });
  if (rises.length === 0) return;

  const reach = await openReach(work, distinct(rises.map((rise) => rise.ingredient)));
  const restated = await mapInSlices(rises, (rise) => {
    const { ingredient, from, to } = rise;
    const { id, created_at } = byEntry.get(to.id)!;
    const current = exact(ingredient.exact_price_per_base ?? 0);
    const before = atPrice(reach, ingredient.id, current, from.perBase);
    const after = atPrice(reach, ingredient.id, current, to.perBase);
    return { id, created_at, rise, affected: hurtBetween(before, after)(ingredient.id) };
  });
  await storeAlerts(work, restated);
}

/**
 * A rise to a voided price never happened, and a rise from one began at the price before it. The
 * margins in the other alerts of its import had it counted in.
 */
export async function reviewAlertsOfVoided(work: Work, entryIds: readonly string[]): Promise<void> {
  const where = `new_entry_id = ANY ($1) OR old_entry_id = ANY ($1) OR new_entry_id = ANY (ARRAY(
    SELECT price_entry_id FROM import_lines WHERE stage = 'applied' AND document_id = ANY (ARRAY(
      SELECT DISTINCT document_id FROM price_entries WHERE id = ANY ($1) AND was_current
    ))
  ))`;
  await judgeAgain(work, await lockAlerts(work, where, entryIds));
}

/**
 * A mistaken price hides a real rise to the price that corrected it, or to one that it kept out of
 * use. Going back to the price before it is no rise.
 */
export async function raiseHiddenAlerts(
  work: Work,
  voidedIds: readonly string[],
  keptOutIds: readonly string[],
): Promise<void> {
  const hidden = await rows<Pick<Candidate, 'ingredient_id' | 'new_entry_id'>>(
    work.db,
    `SELECT ingredient_id, id AS new_entry_id FROM price_entries e
     WHERE id = ANY ($2::uuid[] || ARRAY(
       SELECT (
         SELECT id FROM price_entries
         WHERE ingredient_id = slip.ingredient_id AND was_current AND voided_at IS NULL
           AND (effective_on, seq) > (slip.effective_on, slip.seq)
         ORDER BY effective_on, seq LIMIT 1
       ) FROM price_entries slip WHERE id = ANY ($1) AND was_current
     )) AND (SELECT id FROM price_alerts WHERE new_entry_id = e.id) IS NULL`,
    [voidedIds, keptOutIds],
  );
  const created_at = work.now.toISOString();
  await judgeAgain(
    work,
    hidden.map((entry) => ({ ...entry, id: randomUUID(), created_at })),
  );
}

/** A corrected weight changes a rise from a price per kg to a price per bunch, and may undo it. */
export async function reviewAlertsOfIngredient(work: Work, ingredient: Ingredient): Promise<void> {
  const alerts = await lockAlerts(work, 'ingredient_id = $1', ingredient.id);
  const altered = alerts.filter(({ old_entry, new_entry, change_pct }) => {
    const [from, to] = [priceOf(old_entry, ingredient), priceOf(new_entry, ingredient)];
    return toDecimalOrNull(changePct(from.perBase, to.perBase)) !== change_pct;
  });
  await judgeAgain(work, altered);
}
