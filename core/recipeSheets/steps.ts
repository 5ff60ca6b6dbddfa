import type { RecipeInput } from '../contract/recipes';

type Step = RecipeInput['steps'][number];

const NUMBERED = /^\d{1,3}[.)] /;
const TIMER = / ?\[timer (\d{1,7}) ?(s|min|h)\]$/i;
const SECONDS: Record<string, number> = { s: 1, min: 60, h: 3600 };

function timerWords(seconds: number | null): string {
  if (!seconds) return '';
  return seconds % 60 === 0 ? ` [timer ${seconds / 60} min]` : ` [timer ${seconds} s]`;
}

/** All steps in one cell. A step's further lines are indented, so none can pass for a new step. */
export function writeSteps(steps: readonly Step[]): string {
  return steps
    .map(
      ({ text, timer_s }, at) =>
        `${at + 1}. ${text.replace(/\r\n?|\n/g, '\n ')}${timerWords(timer_s)}`,
    )
    .join('\n');
}

/** A step for each number, or for each line where they are not numbered. */
export function readSteps(cell: string): Step[] {
  const parts = cell.replace(/\r/g, '').split(NUMBERED.test(cell) ? /\n(?=\d{1,3}[.)] )/ : '\n');
  return parts
    .map((part) => part.replace(NUMBERED, '').replace(/\n /g, '\n').trim())
    .filter(Boolean)
    .map((text) => {
      const [, count, unit = ''] = TIMER.exec(text) ?? [];
      const timer_s = count ? Number(count) * (SECONDS[unit.toLowerCase()] ?? 1) : null;
      return { text: text.replace(TIMER, ''), timer_s };
    });
}
