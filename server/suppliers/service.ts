import { randomUUID } from 'node:crypto';
import { inUse, notFound } from '@brunoise/core/contract/errors';
import type { ArchivableQuery, Page } from '@brunoise/core/contract/paging';
import type { Supplier, SupplierInput } from '@brunoise/core/contract/suppliers';
import { listPage } from '../db/paging';
import { rows } from '../db/sql';
import { priceDay } from '../prices/day';
import type { Work } from '../work';
import { Suppliers } from './entities';

export function listSuppliers(work: Work, query: ArchivableQuery): Promise<Page<Supplier>> {
  return listPage<Supplier>(work.db, query, {
    sql: 'SELECT * FROM suppliers WHERE org_id = $1 AND archived = $2',
    params: [work.orgId, query.archived],
    orderBy: ['name', 'id'],
  });
}

export async function getSupplier(work: Work, id: string): Promise<Supplier> {
  const supplier = await work.db.findOneBy(Suppliers, { id });
  if (!supplier) throw notFound('supplier');
  return supplier;
}

export async function createSupplier(work: Work, input: SupplierInput): Promise<Supplier> {
  const supplier = { ...input, id: randomUUID(), archived: false };
  await work.db.insert(Suppliers, { ...supplier, org_id: work.orgId });
  return supplier;
}

export async function updateSupplier(
  work: Work,
  id: string,
  changes: Partial<Supplier>,
): Promise<Supplier> {
  await work.db.update(Suppliers, { id }, changes);
  return getSupplier(work, id);
}

/** A supplier or a product is in use while an ingredient's price, now or to come, is from it. */
export async function refuseIfBoughtFrom(work: Work, id: string, name: string): Promise<void> {
  const users = await rows<{ name: string }>(
    work.db,
    `SELECT DISTINCT i.name FROM supplier_products p
     JOIN ingredients i ON i.id = p.ingredient_id AND NOT i.archived
     JOIN price_entries e ON e.ingredient_id = i.id AND e.supplier_product_id = p.id
     WHERE (p.id = $1 OR p.supplier_id = $1) AND NOT e.offer AND e.voided_at IS NULL
       AND (e.effective_on > $2 OR EXISTS (SELECT FROM current_prices WHERE entry_id = e.id))
     ORDER BY i.name`,
    [id, (await priceDay(work)).today],
  );
  if (users.length > 0)
    throw inUse(
      name,
      users.map((user) => user.name),
    );
}
