import { Any } from 'typeorm';
import { recost } from '../costing/recost';
import { insertRows, rows } from '../db/sql';
import type { Work } from '../work';
import { priceDay } from './day';
import { CurrentPrices } from './entities';

/**
 * Makes each ingredient's current price the entry with the latest date that has come, on a tie the
 * later one, and recosts what that moves.
 */
export async function refreshCurrentPrices(
  work: Work,
  ingredientIds: readonly string[],
): Promise<void> {
  const { today } = await priceDay(work);
  const moves = await rows<{ ingredient_id: string; entry_id: string | null }>(
    work.db,
    `SELECT i.id AS ingredient_id, due.id AS entry_id
     FROM unnest($1::uuid[]) AS i (id)
     LEFT JOIN LATERAL (
       SELECT id FROM price_entries
       WHERE ingredient_id = i.id AND effective_on <= $2 AND NOT offer AND voided_at IS NULL
       ORDER BY effective_on DESC, seq DESC LIMIT 1
     ) due ON true
     WHERE due.id IS DISTINCT FROM (SELECT entry_id FROM current_prices WHERE ingredient_id = i.id)`,
    [ingredientIds, today],
  );
  if (moves.length === 0) return;

  const moved = moves.map((move) => move.ingredient_id);
  await work.db.delete(CurrentPrices, { ingredient_id: Any(moved) });
  await insertRows(
    work.db,
    CurrentPrices,
    moves.flatMap(({ ingredient_id, entry_id }) =>
      entry_id ? { ingredient_id, entry_id, org_id: work.orgId } : [],
    ),
  );
  await recost(work, { ingredientIds: moved });
}
