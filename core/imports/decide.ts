import { groupBy } from '../collections';
import { invalid } from '../contract/errors';
import type { LineChanges } from '../contract/imports';
import type { Doubt, Exclusion } from '../documents/reading';
import { exact } from '../numbers/exact';
import { SURE, type Decision, type Facts, type Gap, type Reason, type ReviewLine } from './line';
import { exclusionOf, gapsOf } from './triage';

function differs(typed: string | null | undefined, held: string | null): boolean {
  if (typed === undefined) return false;
  return typed && held ? !exact(typed).equals(held) : typed !== held;
}

/** A line with a person's corrections. A figure that was typed is no longer in doubt. */
export function corrected<T extends ReviewLine>(line: T, changes: LineChanges): T {
  const { decision, ...fields } = changes;
  const next = { ...line, ...fields };
  const repriced = differs(changes.unit_price, line.unit_price);
  const repacked = differs(changes.pack_qty, line.pack_qty) || next.pack_unit !== line.pack_unit;
  const rematched = changes.matched_ingredient_id !== undefined;
  const isAnswered = (doubt: Doubt): boolean => {
    if (doubt === 'unclear_discount') return Boolean(changes.discount_pct);
    return repriced || (doubt === 'unknown_vat' && Boolean(changes.included_vat_pct));
  };
  return {
    ...next,
    choice: decision ?? (rematched && line.choice === 'new' ? null : line.choice),
    doubts: line.doubts.filter((doubt) => !isAnswered(doubt)),
    exclusion: repriced && line.exclusion === 'no_price' ? null : line.exclusion,
    pack_by_hand: line.pack_by_hand || repacked,
    ...(rematched && { matched_by_hand: true, confidence: next.matched_ingredient_id ? 1 : 0 }),
  };
}

const OBSTACLES: Record<Exclusion | Gap, [message: string, field?: keyof LineChanges]> = {
  free: ['Free goods never set a price.'],
  return: ['A return never sets a price.'],
  credit_note: ['A credit note never sets a price.'],
  deposit: ['A deposit never sets a price.'],
  freight: ['Freight never sets a price.'],
  no_price: ['Enter a price above 0.', 'unit_price'],
  no_match: ['Choose an ingredient.', 'matched_ingredient_id'],
  unknown_pack: ['Say what the price buys, by weight, volume or pieces.', 'pack_qty'],
  no_conversion: ["This unit does not convert to the ingredient's measure yet.", 'pack_unit'],
  unknown_vat: ['Enter the VAT rate that the price includes.', 'included_vat_pct'],
};

/** Refuses a line that cannot set a price, saying what it lacks. */
export function checkCanSetPrice(line: ReviewLine, facts: Facts): void {
  const obstacle = exclusionOf(line) ?? gapsOf(line, facts)[0];
  if (obstacle) throw invalid(...OBSTACLES[obstacle]);
}

const ABOUT_THE_MATCH: Reason[] = ['low_confidence', 'was_undone'];

/**
 * Which lines of a document may take a decision in bulk. No doubt about a figure is waved through,
 * and no guess at an ingredient that another line claims too.
 */
export function takesInBulk(
  decision: Decision,
  lines: readonly ReviewLine[],
): (line: ReviewLine) => boolean {
  if (decision === 'skip') return () => true;
  if (decision === 'pending') return (line) => !exclusionOf(line);
  if (decision === 'new') return ({ reasons }) => reasons.join() === 'no_match';
  const claims = groupBy(
    lines.filter((line) => line.decision !== 'skip' && line.decision !== 'new'),
    (line) => line.matched_ingredient_id,
  );
  return (line) =>
    line.reasons.every((reason) => ABOUT_THE_MATCH.includes(reason)) &&
    (line.confidence >= SURE ||
      !claims.get(line.matched_ingredient_id)?.some((other) => other.id !== line.id));
}
