import { byId } from '@brunoise/core/collections';
import type { ImportLine, LineFilter } from '@brunoise/core/contract/imports';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import { effectOfLine, lineFigures } from '@brunoise/core/imports/effect';
import { stageOf, type Facts } from '@brunoise/core/imports/line';
import { rivalSets, triage } from '@brunoise/core/imports/triage';
import { fold } from '@brunoise/core/text';
import { listPage } from '../db/paging';
import { insertRows, rows } from '../db/sql';
import { priceDay } from '../prices/day';
import { mapInSlices } from '../slices';
import type { Work } from '../work';
import { getImport } from './documents';
import { ImportLines, type DocumentRecord, type LineRecord } from './entities';
import { factsFor } from './facts';

const LINES = 'SELECT * FROM import_lines WHERE document_id = $1';

/** Lines are wide: a larger batch would keep other requests waiting while it is serialized. */
const LINES_PER_WRITE = 1000;

/** A document's lines that meet a condition, whose parameters start at `$2`. */
export function findLines(
  work: Work,
  documentId: string,
  condition = 'true',
  params: unknown[] = [],
): Promise<LineRecord[]> {
  return rows(work.db, `${LINES} AND (${condition}) ORDER BY position`, [documentId, ...params]);
}

export async function describeLines(
  work: Work,
  document: Pick<DocumentRecord, 'kind' | 'supplier_id' | 'dated_on'>,
  lines: readonly LineRecord[],
): Promise<ImportLine[]> {
  const facts = await factsFor(work, document, lines);
  const dates = { datedOn: document.dated_on, today: (await priceDay(work)).today };
  return lines.map((line) => ({
    ...line,
    ...lineFigures(line, facts, line.effect ?? effectOfLine(line, facts, dates)),
  }));
}

export function searchWords(search = ''): string[] {
  return fold(search).split(' ').filter(Boolean);
}

export async function listLines(
  work: Work,
  id: string,
  { stage, search, ...paging }: PageQuery & LineFilter,
): Promise<Page<ImportLine>> {
  const document = await getImport(work, id);
  const patterns = searchWords(search).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const page = await listPage<LineRecord>(work.db, paging, {
    sql: `${LINES} AND (stage = $2 OR $2 IS NULL) AND search_text LIKE ALL ($3)`,
    params: [id, stage ?? null, patterns],
    orderBy: stage ? ['rank', 'position'] : ['position'],
  });
  return { ...page, items: await describeLines(work, document, page.items) };
}

export async function triageLines(
  lines: readonly LineRecord[],
  facts: Facts,
): Promise<LineRecord[]> {
  const sets = await mapInSlices(rivalSets(lines), (rivals) => triage(rivals, facts));
  return sets.flat().sort((a, b) => a.position - b.position);
}

const FIELDS = Object.keys(ImportLines.options.columns) as (keyof LineRecord)[];

function isUnchanged(line: LineRecord, stored?: LineRecord): boolean {
  return FIELDS.every((field) =>
    field === 'reasons'
      ? line.reasons.join() === stored?.reasons.join()
      : line[field] === stored?.[field],
  );
}

/** So that a long list starts with what matters: the surest matches, and the prices that moved. */
function withPlace(line: LineRecord): LineRecord {
  const stage = stageOf(line);
  const rank =
    stage === 'pending' ? 100 - Math.round(line.confidence * 100) : Number(!line.effect?.moves);
  return { ...line, stage, rank };
}

/** Writes the lines that differ from how they are `stored`, and counts the document's lines anew. */
export async function saveLines(
  work: Work,
  documentId: string,
  lines: readonly LineRecord[],
  stored: readonly LineRecord[],
): Promise<void> {
  const before = byId(stored);
  for (let from = 0; from < lines.length; from += LINES_PER_WRITE) {
    const changed = lines
      .slice(from, from + LINES_PER_WRITE)
      .filter((line) => !isUnchanged(line, before.get(line.id)));
    await insertRows(
      work.db,
      ImportLines,
      changed.map(withPlace),
      before.size ? ['id'] : undefined,
    );
  }
  await work.db.query(
    `UPDATE import_documents SET tally = (
       SELECT to_jsonb(counts) FROM (
         SELECT count(*) FILTER (WHERE stage = 'pending') AS pending,
           count(*) FILTER (WHERE stage = 'accepted') AS accepted,
           count(*) FILTER (WHERE stage = 'skipped') AS skipped,
           count(*) FILTER (WHERE stage = 'applied') AS applied,
           count(*) FILTER (WHERE effect ->> 'outcome' = 'current') AS in_use,
           count(*) FILTER (WHERE stage = 'pending' AND reasons = '["no_match"]') AS unmatched,
           count(*) FILTER (WHERE stage = 'pending' AND reasons ? 'unknown_vat') AS unknown_vat
         FROM import_lines WHERE document_id = $1
       ) counts
     ) WHERE id = $1`,
    [documentId],
  );
}
