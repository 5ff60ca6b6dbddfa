import { z } from 'zod';
import { exact } from '../numbers/exact';

export const id = z.guid('Choose one').toLowerCase();
export const idParams = z.object({ id });
export const nothing = z.object({});

/** NUL and half a surrogate pair, neither of which PostgreSQL stores. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(longest: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(longest, `Use at most ${longest} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the invisible characters');
}

export const name = text(200).min(1, 'Enter a name');

const NOT_A_NUMBER = { error: 'Enter a number', abort: true };

/** A decimal as a string, with no exponent. Places after the twelfth are cut. */
export const decimal = z
  .string({
    error: ({ input }) =>
      typeof input === 'number' ? 'Send a decimal as a string' : NOT_A_NUMBER.error,
  })
  .regex(/^-?\d+(\.\d+)?$/, NOT_A_NUMBER)
  .refine((value) => !/^-?\d{13}/.test(value), { error: 'That number is too large', abort: true })
  .overwrite((value) => value.replace(/(\.\d{12})\d+$/, '$1'));

export const positiveDecimal = decimal.refine((value) => exact(value).gt(0), {
  error: 'Enter more than 0',
  abort: true,
});

export const amount = decimal.refine((value) => !value.startsWith('-'), 'Enter 0 or more');

export function decimalBetween(least: number, most: number): z.ZodString {
  return decimal.refine(
    (value) => exact(value).gte(least) && exact(value).lte(most),
    `Enter a number from ${least} to ${most}`,
  );
}

export function wholeNumber(least: number, most: number): z.ZodNumber {
  const error = `Enter a whole number from ${least} to ${most}`;
  return z.number(error).int(error).min(least, error).max(most, error);
}

export const revision = wholeNumber(0, 2 ** 31 - 1);

/** A standard unit, `portion`, `batch`, or one of the kitchen's own. Case does not matter. */
export const unit = text(40).min(1, 'Choose a unit').toLowerCase();

const IN_OUR_TIME = /^(19|2\d)\d\d-/;
export const day = z.iso.date('Enter a date').regex(IN_OUR_TIME, 'Check the year');
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a date and time' })
  // In UTC, as it is sent back: an offset can carry it into another year.
  .refine(
    (value) => IN_OUR_TIME.test(value.endsWith('Z') ? value : new Date(value).toJSON()),
    'Check the year',
  );

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** A list whose length is checked before its items, so that an overlong one is refused quickly. */
export function listOf<S extends z.ZodType>(
  item: S,
  most: number,
): z.ZodType<z.output<S>[], z.input<S>[]> {
  const error = `Use at most ${most}`;
  const withinLimit = (items: z.input<S>[], context: z.RefinementCtx): z.input<S>[] => {
    if (Array.isArray(items) && items.length > most) context.addIssue(error);
    return items;
  };
  return z.preprocess(withinLimit, z.array(item).max(most, error));
}

/** A decimal or a ratio in a reply, where it is described and not validated again. */
export const figure = z.string();

/** Deleting what history refers to archives it. */
export const removal = z.object({ id, archived: z.boolean() });
export type Removal = z.output<typeof removal>;
