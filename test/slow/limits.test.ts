import { contract } from '@brunoise/core/contract/index';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { sendRaw } from '../support/badInput';
import { dish, enterBook, setPrice, sub } from '../support/book';
import { makePdf } from '../support/documents';
import { ask, health, useProduction } from '../support/faults';
import { importFile, priceList } from '../support/imports';
import { clientFor } from '../support/kitchen';
import { createBakery } from '../support/rush';

const MEGABYTE = 2 ** 20;

const stage = useProduction(['--max-old-space-size=256']);
let chef, Butter;
beforeEach(async () => void ({ chef, Butter } = await createBakery(stage.server)));
afterEach(async () => expect(await health(stage.server), stage.server.process.output()).toBe(200));

const refused = (call, status, words) =>
  expect(call).rejects.toMatchObject({ status, message: expect.stringContaining(words) });
const failed = (words) => ({ status: 'failed', error: expect.stringContaining(words) });
const butter = () => ({ ingredient_id: Butter.id, qty: '1', unit: 'kg' });
const save = (lines, more) => chef.createRecipe({ body: dish('Roux', lines, more) });

test('JSON of 2 MB', async () => {
  const send = (bytes) => {
    const padding = 'x'.repeat(bytes - '{"name":"Dairy","padding":""}'.length);
    const body = { name: 'Dairy', padding };
    return sendRaw({ ...stage.server, ...chef }, contract.createSupplier, { body });
  };
  expect(await send(2 * MEGABYTE)).toMatchObject({ status: 201 });
  for (const bytes of [2 * MEGABYTE + 1, 40 * MEGABYTE])
    expect(await send(bytes)).toEqual({ status: 413, said: expect.stringContaining('2 MB') });
});

test('a file of 25 MB, also several at once', async () => {
  const file = Buffer.alloc(25 * MEGABYTE, 'a,b\n');
  const thereAndBack = async () => chef.getMedia({ params: { key: await chef.upload(file) } });
  for (const copy of await Promise.all(Array.from({ length: 6 }, thereAndBack)))
    expect(file.equals(copy)).toBe(true);
  await refused(chef.upload(Buffer.alloc(25 * MEGABYTE + 1, 'a')), 413, '25 MB');
});

test('an image of 50 megapixels', async () => {
  const image = (height) =>
    sharp({ create: { width: 10_000, height, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
  expect(await importFile(chef, await image(5000))).toMatchObject(failed('No text could be read'));
  await refused(chef.upload(await image(5001)), 413, '50 megapixels');
});

test('a document of 30 pages', async () => {
  const document = (pages) =>
    makePdf((pdf) => {
      for (let page = 1; page <= pages; page++) {
        if (page > 1) pdf.addPage();
        ['Code|Description|Pack|Price', `${1000 + page}|Butter|1 kg|${page}.50`].forEach((row, y) =>
          row.split('|').forEach((cell, x) => pdf.text(cell, 50 + 120 * x, 200 + 20 * y)),
        );
      }
    });
  const { status, tally } = await importFile(chef, await document(30));
  expect([status, tally.pending + tally.accepted]).toEqual(['ready', 30]);
  expect(await importFile(chef, await document(31))).toMatchObject(failed('30 pages'));

  const file_keys = Array(31).fill(await chef.upload('a,b'));
  await refused(chef.createImport({ body: { kind: 'invoice', file_keys } }), 422, 'at most 30');
});

test('a price list of 50,000 rows', async () => {
  const list = (length) =>
    priceList(Array.from({ length }, (_, row) => `A${row};Article no${row};1 kg;2.50`).join('\n'));
  expect(await importFile(chef, list(50_000))).toMatchObject({ tally: { pending: 50_000 } });
  for (const rows of [50_001, 600_000])
    expect(await importFile(chef, list(rows))).toMatchObject(failed('50,000 rows'));
});

test('a recipe sheet of 200,000 rows, however wide', async () => {
  const importRows = async (row, count) => {
    const header = 'recipe,type,yield,portions,price,ingredient,quantity,unit';
    const file_key = await chef.upload(header + `\n${row}`.repeat(count));
    return chef.importRecipes({ body: { file_key } });
  };
  await refused(importRows('A', 200_001), 413, '200,000 rows');
  await refused(importRows('A,'.repeat(240), 21_000), 413, 'too large');
});

test('a recipe of 500 lines and 100,000 portions', async () => {
  const lines = (count) => Array(count).fill(butter());
  expect(await save(lines(500), { portions: 100_000 })).toMatchObject({ cost_per_portion: '0.04' });
  await refused(save(lines(501)), 422, 'lines: Use at most 500');
  await refused(save(Array(600_000).fill({})), 422, 'lines: Use at most 500');
  await refused(save(lines(1), { portions: 100_001 }), 422, 'from 1 to 100000');
});

test('recipes nested 50 deep', async () => {
  const level = (depth) =>
    sub(`Level ${depth}`, [
      depth > 1 ? { recipe: `Level ${depth - 1}`, qty: '1', unit: 'kg' } : butter(),
    ]);
  const recipes = Array.from({ length: 50 }, (_, index) => level(index + 1));
  const saved = await enterBook(chef, { recipes });
  expect(saved['Level 50'].total_cost).toBe('8');
  await refused(enterBook(chef, { recipes: [level(51)] }, saved), 422, '50 deep');
});

test('no exponent in a decimal, and no NUL in a text', async () => {
  for (const price of ['1e3', '1e999999999'])
    await refused(setPrice(chef, Butter, price), 422, 'price: Enter a number');
  expect(await setPrice(chef, Butter, '1000')).toMatchObject({ price_per_base: '1' });
  await refused(save([], { name: 'Ro\0ux' }), 422, 'name: Remove the invisible characters');
});

test('60 sign-in calls a minute', async () => {
  const { beginSignIn } = clientFor(stage.server.url);
  for (let call = 0; call < 60; call++) await beginSignIn({});
  await refused(beginSignIn({}), 429, 'Wait a minute');
});

test("20,000 of a member's calls a minute", async () => {
  const call = async (times) => {
    for (let count = 0; count < times; count++) await chef.listLocations({});
  };
  await call(50);
  // As if other servers had answered the rest of them.
  await ask(
    stage.server.env.DATABASE_URL,
    'UPDATE gate.rate_limits SET points = 19900 WHERE key = $1',
    [`member:${chef.member.id}`],
  );
  await call(100);
  await refused(call(50), 429, 'Wait a minute');
});
