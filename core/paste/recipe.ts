import { detectDecimalMark, type DecimalMark } from '../numbers/typed';
import type { Amount } from './amount';
import { LONGEST_LINE, readLine, type PastedLine } from './line';
import {
  afterNumbering,
  isAside,
  isListed,
  isOrder,
  isProse,
  isSubheading,
  isTableHeader,
  readHeading,
  readOutput,
  type Part,
} from './rows';
import { isBulleted, tidy } from './text';

export interface PastedRecipe {
  title: string | null;
  portions: number | null;
  yield: Amount | null;
  lines: PastedLine[];
  steps: string[];
  /** Every other row: "For the sauce:", "Prep 10 min", an introduction. */
  remarks: string[];
}

interface Layout {
  /** The lines have a heading, so what stands above it is an introduction. */
  headed: boolean;
  firstRowAlone: boolean;
}

const NO_TITLE = /^for |^salt(?:$| and | & )|\b(?:to taste|as needed)\b/i;

/** Sorts rows one at a time, since what a row is depends on those above it. */
class RecipeReader {
  readonly recipe: PastedRecipe = {
    title: null,
    portions: null,
    yield: null,
    lines: [],
    steps: [],
    remarks: [],
  };
  private readonly mark: DecimalMark | null;
  private readonly layout: Layout;
  private part: Part | null = null;
  /** The row above was a step that stopped in mid-sentence. */
  private stepRunsOn = false;

  constructor(mark: DecimalMark | null, layout: Layout) {
    this.mark = mark;
    this.layout = layout;
  }

  read(raw: string): void {
    const { steps, remarks } = this.recipe;
    const text = tidy(raw);
    const runsOn = this.stepRunsOn && /^\s*\p{Ll}/u.test(raw);
    this.stepRunsOn = false;
    if (!/[\p{L}\p{N}]/u.test(text)) return;

    const numbered = afterNumbering(text);
    if (text.length <= LONGEST_LINE && numbered === null && this.readLabel(raw, text)) return;
    if (this.part === 'notes') remarks.push(text);
    else if (numbered !== null) this.readNumbered(raw, numbered);
    else if (runsOn) this.addStep(`${steps.pop()} ${text}`, text);
    else this.readPlain(raw, text);
  }

  private get atTop(): boolean {
    return !this.part && this.recipe.lines.length + this.recipe.steps.length === 0;
  }

  /** Takes a row that is about the recipe: a heading, its output or an aside. */
  private readLabel(raw: string, text: string): boolean {
    const heading = isTableHeader(raw)
      ? { part: 'ingredients' as const, rest: '' }
      : readHeading(text);
    if (heading) {
      this.part = heading.part;
      if (heading.rest && !this.takeOutput(heading.rest)) this.recipe.remarks.push(text);
      return true;
    }
    if (this.takeOutput(text)) return true;
    const aside = isAside(text) || readOutput(text, this.mark) !== null;
    // Among the steps, "Bake 20 min" is one of them.
    if (!aside || this.part === 'method' || (!this.atTop && isOrder(text))) return false;
    this.recipe.remarks.push(text);
    return true;
  }

  /** Only the first portions and the first yield count. A later one belongs to a component. */
  private takeOutput(text: string): boolean {
    const output = readOutput(text, this.mark);
    if (!output || output === 'unclear') return false;
    if ('portions' in output ? this.recipe.portions : this.recipe.yield) return false;
    Object.assign(this.recipe, output);
    return true;
  }

  private readNumbered(raw: string, text: string): void {
    const line = readLine(text, this.mark);
    const above = this.recipe.lines.at(-1);
    const listed = above ? afterNumbering(tidy(above.raw)) !== null : this.part === 'ingredients';
    const early = this.part !== 'method' && this.recipe.steps.length === 0;
    if (text && early && !isProse(text) && (line.unit || listed)) {
      this.recipe.lines.push({ ...line, raw: raw.trim() });
    } else {
      this.part = 'method';
      if (text) this.addStep(text, text);
    }
  }

  private readPlain(raw: string, text: string): void {
    const { lines, steps, remarks } = this.recipe;
    const line = readLine(raw, this.mark);
    const counted = line.unit !== null && /^[\d¼-¾⅐-⅞]/.test(text);
    const prose = text.length > LONGEST_LINE || (!counted && isProse(text));
    const bareStep = line.unit === 'piece' ? this.afterBareNumber(text) : null;
    const mayBeTitle = this.atTop && !this.recipe.title && !prose && !isBulleted(raw);

    if (bareStep) this.addStep(bareStep, text);
    else if (mayBeTitle && this.takeTitle(text, line)) return;
    else if (this.atTop && this.layout.headed && !counted) remarks.push(text);
    else if (isSubheading(raw, text) && !counted && !prose) {
      remarks.push(text);
      if (this.atTop) this.part = 'ingredients';
    } else if (this.part === 'method') {
      if (counted && !isProse(text)) lines.push(line);
      else steps.push(text);
    } else if (!prose || (this.part === 'ingredients' && isListed(raw, text))) lines.push(line);
    else if (this.atTop && !isOrder(text)) remarks.push(text);
    else this.addStep(text, text);
  }

  /** "1 Heat the oil." is a step whose number has no full stop. "1 Onion" is not. */
  private afterBareNumber(text: string): string | null {
    const [, number, step = ''] = /^(\d{1,2}) (\p{Lu}.*)/u.exec(text) ?? [];
    const { length } = this.recipe.steps;
    const expected = isOrder(step) || this.part === 'method' || (length > 0 && isProse(step));
    return Number(number) === length + 1 && expected ? step : null;
  }

  /** "Leek soup (serves 4)" is a title, and "Salt to taste" a line. "Three bean salad" can be either. */
  private takeTitle(text: string, line: PastedLine): boolean {
    const [, name, output = ''] = /^(.+?)(?: ?[(,]| [-–—] )([^(),]+)\)?$/.exec(text) ?? [];
    const setApart = this.layout.headed || (this.layout.firstRowAlone && !/^\d/.test(text));
    const isLine = line.unit ? line.unit !== 'piece' || !setApart : NO_TITLE.test(text);
    if (name && this.takeOutput(output)) this.recipe.title = name;
    else if (!isLine) this.recipe.title = text.replace(/^(?:recipe|title): |:$/gi, '');
    return this.recipe.title !== null;
  }

  private addStep(step: string, lastRow: string): void {
    this.recipe.steps.push(step);
    this.stepRunsOn = !/[.!?]$/.test(lastRow);
  }
}

/** Reads a pasted recipe. Each row with a letter or digit ends up in it, bar bare headings. */
export function readRecipe(text: string): PastedRecipe {
  const rows = text.trim().split(/\r\n|[\n\r\u2028\u2029]/);
  const reader = new RecipeReader(detectDecimalMark(text.match(/\d+(?:[.,]\d+)*/g) ?? []), {
    headed: rows.some((row) => readHeading(tidy(row))?.part === 'ingredients'),
    firstRowAlone: rows[1]?.trim() === '' && rows[3]?.trim() !== '',
  });
  for (const row of rows) reader.read(row);
  return reader.recipe;
}
