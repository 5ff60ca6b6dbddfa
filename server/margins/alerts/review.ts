import { distinct } from '@brunoise/core/collections';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { atPrice, changePct, hurtBetween } from '@brunoise/core/margins/alerts';
import { exact, toDecimalOrNull } from '@brunoise/core/numbers/exact';
import { Any } from 'typeorm';
import { openReach } from '../../costing/open';
import { rows } from '../../db/sql';
import { findIngredients } from '../../ingredients/read';
import { mapInSlices } from '../../slices';
import type { Work } from '../../work';
import { PriceAlerts, type AlertRecord } from '../entities';
import { ALERT_ENTRIES, findRises, priceOf, storeAlerts, type Entry } from './rises';

interface Raised extends Pick<AlertRecord, 'id' | 'ingredient_id' | 'change_pct' | 'created_at'> {
  old_entry: Entry;
  new_entry: Entry;
}

// Locked in the order in which marking them seen locks them, so that the two cannot deadlock.
function lockAlerts(work: Work, where: string, value: unknown): Promise<Raised[]> {
  return rows<Raised>(
    work.db,
    `SELECT id, ingredient_id, change_pct, created_at, ${ALERT_ENTRIES}
     FROM price_alerts WHERE ${where} ORDER BY seq FOR UPDATE`,
    [value],
  );
}

/** Withdraws alerts that no longer tell of a rise, and restates the rest on today's recipes. */
async function judgeAgain(work: Work, alerts: readonly Raised[]): Promise<void> {
  if (alerts.length === 0) return;
  const byEntry = new Map(alerts.map((alert) => [alert.new_entry.id, alert]));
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

/** A rise to a voided price never happened, and a rise from one began at the price before it. */
export async function reviewAlertsOfVoided(work: Work, entryIds: readonly string[]): Promise<void> {
  const where = 'new_entry_id = ANY ($1) OR old_entry_id = ANY ($1)';
  await judgeAgain(work, await lockAlerts(work, where, entryIds));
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
