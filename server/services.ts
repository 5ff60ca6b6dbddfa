import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { FileStore } from './media/fileStore';
import type { Settings } from './settings';

/** What an entry hands to the server. */
export interface Surroundings {
  settings: Settings;
  mailer: Mailer;
  files: FileStore;
  log: Logger;
  now(): Date;
}

export interface Services extends Surroundings {
  database: Database;
}
