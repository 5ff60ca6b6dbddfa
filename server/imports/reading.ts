import { randomUUID } from 'node:crypto';
import { Refusal } from '@brunoise/core/contract/errors';
import type { ColumnChoice, Reading } from '@brunoise/core/documents/reading';
import { faultOf, senderIn, settleDate } from '@brunoise/core/imports/heading';
import { toReviewLine } from '@brunoise/core/imports/line';
import { fold } from '@brunoise/core/text';
import { readDocument } from '../documents/readDocument';
import type { Download } from '../http/handlers';
import { enqueue, type Job, type JobRun } from '../jobs/job';
import { readFile } from '../media/service';
import { organizationOf } from '../organizations/identity';
import { priceDay } from '../prices/day';
import { mapInSlices } from '../slices';
import type { Work } from '../work';
import { changeDocument, findLocked } from './documents';
import { ImportFiles, ImportLines, type DocumentRecord, type LineRecord } from './entities';
import { saveLines } from './lines';
import { matchLines } from './match';
import { columnsOf, detectSupplier, headersHash, rememberColumns } from './suppliers';

const MOST_ATTEMPTS = 3;

type Order = Pick<DocumentRecord, 'id' | 'reading_no'>;

/** A transaction on the document, unless it was discarded, read or sent for reading anew. */
function whileWanted<T>(
  { transaction }: JobRun,
  order: Order,
  task: (work: Work, document: DocumentRecord) => Promise<T>,
): Promise<T | null> {
  return transaction('write', async (work) => {
    const document = await findLocked(work, order.id);
    const wanted = document?.status === 'processing' && document.reading_no === order.reading_no;
    return wanted ? task(work, document) : null;
  });
}

async function filesOf(work: Work, document_id: string): Promise<Download[]> {
  const pages = await work.db.find(ImportFiles, {
    where: { document_id },
    order: { position: 'ASC' },
  });
  const files: Download[] = [];
  for (const { file_key } of pages) files.push(await readFile(work, file_key));
  return files;
}

function fail(work: Work, document: DocumentRecord, fault: Refusal): Promise<unknown> {
  const { message: error, code: error_code } = fault;
  return changeDocument(work, document, { status: 'failed', error, error_code });
}

async function storeReading(
  work: Work,
  unread: DocumentRecord,
  reading: Reading,
): Promise<unknown> {
  const { today } = await priceDay(work);
  const { currency } = await organizationOf(work);
  const document = await changeDocument(work, unread, {
    status: 'ready',
    supplier_id: unread.supplier_id,
    sender: senderIn(reading.letterhead, unread.kind),
    number: unread.number ?? (reading.number || null),
    dated_on: unread.dated_on ?? settleDate(reading.dates, unread.kind, today),
    printed_dates: reading.dates,
    columns: reading.columns,
  });
  const fault = faultOf(reading, currency);
  if (fault) return fail(work, document, fault);

  const lines = await mapInSlices(reading.lines.entries(), ([position, line]): LineRecord => ({
    org_id: work.orgId,
    document_id: document.id,
    search_text: fold(`${line.supplier_code ?? ''} ${line.description}`),
    stage: 'pending',
    rank: 0,
    effect: null,
    taught: false,
    ...toReviewLine(line, randomUUID(), position),
    exclusion: reading.credit_note ? 'credit_note' : line.exclusion,
  }));
  await saveLines(work, document.id, await matchLines(work, document, lines), []);
  return rememberColumns(work, document);
}

async function read(run: JobRun, order: Order): Promise<void> {
  const source = await whileWanted(run, order, async (work, document) => ({
    document,
    files: await filesOf(work, document.id),
    remembered: await columnsOf(work, document.supplier_id),
  }));
  if (!source) return;
  const { kind, chosen_columns } = source.document;
  const readWith = (remembered: ColumnChoice[]): Promise<Reading> => {
    const columns = chosen_columns ? [chosen_columns] : remembered;
    return readDocument(source.files, { kind, columns, signal: run.signal });
  };

  let reading = await readWith(source.remembered);
  let { supplier_id } = source.document;
  if (!supplier_id) {
    supplier_id = await run.transaction('read', (work) => detectSupplier(work, reading));
    const remembered = await run.transaction('read', (work) => columnsOf(work, supplier_id));
    if (!chosen_columns && remembered.map(headersHash).includes(headersHash(reading.columns))) {
      reading = await readWith(remembered);
    }
  }
  await whileWanted(run, order, (work, document) =>
    storeReading(work, { ...document, supplier_id }, reading),
  );
}

/**
 * A file that is refused fails at once. A fault or a killed server brings the job back, so it
 * counts its attempts: one file must not bring a server down for ever.
 */
export const readImport: Job<Order> = {
  name: 'read-import',
  heavy: true,
  async run(run, order) {
    const message = 'Reading broke off several times. Retry, or send fewer or smaller pages.';
    let fault = new Refusal(500, 'reading_broke_off', message);
    try {
      if (run.attempt <= MOST_ATTEMPTS) return await read(run, order);
    } catch (error) {
      if (error instanceof Refusal) fault = error;
      else if (run.attempt < MOST_ATTEMPTS) throw error;
      else run.services.log.error({ import: order.id }, (error as Error).stack);
    }
    await whileWanted(run, order, (work, document) => fail(work, document, fault));
  },
};

/** Drops what was read of a document, and queues it to be read. */
export async function startReading(work: Work, document: DocumentRecord): Promise<void> {
  await work.db.delete(ImportLines, { document_id: document.id });
  const { id, reading_no } = await changeDocument(work, document, {
    status: 'processing',
    error: null,
    error_code: null,
    tally: {},
    reading_no: document.reading_no + 1,
  });
  await enqueue(work, readImport, { id, reading_no });
}
