import { append } from '../collections';
import type { PastedLine } from './line';
import { nameKey, nameWords } from './names';
import { createSimilarNames } from './similar';
import { ownUnit, unitFor, type Measurable } from './units';

export type Matchable = Measurable & { name: string };

/** A sure match carries the line's unit and note as they read for that item. */
export type Match<T> =
  | { kind: 'sure'; item: T; unit: string | null; note: string | null }
  | { kind: 'unsure'; candidates: T[] }
  | { kind: 'none' };

export type Matcher<T> = (line: PastedLine) => Match<T>;

/** Only one item of the same name, apart from case, accents and plural, is a sure match. */
export function createMatcher<T extends Matchable>(items: readonly T[]): Matcher<T> {
  const names = items.map(({ name }) => nameWords(name));
  const byKey = new Map<string, T[]>();
  items.forEach((item, at) => append(byKey, names[at]?.join(' ') ?? '', item));
  byKey.delete('');
  const named = (name: string): T[] => byKey.get(nameKey(name)) ?? [];
  let similarTo: ReturnType<typeof createSimilarNames> | undefined;

  /** "2 garlic cloves" and "2 nests tagliatelle", where the item has such a unit. */
  const countedInOwnUnit = ({ name, note }: PastedLine): Match<T> | null => {
    const words = name.split(' ');
    for (const at of [0, words.length - 1]) {
      const [item, twin] = named(words.filter((_, index) => index !== at).join(' '));
      const unit = item && !twin ? ownUnit(words[at] ?? '', item) : null;
      if (item && unit) return { kind: 'sure', item, unit, note };
    }
    return null;
  };

  return (line) => {
    const spellings = [line.label, line.label.split(', ', 2).join(' '), line.name];
    const [item, ...twins] = spellings.map(named).find((found) => found.length > 0) ?? [];
    if (item && twins.length > 0) return { kind: 'unsure', candidates: [item, ...twins] };
    if (item) {
      const inName = ` ${nameKey(item.name)} `;
      const notes = line.note?.split(', ').filter((note) => !inName.includes(` ${nameKey(note)} `));
      const unit = line.unit && unitFor(line.unit, item);
      return { kind: 'sure', item, unit, note: notes?.join(', ') || null };
    }
    const counted = line.unit === 'piece' ? countedInOwnUnit(line) : null;
    if (counted) return counted;

    similarTo ??= createSimilarNames(names);
    const candidates = similarTo(nameWords(line.name)).flatMap((at) => items[at] ?? []);
    return candidates.length > 0 ? { kind: 'unsure', candidates } : { kind: 'none' };
  };
}
