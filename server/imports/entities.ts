import type { ImportDocument, Tally } from '@brunoise/core/contract/imports';
import type { ColumnChoice } from '@brunoise/core/documents/reading';
import type { Effect } from '@brunoise/core/imports/effect';
import type { ReviewLine, Stage } from '@brunoise/core/imports/line';
import { column, table } from '../db/columns';

export interface DocumentRecord extends Omit<
  ImportDocument,
  'files' | 'supplier_name' | 'duplicate_of' | 'tally'
> {
  org_id: string;
  /** Counts the readings asked for, so that the result of an overtaken one is dropped. */
  reading_no: number;
  chosen_columns: ColumnChoice | null;
  tally: Partial<Tally>;
}

export const ImportDocuments = table<DocumentRecord>('import_documents', {
  id: column.key,
  org_id: column.uuid,
  kind: column.text,
  status: column.text,
  error: column.text,
  error_code: column.text,
  reading_no: column.integer,
  supplier_id: column.uuid,
  sender: column.text,
  number: column.text,
  dated_on: column.date,
  printed_dates: column.json,
  columns: column.json,
  chosen_columns: column.json,
  tally: column.json,
  created_by: column.uuid,
  created_at: column.instant,
});

interface PageRecord {
  document_id: string;
  position: number;
  org_id: string;
  file_key: string;
  sha256: string;
}

export const ImportFiles = table<PageRecord>('import_files', {
  document_id: column.key,
  position: { ...column.integer, primary: true },
  org_id: column.uuid,
  file_key: column.uuid,
  sha256: column.text,
});

export interface LineRecord extends ReviewLine {
  org_id: string;
  document_id: string;
  search_text: string;
  stage: Stage;
  /** Orders the lines of a stage, before their position does. */
  rank: number;
  effect: Effect | null;
  /** A person's word on this line made or changed a supplier product. */
  taught: boolean;
}

export const ImportLines = table<LineRecord>('import_lines', {
  id: column.key,
  org_id: column.uuid,
  document_id: column.uuid,
  position: column.integer,
  raw_text: column.text,
  search_text: column.text,
  supplier_code: column.text,
  description: column.text,
  qty: column.decimal,
  unit_price: column.decimal,
  pack_qty: column.decimal,
  pack_unit: column.text,
  printed_pack: column.json,
  pack_by_hand: column.boolean,
  discount_pct: column.decimal,
  included_vat_pct: column.decimal,
  total: column.decimal,
  exclusion: column.text,
  doubts: column.json,
  matched_ingredient_id: column.uuid,
  matched_by_hand: column.boolean,
  confidence: { type: 'double precision' },
  product_id: column.uuid,
  new_name: column.text,
  choice: column.text,
  decision: column.text,
  reasons: column.json,
  gives_way: column.boolean,
  stage: column.text,
  rank: column.integer,
  price_entry_id: column.uuid,
  effect: column.json,
  taught: column.boolean,
});

interface ColumnsRecord {
  supplier_id: string;
  headers_hash: string;
  org_id: string;
  choice: ColumnChoice;
}

export const SupplierColumns = table<ColumnsRecord>('supplier_columns', {
  supplier_id: column.key,
  headers_hash: { ...column.text, primary: true },
  org_id: column.uuid,
  choice: column.json,
});
