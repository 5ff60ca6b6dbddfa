import { centre, median, type TextBox } from './page';

/** Text as it lies in a photo, running downhill by `slope`. */
export interface SlantedBox extends TextBox {
  slope: number;
}

/** A tilt of the whole page, how it changes across the page (perspective), and a curl. */
type Fit = [tilt: number, fan: number, curl: number];

/** How closely values crowd together: each pair counts for more the nearer it is. */
function crowding(values: number[], reach: number): number {
  const sorted = Float64Array.from(values).sort();
  let score = 0;
  sorted.forEach((value, at) => {
    for (let next = at + 1; (sorted[next] ?? Infinity) - value < reach; next += 1) {
      score += 1 - (((sorted[next] ?? 0) - value) / reach) ** 2;
    }
  });
  return score;
}

/** The best fit on a grid around the first one, and then on ever finer grids around that. */
function search(first: Fit, span: Fit, score: (fit: Fit) => number): Fit {
  let best = { fit: first, score: score(first) };
  for (const [scale, count] of [
    [1, 8],
    [1 / 6, 3],
    [1 / 24, 2],
  ] as const) {
    const steps = (axis: 0 | 1 | 2, each: number): number[] =>
      span[axis] === 0
        ? [best.fit[axis]]
        : Array.from(
            { length: 2 * each + 1 },
            (_, at) => best.fit[axis] + (span[axis] * scale * (at - each)) / each,
          );
    const fits = steps(0, count).flatMap((tilt) =>
      steps(1, count).flatMap((fan) => steps(2, 2).map((curl): Fit => [tilt, fan, curl])),
    );
    for (const fit of fits) {
      const tried = score(fit);
      if (tried > best.score) best = { fit, score: tried };
    }
  }
  return best.fit;
}

/** The line through the boxes' own slopes from top to bottom, trusting long boxes most. */
function fitSlopes(boxes: readonly SlantedBox[], place: (box: TextBox) => number): Fit {
  const weight = ({ left, right, height }: SlantedBox): number =>
    Math.min((right - left) / height, 12) ** 3;
  const total = boxes.reduce((sum, box) => sum + weight(box), 0);
  const mean = (of: (box: SlantedBox) => number): number =>
    boxes.reduce((sum, box) => sum + weight(box) * of(box), 0) / total;
  const [at, slope] = [mean(place), mean((box) => box.slope)];
  const spread = mean((box) => (place(box) - at) ** 2);
  const fan = mean((box) => (place(box) - at) * (box.slope - slope)) / (spread + 0.01);
  return [slope - fan * at, fan, 0];
}

/** Moves a photo's boxes to where they would lie on a flat page: rows level, columns upright. */
export function straighten(boxes: readonly SlantedBox[]): TextBox[] {
  if (boxes.length === 0) return [];
  const size = median(boxes.map(({ height }) => height));
  const range = (values: number[]): [middle: number, half: number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max((high - low) / 2, size)];
  };
  const [midX, halfWidth] = range(boxes.map(centre));
  const [midY, halfHeight] = range(boxes.map(({ middle }) => middle));
  const down = ({ middle }: TextBox): number => (middle - midY) / halfHeight;

  const level = (box: TextBox, [tilt, fan, curl]: Fit): number => {
    const x = centre(box) - midX;
    return box.middle - x * (tilt + fan * down(box) + (curl * x) / halfWidth);
  };
  // The search stays near the text's own slope, or it could pair each name with the next price.
  const rows = search(fitSlopes(boxes, down), [0.016, 0.024, 0.016], (fit) =>
    crowding(
      boxes.map((box) => level(box, fit)),
      size * 0.4,
    ),
  );

  const upright = (x: number, box: TextBox, [tilt, fan]: Fit): number =>
    x - (box.middle - midY) * (tilt + (fan * (x - midX)) / halfWidth);
  const columns = search([0, 0, 0], [0.16, 0.16, 0], (fit) =>
    (['left', 'right'] as const)
      .map((edge) =>
        crowding(
          boxes.map((box) => upright(box[edge], box, fit)),
          size * 0.5,
        ),
      )
      .reduce((a, b) => a + b),
  );

  return boxes.map((box) => ({
    ...box,
    left: upright(box.left, box, columns),
    right: upright(box.right, box, columns),
    middle: level(box, rows),
  }));
}
