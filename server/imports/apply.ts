import { randomUUID } from 'node:crypto';
import { distinct } from '@brunoise/core/collections';
import { invalid, Refusal } from '@brunoise/core/contract/errors';
import { effectOfLine } from '@brunoise/core/imports/effect';
import { stageOf, SURE, type Facts } from '@brunoise/core/imports/line';
import { netPrice } from '@brunoise/core/imports/netPrice';
import {
  createProductMemory,
  withNewIngredients,
  type PlacedLine,
  type WholeLine,
} from '@brunoise/core/imports/remember';
import { insertRows, rows } from '../db/sql';
import { ingredientNames } from '../ingredients/read';
import { createIngredients } from '../ingredients/save';
import { priceDay } from '../prices/day';
import { recordPrices, voidPrices } from '../prices/ledger';
import { mapInSlices } from '../slices';
import { SupplierProducts } from '../suppliers/entities';
import type { Work } from '../work';
import { changeDocument, getImport, lockDocument, notNow } from './documents';
import type { DocumentRecord, LineRecord } from './entities';
import { factsFor } from './facts';
import { findLines, saveLines, triageLines } from './lines';
import { relinkLines, rematchWaitingImports } from './rematch';

async function checkHeading(work: Work, document: DocumentRecord): Promise<void> {
  if ((await getImport(work, document.id)).duplicate_of) {
    const message = 'This document has been imported before. Undo that import to apply it again.';
    throw new Refusal(409, 'duplicate', message);
  }
  if (!document.dated_on) {
    const dates = document.printed_dates.join(' or ');
    throw invalid(`The date of this document can mean ${dates}. Choose one first.`, 'dated_on');
  }
}

async function makeIngredients(
  work: Work,
  lines: readonly (LineRecord & WholeLine)[],
): Promise<(LineRecord & PlacedLine)[]> {
  const anyNew = lines.some(({ decision }) => decision === 'new');
  const names = anyNew ? (await ingredientNames(work)).map(({ name }) => name) : [];
  const made = withNewIngredients(lines, names, randomUUID);
  await createIngredients(work, made.ingredients);
  return made.lines;
}

/** Enters the lines' prices as one change, and returns the lines as applied. */
async function enterPrices(
  work: Work,
  { id, org_id, kind, supplier_id, dated_on }: DocumentRecord,
  lines: readonly (LineRecord & PlacedLine)[],
  facts: Facts,
): Promise<LineRecord[]> {
  const dates = { datedOn: dated_on, today: (await priceDay(work)).today };
  const memory = supplier_id ? createProductMemory(supplier_id, facts, randomUUID) : null;
  // Of entries with one date, the last becomes the price.
  const inOrder = lines.toSorted((a, b) => Number(b.gives_way) - Number(a.gives_way));
  const steps = await mapInSlices(inOrder, (line) => {
    const product = memory?.learn(line);
    const effect = effectOfLine(line, facts, dates);
    const taught = line.choice !== null && product?.news === true;
    const price = {
      ...netPrice(line)!,
      ingredient_id: line.matched_ingredient_id,
      supplier_product_id: product?.id,
      offer: effect.outcome === 'offer',
      effective_on: dated_on,
      source: kind,
      document_id: id,
    };
    return { price, line: { ...line, effect, taught, product_id: product?.id ?? null } };
  });

  const products = (memory?.changes() ?? []).map((product) => ({ ...product, org_id }));
  await insertRows(work.db, SupplierProducts, products, ['id']);
  const entries = await recordPrices(
    work,
    steps.map(({ price }) => price),
  );
  return steps.map(({ line }, index) => ({ ...line, price_entry_id: entries[index]!.id }));
}

export async function applyImport(work: Work, id: string): Promise<void> {
  const document = await lockDocument(work, id, ['ready', 'applied']);
  await checkHeading(work, document);
  if (document.status === 'applied' && !document.tally.accepted) throw notNow('applied');

  // The book may have changed since the review: a line must have passed then, and pass now.
  const stored = await findLines(work, id, `stage IN ('accepted', 'applied') OR confidence >= $2`, [
    SURE,
  ]);
  const lines = await relinkLines(work, document, stored);
  const facts = await factsFor(work, document, lines);
  const reviewed = (await triageLines(lines, facts)).filter(({ stage }) => stage === 'accepted');
  const passes = (line: LineRecord): line is LineRecord & WholeLine => stageOf(line) === 'accepted';
  const heldBack = reviewed.filter((line) => !passes(line));

  const placed = await makeIngredients(work, reviewed.filter(passes));
  const applied = await enterPrices(work, document, placed, facts);
  await saveLines(work, id, [...applied, ...heldBack], stored);
  if (applied.length === 0) return;
  await changeDocument(work, document, { status: 'applied' });
  await rematchWaitingImports(work, document.supplier_id);
}

export async function undoImport(work: Work, id: string): Promise<void> {
  const document = await lockDocument(work, id, ['applied']);
  const applied = await rows<Pick<LineRecord, 'price_entry_id'>>(
    work.db,
    `SELECT price_entry_id FROM import_lines WHERE document_id = $1 AND stage = 'applied'`,
    [id],
  );
  await voidPrices(work, distinct(applied.map((line) => line.price_entry_id)));
  await changeDocument(work, document, { status: 'undone' });
}
