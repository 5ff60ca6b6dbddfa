import { z } from 'zod';
import { LIMITS } from '../limits';
import { definedInCircle, type Measures } from '../units/convert';
import { isNamedUnit } from '../units/standard';
import { decimalBetween, figure, listOf, positiveDecimal, unit } from './fields';

export const quantityInput = z.object({ qty: positiveDecimal, unit });

const namedUnit = quantityInput.extend({
  name: unit.refine(isNamedUnit, 'That unit is built in: choose another name'),
});

/** How an ingredient or a recipe converts between units, as it is sent. */
export const measuresInput = {
  grams_per_piece: positiveDecimal.nullable().default(null),
  grams_per_ml: positiveDecimal.nullable().default(null),
  custom_units: listOf(namedUnit, LIMITS.namedUnits).default([]),
};

export const measures = {
  grams_per_piece: figure.nullable(),
  grams_per_ml: figure.nullable(),
  custom_units: z.array(z.object({ name: z.string(), qty: figure, unit: z.string() })),
};

/** From lighter than popcorn to heavier than salt. Beyond these, a unit was mixed up. */
export const foodDensity = decimalBetween(0.01, 5);

/** For forms, where the weight of a litre is easily typed as that of a millilitre. */
export function checkDensity({ grams_per_ml }: Measures, context: z.RefinementCtx): void {
  if (!grams_per_ml || foodDensity.safeParse(grams_per_ml).success) return;
  const message = 'No food weighs that. A ml of water is 1 g';
  context.addIssue({ code: 'custom', path: ['grams_per_ml'], message });
}

/** Refuses named units that repeat or that are defined by each other. */
export function checkNamedUnits(item: Measures, context: z.RefinementCtx): void {
  if (context.issues.length > 0) return;
  const units = item.custom_units ?? [];
  units.forEach(({ name }, index) => {
    const report = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: ['custom_units', index, field], message });
    if (units.findIndex((other) => other.name === name) < index) {
      report('name', 'That name is used twice');
    } else if (definedInCircle(name, item)) {
      report('unit', `This leads in a circle: give one ${name} in g, ml or pieces`);
    }
  });
}
