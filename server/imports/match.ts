import { distinct } from '@brunoise/core/collections';
import {
  bestMatch,
  createProductFinder,
  createShortlist,
  matched,
  type Match,
} from '@brunoise/core/imports/matching';
import { productWords } from '@brunoise/core/imports/wording';
import { oneRow } from '../db/sql';
import { ingredientNames } from '../ingredients/read';
import { mapInSlices } from '../slices';
import type { Work } from '../work';
import type { DocumentRecord, LineRecord } from './entities';
import { factsFor, productsOf } from './facts';
import { triageLines } from './lines';

const DESCRIPTIONS_PER_QUERY = 2000;

/** `word_similarity` alone would take any text with "butter" in it for butter. */
async function similarities(work: Work, names: string[], texts: string[]): Promise<number[]> {
  const { scores } = await oneRow<{ scores: number[] | null }>(
    work.db,
    `SELECT json_agg((similarity(name, text) + word_similarity(name, text)) / 2 ORDER BY n) AS scores
     FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS pair (name, text, n)`,
    [names, texts],
  );
  return scores ?? [];
}

async function matchDescriptions(
  work: Work,
  descriptions: readonly string[],
  ingredients: readonly { id: string; name: string }[],
): Promise<Map<string, Match | null>> {
  const matches = new Map<string, Match | null>();
  if (descriptions.length === 0) return matches;
  const shortlist = createShortlist(
    await mapInSlices(ingredients, ({ id, name }) => ({ id, words: productWords(name) })),
  );
  for (let from = 0; from < descriptions.length; from += DESCRIPTIONS_PER_QUERY) {
    const batch = descriptions.slice(from, from + DESCRIPTIONS_PER_QUERY);
    const asked = await mapInSlices(batch, (description) => {
      const words = productWords(description);
      return { description, words, candidates: shortlist(words) };
    });
    const scores = await similarities(
      work,
      asked.flatMap(({ candidates }) => candidates.map(({ words }) => words.join(' '))),
      asked.flatMap(({ candidates, words }) => candidates.map(() => words.join(' '))),
    );
    let next = 0;
    for (const { description, words, candidates } of asked) {
      const scored = candidates.map((candidate) => ({ ...candidate, similarity: scores[next++]! }));
      matches.set(description, bestMatch(words, scored));
    }
  }
  return matches;
}

/** Matches lines by the supplier's products, else by description, and triages them. */
export async function matchLines(
  work: Work,
  document: DocumentRecord,
  lines: readonly LineRecord[],
): Promise<LineRecord[]> {
  const ingredients = await ingredientNames(work);
  const live = new Set(ingredients.map(({ id }) => id));
  const findProduct = createProductFinder(await productsOf(work, document.supplier_id));
  const found = await mapInSlices(lines, (line) => {
    const product = findProduct(line);
    const known = product && live.has(product.ingredient_id);
    const match = known ? { ingredientId: product.ingredient_id, confidence: 1 } : null;
    return { line, product, match };
  });
  const unknown = distinct(found.map(({ line, match }) => (match ? null : line.description)));
  const guesses = await matchDescriptions(work, unknown, ingredients);
  const placed = await mapInSlices(found, ({ line, product, match }) =>
    matched(line, product, match ?? guesses.get(line.description) ?? null),
  );
  return triageLines(placed, await factsFor(work, document, placed));
}
