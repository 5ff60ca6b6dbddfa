import { fold } from '../../text';
import { unitFromWord } from '../../units/quantity';
import { containerOf } from './containers';
import { anyOf } from '../words';

/** Stands in for a notation that has no one meaning. */
export const UNCLEAR = '\uFFFD';

/** Where a pack is written: a description holds other numbers too. */
export type PackPlace = 'column' | 'description';

const N = String.raw`(?:\d{1,9}(?:[.,]\d{1,9})?|[.,]\d{1,9})`;
const START = String.raw`(?<![\d.,])`;
const END = '(?![a-z])';
const OF = anyOf('x a de of van zu je mit con @');
const US_UNITS = ['lb', 'oz', 'fl_oz', 'gal', 'qt', 'pt'];

const pattern = (source: string): RegExp => new RegExp(source, 'g');

/** Applied in order, before slashes are looked at. */
const RESPELLINGS: [RegExp, string][] = [
  [/[×*]/g, 'x'],
  [/([a-wyz])\.(?=\d)/g, '$1 '],
  [/([a-z]{3}|\b(?:de|of|ca))(?=\d)/g, '$1 '],
  [pattern(`${START}${N} ?(?:%|°)`), ';'],
  [pattern(`${START}${N}(?: ?[x/-] ?${N}){0,2} ?(?:"|${anyOf('mm cm m mtr inch mu')}${END})`), ';'],
  [/[a-wyz]\d+ ?x ?\d/g, UNCLEAR],
  [
    /\b(?:type?|tipo|calibre|size|maat) \d+(?= [a-z]{3}| \d)(?! (?:kilo|gram|lit|ltr|gal|lbs|doz))/g,
    ';',
  ],
  // A can's trade number is no measure of what it holds.
  [/(?:\d ?[/x] ?|^)(?:#|no ?) ?\d+|# ?(?:10|5|300|303)\b/g, UNCLEAR],
  [/(\d) ?#/g, '$1 lb'],
  [/(\d) ?fl\.? ?oz/g, '$1 floz'],
  [
    pattern(`(\\d) ?${anyOf('dozen doz dz dzn dozijn dutzend dtz douzaines? docenas? doc')}${END}`),
    '$1 dozen',
  ],
  [
    pattern(`(\\d)[ -]?${anyOf('ct cnt count er units? unites? u un und unid stck')}${END}`),
    '$1 piece',
  ],
  [pattern(`${START}([1-9]) (000 ?(?:g|gr|ml))${END}`), '$1$2'],
  [/(\d ?[a-z]+)[ ,(]+(\d+)[ -]?(?:pack|pk)\b/g, '$1 x $2'],
  // A range grades the goods: fillets of 8-10 oz. After a count, it leaves the pack open.
  [pattern(`\\d ?[x/] ?${N}-${N} ?[a-z]+`), UNCLEAR],
  [pattern(`${START}${N}(?:-| ?(?:tot|to|bis) ?)${N} ?[a-z]*`), ';'],
];

const SLASHED = pattern(`${START}(\\d{1,4}(?: ?/ ?\\d{1,4})?) ?/ ?(${N}) ?([a-z]*)`);
const COUNT_OF_SIZE = pattern(`${START}(\\d+) ?([a-z]+)\\.? (?:(${OF}) ?)?(?=${N} ?([a-z]+))`);
const SIZE_TIMES_COUNT = pattern(
  `${START}((?:${N} ?x ?){0,2}${N}) ?([a-z]+?)\\.?[ (]{0,2}x ?(\\d+)(?![\\d.,]\\d|\\d)(?: ?([a-z]+))?`,
);

/** "6 bottles 75 cl" counts bottles, but the number in "Flour 405 sack 25 kg" counts nothing. */
function isCountedContainer(word: string): boolean {
  const name = containerOf(word)?.name;
  return name !== undefined && (name !== word || /^(?:pk|pack|btl|fl)$|en$/.test(word));
}

function isMeasure(word: string): boolean {
  return ![null, 'piece'].includes(unitFromWord(word));
}

/** `4/5 LB` is four of five pounds, but `16/20` grades shrimps and `1/2 GAL` may be a half. */
function unslash(count: string, size: string, word: string, place: PackPlace): string {
  const unit = word === 'dozen' ? word : unitFromWord(word);
  const [low, high] = [Number(count), Number(size.replace(',', '.'))];
  const isGrade = low > 1 && low < high && high <= 2 * low;
  if (!unit) return place === 'column' || size.startsWith('0') ? UNCLEAR : `; ${word}`;
  if ((low === 1 && [2, 4].includes(high)) || (low === 3 && high === 4)) return UNCLEAR;
  const isAmerican = US_UNITS.includes(unit) || unit === 'dozen';
  if (isGrade && !isAmerican) return place === 'column' ? UNCLEAR : ';';
  if (isGrade && place === 'description' && (unit === 'oz' || low >= 8)) return UNCLEAR;
  return `${count.replace('/', 'x')}x${size} ${word}`;
}

/** Respells the many ways to write a pack as the one that `readQuantity` reads: `6x0,75 l`. */
export function normalizePack(text: string, place: PackPlace): string {
  return RESPELLINGS.reduce((now, [from, to]) => now.replace(from, to), fold(text))
    .replace(SLASHED, (_, count: string, size: string, word: string) =>
      unslash(count, size, word, place),
    )
    .replace(COUNT_OF_SIZE, (all, count: string, what: string, of: string, unit: string) => {
      const counted = isCountedContainer(what) || (of && unitFromWord(what) === 'piece');
      return counted && isMeasure(unit) ? `${count}x` : all;
    })
    .replace(SIZE_TIMES_COUNT, (all, size: string, unit: string, count: string, next = '') =>
      isMeasure(unit) && !isMeasure(next) ? `${count}x${size} ${unit}` : all,
    );
}
