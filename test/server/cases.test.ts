import { expect, test } from 'vitest';
import bistro from '../../dev/demo/bistro.json';
import answers from '../cases/bistro-answers.json';
import cases from '../cases/costing.json';
import { enterBook } from '../support/book';
import { createDemoKitchen, createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();

async function listedByName(chef) {
  const { items } = await chef.listRecipes({});
  return Object.fromEntries(items.map((row) => [row.name, row]));
}

test.each([...cases, { ...bistro, about: 'The bistro', expected: answers }])(
  '$about',
  async (book) => {
    const { chef } = await createKitchen(server);
    expect(await enterBook(chef, book)).toMatchObject(book.expected);
    expect(await listedByName(chef)).toMatchObject(book.expected);
  },
);

test("the demo kitchen's costs are the bistro's", async () => {
  const { chef } = await createDemoKitchen(server);
  expect(await listedByName(chef)).toMatchObject(answers);
});
