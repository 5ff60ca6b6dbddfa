import { invalid, tooLarge } from '@brunoise/core/contract/errors';
import { LIMITS } from '@brunoise/core/limits';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const IMAGES = ['jpg', 'png', 'webp'];
/** `cfb` is an old .xls, which the table reader refuses with advice. */
const DOCUMENTS = ['pdf', 'xlsx', 'cfb'];
/** file-type takes the byte order mark of UTF-16 text for the start of MPEG audio. */
const UTF_16 = 'mp1';

async function checkImage(bytes: Buffer): Promise<void> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw invalid('This image is damaged. Take or save it again.', 'file');
    });
  if (width * height > LIMITS.imagePixels) {
    throw tooLarge(`An image can have ${LIMITS.imagePixels / 1e6} megapixels at most.`);
  }
}

/** The content type of an upload, by its bytes and never by its name. Other kinds are refused. */
export async function inspectUpload(bytes: Buffer): Promise<string> {
  if (bytes.length === 0) throw invalid('This file is empty.', 'file');
  const kind = await fileTypeFromBuffer(bytes).catch(() => {
    throw invalid('This file is damaged. Save it again.', 'file');
  });
  if (!kind || kind.ext === UTF_16) return 'text/plain';
  if (IMAGES.includes(kind.ext)) await checkImage(bytes);
  else if (!DOCUMENTS.includes(kind.ext)) {
    throw invalid(
      `This is a .${kind.ext} file. Use a JPEG, PNG or WebP photo, a PDF, a CSV or an .xlsx.`,
      'file',
    );
  }
  return kind.mime;
}
