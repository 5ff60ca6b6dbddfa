import { append } from '../collections';

const LEAST_WORD_LIKENESS = 0.5;
const MOST_CANDIDATES = 5;

function trigrams(word: string): Set<string> {
  const padded = `  ${word} `;
  return new Set(Array.from({ length: word.length + 1 }, (_, at) => padded.slice(at, at + 3)));
}

/** For a word, the known words that look like it, each with a likeness up to 1. */
function createSpeller(known: Iterable<string>): (word: string) => [string, number][] {
  const holders = new Map<string, string[]>();
  for (const word of known) {
    if (!/\d/.test(word)) for (const trigram of trigrams(word)) append(holders, trigram, word);
  }
  return (word) => {
    const shared = new Map<string, number>();
    for (const trigram of trigrams(word)) {
      holders.get(trigram)?.forEach((other) => shared.set(other, (shared.get(other) ?? 0) + 1));
    }
    shared.set(word, word.length + 1);
    return [...shared]
      .map(([other, count]): [string, number] => [
        other,
        (2 * count) / (word.length + other.length + 2),
      ])
      .filter(([, likeness]) => likeness >= LEAST_WORD_LIKENESS);
  };
}

/**
 * Finds the names most like one, as positions in `names`. A name is a list of words. It comes up
 * where most of the shorter of the two is in the other, or where both end in the same word.
 */
export function createSimilarNames(
  names: readonly (readonly string[])[],
): (words: readonly string[]) => number[] {
  const positions = new Map<string, number[]>();
  names.forEach((words, at) => words.forEach((word) => append(positions, word, at)));
  const lookAlikes = createSpeller(positions.keys());

  return (words) => {
    const overlaps = new Map<number, number>();
    for (const word of new Set(words)) {
      const best = new Map<number, number>();
      for (const [other, likeness] of lookAlikes(word)) {
        positions.get(other)?.forEach((at) => best.set(at, Math.max(best.get(at) ?? 0, likeness)));
      }
      best.forEach((likeness, at) => overlaps.set(at, (overlaps.get(at) ?? 0) + likeness));
    }
    const found: { at: number; score: number }[] = [];
    overlaps.forEach((overlap, at) => {
      const name = names[at] ?? [];
      if (overlap > Math.min(words.length, name.length) / 2 || name.at(-1) === words.at(-1)) {
        found.push({ at, score: overlap / (words.length + name.length) });
      }
    });
    return found
      .sort((a, b) => b.score - a.score || a.at - b.at)
      .slice(0, MOST_CANDIDATES)
      .map(({ at }) => at);
  };
}
