import { median, splitWhere, type Span } from '@brunoise/core/documents/layout/page';
import type { Image } from 'paddleocr';

/**
 * The stretches of a crop that hold ink, parted by blanks of this width or more. The detector runs
 * neighbouring cells together and the recogniser drops the space: 4 of `36/1 LB` reads `436/1LB`.
 */
export function inkSpans({ data, width, height, channels }: Image, blank: number): Span[] {
  const [top, bottom] = [Math.floor(height * 0.2), Math.ceil(height * 0.85)];
  const contrasts = Array.from({ length: width }, (_, x) => {
    let [darkest, lightest] = [255, 0];
    for (let y = top; y < bottom; y += 1) {
      const green = data[(y * width + x) * channels + 1] ?? 0;
      [darkest, lightest] = [Math.min(darkest, green), Math.max(lightest, green)];
    }
    return lightest - darkest;
  });
  const sorted = contrasts.toSorted((a, b) => a - b);
  const fifth = Math.ceil(width / 5);
  const [paper, ink] = [median(sorted.slice(0, fifth / 2 + 1)), median(sorted.slice(-fifth))];
  const inked = contrasts.flatMap((contrast, x) =>
    contrast > paper + (ink - paper) * 0.3 ? x : [],
  );
  return splitWhere(inked, (before, x) => x - before > blank).map((run) => ({
    left: run[0] ?? 0,
    right: (run.at(-1) ?? 0) + 1,
  }));
}
