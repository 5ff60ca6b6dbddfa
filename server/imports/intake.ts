import { randomUUID } from 'node:crypto';
import { distinct } from '@brunoise/core/collections';
import { invalid } from '@brunoise/core/contract/errors';
import type { ImportInput } from '@brunoise/core/contract/imports';
import type { ColumnChoice } from '@brunoise/core/documents/reading';
import { enqueue, type Job } from '../jobs/job';
import { attachFile } from '../media/service';
import { getSupplier } from '../suppliers/service';
import type { Work } from '../work';
import { changeDocument, lockDocument } from './documents';
import { ImportDocuments, ImportFiles } from './entities';
import { startReading } from './reading';

export async function createImport(work: Work, input: ImportInput): Promise<string> {
  const { kind, file_keys, supplier_id = null } = input;
  if (supplier_id) await getSupplier(work, supplier_id);
  const id = randomUUID();
  await work.db.insert(ImportDocuments, {
    id,
    org_id: work.orgId,
    kind,
    supplier_id,
    status: 'processing',
    created_by: work.member?.id,
    created_at: work.now.toISOString(),
  });
  for (const [position, file_key] of distinct(file_keys).entries()) {
    const { sha256, org_id } = await attachFile(work, file_key, 'leads');
    await work.db.insert(ImportFiles, { document_id: id, position, org_id, file_key, sha256 });
  }
  await startReading(work, await lockDocument(work, id, ['processing']));
  return id;
}

export async function retryImport(work: Work, id: string): Promise<void> {
  await startReading(work, await lockDocument(work, id, ['failed']));
}

export async function chooseColumns(
  work: Work,
  id: string,
  roles: ColumnChoice['roles'],
): Promise<void> {
  const document = await lockDocument(work, id, ['ready', 'failed']);
  const headers = document.columns?.headers ?? [];
  if (roles.length !== headers.length) {
    throw invalid(`This document has ${headers.length} columns.`, 'roles');
  }
  const chosen_columns = { headers, roles };
  await startReading(work, await changeDocument(work, document, { chosen_columns }));
}

/** Only a job may delete files. */
export const clearImportFiles: Job<{ keys: string[] }> = {
  name: 'clear-import-files',
  run: ({ transaction }, { keys }) =>
    transaction('write', ({ db }) =>
      db.query(
        `DELETE FROM files
         WHERE key = ANY ($1) AND NOT EXISTS (SELECT FROM import_files WHERE file_key = key)`,
        [keys],
      ),
    ),
};

export async function discardImport(work: Work, id: string): Promise<void> {
  await lockDocument(work, id, ['processing', 'ready', 'failed']);
  const pages = await work.db.findBy(ImportFiles, { document_id: id });
  await work.db.delete(ImportDocuments, { id });
  await enqueue(work, clearImportFiles, { keys: pages.map((page) => page.file_key) });
}
