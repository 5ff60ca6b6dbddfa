import type { Work } from '../work';
import { FileContents } from './entities';

/** Where the bytes of uploaded files are kept. */
export interface FileStore {
  put(work: Work, key: string, bytes: Buffer): Promise<void>;
  get(work: Work, key: string): Promise<Buffer>;
}

/** In PostgreSQL, so that one dump is a whole backup and the access rules cover files too. */
export const databaseFileStore: FileStore = {
  async put({ db, orgId }, key, bytes) {
    await db.insert(FileContents, { key, org_id: orgId, bytes });
  },
  async get({ db }, key) {
    return (await db.findOneByOrFail(FileContents, { key })).bytes;
  },
};
