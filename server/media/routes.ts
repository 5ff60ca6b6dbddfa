import type { mediaCalls } from '@brunoise/core/contract/media';
import type { Handlers } from '../http/handlers';
import { readFile, storeFile } from './service';

export const mediaRoutes: Handlers<typeof mediaCalls> = {
  uploadMedia: async (work, { body }) => ({ file_key: await storeFile(work, body) }),
  getMedia: (work, { params }) => readFile(work, params.key),
};
