import { expect, test } from 'vitest';
import { ingredientName, productWords } from './wording';

test.each([
  ['BUTTER UNSALTED, box 40 x 250g', 'Butter unsalted', 'butter unsalted'],
  ['Crème fraîche 30% (1 kg)', 'Crème fraîche 30%', 'creme fraiche 30'],
  ['Farine T55 sac de 25 kg', 'Farine T55', 'farine t55'],
  ["goat's cheese 4/5 LB", "Goat's cheese", 'goats cheese'],
  ['Frites 10 mm 4x2,5kg', 'Frites 10 mm', 'frites 10 mm'],
  ['1 kg', '1 kg', ''],
])('%s is named %s and matched as "%s"', (description, name, words) => {
  expect(ingredientName(description)).toBe(name);
  expect(productWords(description).join(' ')).toBe(words);
});
