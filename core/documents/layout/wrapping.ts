import type { Row } from '../documentText';
import { isTableLine } from './header';
import { median, overlap, type Line, type Phrase } from './page';

/** How strongly two lines hang together, by what shows it. */
const BOND = { none: 0, cutShort: 1, midSentence: 2, tight: 4, overlapping: 5 };

const shouts = (text: string): boolean => text === text.toUpperCase();

/** By their wording: the upper text had no room for the next word, or the lower starts no name. */
function runOn(upper: Phrase, lower: Phrase, borders: number[]): number {
  const [first] = lower.words;
  if (!first || !/\p{L}{3}/u.test(upper.text)) return BOND.none;
  if (!upper.words.some(({ left }) => Math.abs(left - first.left) < first.height * 2))
    return BOND.none;
  const room = (borders.find((border) => border > upper.right) ?? Infinity) - upper.right;
  const isCut =
    room < first.right - first.left + first.height * 1.5 &&
    shouts(upper.text) === shouts(lower.text);
  return (isCut ? BOND.cutShort : 0) + (/^[\p{Ll}\d(]/u.test(first.text) ? BOND.midSentence : 0);
}

/** For each line without figures, the neighbour that it shares a row of the table with, if any. */
export function findJoins(lines: Line[], borders: number[]): Row['joins'][] {
  const priced = lines.map(isTableLine);
  const gaps = lines.map((line, at) => (lines[at + 1]?.middle ?? Infinity) - line.middle);
  const size = median(lines.map(({ height }) => height));
  const pitch = Math.min(...gaps.filter((gap, at) => priced[at] && priced[at + 1] && gap > size));

  /** Between each line and the next. */
  const bonds = lines.map((line, at) => {
    const [next, gap = Infinity] = [lines[at + 1], gaps[at]];
    if (!next || gap > line.height * 2) return BOND.none;
    // Where every row is wrapped, the gaps around show how far apart rows are.
    const around = gaps.slice(Math.max(at - 2, 0), at + 3).filter(Number.isFinite);
    const betweenRows = Math.min(pitch, Math.max(...around), line.height * 1.8);
    if (gap < line.height * 0.8) return BOND.overlapping;
    if (gap < betweenRows * 0.9) return BOND.tight;
    const stacked = line.phrases.flatMap((upper) =>
      next.phrases
        .filter((lower) => overlap(upper, lower) > 0)
        .map((lower) => runOn(upper, lower, borders)),
    );
    return Math.max(BOND.none, ...stacked);
  });

  return lines.map((_, at) => {
    const [above, below] = [priced.lastIndexOf(true, at), priced.indexOf(true, at)];
    if (priced[at]) return undefined;
    const up = above < 0 ? BOND.none : Math.min(...bonds.slice(above, at));
    const down = below < 0 ? BOND.none : Math.min(...bonds.slice(at, below));
    // Figures seldom stand on a row's last line, so that takes more than one sign.
    if (down > up && down > BOND.midSentence) return 'below';
    return up > BOND.none ? 'above' : undefined;
  });
}
