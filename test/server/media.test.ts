import sharp from 'sharp';
import { expect, test } from 'vitest';
import { dish } from '../support/book';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

test("a photo is its uploader's until a recipe names it, and only unused uploads are cleared", async () => {
  const { chef, cook } = await createKitchen(server);
  const [key, unused] = [await chef.upload(photo), await chef.upload(photo)];
  await expect(cook.getMedia({ params: { key } })).rejects.toMatchObject({ status: 404 });

  await chef.createRecipe({ body: dish('Toast', [], { photo_key: key }) });
  await server.hurryJobs('clear-unused-file');
  expect(Buffer.from(await cook.getMedia({ params: { key } }))).toEqual(photo);
  await expect(chef.getMedia({ params: { key: unused } })).rejects.toMatchObject({ status: 404 });
});

test("a colleague's upload cannot be attached, nor a text file as a photo", async () => {
  const { chef, manager } = await createKitchen(server);
  const withPhoto = (photo_key) => chef.createRecipe({ body: dish('Toast', [], { photo_key }) });
  await expect(withPhoto(await manager.upload(photo))).rejects.toMatchObject({ status: 404 });
  await expect(withPhoto(await chef.upload('code,price', 'photo.jpg'))).rejects.toMatchObject({
    status: 422,
  });
});

test('an uploaded page is served as a text download', async () => {
  const { chef } = await createKitchen(server);
  const key = await chef.upload('<h1>Prices</h1>', 'prices.html');
  const { headers } = await fetch(`${server.url}/api/media/${key}`, chef.photoSource(key));
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/plain; charset=utf-8',
    'content-disposition': expect.stringMatching(/^attachment/),
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['Prices%20M%C3%A4rz.csv', 'Prices März.csv'],
  ['Up 5%2027.csv', 'Up 5%2027.csv'],
  ['cream-35%fat.csv', 'cream-35%fat.csv'],
])('a file sent as %s is named %s', async (sent, name) => {
  const { chef } = await createKitchen(server);
  const file_keys = [await chef.upload('code,price', sent)];
  const { files } = await chef.createImport({ body: { kind: 'pricelist', file_keys } });
  expect(files[0].name).toBe(name);
});
