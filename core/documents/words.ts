import { fold } from '../text';
import { remembered } from './remembered';

/** A pattern for any of these words, which are set apart by white space. */
export function anyOf(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

/** Folded, without spaces or punctuation, which suppliers vary and photos lose. */
export const squash = remembered((text: string): string => {
  return fold(text).replace(/[^a-z0-9%#€£$]/g, '');
});

/** How many letters must be added, dropped or changed to turn one word into another. */
export function editDistance(from: string, to: string): number {
  let costs = Array.from({ length: to.length + 1 }, (_, index) => index);
  for (const [row, letter] of [...from].entries()) {
    const above = costs;
    costs = [row + 1];
    for (let at = 0; at < to.length; at += 1) {
      const changed = (above[at] ?? 0) + Number(letter !== to[at]);
      costs.push(Math.min(changed, (above[at + 1] ?? 0) + 1, (costs[at] ?? 0) + 1));
    }
  }
  return costs[to.length] ?? 0;
}
