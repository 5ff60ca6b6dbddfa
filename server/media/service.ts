import { hash, randomUUID } from 'node:crypto';
import { invalid, notFound } from '@brunoise/core/contract/errors';
import type { Download, Upload } from '../http/handlers';
import type { Work } from '../work';
import { clearIfUnused } from './clearing';
import { Files, type FileRecord } from './entities';
import { inspectUpload } from './inspect';

const LONGEST_NAME = 200;

export async function storeFile(work: Work, { name, bytes }: Upload): Promise<string> {
  const key = randomUUID();
  await work.db.insert(Files, {
    key,
    org_id: work.orgId,
    uploaded_by: work.member?.id,
    name: name.replace(/\p{Cc}/gu, '').slice(-LONGEST_NAME),
    content_type: await inspectUpload(bytes),
    sha256: hash('sha256', bytes),
    audience: 'uploader',
    created_at: work.now.toISOString(),
  });
  await work.services.files.put(work, key, bytes);
  await clearIfUnused(work, key);
  return key;
}

async function findFile(work: Work, key: string): Promise<FileRecord> {
  const file = await work.db.findOneBy(Files, { key });
  if (!file) throw notFound('file');
  return file;
}

export async function readFile(work: Work, key: string): Promise<Download> {
  const { name, content_type } = await findFile(work, key);
  return { name, contentType: content_type, bytes: await work.services.files.get(work, key) };
}

export type Readers = 'everyone' | 'leads' | { locationId: string };

/**
 * Opens an upload to those who may read the record that names it. A file never changes readers
 * after that, so an invoice cannot reach cooks as a recipe's photo.
 */
export async function attachFile(work: Work, key: string, readers: Readers): Promise<FileRecord> {
  const wanted: Pick<FileRecord, 'audience' | 'location_id'> =
    typeof readers === 'string'
      ? { audience: readers, location_id: null }
      : { audience: 'location', location_id: readers.locationId };
  await work.db.update(Files, { key, audience: 'uploader' }, wanted);
  const file = await findFile(work, key);
  if (file.audience !== wanted.audience || file.location_id !== wanted.location_id) {
    throw invalid('That file belongs to another record. Upload it again.');
  }
  return file;
}

export async function attachPhoto(work: Work, key: string, readers: Readers): Promise<void> {
  const file = await attachFile(work, key, readers);
  if (!file.content_type.startsWith('image/'))
    throw invalid('That file is not a photo.', 'photo_key');
}
