import { pricePerBase, type PackPrice } from '../costing/line';
import { toDecimalOrNull } from '../numbers/exact';
import { changePct } from '../numbers/percent';
import type { Measures } from '../units/convert';
import { STANDARD_UNITS, type BaseUnit } from '../units/standard';
import type { Facts, ReviewLine } from './line';
import { netPrice } from './netPrice';
import { exclusionOf, ingredientOf } from './triage';

/** What a line's price becomes: the one in use, an offer, history only, or one that is to come. */
export const OUTCOMES = ['current', 'offer', 'history', 'upcoming'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Dates {
  /** Null while the document's date is unsettled. */
  datedOn: string | null;
  today: string;
}

/** What applying a line does, and to which price. It is kept once the line is applied. */
export interface Effect {
  outcome: Outcome;
  old_price: PackPrice | null;
  /** The price in use becomes another. */
  moves: boolean;
}

function outcomeOf(line: ReviewLine, facts: Facts, { datedOn, today }: Dates): Outcome {
  const ingredient = ingredientOf(line, facts);
  const boughtFrom = ingredient?.current_supplier_id ?? facts.supplierId;
  const isRival = boughtFrom !== facts.supplierId || line.gives_way;
  if (facts.kind === 'pricelist' && isRival) return 'offer';
  const date = datedOn ?? today;
  if (date > today) return 'upcoming';
  const isOlder = date < (ingredient?.current_price?.effective_on ?? date);
  return isOlder || line.gives_way ? 'history' : 'current';
}

export function effectOfLine(line: ReviewLine, facts: Facts, dates: Dates): Effect {
  const ingredient = ingredientOf(line, facts);
  const old = ingredient?.current_price ?? null;
  const outcome = outcomeOf(line, facts, dates);
  return {
    outcome,
    old_price: old && { price: old.price, qty: old.qty, unit: old.unit },
    moves: outcome === 'current' && compare(old, netPrice(line), ingredient).change_pct !== '0',
  };
}

export interface Comparison {
  base_unit: BaseUnit | null;
  old_price_per_base: string | null;
  new_price_per_base: string | null;
  change_pct: string | null;
}

/** A new price beside the old one. Without an ingredient, it is measured as its pack is. */
export function compare(
  old: PackPrice | null,
  net: PackPrice | null,
  ingredient?: Measures & { base_unit: BaseUnit },
): Comparison {
  const base_unit = ingredient?.base_unit ?? STANDARD_UNITS.get(net?.unit ?? '')?.base ?? null;
  const [from, to] = [old, net].map(
    (pack) => pack && base_unit && pricePerBase(pack, ingredient ?? { base_unit }),
  );
  const change = from && to && changePct(from, to);
  return {
    base_unit,
    old_price_per_base: toDecimalOrNull(from),
    new_price_per_base: toDecimalOrNull(to),
    change_pct: toDecimalOrNull(change),
  };
}

export interface LineFigures extends Comparison {
  ingredient_name: string | null;
  outcome: Outcome | null;
  applied: boolean;
}

/** The derived figures that the API sends with a line. */
export function lineFigures(line: ReviewLine, facts: Facts, effect: Effect): LineFigures {
  const ingredient = ingredientOf(line, facts);
  const net = exclusionOf(line) || line.doubts.includes('unknown_vat') ? null : netPrice(line);
  return {
    ...compare(effect.old_price, net, ingredient),
    ingredient_name: ingredient?.name ?? null,
    outcome: net && line.decision !== 'skip' ? effect.outcome : null,
    applied: line.price_entry_id !== null,
  };
}
