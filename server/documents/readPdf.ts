import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { groupBy } from '@brunoise/core/collections';
import { invalid, tooLarge } from '@brunoise/core/contract/errors';
import type { TextBox } from '@brunoise/core/documents/layout/page';
import { LIMITS } from '@brunoise/core/limits';
import { createCanvas } from '@napi-rs/canvas';
import {
  getDocument,
  OPS,
  Util,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Gives a page's text, or a picture of the page where it has no text worth reading. */
export type PageSource = () => Promise<TextBox[] | Buffer>;

const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const SCAN_PIXELS = 2800;
/** A scan may carry a stamp or a page number as text. */
const FEWEST_CHARACTERS = 120;
const INVISIBLE_TEXT = 3;
const MOST_BOXES = 20_000;

function refuse(error: Error): never {
  throw invalid(
    error.name === 'PasswordException'
      ? 'This PDF has a password. Save a copy without one.'
      : 'This PDF is damaged. Ask for a new copy, or photograph the paper.',
  );
}

/** The text that runs the way most of it does, turned upright. That leaves watermarks out. */
async function readBoxes(page: PDFPageProxy): Promise<TextBox[]> {
  const { items } = await page.getTextContent().catch(refuse);
  if (items.length > MOST_BOXES)
    throw tooLarge(`Page ${page.pageNumber} holds too much text to read.`);
  const view = page.getViewport({ scale: 1 }).transform;
  const boxes = items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [a = 0, b = 0, c = 0, d = 0, x = 0, y = 0] = Util.transform(view, item.transform);
    const angle = Math.atan2(b, a);
    const height = Math.hypot(c, d);
    const left = x * Math.cos(angle) + y * Math.sin(angle);
    const middle = y * Math.cos(angle) - x * Math.sin(angle) - height / 3;
    const direction = (Math.round((angle * 18) / Math.PI) + 36) % 36;
    return [{ text: item.str, left, right: left + item.width, middle, height, direction }];
  });
  const directions = [...groupBy(boxes, ({ direction }) => direction).values()];
  return directions.sort((a, b) => b.length - a.length)[0] ?? [];
}

/** A scanner's own hidden text is not taken on trust, nor is text in a font with no known letters. */
async function isScan(page: PDFPageProxy, boxes: TextBox[]): Promise<boolean> {
  const text = boxes.map((box) => box.text).join('');
  const garbled = text.match(/[\p{Cc}\p{Co}\uFFFD]/gu) ?? [];
  if (garbled.length * 4 > text.length) return true;
  const { fnArray, argsArray } = await page.getOperatorList().catch(refuse);
  if (text === '') return fnArray.length > 0;
  const hasPicture = [OPS.paintImageXObject, OPS.paintImageMaskXObject].some((op) =>
    fnArray.includes(op),
  );
  let [isHidden, hiddenLead] = [false, 0];
  fnArray.forEach((op, at) => {
    if (op === OPS.setTextRenderingMode) isHidden = argsArray[at][0] === INVISIBLE_TEXT;
    if (op === OPS.showText) hiddenLead += isHidden ? 1 : -1;
  });
  return hasPicture && (hiddenLead > 0 || text.length < FEWEST_CHARACTERS);
}

async function draw(page: PDFPageProxy): Promise<Buffer> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: SCAN_PIXELS / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise.catch(refuse);
  return canvas.encode('jpeg', 95);
}

export async function openPdf(bytes: Buffer): Promise<PageSource[]> {
  const pdf = await getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${PDFJS}/cmaps/`,
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    wasmUrl: `${PDFJS}/wasm/`,
    maxImageSize: LIMITS.imagePixels,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise.catch(refuse);

  return Array.from(
    { length: Math.min(pdf.numPages, LIMITS.documentPages + 1) },
    (_, index) => async () => {
      const page = await pdf.getPage(index + 1).catch(refuse);
      const boxes = await readBoxes(page);
      const content = (await isScan(page, boxes)) ? await draw(page) : boxes;
      page.cleanup();
      return content;
    },
  );
}
