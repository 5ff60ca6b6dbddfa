import { setTimeout } from 'node:timers/promises';
import { allPages } from '@brunoise/core/contract/paging';

/** A CSV price list. Each row is `code;description;pack;price`. */
export const priceList = (...rows) => ['Code;Description;Pack;Price', ...rows].join('\n');

/** A CSV invoice under a letterhead. Each row is `code;description;pack;qty;price;discount;total`. */
export const invoice = (letterhead, ...rows) =>
  [...letterhead, 'Code;Description;Pack;Qty;Price;Discount %;Total', ...rows].join('\n');

/** Polls an import, as the app does, until it has been read or has failed. */
export async function untilRead(client, { id }) {
  for (let wait = 20; ; wait = Math.min(wait + 10, 100)) {
    const document = await client.getImport({ params: { id } });
    if (document.status !== 'processing') return document;
    await setTimeout(wait);
  }
}

export async function importFile(client, bytes, more = {}) {
  const body = { kind: 'pricelist', file_keys: [await client.upload(bytes)], ...more };
  return untilRead(client, await client.createImport({ body }));
}

export function linesOf(client, { id }, filter = {}) {
  return allPages((cursor) =>
    client.listImportLines({ params: { id }, query: { ...filter, cursor } }),
  );
}

/** Gives a supplier a product of 1 kg. With a price, the ingredient is bought as that product. */
export async function stock(client, supplier, ingredient, supplier_code, price) {
  const product = await client.createSupplierProduct({
    body: {
      supplier_id: supplier.id,
      ingredient_id: ingredient.id,
      supplier_code,
      description: ingredient.name,
      pack_qty: '1',
      pack_unit: 'kg',
    },
  });
  if (price) {
    const body = { price, qty: '1', unit: 'kg', supplier_product_id: product.id };
    await client.addPrice({ params: ingredient, body: { ...body, effective_on: '2020-01-01' } });
  }
  return product;
}

/** A line as a reader gives it, for 1 kg. */
export function readLine(description, unit_price, more = {}) {
  return {
    raw_text: `${description} ${unit_price}`,
    supplier_code: null,
    description,
    qty: null,
    unit_price,
    pack_qty: '1',
    pack_unit: 'kg',
    pack_text: null,
    discount_pct: null,
    included_vat_pct: null,
    total: null,
    exclusion: null,
    doubts: [],
    ...more,
  };
}
