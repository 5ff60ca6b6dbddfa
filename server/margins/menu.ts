import type { MenuGap, MenuSummary, OldPrice } from '@brunoise/core/contract/margins';
import { Book } from '@brunoise/core/costing/book';
import { gapsIn, OLD_PRICE_DAYS, sortGaps } from '@brunoise/core/margins/menu';
import type { Standing } from '@brunoise/core/margins/standing';
import { openRecipes } from '../costing/open';
import { rows } from '../db/sql';
import { priceDay } from '../prices/day';
import { mapInSlices } from '../slices';
import type { Work } from '../work';

const LIVE_COSTS = `recipe_costs WHERE org_id = $1
  AND recipe_id NOT IN (SELECT id FROM recipes WHERE org_id = $1 AND archived)`;

/** Counts the standings that are stored with the costs, so that no recipe is read or costed. */
export async function summarizeMenu(work: Work): Promise<MenuSummary> {
  const counts = await rows<{ standing: Standing | null; count: number }>(
    work.db,
    `SELECT standing, count(*)::int FROM ${LIVE_COSTS} GROUP BY standing`,
    [work.orgId],
  );
  const dishes = { below_target: 0, incomplete: 0, no_price: 0, on_target: 0 };
  for (const { standing, count } of counts) if (standing) dishes[standing] = count;
  return { has_recipes: counts.length > 0, dishes };
}

/** Whatever lies above a gap is incomplete too, so the incomplete recipes are all that is needed. */
export async function findGaps(work: Work): Promise<MenuGap[]> {
  const incomplete = await rows<{ recipe_id: string }>(
    work.db,
    `SELECT recipe_id FROM ${LIVE_COSTS} AND NOT complete`,
    [work.orgId],
  );
  const book = new Book(
    await openRecipes(
      work,
      incomplete.map((cost) => cost.recipe_id),
    ),
  );
  return sortGaps(await mapInSlices(gapsIn(book), (gap) => gap));
}

/** The oldest first. A price of 0 is a choice, and does not age. */
export async function findOldPrices(work: Work): Promise<OldPrice[]> {
  return rows<OldPrice>(
    work.db,
    `SELECT i.id, i.name, e.* FROM ingredients i, LATERAL (
       SELECT price, qty, unit, effective_on FROM price_entries
       WHERE id = (SELECT entry_id FROM current_prices WHERE ingredient_id = i.id)
         AND effective_on < $2::date - $3::int AND price > 0 LIMIT 1
     ) e
     WHERE i.org_id = $1 AND NOT i.archived AND (
       SELECT true FROM recipe_lines l
       WHERE ingredient_id = i.id AND NOT (SELECT archived FROM recipes WHERE id = l.recipe_id) LIMIT 1
     )
     ORDER BY e.effective_on, i.name`,
    [work.orgId, (await priceDay(work)).today, OLD_PRICE_DAYS],
  );
}
