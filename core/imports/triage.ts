import { distinct, groupBy } from '../collections';
import type { Ingredient } from '../contract/ingredients';
import { pricePerBase } from '../costing/line';
import type { Exclusion } from '../documents/reading';
import { exact, type Exact } from '../numbers/exact';
import { conversion, type Measures } from '../units/convert';
import { STANDARD_UNITS } from '../units/standard';
import {
  setsPrice,
  stageOf,
  SURE,
  type Decision,
  type Facts,
  type Gap,
  type KnownProduct,
  type Reason,
  type ReviewLine,
} from './line';
import { netPrice } from './netPrice';

const BIG_MOVE = exact('0.4');

export function exclusionOf(line: ReviewLine): Exclusion | null {
  if (line.exclusion) return line.exclusion;
  if (Number(line.unit_price) <= 0) return 'no_price';
  return Number(line.discount_pct) >= 100 ? 'free' : null;
}

/** A line that is to become a new ingredient has none yet, whatever it was matched to. */
export function ingredientOf(line: ReviewLine, facts: Facts): Ingredient | undefined {
  const toBeMade = line.choice === 'new' && !line.price_entry_id;
  return toBeMade ? undefined : facts.ingredients.get(line.matched_ingredient_id);
}

export function gapsOf(line: ReviewLine, facts: Facts): Gap[] {
  const ingredient = ingredientOf(line, facts);
  const isNew = line.choice === 'new';
  const gaps: Gap[] = [];
  if (!isNew && (!ingredient || ingredient.archived)) gaps.push('no_match');
  if (!line.pack_qty || !line.pack_unit || (isNew && !STANDARD_UNITS.has(line.pack_unit))) {
    gaps.push('unknown_pack');
  } else if (ingredient && !conversion(line.pack_unit, ingredient.base_unit, ingredient)) {
    gaps.push('no_conversion');
  }
  if (line.doubts.includes('unknown_vat')) gaps.push('unknown_vat');
  return gaps;
}

export function hasPackOf(line: ReviewLine, product: KnownProduct, item: Measures = {}): boolean {
  if (!line.pack_qty || !line.pack_unit) return false;
  const size = conversion(line.pack_unit, product.pack_unit, item);
  return size?.mul(line.pack_qty).equals(product.pack_qty) ?? false;
}

/** A line as it stands without regard to the others. */
interface Verdict<T> {
  line: T;
  reasons: Reason[];
  decision: Decision;
  /** Per base unit, if the line has a say in what its ingredient costs. */
  bid: Exact | null;
  inUse: boolean;
}

function judge<T extends ReviewLine>(line: T, facts: Facts): Verdict<T> {
  const exclusion = exclusionOf(line);
  if (exclusion) {
    // A price that may merely be unread deserves a look.
    const unread = exclusion === 'no_price' && line.doubts.length > 0 && line.choice !== 'skip';
    const decision = unread ? 'pending' : 'skip';
    return { line, reasons: [exclusion], decision, bid: null, inUse: false };
  }

  const ingredient = ingredientOf(line, facts);
  const named = facts.products.get(line.product_id);
  const product = named?.ingredient_id === ingredient?.id ? named : undefined;
  const samePack = product !== undefined && hasPackOf(line, product, ingredient);
  const net = netPrice(line);
  const price = ingredient && net ? pricePerBase(net, ingredient) : null;
  const old = ingredient?.exact_price_per_base;

  const gaps = gapsOf(line, facts);
  const reasons = distinct<Reason>([
    ingredient && line.confidence < SURE ? 'low_confidence' : null,
    ...gaps,
    ...line.doubts,
    product?.in_doubt ? 'was_undone' : null,
    product && net && !samePack && !line.pack_by_hand ? 'pack_changed' : null,
    old && price?.sub(old).abs().gt(BIG_MOVE.mul(old)) ? 'big_move' : null,
  ]);
  const wanted = line.choice ?? (reasons.length > 0 ? 'pending' : 'accept');
  const hasSay = line.choice === 'accept' || (line.confidence >= SURE && line.choice !== 'skip');
  return {
    line,
    reasons,
    decision: setsPrice(wanted) && gaps.length > 0 ? 'pending' : wanted,
    bid: hasSay ? price : null,
    inUse: samePack && product.id === ingredient?.current_price?.supplier_product_id,
  };
}

function agree(verdicts: Verdict<unknown>[]): boolean {
  const first = verdicts[0]?.bid;
  return verdicts.every(({ bid }) => first && bid?.equals(first));
}

/** The lines in sets that can be triaged apart: those of one ingredient belong together. */
export function rivalSets<T extends ReviewLine>(lines: readonly T[]): Iterable<T[]> {
  return groupBy(lines, (line) => line.matched_ingredient_id ?? line.id).values();
}

/** Gives each line of one set its reasons and its decision. Applied lines stay as they are. */
export function triage<T extends ReviewLine>(rivals: readonly T[], facts: Facts): T[] {
  const verdicts = rivals.map((line) => judge(line, facts));
  const bidders = verdicts.filter(({ bid }) => bid);
  const inUse = bidders.filter((verdict) => verdict.inUse);
  const disputed = !agree(bidders);
  // Every invoice line counts, so the product in use has the last word only if it goes in with them.
  const settled =
    agree(inUse) &&
    inUse.some(
      ({ line, decision }) =>
        facts.kind === 'pricelist' || stageOf({ ...line, decision }) === 'accepted',
    );

  return verdicts.map(({ line, reasons, decision, bid, inUse: leads }) => {
    if (line.price_entry_id) return line;
    const involved = disputed && bid !== null;
    const conflict = involved && !settled;
    return {
      ...line,
      reasons: conflict ? [...reasons, 'conflict'] : reasons,
      decision: conflict && !line.choice && !(leads && agree(inUse)) ? 'pending' : decision,
      gives_way: involved && settled && !leads,
    };
  });
}
