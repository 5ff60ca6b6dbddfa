import { append, distinct, groupBy } from '../collections';
import { fold } from '../text';
import { setsPrice, type KnownProduct, type PrintedPack, type ReviewLine } from './line';

export interface Match {
  ingredientId: string;
  confidence: number;
}

export interface Candidate {
  id: string;
  words: string[];
}

const SHORTLIST = 3;
/** Below this, a suggestion is more hindrance than help. */
const WORTH_SUGGESTING = 0.4;
const NOT_QUITE_SURE = 0.79;

/** A word's head survives plurals and abbreviations, and its tail compounds such as `roomboter`. */
function clues(words: readonly string[]): string[] {
  return distinct(words.flatMap((word) => [word, `${word.slice(0, 3)}<`, `>${word.slice(-4)}`]));
}

/**
 * Finds the few ingredients that a description is worth scoring against, so that a long list is
 * not scored against the whole book.
 */
export function createShortlist(
  ingredients: readonly Candidate[],
): (words: readonly string[]) => Candidate[] {
  const holders = new Map<string, (Candidate & { size: number; shared: number })[]>();
  for (const { id, words } of ingredients) {
    const own = clues(words);
    const entry = { id, words, size: own.length, shared: 0 };
    for (const clue of own) append(holders, clue, entry);
  }

  return (words) => {
    const wanted = clues(words);
    const touched = [];
    for (const clue of wanted) {
      for (const entry of holders.get(clue) ?? []) if (entry.shared++ === 0) touched.push(entry);
    }
    let best: { candidate: Candidate; overlap: number }[] = [];
    for (const candidate of touched) {
      const overlap = candidate.shared / candidate.size + candidate.shared / wanted.length;
      candidate.shared = 0;
      if (overlap <= (best[SHORTLIST - 1]?.overlap ?? 0)) continue;
      best = [...best, { candidate, overlap }].sort((a, b) => b.overlap - a.overlap);
      best = best.slice(0, SHORTLIST);
    }
    return best.map(({ candidate }) => candidate);
  };
}

const ENDINGS = ['', 's', 'es', 'e', 'en', 'n', 'x'];

function isAmong(word: string, words: readonly string[]): boolean {
  return words.some((other) => ENDINGS.some((end) => word + end === other || other + end === word));
}

/** However alike two texts look, one word makes another product: nut butter, dried thyme. */
function saysTheSame(description: readonly string[], name: readonly string[]): boolean {
  return (
    name.every((word) => isAmong(word, description)) &&
    description.every((word) => /^\d+$/.test(word) || isAmong(word, name))
  );
}

/** The best of the candidates, each with its similarity to the description, from 0 to 1. */
export function bestMatch(
  words: readonly string[],
  scored: readonly (Candidate & { similarity: number })[],
): Match | null {
  const [best, second] = [...scored].sort((a, b) => b.similarity - a.similarity);
  if (!best || best.similarity < WORTH_SUGGESTING) return null;
  const sure = saysTheSame(words, best.words) && second?.similarity !== best.similarity;
  const confidence = sure ? best.similarity : Math.min(best.similarity, NOT_QUITE_SURE);
  return { ingredientId: best.id, confidence: Math.floor(confidence * 100) / 100 };
}

function printedAlike(a: PrintedPack, b: PrintedPack): boolean {
  if (a.qty && b.qty) return Number(a.qty) === Number(b.qty) && a.unit === b.unit;
  return a.qty === b.qty && fold(a.text ?? '') === fold(b.text ?? '');
}

/** Finds the product that a line names: by its code, or without one by its very description. */
export function createProductFinder(
  products: readonly KnownProduct[],
): (line: ReviewLine) => KnownProduct | undefined {
  const byCode = new Map(products.map((product) => [product.supplier_code, product]));
  const byDescription = groupBy(products, (product) => fold(product.description));
  return ({ supplier_code, description, printed_pack }) => {
    if (supplier_code) return byCode.get(supplier_code);
    const namesakes = byDescription.get(fold(description)) ?? [];
    if (namesakes.length === 1) return namesakes[0];
    return namesakes.find(
      ({ last_printed_pack: last }) => last && printedAlike(last, printed_pack),
    );
  };
}

/** The confirmed pack stands, unless the print tells another or is no longer what it was then. */
function packOf(
  printed: PrintedPack,
  product?: KnownProduct,
): Pick<ReviewLine, 'pack_qty' | 'pack_unit'> {
  const last = product?.last_printed_pack;
  const stands = (!printed.qty && !(last && printed.text)) || (last && printedAlike(last, printed));
  return product && stands
    ? { pack_qty: product.pack_qty, pack_unit: product.pack_unit }
    : { pack_qty: printed.qty, pack_unit: printed.unit };
}

/** A line with its product and match. What a person chose or confirmed is kept. */
export function matched<T extends ReviewLine>(
  line: T,
  product: KnownProduct | undefined,
  match: Match | null,
): T {
  const confirmed = setsPrice(line.choice);
  return {
    ...line,
    product_id: product?.id ?? null,
    ...(!confirmed && !line.pack_by_hand && packOf(line.printed_pack, product)),
    ...(!confirmed &&
      !line.matched_by_hand && {
        matched_ingredient_id: match?.ingredientId ?? null,
        confidence: match?.confidence ?? 0,
      }),
  };
}

/**
 * A line whose product may have become known since its review. It does not make that product's
 * ingredient a second time, and waits if it was about to price another one unasked.
 */
export function relinked<T extends ReviewLine>(line: T, product: KnownProduct | undefined): T {
  const linked = { ...line, product_id: product?.id ?? null };
  if (!product || product.id === line.product_id) return linked;
  const known = { ...linked, matched_ingredient_id: product.ingredient_id, confidence: 1 };
  if (line.choice === 'new') return { ...known, choice: null };
  const stands =
    line.choice || line.matched_by_hand || line.matched_ingredient_id === product.ingredient_id;
  return stands ? linked : { ...known, choice: 'pending' };
}
