import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { ingredientFigures } from '@brunoise/core/costing/figures';
import type { PackPrice } from '@brunoise/core/costing/line';
import { storeCosts } from '../costing/recost';
import { reprice, type Repricing } from '../costing/reprice';
import { rows } from '../db/sql';
import { findIngredients } from '../ingredients/read';
import { raiseAlerts } from '../margins/alerts/raise';
import { keepIngredientVersions } from '../margins/versions';
import type { Work } from '../work';
import { priceDay } from './day';

type DueEntry = PackPrice & { was_current: boolean };
type DueEntries = Map<string, (DueEntry & { id: string }) | null>;

interface PriceChange extends Repricing {
  /** As they were before. */
  ingredients: Ingredient[];
  /** The entries that have become current. */
  entryIds: string[];
  /** Those of them that never were before. */
  firstTimeIds: string[];
}

/** The entry that should be current, for each ingredient where another one is. */
async function findDue(work: Work, ingredientIds: readonly string[]): Promise<DueEntries> {
  const found = await rows<DueEntry & { ingredient_id: string; id: string | null }>(
    work.db,
    `SELECT i.id AS ingredient_id, due.*
     FROM unnest($1::uuid[]) AS i (id)
     LEFT JOIN LATERAL (
       SELECT id, price, qty, unit, was_current FROM price_entries
       WHERE ingredient_id = i.id AND effective_on <= $2 AND NOT offer AND voided_at IS NULL
       ORDER BY effective_on DESC, seq DESC LIMIT 1
     ) due ON true
     WHERE due.id IS DISTINCT FROM (SELECT entry_id FROM current_prices WHERE ingredient_id = i.id)`,
    [ingredientIds, (await priceDay(work)).today],
  );
  return new Map(
    found.map(({ ingredient_id, id, ...pack }) => [ingredient_id, id ? { id, ...pack } : null]),
  );
}

async function makeCurrent(work: Work, ingredientIds: string[], entryIds: string[]): Promise<void> {
  await work.db.query('DELETE FROM current_prices WHERE ingredient_id = ANY ($1)', [ingredientIds]);
  await work.db.query(
    `WITH marked AS (
       UPDATE price_entries SET was_current = true WHERE id = ANY ($1)
       RETURNING ingredient_id, org_id, id
     )
     INSERT INTO current_prices (ingredient_id, org_id, entry_id) SELECT * FROM marked`,
    [entryIds],
  );
}

/**
 * Makes each ingredient's current price the entry with the latest date that has come, on a tie the
 * later one, and recosts what that moves. Null if nothing moves.
 */
export async function moveCurrentPrices(
  work: Work,
  ingredientIds: readonly string[],
): Promise<PriceChange | null> {
  const due = await findDue(work, ingredientIds);
  if (due.size === 0) return null;
  const entries = [...due.values()].filter((entry) => entry !== null);
  const entryIds = entries.map(({ id }) => id);
  const firstTimeIds = entries.flatMap(({ id, was_current }) => (was_current ? [] : id));
  const ingredients = await findIngredients(work, [...due.keys()]);
  const repriced = ingredients.map((ingredient) => ({
    ...ingredient,
    ...ingredientFigures(ingredient, due.get(ingredient.id) ?? null),
  }));

  const { before, after } = await reprice(work, ingredients, repriced);
  await makeCurrent(work, [...due.keys()], entryIds);
  await keepIngredientVersions(work, repriced);
  await storeCosts(work, after);
  return { before, after, ingredients, entryIds, firstTimeIds };
}

/** A list that comes due after the kitchen has gone to another supplier is a rival's: an offer. */
async function demoteRivalLists(work: Work, ingredientIds: readonly string[]): Promise<void> {
  const supplierOf = (entry: string): string =>
    `(SELECT supplier_id FROM supplier_products WHERE id = ${entry}.supplier_product_id)`;
  await work.db.query(
    `UPDATE price_entries SET offer = true WHERE id = ANY (ARRAY(
       SELECT unnest(ARRAY(
         SELECT id FROM price_entries listed
         WHERE ingredient_id = paid.ingredient_id AND source = 'pricelist' AND voided_at IS NULL
           AND effective_on > paid.effective_on AND effective_on <= $2 AND NOT offer
           AND ${supplierOf('listed')} IS DISTINCT FROM ${supplierOf('paid')}
       ))
       FROM price_entries paid WHERE supplier_product_id IS NOT NULL
         AND id = ANY (ARRAY(SELECT entry_id FROM current_prices WHERE ingredient_id = ANY ($1)))
     ))`,
    [ingredientIds, (await priceDay(work)).today],
  );
}

/** Moves the current prices, and alerts about those that rose. */
export async function refreshCurrentPrices(
  work: Work,
  ingredientIds: readonly string[],
): Promise<void> {
  await demoteRivalLists(work, ingredientIds);
  const change = await moveCurrentPrices(work, ingredientIds);
  if (change) await raiseAlerts(work, change.ingredients, change.entryIds, change);
}
