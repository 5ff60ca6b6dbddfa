import { fold } from '../text';
import type { Measures } from '../units/convert';
import { unitFromWord } from '../units/quantity';
import { isNamedUnit } from '../units/standard';
import { nameKey } from './names';

/** What goods come in. Its size may stand before it: "a 400 g tin". */
const CONTAINERS =
  'bag bar block bottle box can carton container jar pack package packet pot punnet sachet tin tub tube';
const MEASURES =
  'bulb bunch clove cube dash drizzle drop glass handful head knob ladle leaf loaf pinch pod rasher scoop sheet slice splash spoon spoonful sprig stalk stick ' +
  'blik bos bosje snuf snufje takje teen teentje bund dose prise zehe botte brin gousse pincée tranche diente lata pizca';

const KITCHEN_UNITS = new Map(
  `${CONTAINERS} ${MEASURES}`.split(' ').map((unit) => [nameKey(unit), unit]),
);

/** Spellings that only recipes use. In a supplier's file they would mean something else. */
const SPOONS: [spelling: RegExp, unit: string][] = [
  [/^T\.?(?= )/, 'tbsp'],
  [/^t\.?(?= )/, 'tsp'],
  [
    /^(?:el|eetlepels?|e(?:ss|ß)löffel|cucharadas?|cdas?|c(?:uill[eè]res?|uil)?\.? ?[aà] ?s(?:oupe)?)\.?(?= |$)/i,
    'tbsp',
  ],
  [
    /^(?:tl|theelepels?|teelöffel|cucharaditas?|cdtas?|c(?:uill[eè]res?|uil)?\.? ?[aà] ?c(?:afé)?)\.?(?= |$)/i,
    'tsp',
  ],
  [/^c\.?(?= )/i, 'cup'],
];

export function isContainer(unit: string): boolean {
  return CONTAINERS.split(' ').includes(unit);
}

/** The spoon or kitchen measure that a text starts with: `cloves garlic`, `EL Zucker`. */
export function readKitchenUnit(text: string): { unit: string; rest: string } | null {
  for (const [spelling, unit] of SPOONS) {
    if (spelling.test(text)) return { unit, rest: text.replace(spelling, '').trim() };
  }
  const [whole = '', word = ''] = /^(\p{L}+)(?:\(s\))?(?=[ )]|$)/u.exec(text) ?? [];
  const unit = KITCHEN_UNITS.get(nameKey(word));
  return unit ? { unit, rest: text.slice(whole.length).trim() } : null;
}

/** The built-in unit or kitchen measure that a whole cell spells. */
export function knownUnit(cell: string): string | null {
  const kitchen = readKitchenUnit(cell);
  return unitFromWord(cell) ?? (kitchen?.rest === '' ? kitchen.unit : null);
}

export type Measurable = Pick<Measures, 'custom_units'> & { yield_unit?: string };

/** The item's own named unit that a word spells: its `clove` for "Cloves". */
export function ownUnit(word: string, item: Measurable): string | null {
  const names = [...(item.custom_units ?? []).map(({ name }) => name), item.yield_unit ?? 'g'];
  const named = names.filter(isNamedUnit);
  return (
    named.find((name) => fold(name) === fold(word)) ??
    named.find((name) => nameKey(name) === nameKey(word)) ??
    null
  );
}

/** A line's unit as the item spells it. */
export function unitFor(unit: string, item: Measurable): string {
  return (isNamedUnit(unit) ? ownUnit(unit, item) : null) ?? unit;
}
