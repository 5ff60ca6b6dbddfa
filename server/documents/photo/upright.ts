import { invalid } from '@brunoise/core/contract/errors';
import { median } from '@brunoise/core/documents/layout/page';
import { LIMITS } from '@brunoise/core/limits';
import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';
import { detect, recognise } from './engine';
import { shapeOf, type Quad } from './quads';

const PHOTO_PIXELS = 3000;
const GLANCE_PIXELS = 960;
const PROBES = 5;

async function toImage(picture: Sharp): Promise<Image> {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

function edit({ data, width, height }: Image): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

function decode(bytes: Buffer): Promise<Image> {
  const picture = sharp(bytes, { limitInputPixels: LIMITS.imagePixels, failOn: 'error' })
    .autoOrient()
    .resize(PHOTO_PIXELS, PHOTO_PIXELS, { fit: 'inside' })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return toImage(picture).catch(() => {
    throw invalid('This photo is damaged. Take it again.');
  });
}

/** The direction that the text runs in, give or take half a turn, which doubling the angles hides. */
function textAngle(quads: Quad[]): number {
  const long = quads.map(shapeOf).filter(({ length, thickness }) => length > 2 * thickness);
  const total = (part: (angle: number) => number): number =>
    long.reduce((sum, { length, angle }) => sum + length * part(2 * angle), 0);
  return Math.atan2(total(Math.sin), total(Math.cos)) / 2;
}

/** The part of a photo that holds text, turned level. Null where a first glance finds none. */
export async function cutOutText(bytes: Buffer): Promise<Image | null> {
  const photo = await decode(bytes);
  const quads = await detect(photo, GLANCE_PIXELS);
  if (quads.length === 0) return null;

  const angle = textAngle(quads);
  const level = await toImage(edit(photo).rotate((-angle * 180) / Math.PI, { background: 'grey' }));
  const corners = quads
    .flat()
    .map(({ x, y }) => ({ x: x - photo.width / 2, y: y - photo.height / 2 }));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  // The glance misses faint text, such as an outer column of lone digits.
  const margin = 6 * median(quads.map((quad) => shapeOf(quad).thickness));
  const extent = (offsets: number[], whole: number): [start: number, size: number] => {
    const start = Math.max(0, Math.floor(whole / 2 + Math.min(...offsets) - margin));
    return [start, Math.min(whole, Math.ceil(whole / 2 + Math.max(...offsets) + margin)) - start];
  };
  const [left, width] = extent(
    corners.map(({ x, y }) => x * cos + y * sin),
    level.width,
  );
  const [top, height] = extent(
    corners.map(({ x, y }) => y * cos - x * sin),
    level.height,
  );
  return toImage(edit(level).extract({ left, top, width, height }));
}

/** Reads a few words both ways up, and tells which way reads better. */
export async function isUpsideDown(image: Image, quads: Quad[]): Promise<boolean> {
  const misfit = (quad: Quad): number =>
    Math.abs(shapeOf(quad).length / shapeOf(quad).thickness - 6);
  let lead = 0;
  for (const quad of quads.toSorted((a, b) => misfit(a) - misfit(b)).slice(0, PROBES)) {
    const crop = image.cropRotated(quad);
    lead += (await recognise(crop.rotate180())).confidence - (await recognise(crop)).confidence;
  }
  return lead > 0;
}
