/** Below this, whole numbers divide exactly as floats. */
const SMALL = 1n << 52n;
/** Hermes may give the wrong float for a longer number, so the engine is tried first. */
const FLOATS_UP_TO = Number(3n << 100n) === 3 * 2 ** 100 ? 1n << 1000n : SMALL;
/** A float's leading bits decide Euclid's steps until the numbers have shrunk by this much. */
const REACH = 2 ** -26;

/** Floats in the same proportion as `a` and `b`, of which `a` is the larger. */
function inProportion(a: bigint, b: bigint): [number, number] {
  if (a < FLOATS_UP_TO) return [Number(a), Number(b)];
  const spare = BigInt(a.toString(16).length * 4 - 52);
  return [Number(a >> spare), Number(b >> spare)];
}

/**
 * The greatest common divisor of two numbers that are not negative, by Lehmer's method: Euclid's
 * steps are tried on floats, and a run of them is applied to the long numbers at once. Any such run
 * keeps the divisor, so a float's rounding can cost time but never changes the answer.
 */
export function commonFactor(a: bigint, b: bigint): bigint {
  for (;;) {
    if (a < b) [a, b] = [b, a];
    if (b < SMALL) break;
    let [x, y] = inProportion(a, b);
    let [xa, xb, ya, yb] = [1, 0, 0, 1];
    for (const least = x * REACH; y > least;) {
      const times = Math.floor(x / y);
      [x, xa, xb, y, ya, yb] = [y, ya, yb, x - times * y, xa - times * ya, xb - times * yb];
    }
    [a, b] = xb === 0 ? [b, a % b] : [mix(a, xa, b, xb), mix(a, ya, b, yb)];
  }
  if (b === 0n) return a;
  let [x, y] = [Number(b), Number(a % b)];
  while (y > 0) [x, y] = [y, x - Math.floor(x / y) * y];
  return BigInt(x);
}

function mix(a: bigint, ofA: number, b: bigint, ofB: number): bigint {
  const mixed = a * BigInt(ofA) + b * BigInt(ofB);
  return mixed < 0n ? -mixed : mixed;
}
