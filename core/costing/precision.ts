import { Refusal } from '../contract/errors';
import { LIMITS } from '../limits';
import { tenToThe, type Exact } from '../numbers/exact';
import { gather, reduced, type Term } from '../numbers/terms';

// An exact cost gains the digits of every different pack size and yield under it, and the work of
// reducing a fraction grows with the square of its digits.

const LONGEST_STORED = tenToThe(LIMITS.costDigits);
/** With room to spare, so that a cost that was stored can be worked out again. */
const LONGEST_WORKED = tenToThe(LIMITS.costDigits * 1.25);

function tooFine(subject: string): Refusal {
  const message = `${subject} has too many digits to keep exact. Use fewer decimals in the pack sizes and yields under it.`;
  return new Refusal(422, 'too_many_digits', message);
}

function checkWorked(denominator: bigint): void {
  if (denominator >= LONGEST_WORKED) throw tooFine('This cost');
}

/** Gives up as soon as the sum grows too long. */
export function boundedGather(terms: readonly Term[]): Term {
  return gather(terms, checkWorked);
}

export function boundedSum(terms: readonly Term[]): Exact {
  return reduced(boundedGather(terms));
}

export function checkDigits(recipeName: string, { n, d }: Exact): void {
  if (n >= LONGEST_STORED || d >= LONGEST_STORED) throw tooFine(`The cost of ${recipeName}`);
}
