import { Refusal } from '../contract/errors';
import { foodDensity } from '../contract/measures';
import { toDecimal, uncut, type Exact } from '../numbers/exact';
import {
  conversion,
  convertibleUnits,
  undefinedUnit,
  type Measures,
  type RecipeMeasures,
} from '../units/convert';
import { STANDARD_UNITS } from '../units/standard';

/** The missing fact behind a conversion: "How much is one `unit`?", answered in `answerUnits`. */
export interface SizeQuestion {
  unit: string;
  answerUnits: string[];
}

export function sizeQuestion(
  from: string,
  to: string,
  item: Measures | RecipeMeasures,
): SizeQuestion {
  const unknown = undefinedUnit(from, to, item);
  if (STANDARD_UNITS.has(unknown)) {
    return { unit: unknown === 'ml' ? 'l' : unknown, answerUnits: convertibleUnits('g', {}) };
  }
  const known = conversion(from, unknown, item) ? to : from;
  const measure = known === 'batch' && 'portions' in item ? item.yield_unit : known;
  const first = STANDARD_UNITS.get(measure)?.base;
  const answerUnits = convertibleUnits(known, item).filter((unit) => unit !== 'batch');
  return {
    unit: unknown === 'batch' ? 'portion' : unknown,
    answerUnits: answerUnits.sort((a, b) => Number(b === first) - Number(a === first)),
  };
}

function densityOf(litreGrams: Exact): string {
  const density = toDecimal(litreGrams.div(1000));
  if (!foodDensity.safeParse(density).success) {
    throw new Refusal(422, 'invalid', 'No food weighs that. A litre of water is 1000 g, or 1 kg.', {
      'size.qty': 'Check the unit',
    });
  }
  return density;
}

/** The item once it is known that one of `question.unit` is `qty` `unit`. */
export function withAnswer<T extends Measures | RecipeMeasures>(
  item: T,
  question: SizeQuestion,
  { qty, unit }: { qty: string; unit: string },
): T {
  if (question.unit === 'portion' && 'portions' in item) {
    return { ...item, yield_qty: toDecimal(uncut(qty).mul(item.portions)), yield_unit: unit };
  }
  const grams = conversion(unit, 'g', item)?.mul(uncut(qty));
  if (grams && question.unit === 'piece') return { ...item, grams_per_piece: toDecimal(grams) };
  if (grams && question.unit === 'l') return { ...item, grams_per_ml: densityOf(grams) };
  return {
    ...item,
    custom_units: [...(item.custom_units ?? []), { name: question.unit, qty, unit }],
  };
}
