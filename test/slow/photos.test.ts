import { readDocument } from '@brunoise/server/documents/readDocument';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { asFiles, codeAndPrice, makePdf, sample, truthOf } from '../support/documents';

const NAMES = ['nl', 'uk', 'us'];
const read = async (...contents) => readDocument(await asFiles(...contents), { kind: 'invoice' });

function shareRight({ lines }, truths) {
  const found = lines.map(codeAndPrice);
  return truths.filter((line) => found.includes(codeAndPrice(line))).length / truths.length;
}

it.each(NAMES)('reads 95%% of the codes and prices on the %s photo', async (name) => {
  const { number, lines } = truthOf(name);
  const reading = await read(sample(`${name}.photo.jpg`));
  expect(reading).toMatchObject({ number, dates: ['2026-12-14'] });
  expect(shareRight(reading, lines)).toBeGreaterThanOrEqual(0.95);
});

it.each(NAMES)('doubts every misread price on the harsh %s photo', async (name) => {
  const { lines } = await read(sample(`${name}.hard.jpg`));
  const right = truthOf(name).lines.map(codeAndPrice);
  const trusted = lines.filter(({ doubts, exclusion }) => doubts.length === 0 && !exclusion);
  expect(lines.length).toBeGreaterThan(10);
  expect(trusted.filter((line) => !right.includes(codeAndPrice(line)))).toEqual([]);
});

it('reads a PDF that was scanned upside down', async () => {
  const scan = await sharp(sample('nl.photo.jpg')).rotate(180).toBuffer();
  const reading = await read(await makePdf((pdf) => pdf.image(scan, 0, 0, { width: 595 })));
  expect(shareRight(reading, truthOf('nl').lines)).toBeGreaterThanOrEqual(0.95);
});

it('reads a second photo that does not repeat the header', async () => {
  const lines = truthOf('nl').lines.slice(0, 10);
  const rows = lines.map((line) => [
    line.code,
    line.description,
    line.pack,
    line.qty,
    line.unitPrice.toFixed(2),
    line.total.toFixed(2),
  ]);
  const photo = (cells, turn) => {
    const texts = cells.flatMap((row, y) =>
      row.map(
        (cell, x) =>
          `<text x="${[80, 240, 620, 840, 960, 1120][x]}" y="${200 + y * 44}">${cell}</text>`,
      ),
    );
    const svg = `<svg width="1300" height="900" font-family="sans-serif" font-size="24">${texts.join('')}</svg>`;
    return sharp(Buffer.from(svg)).flatten({ background: 'white' }).rotate(turn).jpeg().toBuffer();
  };
  const header = ['Code', 'Product', 'Pack', 'Qty', 'Price', 'Total'];
  const reading = await read(
    await photo([header, ...rows.slice(0, 5)], 6),
    await photo(rows.slice(5), 265),
  );
  expect(reading.lines.map(codeAndPrice)).toEqual(lines.map(codeAndPrice));
});

it('refuses a photo with no text, and one that is cut off', async () => {
  const wall = sharp({ create: { width: 900, height: 700, channels: 3, background: 'tan' } });
  await expect(read(await wall.jpeg().toBuffer())).rejects.toThrow('No text could be read');
  await expect(read(sample('nl.photo.jpg').subarray(0, 90_000))).rejects.toThrow('damaged');
});
