import type { DecimalMark } from '../numbers/typed';
import { isNamedUnit } from '../units/standard';
import { readAmount, type AmountReading, type Doubt } from './amount';
import { cellsOf, splitLabel, trimPunctuation } from './text';
import { isContainer, knownUnit, readKitchenUnit } from './units';

export interface PastedLine {
  raw: string;
  /** Null exactly when there is a doubt. */
  qty: string | null;
  /** A built-in unit, a kitchen measure in the singular, or `piece` for a bare count. */
  unit: string | null;
  name: string;
  /** How it is prepared, and whatever else was said of it: "crushed". */
  note: string | null;
  /** The name with its note as they were written, since an item may be called "Butter, salted". */
  label: string;
  doubt: Doubt | null;
}

type Mark = DecimalMark | null;
/** Its label is its rest, unless a word was taken off that may be part of a name: "pot barley". */
type Reading = AmountReading & { label?: string };

/** No line of a recipe is longer, and the patterns below need not be quick on one that is. */
export const LONGEST_LINE = 400;

/** Takes a second measure and a container off the name: `400g/14oz tin of tomatoes`. */
function withoutPackaging(amount: AmountReading, mark: Mark): Reading {
  let { rest, asides } = amount;
  const take = (after: string): void => {
    asides = [...asides, rest.slice(0, rest.length - after.length).replace('/', '')];
    rest = after;
  };
  while (rest.startsWith('/')) {
    const other = readAmount(rest.slice(1).trim(), mark);
    if (!other) break;
    take(other.rest);
  }
  const label = rest;
  const pack = amount.bare ? null : readKitchenUnit(rest);
  if (pack?.rest && isContainer(pack.unit)) take(pack.rest);
  return { ...amount, rest, asides, label };
}

/** A number this large after a name is more often its grade than a count: "flour 405". */
const LARGEST_BARE_COUNT = 40;

/** `butter 200g`, `eggs: 3`, `eggs x3`, `cream (200 ml), cold`. */
function readAfterName(text: string, mark: Mark): AmountReading | null {
  for (const { 0: gap, index } of text.matchAll(/[ :=(]+(?:[x×] ?)?(?=[.,]?[\d¼-¾⅐-⅞])/gi)) {
    const amount = index > 0 ? readAmount(text.slice(index + gap.length), mark) : null;
    if (!amount || (amount.bare && !/^(?:$|[,()])/.test(amount.rest))) continue;
    const name = text.slice(0, index);
    const note = trimPunctuation(gap.includes('(') ? amount.rest.replace(')', '') : amount.rest);
    const grade =
      amount.bare &&
      gap === ' ' &&
      amount.options.some(
        ({ qty }) => Number(qty) > LARGEST_BARE_COUNT || !/^\d+(\.5)?$/.test(qty),
      );
    // In "oil (up to 2 tbsp)" or "salt, 10 g per litre" the amount is only a remark.
    const remark =
      name.lastIndexOf('(') > name.lastIndexOf(')') ||
      (gap.includes('(') && !amount.rest.startsWith(')')) ||
      /^(?:per |each|\/ ?\p{L})/iu.test(note);
    return {
      ...amount,
      doubt: amount.doubt ?? (grade || remark ? 'no_quantity' : null),
      rest: grade || remark ? text : [trimPunctuation(name), note].filter(Boolean).join(', '),
    };
  }
  return null;
}

/** "plus 20 g for the tin", "or 1 tsp dried", "per person": the amount is not the whole story. */
const FURTHER_AMOUNT = /(?:\bplus|\+|^ (?:or|and)) ?[\d¼-¾⅐-⅞]|\bper \p{L}/iu;

function readWords(text: string, mark: Mark): Reading | null {
  const [, part, fruit = ''] =
    /^((?:(?:finely )?grated |the )?(?:juice|zest|rind|peel)(?: (?:and|&) (?:juice|zest))?) (?:of |from )?(.+)/i.exec(
      text,
    ) ?? [];
  const ofFruit = part ? readAmount(fruit, mark) : null;
  if (part && ofFruit?.bare && ofFruit.rest) return { ...ofFruit, asides: [part.toLowerCase()] };

  const leading = readAmount(text, mark);
  if (!leading) return readAfterName(text, mark);
  // "3 cloves" are the spice, since nothing follows for them to measure.
  if (!leading.rest && leading.options.every(({ unit }) => isNamedUnit(unit))) {
    const options = leading.options.map(({ qty }) => ({ qty, unit: 'piece' }));
    return { ...leading, options, rest: /\p{L}+$/u.exec(text)?.[0] ?? '' };
  }
  const amount = withoutPackaging(leading, mark);
  const { name, notes } = splitLabel(amount.rest);
  const second = readAfterName(name, mark);
  if (!second || second.bare) {
    const further = /^(?:or|to) /i.test(name) || notes.some((note) => FURTHER_AMOUNT.test(note));
    return { ...amount, doubt: amount.doubt ?? (further ? 'several_quantities' : null) };
  }
  return {
    ...second,
    doubt: 'several_quantities',
    options: [...amount.options, ...second.options],
    asides: [...amount.asides, ...notes],
  };
}

/** Cells in any order: a name, a quantity, its unit beside it, and others that become the note. */
function readCells(cells: string[], mark: Mark): AmountReading | null {
  const found = cells.flatMap((cell, at) => {
    const alone = /[\d¼-¾⅐-⅞]/.test(cell) ? readAmount(cell, mark) : null;
    if (alone?.rest !== '') return [];
    const unitAt = alone.bare ? [at + 1, at - 1].find((i) => knownUnit(cells[i] ?? '')) : undefined;
    const others = (taken?: number): string[] => cells.filter((_, i) => i !== at && i !== taken);
    const withUnit =
      unitAt !== undefined && cells.length > 2 && readAmount(`${cell} ${cells[unitAt]}`, mark);
    return withUnit ? { ...withUnit, others: others(unitAt) } : { ...alone, others: others() };
  });
  const measured = found.filter(({ bare }) => !bare);
  const [amount, ...rivals] = measured.length > 0 ? measured.slice(0, 1) : found;
  if (!amount) return null;
  const name = amount.others.find((cell) => /\p{L}{2}/u.test(cell)) ?? '';
  return {
    options: [amount, ...rivals].flatMap(({ options }) => options),
    doubt: rivals.length > 0 ? 'several_quantities' : amount.doubt,
    bare: amount.bare,
    asides: [...amount.asides, ...amount.others.filter((cell) => cell !== name)],
    rest: name,
  };
}

function readEither(raw: string, mark: Mark): Reading | null {
  const cells = cellsOf(raw);
  return (cells.length > 1 ? readCells(cells, mark) : null) ?? readWords(cells.join(', '), mark);
}

/** Reads one line of a recipe. `mark` settles `1,250`; without one it is left in doubt. */
export function readLine(text: string, mark: Mark): PastedLine {
  const raw = text.trim();
  const readable = raw.length <= LONGEST_LINE;
  const amount = readable ? readEither(raw, mark) : null;
  const rest = amount?.rest ?? cellsOf(raw).join(', ');
  const { name, notes } = readable ? splitLabel(rest) : { name: rest, notes: [] };
  const note = [...(amount?.asides ?? []), ...notes].map(trimPunctuation).filter(Boolean);
  const { options = [], doubt = 'no_quantity' } = amount ?? {};
  return {
    raw,
    qty: doubt ? null : (options[0]?.qty ?? null),
    unit: options[0]?.unit ?? null,
    name,
    note: note.join(', ') || null,
    label: amount?.label ?? rest,
    doubt: doubt && { kind: doubt, options },
  };
}
