import { expect, test } from 'vitest';
import { readLine } from './line';
import { createMatcher } from './match';

const unit = (name) => ({ custom_units: [{ name, qty: '5', unit: 'g' }] });

function match(text, ...items) {
  const book = items.map((item) => (item.name ? item : { name: item }));
  const { item, candidates, ...found } = createMatcher(book)(readLine(text, '.'));
  return { ...found, name: item?.name, candidates: candidates?.map(({ name }) => name) };
}

test.each([
  ['200 g creme FRAICHE', 'Crème fraîche'],
  ['1 tomato', 'Tomatoes'],
  ['2 bay leaves', 'Bay leaf'],
  ['3 chillies, sliced', 'Chilli'],
  ['1 anchovy', 'Anchovies'],
  ['50 g self raising flour', 'Self-raising flour'],
])('%j is surely %s', (text, name) => {
  expect(match(text, 'Butter', name)).toMatchObject({ kind: 'sure', name });
});

test('butter is never surely peanut butter or buttermilk', () => {
  expect(match('200 g butter', 'Buttermilk', 'Peanut butter', 'Leek')).toMatchObject({
    kind: 'unsure',
    candidates: expect.toSatisfy((names) => names.toSorted().join() === 'Buttermilk,Peanut butter'),
  });
  expect(match('200 g peanut butter', 'Butter').kind).toBe('unsure');
  expect(match('2 peppers', 'Pepper').kind).toBe('unsure');
});

test('two things of one name are unsure', () => {
  expect(match('1 egg', 'Eggs', 'egg').candidates).toEqual(['Eggs', 'egg']);
});

test('a misspelling gets candidates, and a new name none', () => {
  expect(
    match('1 kg tomatoe paste', 'Potatoes', 'Tomato purée', 'Tomato pasta').candidates[0],
  ).toBe('Tomato pasta');
  expect(match('200 g buter', 'Butter', 'Leek').candidates).toEqual(['Butter']);
  expect(match('200 g quince', 'Butter', 'Leek').kind).toBe('none');
  expect(match('200 g', 'Butter', '-').kind).toBe('none');
});

test('a name may hold what looks like a note or a container', () => {
  expect(match('200 g butter, salted', 'Butter', 'Butter, salted')).toMatchObject({
    name: 'Butter, salted',
    note: null,
  });
  expect(match('200 g butter, soft', 'Butter', 'Butter, salted')).toMatchObject({
    name: 'Butter',
    note: 'soft',
  });
  expect(match('200 g butter, salted, soft', 'Butter', 'Butter, salted')).toMatchObject({
    name: 'Butter, salted',
    note: 'soft',
  });
  expect(match('200 g pot barley', 'Barley', 'Pot barley')).toMatchObject({
    name: 'Pot barley',
    note: null,
  });
});

test.each([
  ['2 cloves garlic', 'clove'],
  ['1 clove garlic', 'cloves'],
  ['2 garlic cloves', 'clove'],
  ['2 braids garlic', 'braid'],
])("%j takes the item's own unit", (text, name) => {
  expect(match(text, { name: 'Garlic', ...unit(name) })).toMatchObject({
    kind: 'sure',
    unit: name,
  });
});
