import { randomUUID } from 'node:crypto';
import { Refusal } from '@brunoise/core/contract/errors';
import { day, decimal, instant } from '@brunoise/core/contract/fields';
import { FIRST_SETTINGS } from '@brunoise/core/contract/settings';
import { codeRequest } from '@brunoise/core/contract/signIn';
import { findDates } from '@brunoise/core/documents/dates';
import { readPack } from '@brunoise/core/documents/packs/pack';
import { readRows } from '@brunoise/core/documents/readRows';
import { senderIn } from '@brunoise/core/imports/heading';
import { ingredientName, productWords } from '@brunoise/core/imports/wording';
import { parseNumber } from '@brunoise/core/numbers/typed';
import { readRecipe } from '@brunoise/core/paste/recipe';
import { headerScore } from '@brunoise/core/recipeSheets/columns';
import { planImport } from '@brunoise/core/recipeSheets/plan';
import { readSheet } from '@brunoise/core/recipeSheets/sheet';
import { readQuantity } from '@brunoise/core/units/quantity';
import { readSheets } from '@brunoise/server/documents/readSheets';
import { mapInSlices } from '@brunoise/server/slices';
import { readTables } from '@brunoise/server/tables/readTable';

async function readInvoice(text) {
  const file = `${text}\nCode;Description;Pack;Qty;Price;Total\n${text};${text};${text};1;2.50;${text}`;
  const reading = readRows(await readSheets([Buffer.from(file)]), { kind: 'invoice' });
  const wordings = reading.lines.map(({ description }) => description);
  return [
    senderIn(reading.letterhead, 'invoice'),
    wordings.map(productWords),
    wordings.map(ingredientName),
  ];
}

async function readRecipeSheet(text) {
  const header = `recipe;type;yield;portions;price;ingredient;quantity;unit;steps;${text}`;
  const file = `${header}\nSoup;dish;${text};1;${text};${text};${text};${text};${text}`;
  const [table] = await readTables(Buffer.from(file), headerScore, 1000);
  return planImport(
    readSheet(table),
    { ingredients: [], recipes: [], settings: FIRST_SETTINGS },
    { decimal_mark: null, pieces: 'whole' },
    { newId: randomUUID, mapAll: mapInSlices },
  );
}

/** Each way in for text that someone typed, pasted or sent in a file. */
export const PARSERS = Object.entries({
  number: (text) => parseNumber(text, ','),
  quantity: (text) => readQuantity(text, null),
  paste: readRecipe,
  pack: (text) => readPack(text, 'column', null),
  date: (text) => findDates([text], true).map((date) => day.parse(date)),
  field: (text) =>
    [decimal, day, instant, codeRequest.shape.email].map((field) => field.safeParse(text)),
  table: (text) => readTables(Buffer.from(text), headerScore, 1000),
  invoice: readInvoice,
  'recipe sheet': readRecipeSheet,
});

/** What a parser threw, unless it was a refusal that is worded for the user. */
export async function crashOf(parse, text) {
  try {
    await parse(text);
    return null;
  } catch (error) {
    return error instanceof Refusal ? null : error;
  }
}
