export const DOCUMENT_KINDS = ['invoice', 'pricelist'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/**
 * What a column of a supplier's table holds. `price` buys the whole pack, or the order unit;
 * `item_price` buys one item out of it. `weight` is what was weighed out and charged.
 */
export const COLUMN_ROLES = [
  'code',
  'description',
  'quantity',
  'weight',
  'pack',
  'pack_count',
  'pack_size',
  'pack_unit',
  'order_unit',
  'price',
  'item_price',
  'discount',
  'vat',
  'total',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** A role, or none, for each column of a table with these headers. */
export interface ColumnChoice {
  headers: string[];
  roles: (ColumnRole | null)[];
}

/** Rows that never set a price. */
export const EXCLUSIONS = [
  'free',
  'return',
  'credit_note',
  'deposit',
  'freight',
  'no_price',
] as const;
export type Exclusion = (typeof EXCLUSIONS)[number];

/** What the reader cannot vouch for, so that a person must look. */
export const DOUBTS = [
  'total_disagrees',
  'unconfirmed_photo',
  'ambiguous_number',
  'unknown_vat',
  'unclear_discount',
] as const;
export type Doubt = (typeof DOUBTS)[number];

/** One product row of an invoice or price list. Numbers are decimals as the API spells them. */
export interface ReadLine {
  raw_text: string;
  supplier_code: string | null;
  description: string;
  qty: string | null;
  /** As printed, before any discount, for `pack_qty` `pack_unit`. */
  unit_price: string | null;
  /** All that `unit_price` buys, in a standard unit: 6 x 1.5 kg is 9 kg. Null where it is unclear. */
  pack_qty: string | null;
  pack_unit: string | null;
  /** The cells that tell the pack and the order unit, as printed. Null where it has none. */
  pack_text: string | null;
  discount_pct: string | null;
  /** The VAT rate that `unit_price` includes. Null where it includes none. */
  included_vat_pct: string | null;
  total: string | null;
  exclusion: Exclusion | null;
  doubts: Doubt[];
}

export interface Reading {
  /** The text outside the table, in which the supplier's name or customer number may stand. */
  letterhead: string[];
  number: string | null;
  /** Every date that the printed one can mean: two for an unsettled 01/02/2027, none if none is found. */
  dates: string[];
  /** Every ISO currency that the document's signs can mean. None if it shows no currency. */
  currencies: string[];
  credit_note: boolean;
  /** How the columns were taken, with a few rows to show. Unless `sure`, a person must pick them. */
  columns: ColumnChoice & { samples: string[][]; sure: boolean };
  lines: ReadLine[];
}
