import { notFound, Refusal } from '@brunoise/core/contract/errors';
import type { ImportDocument, Tally } from '@brunoise/core/contract/imports';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import { listPage, mapPage } from '../db/paging';
import { rows } from '../db/sql';
import type { Work } from '../work';
import { ImportDocuments, type DocumentRecord } from './entities';

type Status = DocumentRecord['status'];
type Stored = DocumentRecord & Omit<ImportDocument, 'tally'> & { seq: string };

/** The same document is the same file, or the same supplier and number. */
const DOCUMENTS = `
  SELECT d.*,
    (SELECT name FROM suppliers WHERE id = d.supplier_id) AS supplier_name,
    (SELECT json_agg(
       (SELECT json_build_object('key', key, 'name', name, 'content_type', content_type)
        FROM files WHERE key = page.file_key) ORDER BY position)
     FROM import_files page WHERE document_id = d.id) AS files,
    CASE WHEN d.status = 'ready' THEN coalesce(
      (SELECT theirs.document_id FROM import_files ours JOIN import_files theirs USING (sha256)
       WHERE ours.document_id = d.id
         AND (SELECT status FROM import_documents WHERE id = theirs.document_id) = 'applied' LIMIT 1),
      (SELECT id FROM import_documents
       WHERE supplier_id = d.supplier_id AND status = 'applied'
         AND lower(replace(number, ' ', '')) = lower(replace(d.number, ' ', '')) LIMIT 1)
    ) END AS duplicate_of
  FROM import_documents d`;

const NO_LINES: Tally = {
  pending: 0,
  accepted: 0,
  skipped: 0,
  applied: 0,
  unmatched: 0,
  unknown_vat: 0,
  in_use: 0,
};

function describe(stored: Stored): ImportDocument {
  return { ...stored, tally: { ...NO_LINES, ...stored.tally } };
}

export async function listImports(work: Work, query: PageQuery): Promise<Page<ImportDocument>> {
  const page = await listPage<Stored>(work.db, query, {
    sql: `${DOCUMENTS} WHERE d.org_id = $1`,
    params: [work.orgId],
    orderBy: ['seq'],
    descending: true,
  });
  return mapPage(page, describe);
}

export async function getImport(work: Work, id: string): Promise<ImportDocument> {
  const [stored] = await rows<Stored>(work.db, `${DOCUMENTS} WHERE d.id = $1`, [id]);
  if (!stored) throw notFound('import');
  return describe(stored);
}

/** Whatever changes a document or its lines holds this lock, so changes take turns. */
export function findLocked(work: Work, id: string): Promise<DocumentRecord | null> {
  return work.db.findOne(ImportDocuments, { where: { id }, lock: { mode: 'for_no_key_update' } });
}

const NOT_NOW: Record<Status, string> = {
  processing: 'This document is still being read.',
  ready: 'This document has been read, and nothing of it is applied yet.',
  failed: 'This document could not be read.',
  applied: 'This import has been applied already.',
  undone: 'This import was undone. Import the document again.',
};

export function notNow(status: Status): Refusal {
  return new Refusal(409, `import_${status}`, NOT_NOW[status]);
}

export async function lockDocument(
  work: Work,
  id: string,
  allowed: readonly Status[],
): Promise<DocumentRecord> {
  const document = await findLocked(work, id);
  if (!document) throw notFound('import');
  if (!allowed.includes(document.status)) throw notNow(document.status);
  return document;
}

export async function changeDocument(
  work: Work,
  document: DocumentRecord,
  changes: Partial<DocumentRecord>,
): Promise<DocumentRecord> {
  await work.db.update(ImportDocuments, { id: document.id }, changes);
  return { ...document, ...changes };
}
