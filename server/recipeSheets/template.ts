import type { DecimalMark } from '@brunoise/core/numbers/typed';
import type { Column } from '@brunoise/core/recipeSheets/columns';
import type { Download } from '../http/handlers';
import { csvFile, csvText, type Cell } from '../tables/writeCsv';

export const TEMPLATE_COLUMNS: readonly Column[] = [
  'recipe',
  'type',
  'yield',
  'portions',
  'price',
  'ingredient',
  'quantity',
  'unit',
];

const EXAMPLE: Cell[][] = [
  ['Leek soup', 'dish', '', 4, { decimal: '8.50' }, 'Leeks', 600, 'g'],
  ['Leek soup', '', '', '', '', 'Butter', 50, 'g'],
  ['Leek soup', '', '', '', '', 'Vegetable stock', 1.2, 'l'],
  ['Vegetable stock', 'sub', '2 l', '', '', 'Onions', 400, 'g'],
  ['Vegetable stock', '', '', '', '', 'Carrots', 300, 'g'],
  ['Vegetable stock', '', '', '', '', 'Bay leaves', 2, 'piece'],
];

export function recipeTemplate(mark: DecimalMark): Download {
  return csvFile('recipe-template.csv', [csvText([TEMPLATE_COLUMNS, ...EXAMPLE], mark)]);
}
