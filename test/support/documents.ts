import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { inspectUpload } from '@brunoise/server/media/inspect';
import PDFDocument from 'pdfkit';

/** A file of test/cases/invoices: made-up invoices, as PDFs and as simulated photos. */
export const sample = (name) => readFileSync(new URL(`../cases/invoices/${name}`, import.meta.url));
export const truthOf = (name) => JSON.parse(String(sample(`${name}.truth.json`)));

/** What a line must get right, from a reading or from a truth. */
export const codeAndPrice = (line) =>
  `${line.supplier_code ?? line.code} at ${line.unit_price ?? line.unitPrice}`;

export function asFiles(...contents) {
  return Promise.all(
    contents.map(async (content) => {
      const bytes = Buffer.from(content);
      return { name: 'upload', bytes, contentType: await inspectUpload(bytes) };
    }),
  );
}

export function makePdf(draw, options = {}) {
  const pdf = new PDFDocument({ size: 'A4', ...options });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}
