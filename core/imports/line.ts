import type { Ingredient } from '../contract/ingredients';
import type { SupplierProduct } from '../contract/suppliers';
import { DOUBTS, EXCLUSIONS, type DocumentKind, type ReadLine } from '../documents/reading';

export const DECISIONS = ['pending', 'accept', 'skip', 'new'] as const;
export type Decision = (typeof DECISIONS)[number];

/** What a line must be given before it can set a price, whoever wants it to. */
const GAPS = ['no_match', 'unknown_pack', 'no_conversion', 'unknown_vat'] as const;
export type Gap = (typeof GAPS)[number];

/** Why a line is not accepted by itself. */
export const REASONS = [
  ...EXCLUSIONS,
  ...GAPS,
  ...DOUBTS,
  'low_confidence',
  'was_undone',
  'pack_changed',
  'big_move',
  'conflict',
] as const;
export type Reason = (typeof REASONS)[number];

export const STAGES = ['pending', 'accepted', 'skipped', 'applied'] as const;
export type Stage = (typeof STAGES)[number];

/** From this confidence, a match needs no confirming. */
export const SURE = 0.8;

export interface PrintedPack {
  qty: string | null;
  unit: string | null;
  text: string | null;
}

/** A line of a document under review. Its figures are the reader's until a person corrects them. */
export interface ReviewLine extends Omit<ReadLine, 'pack_text'> {
  id: string;
  position: number;
  printed_pack: PrintedPack;
  pack_by_hand: boolean;
  matched_ingredient_id: string | null;
  matched_by_hand: boolean;
  confidence: number;
  /** The supplier's known product that the line names. */
  product_id: string | null;
  /** For the ingredient that the decision `new` makes. */
  new_name: string | null;
  /** What a person decided. Without it, the rules decide. */
  choice: Decision | null;
  decision: Decision;
  reasons: Reason[];
  /** Another line prices the product in use for the same ingredient, and has the last word. */
  gives_way: boolean;
  price_entry_id: string | null;
}

export interface KnownProduct extends Omit<SupplierProduct, 'base_per_pack'> {
  /** How its pack was printed when it was last applied. */
  last_printed_pack: PrintedPack | null;
  /** A person set its ingredient or pack in an import that was then undone. */
  in_doubt: boolean;
}

/** What the rules need to know besides the lines. */
export interface Facts {
  kind: DocumentKind;
  supplierId: string | null;
  ingredients: ReadonlyMap<string | null, Ingredient>;
  products: ReadonlyMap<string | null, KnownProduct>;
}

export function toReviewLine(read: ReadLine, id: string, position: number): ReviewLine {
  return {
    id,
    position,
    printed_pack: { qty: read.pack_qty, unit: read.pack_unit, text: read.pack_text },
    pack_by_hand: false,
    matched_ingredient_id: null,
    matched_by_hand: false,
    confidence: 0,
    product_id: null,
    new_name: null,
    choice: null,
    decision: 'pending',
    reasons: [],
    gives_way: false,
    price_entry_id: null,
    ...read,
  };
}

export function setsPrice(decision: Decision | null | undefined): boolean {
  return decision === 'accept' || decision === 'new';
}

export function stageOf(line: Pick<ReviewLine, 'decision' | 'price_entry_id'>): Stage {
  if (line.price_entry_id) return 'applied';
  if (setsPrice(line.decision)) return 'accepted';
  return line.decision === 'skip' ? 'skipped' : 'pending';
}

function isGap(reason: Reason): boolean {
  return GAPS.some((gap) => gap === reason);
}

/** Whether no correction can make the line set a price. A missing price can be typed in. */
export function isBarred(reasons: readonly Reason[]): boolean {
  return EXCLUSIONS.some((exclusion) => exclusion !== 'no_price' && reasons.includes(exclusion));
}

/** The decision that one tap can make on a pending line, if it lacks no figure. */
export function readyDecision(reasons: readonly Reason[]): 'accept' | 'new' | null {
  const lacks = reasons.filter((reason) => isGap(reason) || reason === 'no_price');
  if (lacks.length === 0) return 'accept';
  return lacks.join() === 'no_match' ? 'new' : null;
}
