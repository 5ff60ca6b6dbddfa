import { z } from 'zod';
import { COLUMN_ROLES, DOCUMENT_KINDS } from '../documents/reading';
import { OUTCOMES } from '../imports/effect';
import { DECISIONS, REASONS, STAGES } from '../imports/line';
import { LIMITS } from '../limits';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import { BASE_UNITS } from '../units/standard';
import type { Calls } from './call';
import {
  amount,
  day,
  decimalBetween,
  figure,
  id,
  idParams,
  instant,
  listOf,
  name,
  nothing,
  positiveDecimal,
  text,
  unit,
} from './fields';
import { pageOf, pageQuery } from './paging';

const MOST_COLUMNS = 500;

const count = z.number();
const columnRole = z.enum(COLUMN_ROLES).nullable();
const rate = decimalBetween(0, 100);

export const importInput = z.object({
  kind: z.enum(DOCUMENT_KINDS, 'Choose invoice or pricelist'),
  /** One file, or a photo of each page in order. */
  file_keys: listOf(id, LIMITS.documentPages).refine((keys) => keys.length > 0, 'Add a file'),
  supplier_id: id.nullish(),
});
export type ImportInput = z.output<typeof importInput>;

export const importChanges = z
  .object({
    supplier_id: id.nullable(),
    number: text(100).nullable(),
    dated_on: day,
    /** For the lines whose prices include VAT at a rate that the document does not give. */
    included_vat_pct: rate,
  })
  .partial();
export type ImportChanges = z.output<typeof importChanges>;

export const columnsInput = z.object({
  roles: listOf(columnRole, MOST_COLUMNS)
    .refine((chosen) => chosen.includes('description'), 'Choose the column with the product')
    .refine(
      (chosen) => chosen.includes('price') || chosen.includes('item_price'),
      'Choose the column with the price',
    ),
});

/** The lines at each stage. Of the pending ones, `unmatched` lack only an ingredient. */
const tally = z.object({
  pending: count,
  accepted: count,
  skipped: count,
  applied: count,
  /** Those of the applied lines that became the price in use. */
  in_use: count,
  unmatched: count,
  unknown_vat: count,
});
export type Tally = z.output<typeof tally>;

const importDocument = z.object({
  id,
  kind: z.enum(DOCUMENT_KINDS),
  /** `applied` from the first line on. Its pending lines can still be finished. */
  status: z.enum(['processing', 'ready', 'failed', 'applied', 'undone']),
  error: z.string().nullable(),
  error_code: z.string().nullable(),
  files: z.array(z.object({ key: id, name: z.string(), content_type: z.string() })),
  supplier_id: id.nullable(),
  supplier_name: z.string().nullable(),
  /** The name at the top of an invoice, for a supplier that is not known yet. */
  sender: z.string().nullable(),
  number: z.string().nullable(),
  /** Null until one of `printed_dates` is chosen. */
  dated_on: day.nullable(),
  printed_dates: z.array(day),
  columns: z
    .object({
      headers: z.array(z.string()),
      roles: z.array(columnRole),
      samples: z.array(z.array(z.string())),
    })
    .nullable(),
  tally,
  /** An applied import of the same document, which blocks this one. */
  duplicate_of: id.nullable(),
  created_by: id,
  created_at: instant,
});
export type ImportDocument = z.output<typeof importDocument>;

const importLine = z.object({
  id,
  document_id: id,
  raw_text: z.string(),
  supplier_code: z.string().nullable(),
  description: z.string(),
  qty: figure.nullable(),
  /** As printed, before any discount, for `pack_qty` `pack_unit`. */
  unit_price: figure.nullable(),
  pack_qty: figure.nullable(),
  pack_unit: z.string().nullable(),
  discount_pct: figure.nullable(),
  included_vat_pct: figure.nullable(),
  total: figure.nullable(),
  matched_ingredient_id: id.nullable(),
  ingredient_name: z.string().nullable(),
  new_name: z.string().nullable(),
  confidence: z.number(),
  decision: z.enum(DECISIONS),
  reasons: z.array(z.enum(REASONS)),
  base_unit: z.enum(BASE_UNITS).nullable(),
  old_price_per_base: figure.nullable(),
  new_price_per_base: figure.nullable(),
  change_pct: figure.nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  applied: z.boolean(),
});
export type ImportLine = z.output<typeof importLine>;

export const lineFields = z.object({
  matched_ingredient_id: id.nullable(),
  new_name: name.nullable(),
  unit_price: amount.nullable(),
  pack_qty: positiveDecimal.nullable(),
  pack_unit: unit.nullable(),
  discount_pct: rate.nullable(),
  included_vat_pct: rate.nullable(),
});
const lineChanges = lineFields.extend({ decision: z.enum(DECISIONS) }).partial();
export type LineChanges = z.output<typeof lineChanges>;

const lineFilter = z.object({ stage: z.enum(STAGES), search: text(200) }).partial();
export type LineFilter = z.output<typeof lineFilter>;

const bulkDecision = lineFilter.extend({
  stage: z.enum(STAGES).exclude(['applied']).default('pending'),
  decision: z.enum(DECISIONS),
});
export type BulkDecision = z.output<typeof bulkDecision>;

const one = { path: '/imports/:id', params: idParams, roles, reply: importDocument } as const;

export const importCalls = {
  listImports: {
    summary: 'List imports, the latest first',
    method: 'GET',
    path: '/imports',
    roles,
    query: pageQuery,
    reply: pageOf(importDocument),
  },
  createImport: {
    summary: 'Have an uploaded invoice or price list read',
    method: 'POST',
    path: '/imports',
    roles,
    body: importInput,
    reply: importDocument,
    status: 201,
  },
  getImport: { ...one, summary: 'Read an import. Poll it while it is processing', method: 'GET' },
  updateImport: {
    ...one,
    summary: 'Confirm supplier, number or date. Another supplier has the lines matched again',
    method: 'PATCH',
    body: importChanges,
  },
  discardImport: {
    ...one,
    summary: 'Discard an import of which nothing was applied',
    method: 'DELETE',
    reply: idParams,
  },
  retryImport: {
    ...one,
    summary: 'Read a failed import again',
    method: 'POST',
    path: '/imports/:id/retry',
  },
  chooseImportColumns: {
    ...one,
    summary: 'Say what each column holds, and have the document read again',
    method: 'PUT',
    path: '/imports/:id/columns',
    body: columnsInput,
  },
  listImportLines: {
    ...one,
    summary: "List a document's lines in order, or one stage's with the most telling first",
    method: 'GET',
    path: '/imports/:id/lines',
    query: pageQuery.extend(lineFilter.shape),
    reply: pageOf(importLine),
  },
  updateImportLine: {
    summary: 'Correct or decide a line',
    method: 'PATCH',
    path: '/imports/:id/lines/:line_id',
    roles,
    params: idParams.extend({ line_id: id }),
    body: lineChanges,
    reply: importLine,
  },
  decideImportLines: {
    ...one,
    summary: 'Decide many lines. One whose figures are in doubt is never accepted this way',
    method: 'POST',
    path: '/imports/:id/decisions',
    body: bulkDecision,
    reply: z.object({ decided: count, left: count }),
  },
  applyImport: {
    ...one,
    summary: 'Apply the decided lines: prices, history, costs and alerts follow',
    method: 'POST',
    path: '/imports/:id/apply',
    effect: 'costing',
    body: nothing,
  },
  undoImport: {
    ...one,
    summary: "Void an import's prices, restoring costs and withdrawing its alerts",
    method: 'POST',
    path: '/imports/:id/undo',
    effect: 'costing',
  },
} as const satisfies Calls;
