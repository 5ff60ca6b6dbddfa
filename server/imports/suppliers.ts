import { hash } from 'node:crypto';
import { distinct } from '@brunoise/core/collections';
import type { ColumnChoice, Reading } from '@brunoise/core/documents/reading';
import {
  onlyOne,
  supplierByCodes,
  supplierInLetterhead,
  type CodedProduct,
} from '@brunoise/core/imports/heading';
import { insertRows, rows } from '../db/sql';
import { Suppliers } from '../suppliers/entities';
import type { Work } from '../work';
import { SupplierColumns, type DocumentRecord } from './entities';

export function headersHash({ headers }: ColumnChoice): string {
  return hash('sha256', JSON.stringify(headers));
}

export async function columnsOf(work: Work, supplierId: string | null): Promise<ColumnChoice[]> {
  if (!supplierId) return [];
  const kept = await work.db.findBy(SupplierColumns, { supplier_id: supplierId });
  return kept.map(({ choice }) => choice);
}

export async function rememberColumns(work: Work, document: DocumentRecord): Promise<void> {
  const { org_id, supplier_id, chosen_columns: choice } = document;
  if (!supplier_id || !choice) return;
  await insertRows(
    work.db,
    SupplierColumns,
    [{ org_id, supplier_id, choice, headers_hash: headersHash(choice) }],
    ['supplier_id', 'headers_hash'],
  );
}

async function byCodes(work: Work, { lines }: Reading, ids: string[]): Promise<string | null> {
  const products = await rows<CodedProduct>(
    work.db,
    `SELECT supplier_id, supplier_code,
       (SELECT name FROM ingredients WHERE id = ingredient_id) || ' ' || description AS wording
     FROM supplier_products WHERE NOT archived AND supplier_id = ANY ($1) AND supplier_code = ANY ($2)`,
    [ids, distinct(lines.map((line) => line.supplier_code))],
  );
  return supplierByCodes(lines, products);
}

/** Headers so odd that they had to be explained are as good as a letterhead. */
async function byColumns(work: Work, { columns }: Reading, ids: string[]): Promise<string | null> {
  if (columns.sure || !columns.headers.some(Boolean)) return null;
  const kept = await work.db.findBy(SupplierColumns, { headers_hash: headersHash(columns) });
  return onlyOne(kept.map(({ supplier_id }) => supplier_id).filter((id) => ids.includes(id)));
}

/** The known supplier that a document is from, if the document tells. */
export async function detectSupplier(work: Work, reading: Reading): Promise<string | null> {
  const suppliers = await work.db.findBy(Suppliers, { org_id: work.orgId, archived: false });
  const ids = suppliers.map(({ id }) => id);
  return (
    supplierInLetterhead(reading.letterhead, suppliers) ??
    (await byCodes(work, reading, ids)) ??
    (await byColumns(work, reading, ids))
  );
}
