import { distinct } from '../../collections';

const CODES =
  'EUR GBP USD CHF CAD AUD NZD SGD HKD MXN SEK NOK DKK ISK PLN CZK HUF JPY CNY INR ZAR AED BRL';

const MEANINGS = new Map<string, string[]>([
  ...CODES.split(' ').map((code): [string, string[]] => [code, [code]]),
  ['€', ['EUR']],
  ['EURO', ['EUR']],
  ['EUROS', ['EUR']],
  ['£', ['GBP']],
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP', 'UYU', 'TWD']],
  ['US$', ['USD']],
  ['C$', ['CAD']],
  ['A$', ['AUD']],
  ['R$', ['BRL']],
  ['¥', ['JPY', 'CNY']],
  ['₹', ['INR']],
  ['KR', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['ZŁ', ['PLN']],
  ['KČ', ['CZK']],
]);

const NAMES = `${CODES.replaceAll(' ', '|')}|euros?|kr(?=\\.? ?\\d+[.,]\\d)|(?<=[.,]\\d\\d ?)kr|zł|kč`;
const SIGN = new RegExp(`(?<!\\p{L})(?:(?:US|[CAR])\\$|(?:${NAMES})(?!\\p{L}))|[€£$¥₹]`, 'giu');

const EURO_IN_NAME = /(?<!\d ?|\b[ie]n )\beuro[ -](?=\p{L})/giu;

export function withoutCurrency(text: string): string {
  return text.replace(SIGN, ' ');
}

/** For each different sign or code in these texts, the currencies that it can mean. */
function meaningsIn(texts: readonly string[]): string[][] {
  const signs = texts.flatMap((text) => text.match(SIGN) ?? []).map((sign) => sign.toUpperCase());
  return distinct(signs).map((sign) => MEANINGS.get(sign) ?? []);
}

function common([first = [], ...others]: string[][]): string[] {
  return first.filter((code) => others.every((meaning) => meaning.includes(code)));
}

/**
 * The currencies that a document can be in. Signs at the prices decide, and the text around them
 * narrows a `$`. Null where the prices are in several currencies.
 */
export function findCurrencies(atPrices: string[], around: string[]): string[] | null {
  const [near, far] = [
    meaningsIn(atPrices),
    meaningsIn(around.map((text) => text.replace(EURO_IN_NAME, ''))),
  ];
  const agreed = common([...near, ...far]);
  if (agreed.length > 0) return agreed;
  if (near.length === 0) return distinct(far.flat());
  return common(near).length > 0 ? common(near) : null;
}
