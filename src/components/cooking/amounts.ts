import { readable } from '@brunoise/core/floor/scaling';
import type { Exact } from '@brunoise/core/numbers/exact';
import type { Formats } from '@/hooks/useFormat';

/** `2.4 kg`, `333 g`. */
export function amountText(format: Formats, amount: Exact, inUnit: string): string {
  const { qty, unit, places } = readable(amount, inUnit);
  return `${format.number(qty, places)} ${format.unit(unit, qty)}`;
}

/** `4:05`, `1:30:00`. */
export function durationText(seconds: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}
