import { z } from 'zod';
import { EVERYONE as roles } from '../roles';
import type { Calls } from './call';
import { id } from './fields';

export const mediaCalls = {
  uploadMedia: {
    summary: "Upload a photo or document. It is the uploader's alone until a record names it",
    method: 'POST',
    path: '/media',
    roles,
    body: 'upload',
    reply: z.object({ file_key: id }),
    status: 201,
  },
  getMedia: {
    summary: 'Download a file',
    method: 'GET',
    path: '/media/:key',
    roles,
    params: z.object({ key: id }),
    reply: 'download',
  },
} as const satisfies Calls;
