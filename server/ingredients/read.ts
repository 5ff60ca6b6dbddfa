import { notFound } from '@brunoise/core/contract/errors';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { ArchivableQuery, Page } from '@brunoise/core/contract/paging';
import { ingredientFigures, type IngredientFigures } from '@brunoise/core/costing/figures';
import { listPage, mapPage } from '../db/paging';
import { rows } from '../db/sql';
import type { Work } from '../work';

type Stored = Omit<Ingredient, keyof IngredientFigures>;

const PRICED_INGREDIENTS = `
  SELECT i.*, priced.* FROM ingredients i
  LEFT JOIN LATERAL (
    SELECT
      (SELECT supplier_id FROM supplier_products WHERE id = e.supplier_product_id) AS current_supplier_id,
      json_build_object(
        'id', e.id, 'price', e.price::text, 'qty', e.qty::text, 'unit', e.unit,
        'effective_on', e.effective_on, 'supplier_product_id', e.supplier_product_id
      ) AS current_price
    FROM price_entries e
    WHERE e.id = (SELECT entry_id FROM current_prices WHERE ingredient_id = i.id) LIMIT 1
  ) priced ON true`;

function withFigures(stored: Stored): Ingredient {
  return Object.assign(stored, ingredientFigures(stored, stored.current_price));
}

export async function listIngredients(
  work: Work,
  query: ArchivableQuery,
): Promise<Page<Ingredient>> {
  const page = await listPage<Stored>(work.db, query, {
    sql: `${PRICED_INGREDIENTS} WHERE i.org_id = $1 AND i.archived = $2`,
    params: [work.orgId, query.archived],
    orderBy: ['name', 'id'],
  });
  return mapPage(page, withFigures);
}

/** Those of the ids that exist, archived or not, with their current prices. */
export async function findIngredients(work: Work, ids: readonly string[]): Promise<Ingredient[]> {
  const found = await rows<Stored>(work.db, `${PRICED_INGREDIENTS} WHERE i.id = ANY ($1)`, [ids]);
  return found.map(withFigures);
}

export async function getIngredient(work: Work, id: string): Promise<Ingredient> {
  const [ingredient] = await findIngredients(work, [id]);
  if (!ingredient) throw notFound('ingredient');
  return ingredient;
}

/** Of all that are not archived. */
export function ingredientNames(work: Work): Promise<{ id: string; name: string }[]> {
  const sql = 'SELECT id, name FROM ingredients WHERE org_id = $1 AND NOT archived ORDER BY name';
  return rows(work.db, sql, [work.orgId]);
}
