import { randomUUID } from 'node:crypto';
import { byId } from '@brunoise/core/collections';
import { checkCanSetPrice, corrected, takesInBulk } from '@brunoise/core/imports/decide';
import { effectOfLine, lineFigures } from '@brunoise/core/imports/effect';
import { faultOf, senderIn, settleDate } from '@brunoise/core/imports/heading';
import { setsPrice, stageOf, STAGES, toReviewLine } from '@brunoise/core/imports/line';
import { createProductFinder, matched } from '@brunoise/core/imports/matching';
import { netPrice } from '@brunoise/core/imports/netPrice';
import { withNewIngredients } from '@brunoise/core/imports/remember';
import { rivalSets, triage } from '@brunoise/core/imports/triage';
import { createSearch, fold } from '@brunoise/core/text';
import { readLine } from '../support/imports';
import { fakeBook } from './book';
import { costedBook } from './costing';
import { now, onePage, Table, today } from './tables';

const CANNED = {
  letterhead: ['Valley Dairy'],
  number: '1042',
  dates: [],
  currencies: [],
  credit_note: false,
  columns: {
    headers: ['Item', 'Each'],
    roles: ['description', 'price'],
    samples: [['Butter', '15.00']],
    sure: true,
  },
  lines: [
    readLine('Butter', '15.00', { supplier_code: '0071' }),
    readLine('Chopped tomatoes', '33.60', { pack_qty: null, pack_unit: null }),
    readLine('Crate deposit', '3.90', { exclusion: 'deposit' }),
  ],
};

/** Whatever is uploaded reads as `tables.reader.reading`, after `tables.reader.delayMs`. */
export function fakeImports(tables) {
  const [documents, lines] = [new Table(), new Table()];
  const book = fakeBook(tables);
  tables.reader = { delayMs: 1000, reading: CANNED };

  const linesOf = (id, { stage, search = '' } = {}) =>
    createSearch(
      lines.all().filter((line) => line.document_id === id && (!stage || stageOf(line) === stage)),
      (line) => line.description,
    )(search);
  const factsOf = (id) => ({
    kind: documents.need(id).kind,
    supplierId: documents.need(id).supplier_id,
    ingredients: byId(costedBook(tables).ingredients),
    products: tables.products,
  });
  const effectOf = (line, id = line.document_id) =>
    line.effect ??
    effectOfLine(line, factsOf(id), { datedOn: documents.need(id).dated_on, today: today() });
  const describeLine = (line) => ({
    ...line,
    ...lineFigures(line, factsOf(line.document_id), effectOf(line)),
  });
  const describe = (document) => {
    const count = (stage, test = Boolean) => linesOf(document.id, { stage }).filter(test).length;
    const tally = {
      ...Object.fromEntries(STAGES.map((stage) => [stage, count(stage)])),
      in_use: count('applied', ({ effect }) => effect.outcome === 'current'),
      unmatched: count('pending', takesInBulk('new', [])),
      unknown_vat: count('pending', ({ reasons }) => reasons.includes('unknown_vat')),
    };
    const supplier_name = tables.suppliers.get(document.supplier_id)?.name ?? null;
    return { ...document, tally, supplier_name, duplicate_of: null };
  };

  const save = (id, changed) => {
    changed.forEach((line) => lines.put(line));
    for (const rivals of rivalSets(linesOf(id))) {
      triage(rivals, factsOf(id)).forEach((line) => lines.put(line));
    }
  };
  const match = ({ id, supplier_id }) => {
    const own = tables.products.all().filter((product) => product.supplier_id === supplier_id);
    const place = (line) => {
      const product = createProductFinder(own)(line);
      const ingredientId =
        product?.ingredient_id ??
        tables.ingredients.all().find(({ name }) => fold(name) === fold(line.description))?.id;
      return matched(line, product, ingredientId && { ingredientId, confidence: 1 });
    };
    save(id, linesOf(id).map(place));
    return describe(documents.need(id));
  };

  const finishReading = ({ id, kind, roles }) => {
    const { reading } = tables.reader;
    const columns = { ...reading.columns, ...(roles && { roles, sure: true }) };
    const fault = faultOf({ ...reading, columns }, tables.identity.organization.currency);
    const document = documents.put({
      id,
      columns,
      status: fault ? 'failed' : 'ready',
      error: fault?.message ?? null,
      error_code: fault?.code ?? null,
      sender: senderIn(reading.letterhead, kind),
      number: reading.number,
      printed_dates: reading.dates,
      dated_on: settleDate(reading.dates, kind, today()),
    });
    if (fault) return;
    reading.lines.forEach((line, position) =>
      lines.put({ ...toReviewLine(line, randomUUID(), position), document_id: id }),
    );
    match(document);
  };
  const startReading = (fields) => {
    const document = documents.put({
      ...fields,
      status: 'processing',
      error: null,
      error_code: null,
    });
    linesOf(document.id).forEach(({ id }) => lines.delete(id));
    setTimeout(() => documents.has(document.id) && finishReading(document), tables.reader.delayMs);
    return describe(document);
  };

  return {
    listImports: () => onePage(documents.all().map(describe).reverse()),
    getImport: ({ params }) => describe(documents.need(params.id)),
    createImport: ({ body: { kind, file_keys, supplier_id = null } }) =>
      startReading({
        ...{ kind, supplier_id, created_by: tables.identity.member.id, created_at: now() },
        ...{ sender: null, number: null, dated_on: null, printed_dates: [], columns: null },
        files: file_keys.map((key) => {
          const { name, type } = tables.files.need(key);
          return { key, name, content_type: type };
        }),
      }),
    retryImport: ({ params }) => startReading(params),
    chooseImportColumns: ({ params, body }) => startReading({ ...params, ...body }),
    updateImport: ({ params, body }) => match(documents.put({ ...params, ...body })),
    discardImport: ({ params }) => documents.delete(params.id) && params,

    listImportLines: ({ params, query }) => onePage(linesOf(params.id, query).map(describeLine)),
    updateImportLine({ params: { id, line_id }, body }) {
      const line = corrected(lines.need(line_id), body);
      if (setsPrice(body.decision)) checkCanSetPrice(line, factsOf(id));
      save(id, [line]);
      return describeLine(lines.need(line_id));
    },
    decideImportLines({ params: { id }, body: { decision, ...filter } }) {
      const listed = linesOf(id, filter);
      const chosen = listed.filter(takesInBulk(decision, linesOf(id)));
      const decided = chosen.map((line) => corrected(line, { decision }));
      save(id, decided);
      return { decided: decided.length, left: listed.length - decided.length };
    },
    applyImport({ params: { id } }) {
      const { kind: source, dated_on: effective_on } = documents.need(id);
      const made = withNewIngredients(linesOf(id, { stage: 'accepted' }), [], randomUUID);
      for (const ingredient of made.ingredients) {
        tables.ingredients.put({ ...ingredient, revision: 1, archived: false, updated_at: now() });
      }
      for (const line of made.lines) {
        const effect = effectOf(line);
        const offer = effect.outcome === 'offer';
        const entry = book.addPrice({
          params: { id: line.matched_ingredient_id },
          body: { ...netPrice(line), offer, source, effective_on, document_id: id },
        });
        lines.put({ ...line, effect, price_entry_id: entry.id });
      }
      return describe(documents.put({ id, status: 'applied' }));
    },
    undoImport({ params: { id } }) {
      for (const { price_entry_id: price_id } of linesOf(id, { stage: 'applied' })) {
        book.voidPrice({ params: { price_id } });
      }
      return describe(documents.put({ id, status: 'undone' }));
    },
  };
}
