import type { DocumentText } from '@brunoise/core/documents/documentText';
import type { Download } from '../http/handlers';
import { readSheets } from './readSheets';

export async function extractText(
  files: Download[],
  onPage: (page: number) => void,
): Promise<DocumentText> {
  onPage(1);
  return readSheets(files.map(({ bytes }) => bytes));
}
