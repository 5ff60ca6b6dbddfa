import { readRows } from '@brunoise/core/documents/readRows';
import { extractText } from '@brunoise/server/documents/extractText';
import { databaseFileStore } from '@brunoise/server/media/fileStore';
import { pino } from 'pino';
import { describe, expect, test, vi } from 'vitest';
import { setPrice } from '../support/book';
import { refused } from '../support/doors';
import { createImportKitchen } from '../support/importKitchen';
import { invoice, linesOf, priceList, stock, untilRead } from '../support/imports';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

// The real readers, without the second that it takes to start their process from source each time.
vi.mock('@brunoise/server/documents/readDocument', () => ({
  readDocument: async (pages, options) => readRows(await extractText(pages, () => {}), options),
}));

const files = { ...databaseFileStore, get: vi.fn(databaseFileStore.get) };
const server = useTestServer({ files, log: pino({ level: 'silent' }) });

const open = (...ingredients) => createImportKitchen(server, ingredients);
const verdicts = (lines) => lines.map((line) => [line.decision, ...line.reasons].join(' '));
const asInvoice = { kind: 'invoice' };
const LETTERHEAD = ['Valley Dairy Ltd', 'Invoice 2024-117', 'Date: 2024-03-14'];

describe('matching', () => {
  test('a description matches by itself only where it names the same thing', async () => {
    const { read } = await open('Crème fraîche', 'Chestnut mushrooms', 'Chocolate 70%');
    const { lines } = await read(
      priceList(
        'A1;CREME FRAICHE tub 1kg;1 kg;5.19',
        'A2;Mushroom, chestnut;2.5 kg;11.00',
        ...[
          'Peanut butter',
          'Nut butter',
          'Buttermilk',
          'Dried chestnut mushrooms',
          'Chocolate 54%',
        ].map((name, index) => `7${index};${name};1 kg;12.00`),
      ),
    );
    expect(verdicts(lines.slice(0, 2))).toEqual(['accept', 'accept']);
    expect(verdicts(lines.slice(2))).toEqual(Array(5).fill('pending low_confidence'));
  });

  test('known codes tell the supplier, unless they stand for other goods', async () => {
    const { read, dairy } = await open();
    expect((await read(priceList('0071;Butter 82%;1 kg;13.00'), {})).supplier_id).toBe(dairy.id);
    expect((await read(priceList('0071;Cod loin;1 kg;13.00'), {})).supplier_id).toBeNull();
  });

  test('another supplier has the lines matched again, and decisions stay', async () => {
    const { chef, read, patch, dairy, book } = await open('Flour');
    const list = await read(
      priceList('0071;Gold;1 kg;13.00', 'B;T55;25 kg;20.00', 'C;Flour;1 kg;1.00'),
      {},
    );
    await patch(list.lines[1], { matched_ingredient_id: book.Flour.id });
    await patch(list.lines[2], { decision: 'skip' });
    await chef.updateImport({ params: list, body: { supplier_id: dairy.id } });
    expect(await linesOf(chef, list)).toMatchObject([
      { ingredient_name: 'Butter', confidence: 1, decision: 'accept' },
      { ingredient_name: 'Flour', decision: 'accept' },
      { decision: 'skip' },
    ]);
  });

  test('confirmed codes and packs are remembered, and doubted after an undo', async () => {
    const { chef, read, patch, apply, book } = await open('Tomatoes');
    const tins = (pack, price) => read(priceList(`T9;Diced in juice;${pack};${price}`));
    const first = await tins('6/#10', '34.80');
    const accept = { decision: 'accept', matched_ingredient_id: book.Tomatoes.id };
    await refused(patch(first.lines[0], accept), 422);
    await patch(first.lines[0], { ...accept, pack_qty: '17.4', pack_unit: 'kg' });
    await apply(first);

    expect((await tins('6/#10', '36.54')).lines).toMatchObject([
      { decision: 'accept', confidence: 1, pack_qty: '17.4', change_pct: '5' },
    ]);
    expect(verdicts((await tins('4/#10', '30.00')).lines)).toEqual(['pending unknown_pack']);
    expect(verdicts((await tins('15 kg', '30.00')).lines)).toEqual(['pending pack_changed']);
    await chef.undoImport({ params: first });
    expect(verdicts((await tins('6/#10', '34.80')).lines)).toEqual(['pending was_undone']);
  });

  test('a rematched code goes to its new ingredient from then on', async () => {
    const { read, patch, apply, book, priceOf } = await open('Ghee');
    const first = await read(priceList('0071;Clarified;1 kg;14.00'));
    await patch(first.lines[0], { matched_ingredient_id: book.Ghee.id });
    await apply(first);
    await apply(await read(priceList('0071;Clarified;1 kg;15.00')));
    expect([await priceOf('Butter'), await priceOf('Ghee')]).toEqual(['0.012', '0.015']);
  });
});

describe('applying', () => {
  test('discounts count, and freight, deposits, returns and free goods do not', async () => {
    const { read, apply, patch, priceOf, dairy } = await open();
    const bill = await read(
      invoice(
        LETTERHEAD,
        '0071;Butter;1 kg;2;13.33;12.5;23.33',
        '0071;Butter;1 kg;-1;9.00;;-9.00',
        '0071;Butter;1 kg;1;0.00;;0.00',
        '9001;Crate deposit;;1;3.90;;3.90',
        '9002;Freight;;1;7.50;;7.50',
      ),
      asInvoice,
    );
    expect(bill).toMatchObject({
      supplier_id: dairy.id,
      number: '2024-117',
      dated_on: '2024-03-14',
    });
    await refused(patch(bill.lines[1], { decision: 'accept' }), 422);
    expect((await apply(bill)).tally).toMatchObject({ applied: 1, skipped: 4 });
    expect(await priceOf('Butter')).toBe('0.01166375');
  });

  test('included VAT is asked for, and taken off without rounding', async () => {
    const { chef, read, apply, patch, book } = await open();
    const list = await read('Code;Description;Pack;Price incl. VAT\n0071;Butter;1 kg;14.00');
    await refused(patch(list.lines[0], { decision: 'accept' }), 422);
    await chef.updateImport({ params: list, body: { included_vat_pct: '9' } });
    await apply(list);
    expect((await chef.getIngredient({ params: book.Butter })).exact_price_per_base).toBe('7/545');
  });

  test('no line is applied twice, and pending lines are finished later', async () => {
    const { read, apply, patch, ledger, priceOf } = await open();
    const list = await read(priceList('0071;Butter;1 kg;15.00', 'X;OLIVE OIL;6 x 0.75 l;45.00'));
    const tries = await Promise.allSettled([apply(list), apply(list), apply(list)]);
    expect(tries.map((each) => each.reason?.status ?? 200).sort()).toEqual([200, 409, 409]);
    await refused(patch(list.lines[0], { unit_price: '14' }), 409);

    await patch(list.lines[1], { decision: 'new' });
    await apply(list);
    expect(await priceOf('Olive oil')).toBe('0.01');
    expect(await ledger('Butter')).toMatchObject([
      { source: 'pricelist', document_id: list.id },
      {},
    ]);
  });

  test('the same file or number is blocked until the first import is undone', async () => {
    const { chef, read, apply, priceOf } = await open();
    const bill = (price) =>
      read(invoice(LETTERHEAD, `0071;Butter;1 kg;1;${price};;${price}`), asInvoice);
    const [first, sameFile, sameNumber] = [
      await bill('15.00'),
      await bill('15.00'),
      await bill('14.00'),
    ];
    await chef.updateImport({ params: sameFile, body: { number: '' } });
    await apply(first);
    await refused(apply(sameFile), 409);
    await refused(apply(sameNumber), 409);
    await refused(chef.discardImport({ params: first }), 409);
    expect((await chef.listPriceAlerts({})).items).toMatchObject([{ change_pct: '25' }]);

    await chef.undoImport({ params: first });
    expect(await priceOf('Butter')).toBe('0.012');
    expect((await chef.listPriceAlerts({})).items).toEqual([]);
    await apply(sameNumber);
    expect(await priceOf('Butter')).toBe('0.014');
  });

  test("a rival's list gives offers, and its invoice the price", async () => {
    const { chef, read, apply, priceOf, ledger } = await open();
    const { id: supplier_id } = await chef.createSupplier({ body: { name: 'Hill Farm' } });
    const list = await read(priceList('H1;Butter;1 kg;11.00'), { supplier_id });
    expect(list.lines).toMatchObject([{ decision: 'accept', outcome: 'offer' }]);
    expect((await apply(list)).tally).toMatchObject({ applied: 1, in_use: 0 });
    expect(await ledger('Butter')).toMatchObject([{ offer: true, supplier_id }, { current: true }]);

    await apply(await read(invoice(['Hill Farm'], 'H1;Butter;1 kg;2;11.50;;23.00'), asInvoice));
    expect(await priceOf('Butter')).toBe('0.0115');
  });

  test.each(['invoice', 'pricelist'])('the product in use has the last word: %s', async (kind) => {
    const { read, apply, priceOf } = await open();
    const rows = ['0071;Butter;1 kg;1;13.00;;13.00', '0072;Butter;250 g;1;3.75;;3.75'];
    expect((await apply(await read(invoice(LETTERHEAD, ...rows), { kind }))).tally.applied).toBe(2);
    expect(await priceOf('Butter')).toBe('0.013');
  });

  test('a line that the book has overtaken since the review is held back', async () => {
    const { chef, read, apply, book } = await open('Flour');
    const list = await read(priceList('0071;Butter;1 kg;13.00', 'F;Flour;1 kg;1.00'));
    await setPrice(chef, book.Butter, '6.00');
    expect(await chef.deleteIngredient({ params: book.Flour })).toMatchObject({ archived: false });
    expect((await apply(list)).status).toBe('ready');
    expect(verdicts(await linesOf(chef, list))).toEqual(['pending big_move', 'pending no_match']);
  });

  test('documents that were read together learn from each other', async () => {
    const { chef, read, apply, patch, book, dairy, priceOf } = await open('Flour', 'Rice');
    const first = await read(priceList('F;T55;1 kg;1.00', 'S;Salt;1 kg;0.50'));
    const second = await read(
      priceList('F;T55;1 kg;1.10', 'R;Arborio;1 kg;3.00', 'S;Salt;1 kg;0.60'),
    );
    for (const line of [first.lines[1], ...second.lines.slice(1)]) {
      await patch(line, { decision: 'new' });
    }
    await patch(first.lines[0], { matched_ingredient_id: book.Flour.id });
    await apply(first);
    await server.jobsDone();
    await stock(chef, dairy, book.Rice, 'R');
    await apply(second);
    expect([await priceOf('Flour'), await priceOf('Rice')]).toEqual(['0.0011', '0.003']);
    expect(await priceOf('Salt')).toBe('0.0006');
  });

  test('an unsettled date is asked, and an older invoice only adds history', async () => {
    const { chef, read, apply, ledger } = await open();
    const bill = await read(
      invoice(['Date: 01/02/2019'], '0071;Butter;1 kg;1;9.00;;9.00'),
      asInvoice,
    );
    await refused(apply(bill), 422);
    await chef.updateImport({ params: bill, body: { dated_on: '2019-02-01' } });
    await apply(bill);
    expect(await linesOf(chef, bill)).toMatchObject([{ outcome: 'history', applied: true }]);
    expect(await ledger('Butter')).toMatchObject([
      { current: true },
      { effective_on: '2019-02-01' },
    ]);
  });

  test('lines are searched and decided in bulk, with no supplier too', async () => {
    const { chef, read, apply, priceOf } = await open();
    const list = await read(
      priceList('1;Rice;5 kg;10.00', '2;Rice;1 kg;3.00', '3;Thé vert;1 kg;30.00'),
      {},
    );
    const decide = (body) => chef.decideImportLines({ params: list, body });
    expect(await linesOf(chef, list, { stage: 'pending', search: 'rice', limit: 1 })).toHaveLength(
      2,
    );
    expect(await linesOf(chef, list, { search: '%' })).toEqual([]);
    expect(await decide({ decision: 'skip', search: 'VERT the' })).toEqual({ decided: 1, left: 0 });
    await decide({ decision: 'new' });
    await apply(list);
    expect([await priceOf('Rice'), await priceOf('Rice (1 kg)')]).toEqual(['0.002', '0.003']);

    const [{ matched_ingredient_id: id }] = await linesOf(chef, list);
    expect(await chef.deleteIngredient({ params: { id } })).toMatchObject({ archived: true });
  });
});

describe('reading', () => {
  test('another currency is refused, and discarding deletes the file', async () => {
    const { chef, read } = await open();
    const list = await read(priceList('0071;Butter;1 kg;£11.00'));
    expect(list).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('GBP'),
      lines: [],
    });
    await chef.discardImport({ params: list });
    await server.jobsDone();
    await refused(chef.getMedia({ params: list.files[0] }), 404);
  });

  test('unclear columns are asked once for a supplier', async () => {
    const { chef, read } = await open();
    const odd = (price) =>
      `Aa;Bb;Cc;Dd;Ee\n0071;Butter;1 kg;19.95;${price}\n0080;Lard;1 kg;7.95;4.10`;
    const first = await read(odd('13.00'));
    expect(first).toMatchObject({ status: 'failed', error_code: 'unclear_columns' });
    const roles = ['code', 'description', 'pack', null, 'price'];
    await untilRead(chef, await chef.chooseImportColumns({ params: first, body: { roles } }));
    expect((await linesOf(chef, first))[0].new_price_per_base).toBe('0.013');
    expect((await read(odd('14.00'), {})).lines[0].new_price_per_base).toBe('0.014');
  });

  test('a reading that keeps breaking off gives up with a reason, and can be retried', async () => {
    const { chef } = await open();
    const file_keys = [await chef.upload(priceList('0071;Butter;1 kg;13.00'))];
    files.get.mockRejectedValueOnce(new Error('Out of memory'));
    const params = await chef.createImport({ body: { kind: 'pricelist', file_keys } });
    const asIfKilledTwice = `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => now(), attempts => 3)
      FROM graphile_worker.jobs WHERE last_error IS NOT NULL AND locked_at IS NULL`;
    await expect
      .poll(() => server.services.database.owner.query(asIfKilledTwice), { timeout: 30_000 })
      .toHaveLength(1);
    expect(await untilRead(chef, params)).toMatchObject({ error_code: 'reading_broke_off' });
    expect((await untilRead(chef, await chef.retryImport({ params }))).status).toBe('ready');
  });

  test("an import and its file are for the organization's chefs and managers", async () => {
    const { manager, cook, read } = await open();
    const list = await read(priceList('0071;Butter;1 kg;13.00'));
    expect((await manager.listImports({})).items).toMatchObject([{ id: list.id }]);
    await expect(manager.getMedia({ params: list.files[0] })).resolves.toBeTruthy();
    await refused(cook.getImport({ params: list }), 403);
    await refused(cook.getMedia({ params: list.files[0] }), 404);
    await refused(linesOf((await createKitchen(server)).chef, list), 404);
  });
});
