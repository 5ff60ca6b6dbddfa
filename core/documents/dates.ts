import { distinct } from '../collections';
import { day as daySchema } from '../contract/fields';
import { fold } from '../text';
import { anyOf } from './words';

const MONTHS = [
  'jan january januari januar janv janvier ene enero',
  'feb february februari februar fev fevr fevrier febrero',
  'mar march mrt maart marz mrz mars marzo',
  'apr april avr avril abr abril',
  'may mei mai mayo',
  'jun june juni juin junio',
  'jul july juli juil juillet julio',
  'aug august augustus aout ago agosto',
  'sep sept september septembre septiembre',
  'oct october okt oktober octobre octubre',
  'nov november novembre noviembre',
  'dec december dez dezember decembre dic diciembre',
];
const MONTH = anyOf(MONTHS.join(' '));
const YEAR = String.raw`(?:20)?\d\d`;
const DATE = new RegExp(
  String.raw`(?<![\d/-]|\d\.)(?:20\d\d([-/.])\d\d?\1\d\d?|\d\d?([-/.])\d\d?\2${YEAR}|\d\d?(?:st|nd|rd|th|er|\.)?[ -]?(?:de )?${MONTH}[.,]?[ -]?(?:de )?${YEAR}|\b${MONTH}\.? ?\d\d?(?:st|nd|rd|th)?(?: ?, ?| )20\d\d)(?!\d|[./-]\d{1,2}\b(?![./-]))`,
  'g',
);

/** What may stand before a date, the most telling label first. */
const LABELS = [
  /(?:from|effective(?: date)?|vanaf|ingang|ingangsdatum|geldig per|gultig ab|a partir d\w+|a compter du|desde)\W*$/,
  /(?:invoice ?date|date of (?:issue|invoice)|issued?(?: date| on)?|tax ?point|factuurdatum|rechnungsdatum|belegdatum|date (?:de (?:la )?)?factur\w+|fecha (?:de )?(?:factura|emision))\W*$/,
  /(?:^|[^a-z])(?:date|dated|datum|fecha)\W*$/,
  /(?:)/,
];
const OTHER_DATE =
  /(?:due|before|tht|mhd|dlc|until|through|\bto|expir|deliver|ship|order|print|verval|lever|bestel|\btot|t\/m|\bvoor|fallig|liefer|\bbis|zahlbar|echeance|livraison|commande|jusqu|\bau|vencim|entrega|pedido|hasta|pay)\D{0,22}$/;
/** Only English is written with the month first. */
const NOT_ENGLISH = /factu|rechnung|prijs|preis|prix|precio|datum|fecha/;

interface Mention {
  label: string;
  dayFirst: string | null;
  monthFirst: string | null;
}

function toDay(year = '', month = '', day = ''): string | null {
  const text = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return daySchema.safeParse(text).success ? text : null;
}

function readDate(text: string): Omit<Mention, 'label'> {
  const [first, second, third] = text.match(/\d+/g) ?? [];
  const words: string[] = text.match(/[a-z]+/g) ?? [];
  const month = MONTHS.findIndex((names) => names.split(' ').some((name) => words.includes(name)));
  if (month < 0 && first?.length !== 4) {
    const dayFirst = toDay(third, second, first);
    return {
      dayFirst,
      monthFirst: dayFirst && text.includes('.') ? null : toDay(third, first, second),
    };
  }
  const day = month < 0 ? toDay(first, second, third) : toDay(second, String(month + 1), first);
  return { dayFirst: day, monthFirst: day };
}

/** The document's own date: two where neither its other dates nor its language settle the order. */
export function findDates(texts: readonly string[], isDayFirst: boolean): string[] {
  const folded = texts.map(fold);
  const mentions = folded
    .flatMap((text) =>
      [...text.matchAll(DATE)].map(({ 0: date, index }) => ({
        label: text.slice(0, index).slice(-40),
        ...readDate(date),
      })),
    )
    .filter(({ dayFirst, monthFirst }) => dayFirst ?? monthFirst);
  const own = LABELS.flatMap((pattern, rank) =>
    mentions.filter(({ label }) => pattern.test(label) && (rank < 2 || !OTHER_DATE.test(label))),
  )[0];
  if (!own) return [];

  const showsMonthFirst = mentions.some(({ dayFirst }) => !dayFirst);
  const showsDayFirst =
    mentions.some(({ monthFirst }) => !monthFirst) ||
    (!showsMonthFirst && (isDayFirst || folded.some((text) => NOT_ENGLISH.test(text))));
  const settled = showsDayFirst ? own.dayFirst : own.monthFirst;
  return settled && showsDayFirst !== showsMonthFirst
    ? [settled]
    : distinct([own.dayFirst, own.monthFirst]);
}
