import { commonFactor } from './commonFactor';
import { exact, type Exact } from './exact';

/** A fraction that may not be in lowest terms. Reducing is most of the work, so it is left to last. */
export type Term = Pick<Exact, 's' | 'n' | 'd'>;

export function times(a: Term, b: Term): Term {
  return { s: a.s === b.s ? 1n : -1n, n: a.n * b.n, d: a.d * b.d };
}

/** Adds over the least common denominator, which `check` is shown as it grows. */
export function gather(terms: readonly Term[], check?: (denominator: bigint) => void): Term {
  let [top, bottom] = [0n, 1n];
  for (const { s, n, d } of terms) {
    const shared = bottom === 1n ? 1n : commonFactor(bottom, d);
    const widen = d / shared;
    top = top * widen + (s < 0n ? -n : n) * (bottom / shared);
    bottom *= widen;
    check?.(bottom);
  }
  return top < 0n ? { s: -1n, n: -top, d: bottom } : { s: 1n, n: top, d: bottom };
}

/** Given the parts, the constructor would look for a common factor once more. */
function inLowestTerms(s: bigint, n: bigint, d: bigint): Exact {
  const value = exact(0);
  value.s = s;
  value.n = n;
  value.d = d;
  return value;
}

export function reduced({ s, n, d }: Term): Exact {
  const shared = commonFactor(n, d);
  return inLowestTerms(n === 0n ? 1n : s, n / shared, d / shared);
}

export function sum(terms: readonly Term[]): Exact {
  return reduced(gather(terms));
}

/** Reads a cost as `toRatio` wrote it, which needs no reducing. */
export function fromRatio(ratio: string): Exact {
  const [top, bottom] = ratio.split('/');
  if (!top || !bottom || top.startsWith('-')) return exact(ratio);
  return inLowestTerms(1n, BigInt(top), BigInt(bottom));
}
