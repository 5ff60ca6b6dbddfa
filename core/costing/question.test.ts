import { expect, test } from 'vitest';
import { sizeQuestion, withAnswer } from './question';

const litreWeighs = (qty, unit) => withAnswer({}, sizeQuestion('ml', 'g', {}), { qty, unit });

test("a litre's weight is refused where g and kg were mixed up", () => {
  expect(litreWeighs('1.05', 'kg')).toEqual({ grams_per_ml: '1.05' });
  expect(litreWeighs('30', 'g')).toEqual({ grams_per_ml: '0.03' });
  expect(() => litreWeighs('1.05', 'g')).toThrow('A litre of water');
  expect(() => litreWeighs('1050', 'kg')).toThrow('A litre of water');
});
