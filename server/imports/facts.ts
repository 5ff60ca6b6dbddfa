import { byId, distinct } from '@brunoise/core/collections';
import type { Facts, KnownProduct, ReviewLine } from '@brunoise/core/imports/line';
import { rows } from '../db/sql';
import { findIngredients } from '../ingredients/read';
import type { Work } from '../work';
import type { DocumentRecord } from './entities';

const KNOWN_PRODUCTS = `
  SELECT p.*, latest.printed_pack AS last_printed_pack, coalesce(latest.in_doubt, false) AS in_doubt
  FROM supplier_products p
  LEFT JOIN LATERAL (
    SELECT printed_pack,
      taught AND (SELECT status FROM import_documents WHERE id = l.document_id) = 'undone' AS in_doubt
    FROM import_lines l
    WHERE price_entry_id = (
      SELECT id FROM price_entries
      WHERE ingredient_id = p.ingredient_id AND supplier_product_id = p.id AND document_id IS NOT NULL
      ORDER BY seq DESC LIMIT 1
    ) LIMIT 1
  ) latest ON true
  WHERE NOT p.archived`;

export function productsOf(work: Work, supplierId: string | null): Promise<KnownProduct[]> {
  return rows(work.db, `${KNOWN_PRODUCTS} AND p.supplier_id = $1`, [supplierId]);
}

/** The ingredients and products that these lines name, as they stand now. */
export async function factsFor(
  work: Work,
  { kind, supplier_id }: Pick<DocumentRecord, 'kind' | 'supplier_id'>,
  lines: readonly ReviewLine[],
): Promise<Facts> {
  const ingredientIds = distinct(lines.map((line) => line.matched_ingredient_id));
  const productIds = distinct(lines.map((line) => line.product_id));
  return {
    kind,
    supplierId: supplier_id,
    ingredients: byId(await findIngredients(work, ingredientIds)),
    products: byId(
      await rows<KnownProduct>(work.db, `${KNOWN_PRODUCTS} AND p.id = ANY ($1)`, [productIds]),
    ),
  };
}
