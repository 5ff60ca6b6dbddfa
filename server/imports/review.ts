import { distinct } from '@brunoise/core/collections';
import { notFound } from '@brunoise/core/contract/errors';
import type {
  BulkDecision,
  ImportChanges,
  ImportLine,
  LineChanges,
} from '@brunoise/core/contract/imports';
import { checkCanSetPrice, corrected, takesInBulk } from '@brunoise/core/imports/decide';
import { UNCLEAR_COLUMNS } from '@brunoise/core/imports/heading';
import { setsPrice } from '@brunoise/core/imports/line';
import { getIngredient } from '../ingredients/read';
import { mapInSlices } from '../slices';
import { getSupplier } from '../suppliers/service';
import type { Work } from '../work';
import { changeDocument, lockDocument, notNow } from './documents';
import type { DocumentRecord, LineRecord } from './entities';
import { factsFor } from './facts';
import { describeLines, findLines, saveLines, searchWords, triageLines } from './lines';
import { matchLines } from './match';
import { startReading } from './reading';
import { rememberColumns } from './suppliers';

const UNDER_REVIEW = ['ready', 'applied'] as const;

/** Corrects the chosen ones among `lines`, and triages them all, since one line bears on another. */
async function correctLines(
  work: Work,
  document: DocumentRecord,
  lines: readonly LineRecord[],
  isChosen: (line: LineRecord) => boolean,
  changes: LineChanges,
): Promise<LineRecord[]> {
  const next = await mapInSlices(lines, (line) =>
    isChosen(line) ? corrected(line, changes) : line,
  );
  const triaged = await triageLines(next, await factsFor(work, document, next));
  await saveLines(work, document.id, triaged, lines);
  return triaged;
}

export async function updateLine(
  work: Work,
  { id, line_id }: { id: string; line_id: string },
  changes: LineChanges,
): Promise<ImportLine> {
  const document = await lockDocument(work, id, UNDER_REVIEW);
  const [line] = await findLines(work, id, 'id = $2', [line_id]);
  if (!line) throw notFound('line');
  if (line.price_entry_id) throw notNow('applied');
  if (changes.matched_ingredient_id) await getIngredient(work, changes.matched_ingredient_id);
  if (setsPrice(changes.decision)) {
    const wanted = corrected(line, changes);
    checkCanSetPrice(wanted, await factsFor(work, document, [wanted]));
  }

  const rivals = await findLines(work, id, 'id <> $2 AND matched_ingredient_id = ANY ($3)', [
    line_id,
    distinct([line.matched_ingredient_id, changes.matched_ingredient_id]),
  ]);
  const isIt = (other: LineRecord): boolean => other.id === line_id;
  const saved = await correctLines(work, document, [line, ...rivals], isIt, changes);
  return (await describeLines(work, document, saved.filter(isIt)))[0]!;
}

export async function decideLines(
  work: Work,
  id: string,
  { stage, search, decision }: BulkDecision,
): Promise<{ decided: number; left: number }> {
  const document = await lockDocument(work, id, UNDER_REVIEW);
  const lines = await findLines(work, id);
  const words = searchWords(search);
  const listed = lines.filter(
    (line) => line.stage === stage && words.every((word) => line.search_text.includes(word)),
  );
  const chosen = new Set(listed.filter(takesInBulk(decision, lines)));
  await correctLines(work, document, lines, (line) => chosen.has(line), { decision });
  return { decided: chosen.size, left: listed.length - chosen.size };
}

async function followSupplier(work: Work, document: DocumentRecord): Promise<void> {
  if (document.error_code === UNCLEAR_COLUMNS) return startReading(work, document);
  if (document.status !== 'ready') return;
  const lines = await findLines(work, document.id);
  await saveLines(work, document.id, await matchLines(work, document, lines), lines);
  await rememberColumns(work, document);
}

export async function updateImport(work: Work, id: string, changes: ImportChanges): Promise<void> {
  const { included_vat_pct, ...heading } = changes;
  // Applied lines carry the supplier and the date, so those are fixed from then on.
  const fixed = Object.keys(heading).length === 0;
  const before = await lockDocument(work, id, fixed ? UNDER_REVIEW : ['ready', 'failed']);
  if (heading.supplier_id) await getSupplier(work, heading.supplier_id);

  const { supplier_id, number, dated_on } = { ...before, ...heading };
  const document = await changeDocument(work, before, {
    supplier_id,
    number: number || null,
    dated_on,
  });
  if (supplier_id !== before.supplier_id) await followSupplier(work, document);
  if (included_vat_pct) {
    const lacksRate = (line: LineRecord): boolean => line.doubts.includes('unknown_vat');
    await correctLines(work, document, await findLines(work, id), lacksRate, { included_vat_pct });
  }
}
