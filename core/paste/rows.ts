import type { DecimalMark } from '../numbers/typed';
import { fold } from '../text';
import { readAmount, type Amount } from './amount';
import { cellsOf, isBulleted } from './text';

export type Part = 'ingredients' | 'method' | 'notes';

const HEADINGS: [heading: RegExp, part: Part][] = [
  [/^(?:ingredient(?:s|en|es)?|zutaten|(?:what )?you(?: will|'ll)? need)\b/, 'ingredients'],
  [
    /^(?:methode?|directions|instructions|steps|procedure|preparation|bereiding(?:swijze)?|werkwijze|zubereitung|preparacion|elaboracion|etapes)\b/,
    'method',
  ],
  [
    /^(?:(?:recipe |chef's |cook's )?(?:notes?|tips?)|nutrition(?: facts)?|equipment|allergens)\b/,
    'notes',
  ],
];

/** The part of a recipe that a heading opens, and what else it says: "Ingredients for 4". */
export function readHeading(text: string): { part: Part; rest: string } | null {
  const folded = fold(text);
  for (const [heading, part] of HEADINGS) {
    if (!heading.test(folded)) continue;
    const rest = folded.replace(heading, '').replace(/[:()]/g, '').trim();
    if (/^(?:$|(?:for|voor|fur|pour|para|serves|makes) )/.test(rest)) return { part, rest };
  }
  return null;
}

const COLUMN = /^(?:ingredients?|item|product|name|qty|quantity|amount|units?|uom)\.?$/;

/** The first row of a table: "Ingredient, Qty, Unit". */
export function isTableHeader(row: string): boolean {
  return cellsOf(row).filter((cell) => COLUMN.test(fold(cell))).length > 1;
}

const EATERS =
  /^(?:people|persons?|pers|pax|covers|personen|personnes|personas|porties|portionen|porciones|raciones)\.?$/;
const FOR_EATERS = /^(?:serves|feeds|servings?|portions?|porties|portionen|covers)\b[: ]*/;
const MAKES = /^(?:makes|yields?|opbrengst|ergibt)\b[: ]*/;

export type Output = { portions: number } | { yield: Amount };

/** "Serves 4", "Makes 2 l". It is `unclear` where a row speaks of the output without one figure. */
export function readOutput(text: string, mark: DecimalMark | null): Output | 'unclear' | null {
  const folded = fold(text).replace(/^[^\p{L}\d]+|\.$/gu, '');
  const [serves, makes] = [FOR_EATERS.test(folded), MAKES.test(folded)];
  const figure = folded
    .replace(serves ? FOR_EATERS : MAKES, '')
    .replace(/^(?:for|voor|fur|pour|para) /, '');
  const amount = readAmount(figure, mark);
  const [only] = amount?.options ?? [];
  if (!amount || !only) return serves || makes ? 'unclear' : null;

  const eaters = amount.rest
    ? amount.bare && EATERS.test(amount.rest)
    : only.unit === 'portion' || (amount.bare && !makes && figure !== folded);
  if (!eaters && !makes) return serves ? 'unclear' : null;
  if (amount.doubt) return 'unclear';
  if (!eaters) return { yield: only };
  return /^\d+$/.test(only.qty) ? { portions: Number(only.qty) } : 'unclear';
}

const TIMING =
  /^\P{L}*(?:\p{L}+ time ?[:\d]|(?:prep(?:aration)?|cook(?:ing)?|bak(?:e|ing)|total|ready in)(?: time\b|:| \d[^.]{0,12}$))/iu;
const ASIDE =
  /^(?:https?:\/\/|www\.|(?:source|author|notes?|tips?|course|cuisine|calories|difficulty|allergens):|\d+ ?(?:min(?:ute)?s?|h(?:ou)?rs?|kcal)\.?$)/i;

/** A time, a source or a tip: neither a line nor a step. */
export function isAside(text: string): boolean {
  return TIMING.test(text) || ASIDE.test(text);
}

const VERBS =
  /^(?:add|bake|beat|blanch|blend|blitz|boil|bring|chill|chop|combine|cook|cover|cut|drain|fold|fry|heat|knead|leave|let|melt|mix|peel|place|pour|preheat|put|reduce|remove|rinse|saute|season|serve|sift|simmer|stir|strain|sweat|toss|transfer|whisk)[ ,.]/;

/** Whether a text opens with an order to the cook. */
export function isOrder(text: string): boolean {
  return VERBS.test(fold(text));
}

/** Whether a text reads as a sentence, and not as the name of something. */
export function isProse(text: string): boolean {
  const words = text.replace(/\([^()]*\)/g, '').split(' ').length;
  if (isOrder(text)) return true;
  return !/\bto taste\.?$/i.test(text) && words >= (/[.!]$/.test(text) ? 5 : 12);
}

/** The text after "1.", "2)" or "Step 3". Null for a row that is not numbered. */
export function afterNumbering(text: string): string | null {
  const numbering =
    /^(?:(?:step|stap|schritt|[eé]tape|paso) ?\d{1,3}\b[ .:)–-]*|\(?\d{1,3}(?:\.?\)|[.:](?!\d)) ?)/i;
  return numbering.test(text) ? text.replace(numbering, '') : null;
}

/** "For the sauce", "Topping:", or a row set in bold. */
export function isSubheading(raw: string, text: string): boolean {
  return /^(?:#|\*\*.*\*\*$)/.test(raw.trim()) || /^for the |:$/i.test(text);
}

/** Whether a wordy row among the ingredients is still one of them. */
export function isListed(raw: string, text: string): boolean {
  return !isOrder(text) && (isBulleted(raw) || !/[.!]$/.test(text));
}
