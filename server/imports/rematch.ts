import { createProductFinder, relinked } from '@brunoise/core/imports/matching';
import { enqueue, type Job } from '../jobs/job';
import { mapInSlices } from '../slices';
import type { Work } from '../work';
import { findLocked } from './documents';
import { ImportDocuments, type DocumentRecord, type LineRecord } from './entities';
import { productsOf } from './facts';
import { findLines, saveLines } from './lines';
import { matchLines } from './match';

/** Ties the accepted lines to products that have become known since they were matched. */
export async function relinkLines(
  work: Work,
  document: DocumentRecord,
  lines: readonly LineRecord[],
): Promise<LineRecord[]> {
  const findProduct = createProductFinder(await productsOf(work, document.supplier_id));
  return mapInSlices(lines, (line) =>
    line.stage === 'accepted' ? relinked(line, findProduct(line)) : line,
  );
}

export const rematchImport: Job<{ id: string }> = {
  name: 'rematch-import',
  run: ({ transaction }, { id }) =>
    transaction('write', async (work) => {
      const document = await findLocked(work, id);
      if (document?.status !== 'ready') return;
      const stored = await findLines(work, id);
      const lines = await relinkLines(work, document, stored);
      await saveLines(work, id, await matchLines(work, document, lines), stored);
    }),
};

/** In a stack of invoices, what was confirmed on one need not be confirmed on the next. */
export async function rematchWaitingImports(work: Work, supplier_id: string | null): Promise<void> {
  if (!supplier_id) return;
  for (const { id } of await work.db.findBy(ImportDocuments, { supplier_id, status: 'ready' })) {
    await enqueue(work, rematchImport, { id }, { key: id });
  }
}
