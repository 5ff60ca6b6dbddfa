import { median } from '@brunoise/core/documents/layout/page';
import type { SlantedBox } from '@brunoise/core/documents/layout/straighten';
import type { Image } from 'paddleocr';
import { detect, recognise } from './engine';
import { inkSpans } from './ink';
import { along, shapeOf, type Point, type Quad } from './quads';
import { cutOutText, isUpsideDown } from './upright';

/** The detector's time and memory grow with the pixels that it looks at. */
const DETECTION_PIXELS = 1_700_000;
/** The size of type, as a share of the box that the detector draws round it. */
const TYPE_SHARE = 0.75;
/** In type sizes: wider than a space between words, unless a typewriter's. */
const CELL_GAP = 0.62;
const LEAST_CONFIDENCE = 0.4;

async function readQuad(image: Image, quad: Quad, size: number): Promise<SlantedBox[]> {
  const [start, end] = [along(quad[0], quad[3], 0.5), along(quad[1], quad[2], 0.5)];
  const cut = image.cropRotated(quad);
  // The library takes a tall box for vertical writing and turns it. Here it is a lone digit.
  const crop =
    Math.abs(shapeOf(quad).angle) > 1 && cut.width > cut.height ? cut.rotateClockwise() : cut;
  const spans = inkSpans(crop, size * CELL_GAP);
  const boxes: SlantedBox[] = [];
  for (const [at, { left, right }] of spans.entries()) {
    const from = at === 0 ? 0 : Math.round(left - size * 0.3);
    const to = at === spans.length - 1 ? crop.width : Math.round(right + size * 0.3);
    const read = await recognise(
      crop.crop({ x: from, y: 0, width: to - from, height: crop.height }),
    );
    if (!read.text || read.confidence < LEAST_CONFIDENCE) continue;
    const [first, last] = [
      along(start, end, left / crop.width),
      along(start, end, right / crop.width),
    ];
    const slope = (end.y - start.y) / Math.max(end.x - start.x, 1);
    boxes.push({
      ...read,
      left: first.x,
      right: last.x,
      middle: (first.y + last.y) / 2,
      height: size,
      slope,
    });
  }
  return boxes;
}

function turnOver([a, b, c, d]: Quad, { width, height }: Image): Quad {
  const turn = ({ x, y }: Point): Point => ({ x: width - 1 - x, y: height - 1 - y });
  return [turn(c), turn(d), turn(a), turn(b)];
}

/** The text in a picture of a page, whichever way up it was taken. */
export async function readPhoto(bytes: Buffer): Promise<SlantedBox[]> {
  const level = await cutOutText(bytes);
  if (!level) return [];
  const scale = Math.sqrt(DETECTION_PIXELS / (level.width * level.height));
  const found = await detect(level, Math.round(Math.max(level.width, level.height) * scale));
  const isInverted = await isUpsideDown(level, found);
  const image = isInverted ? level.rotate180() : level;
  const quads = isInverted ? found.map((quad) => turnOver(quad, level)) : found;

  const size = TYPE_SHARE * median(quads.map((quad) => shapeOf(quad).thickness));
  const boxes: SlantedBox[] = [];
  for (const quad of quads) boxes.push(...(await readQuad(image, quad, size)));
  return boxes;
}
