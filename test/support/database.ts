import { randomUUID } from 'node:crypto';
import { databaseFileStore } from '@brunoise/server/media/fileStore';
import { openServices } from '@brunoise/server/start';
import { pino } from 'pino';
import { dropDatabase, ensureDatabase, withDatabaseName } from '../../dev/databases';
import { devSettings } from '../../dev/settings';

/** A new, empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `brunoise_test_${randomUUID().replaceAll('-', '')}`;
  const url = withDatabaseName(devSettings().DATABASE_URL, name);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

/** Follows the real time until it is set, and then stands still. `set(null)` lets it go again. */
function createClock() {
  let fixed = null;
  return {
    now: () => new Date(fixed ?? Date.now()),
    set: (instant) => void (fixed = instant),
  };
}

/** The server's services on a database, with a clock that can be set and a mailbox. */
export async function openTestServices(url, { settings = {}, ...others } = {}) {
  const clock = createClock();
  const mails = [];
  const services = await openServices({
    settings: { ...devSettings(), DATABASE_URL: url, PORT: 0, ...settings },
    mailer: { send: async (mail) => void mails.push(mail) },
    files: databaseFileStore,
    log: pino({ level: 'error' }),
    now: clock.now,
    ...others,
  });
  return { services, clock, mails };
}
