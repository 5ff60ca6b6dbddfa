import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createSmtpMailer } from '@brunoise/server/mail/mailer';
import { createOrganization, readCommand } from '@brunoise/server/organizations/command';
import { startServer } from '@brunoise/server/start';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, openTestServices } from '../support/database';
import { clientFor } from '../support/kitchen';
import { mailedCodes } from '../support/mailedCodes';
import { startMailServer } from '../support/production';

function command(changes = {}) {
  const options = {
    name: 'The Bistro',
    currency: 'eur',
    location: 'Main kitchen',
    timezone: 'Europe/Amsterdam',
    'manager-name': 'The owner',
    'manager-email': 'owner@example.com',
    ...changes,
  };
  const given = Object.entries(options).filter(([, value]) => value !== undefined);
  return ['create-organization', ...given.flatMap(([name, value]) => [`--${name}`, value])];
}

let database;
beforeAll(async () => void (database = await createTestDatabase()));
afterAll(() => database.drop());

test('with no server running, the invite is mailed at once or kept until mail works', async () => {
  const smtp = await startMailServer();
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://kitchen.example.com',
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    MAIL_FROM: 'kitchen@example.com',
  };
  const { stdout } = await promisify(execFile)('npm', ['run', 'admin', '--', ...command()], {
    env,
  }).finally(smtp.stop);
  expect(stdout).toContain('Mailed the invite to owner@example.com.');
  const [mailed] = mailedCodes(smtp.mails, 'owner@example.com');
  expect(mailed.link).toBe(
    `https://kitchen.example.com/join?email=owner%40example.com&code=${mailed.code}`,
  );

  const { services, mails } = await openTestServices(database.url);
  const { mailFailure } = await createOrganization(
    { ...services, mailer: createSmtpMailer(env) },
    readCommand(command({ 'manager-email': 'second@example.com' })),
  );
  const server = await startServer(services);
  onTestFinished(server.stop);
  expect(mailFailure).toContain('ECONNREFUSED');
  await expect.poll(() => mails, { timeout: 60_000 }).toHaveLength(1);

  const visitor = clientFor(`http://localhost:${server.port}`);
  for (const body of [mailed, mailedCodes(mails, 'second@example.com')[0]])
    expect((await visitor.beginEnrolment({ body })).options.user.displayName).toBe('The owner');
});

test.each([
  [command({ currency: 'EURO' }), '--currency: Use an ISO 4217 code'],
  [command({ timezone: 'Amsterdam' }), '--timezone: Use an IANA name'],
  [command({ 'manager-email': 'owner' }), '--manager-email: Enter an e-mail address'],
  [command({ name: ' ' }), '--name: Enter a name'],
  [command({ location: undefined }), '--location is missing'],
  [command({ colour: 'red' }), "Unknown option '--colour'"],
  [['drop-organization'], "Unknown command 'drop-organization'"],
])('a wrong command says what is wrong: %#', (args, message) => {
  expect(() => readCommand(args)).toThrow(message);
});
