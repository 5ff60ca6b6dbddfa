import { randomUUID } from 'node:crypto';
import { notFound, Refusal } from '@brunoise/core/contract/errors';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import type { SupplierProduct, SupplierProductInput } from '@brunoise/core/contract/suppliers';
import type { MeasuredIngredient } from '@brunoise/core/costing/line';
import { toDecimalOrNull } from '@brunoise/core/numbers/exact';
import { conversion } from '@brunoise/core/units/convert';
import { listPage, mapPage } from '../db/paging';
import { rows, sqlState, UNIQUE_VIOLATION } from '../db/sql';
import type { Work } from '../work';
import { SupplierProducts, type ProductRecord } from './entities';

type Stored = ProductRecord & Omit<MeasuredIngredient, 'yield_pct'>;

const PRODUCTS = `
  SELECT p.*, i.base_unit, i.grams_per_piece, i.grams_per_ml, i.custom_units
  FROM suppliers s
  JOIN supplier_products p ON p.supplier_id = s.id
  JOIN ingredients i ON i.id = p.ingredient_id
  WHERE NOT p.archived`;

function describe(product: Stored): SupplierProduct {
  const size = conversion(product.pack_unit, product.base_unit, product)?.mul(product.pack_qty);
  return { ...product, base_per_pack: toDecimalOrNull(size) };
}

export async function listProducts(
  work: Work,
  query: PageQuery & { supplier_id?: string; ingredient_id?: string },
): Promise<Page<SupplierProduct>> {
  const page = await listPage<Stored>(work.db, query, {
    sql: `${PRODUCTS}
      AND (p.supplier_id = $1 OR $1 IS NULL AND NOT s.archived)
      AND (p.ingredient_id = $2 OR $2 IS NULL AND NOT i.archived)`,
    params: [query.supplier_id ?? null, query.ingredient_id ?? null],
    orderBy: ['description', 'id'],
  });
  return mapPage(page, describe);
}

export async function getProduct(work: Work, id: string): Promise<SupplierProduct> {
  const [product] = await rows<Stored>(work.db, `${PRODUCTS} AND p.id = $1`, [id]);
  if (!product) throw notFound('product');
  return describe(product);
}

function refuseTakenCode(error: unknown): never {
  if (sqlState(error) !== UNIQUE_VIOLATION) throw error;
  const message = 'This supplier already has a product with that code.';
  throw new Refusal(409, 'duplicate', message, { supplier_code: message });
}

export async function createProduct(
  work: Work,
  input: SupplierProductInput,
): Promise<SupplierProduct> {
  const id = randomUUID();
  await work.db
    .insert(SupplierProducts, { ...input, id, org_id: work.orgId })
    .catch(refuseTakenCode);
  return getProduct(work, id);
}

export async function updateProduct(
  work: Work,
  id: string,
  input: Partial<SupplierProductInput>,
): Promise<SupplierProduct> {
  await work.db.update(SupplierProducts, { id }, input).catch(refuseTakenCode);
  return getProduct(work, id);
}
