import { anyOf } from './words';

const CREDIT_NOTE = anyOf(`credit.?(?:note|memo|invoice|nota|factuur) gutschrifts? stornorechnung
  rechnungskorrektur korrekturrechnung (?:facture.d.)?avoir note.de.cr[eé]dit (?:nota|factura).de.(?:abono|cr[eé]dito)
  factura.rectificativa abono`);
const INVOICE = anyOf('invoice inv factuur rechnungs? beleg facture factura document');
const NUMBER_WORD = anyOf('number nummer n[uú]mero num[eé]ro num nr no n[°º] n #');
const TITLE = `(?:${CREDIT_NOTE}|${INVOICE})`;
const VALUE = String.raw`[\s.:#°º]*((?:[A-Z]{1,5}[-/.]?){0,2}\d(?:[\w/.-]{0,38}\w)?)(?![\w,]|[/.-]\w)`;

/** The most telling first. */
const NUMBERS = [
  `${TITLE}[\\s.-]*(?:\\(\\d+\\) )?${NUMBER_WORD}${VALUE}`,
  `\\b${NUMBER_WORD}\\.? ?(?:de |d.)?(?:la )?${TITLE}${VALUE}`,
  `${TITLE}${VALUE}`,
  `^(?:#|number|nummer|n[uú]mero|num[eé]ro)${VALUE}`,
].map((source) => new RegExp(source, 'i'));
const IS_DATE = /^(?:\d\d?([-/.])\d\d?\1\d{2,4}|\d{4}-\d\d-\d\d)$/;
const CREDIT_TITLE = new RegExp(
  `^\\W*(?:sales |tax |type:? )?${CREDIT_NOTE}(?:\\W*$|\\W*${NUMBER_WORD}\\b|\\W*\\S*\\d| (?:for|to|voor|zu|zur|sur|de|date)\\b| ?[/(-])`,
  'i',
);

/** The number of the invoice or credit note, which is neither the customer's nor an order's. */
export function findNumber(texts: readonly string[]): string | null {
  const titled = texts.filter(isCreditTitle);
  const found = [titled, texts].flatMap((some) =>
    NUMBERS.flatMap((pattern) => some.flatMap((text) => pattern.exec(text)?.[1] ?? [])),
  );
  return found.find((value) => !IS_DATE.test(value)) ?? null;
}

/** Whether a phrase is the title of a credit note, and no sentence that mentions one. */
export function isCreditTitle(phrase: string): boolean {
  return CREDIT_TITLE.test(phrase);
}
