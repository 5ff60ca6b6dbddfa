import { invalid, tooLarge } from '@brunoise/core/contract/errors';
import type { DocumentText } from '@brunoise/core/documents/documentText';
import { layOutPages } from '@brunoise/core/documents/layout/layOutPages';
import type { TextBox } from '@brunoise/core/documents/layout/page';
import { straighten } from '@brunoise/core/documents/layout/straighten';
import { LIMITS } from '@brunoise/core/limits';
import type { Download } from '../http/handlers';
import type { PageSource } from './readPdf';

// Each reader is imported when it is needed, since loading them all takes longer than a short list.

const isPdf = ({ contentType }: Download): boolean => contentType === 'application/pdf';
const isPaged = (file: Download): boolean => isPdf(file) || file.contentType.startsWith('image/');

async function pagesOf(file: Download): Promise<PageSource[]> {
  if (!isPdf(file)) return [async () => file.bytes];
  const { openPdf } = await import('./readPdf');
  return openPdf(file.bytes);
}

async function readPicture(picture: Buffer): Promise<TextBox[]> {
  const { readPhoto } = await import('./photo/readPhoto');
  return straighten(await readPhoto(picture));
}

/** Turns a document's files into rows of cells. `onPage` is called as each page is begun. */
export async function extractText(
  files: Download[],
  onPage: (page: number) => void,
): Promise<DocumentText> {
  if (!files.some(isPaged)) {
    const { readSheets } = await import('./readSheets');
    return readSheets(files.map(({ bytes }) => bytes));
  }
  if (!files.every(isPaged))
    throw invalid('Import a spreadsheet by itself, without photos or PDFs.');

  const sources: { read: PageSource; file: Download }[] = [];
  for (const file of files) {
    sources.push(...(await pagesOf(file)).map((read) => ({ read, file })));
    if (sources.length > LIMITS.documentPages) {
      throw tooLarge(`A document can have ${LIMITS.documentPages} pages at most. Split it up.`);
    }
  }
  const pages: TextBox[][] = [];
  for (const { read, file } of sources) {
    const page = pages.length + 1;
    onPage(page);
    const content = await read();
    const boxes = Array.isArray(content) ? content : await readPicture(content);
    // A scan may well hold the blank back of a sheet, but nobody photographs one.
    if (boxes.length === 0 && !isPdf(file)) {
      throw invalid(
        `No text could be read on page ${page}. Photograph it again, flat and in good light.`,
      );
    }
    pages.push(boxes);
  }
  return layOutPages(pages);
}
