import { z } from 'zod';
import { finding, type Finding } from '../contract/haccpChecks';
import { celsius, type TaskTerms } from '../contract/haccpTasks';
import { exact } from '../numbers/exact';

/** Limits are inclusive, and a no is out of range. Null until there is a value to judge. */
export function isInRange(
  { kind, min_c, max_c }: TaskTerms,
  { value_c, value_bool }: Partial<Pick<Finding, 'value_c' | 'value_bool'>>,
): boolean | null {
  if (kind === 'check') return value_bool ?? null;
  const { data: value } = celsius.safeParse(value_c);
  if (value === undefined) return null;
  return exact(value).gte(min_c ?? value) && exact(value).lte(max_c ?? value);
}

/** A form has the photo itself where the server has its key. */
const evidence = finding.extend({ photo_key: z.unknown().optional() });

/** What a sign-off must hold under a task's terms, for the form and the server alike. */
export function signOffRules(terms: TaskTerms): typeof evidence {
  return evidence.superRefine((given, context) => {
    const fault = (field: keyof typeof given, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (terms.kind === 'temperature' && given.value_c === null)
      fault('value_c', 'Enter the temperature');
    if (terms.kind === 'check' && given.value_bool === null)
      fault('value_bool', 'Choose yes or no');
    if (isInRange(terms, given) === false && !given.corrective_note)
      fault('corrective_note', 'Say what corrective action you took');
    if (terms.photo_required && !given.photo_key) fault('photo_key', 'This check needs a photo');
  });
}
