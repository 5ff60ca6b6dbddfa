import { createRateLimits } from '@brunoise/server/auth/rateLimits';
import { createApp } from '@brunoise/server/http/app';
import { readSettings } from '@brunoise/server/settings';
import { pino } from 'pino';
import request from 'supertest';
import { describe, expect, test } from 'vitest';
import { useDoors } from '../support/doors';
import { createKitchen } from '../support/kitchen';
import { mailedCodes } from '../support/mailedCodes';
import { useTestServer } from '../support/server';

const FINGERPRINT = Array(32).fill('FB').join(':');
const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/brunoise',
  PORT: '3000',
  PUBLIC_URL: 'https://kitchen.example.com',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'kitchen@example.com',
};

const logged = [];
const server = useTestServer({
  settings: { ANDROID_CERT_SHA256: [FINGERPRINT] },
  log: pino({ level: 'trace' }, { write: (line) => logged.push(line) }),
});
const { invite, join, signIn } = useDoors(server);
const sql = (...query) => server.services.database.owner.query(...query);

/** Another server on the same database. */
const serverWith = (settings) =>
  request(createApp({ ...server.services, settings: readSettings({ ...REQUIRED, ...settings }) }));

describe('rate limits', () => {
  const knock = (app, from) => app.post('/api/auth/passkey/options').set('X-Forwarded-For', from);

  test('allow an address 60 sign-in calls a minute over all servers, whatever it claims to be', async () => {
    const apps = [serverWith({}), serverWith({})];
    for (let call = 0; call < 60; call++)
      await knock(apps[call % 2], `192.0.2.${call}`).expect(200);
    const { body, headers } = await knock(apps[0], '192.0.2.200').expect(429);
    expect(body.error.code).toBe('too_many_requests');
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);

    await apps[0].get('/api/health').expect(200);
    await (await createKitchen(server)).cook.signOut({});
  });

  test('count the address that a trusted proxy saw', async () => {
    const app = serverWith({ TRUST_PROXY: '1' });
    await knock(app, '192.0.2.1').expect(200);
    await sql('UPDATE gate.rate_limits SET points = 60');
    await knock(app, '198.51.100.7, 192.0.2.1').expect(429);
    await knock(app, '192.0.2.2').expect(200);
  });

  test('allow a member 20,000 calls a minute over all servers', async () => {
    const [one, another] = [1, 2].map(() => createRateLimits(server.services.database));
    for (let call = 0; call < 20_000; call++) await one.byMember('busy');
    await expect(one.byMember('busy')).rejects.toHaveProperty('msBeforeNext');
    await Promise.allSettled(Array.from({ length: 50 }, () => another.byMember('busy')));
    await expect(another.byMember('busy')).rejects.toHaveProperty('msBeforeNext');
    await another.byMember('idle');
  });
});

describe('mail', () => {
  test('that seemed to fail is sent again, both codes work, and neither is kept or logged', async () => {
    const { manager, location } = await createKitchen(server);
    const { mailer } = server.services;
    const { send } = mailer;
    mailer.send = async (mail) => {
      mailer.send = send;
      await send(mail);
      throw new Error(`451 Try later: ${mail.text}`);
    };
    const email = 'retry@example.com';
    await manager.inviteMember({
      body: { email, display_name: 'New cook', role: 'cook', location_ids: [location.id] },
    });
    const failed = () =>
      sql('SELECT * FROM graphile_worker._private_jobs WHERE last_error IS NOT NULL');
    let jobs;
    await expect.poll(async () => (jobs = await failed()), { timeout: 60_000 }).toHaveLength(1);
    await server.hurryJobs('mail-code');

    const [first, second] = mailedCodes(server.mails, email);
    await request(server.url).post('/api/auth/enroll/options').send(second).expect(200);
    const stored = await sql('SELECT * FROM enrolment_codes');
    const { token } = await join(first);

    const kept = JSON.stringify([jobs, stored, logged, await sql('SELECT * FROM sessions')]);
    expect(logged.join()).toContain('451 Try later');
    for (const secret of [first.code, second.code, first.code.replaceAll('-', ''), token])
      expect(kept).not.toContain(secret);
  });

  test('shows a name as text', async () => {
    const { link } = await invite(await createKitchen(server), {
      display_name: '<b>Grill</b> & fry',
    });
    const { text, html } = server.mails.at(-1);
    expect(text).toContain('Hello <b>Grill</b> & fry,');
    expect(html).toContain('Hello &lt;b&gt;Grill&lt;/b&gt; &amp; fry,');
    expect(html).toContain(`href="${link.replace('&', '&amp;')}"`);
  });
});

describe('phone apps', () => {
  test('are vouched for once their settings are given', async () => {
    await serverWith({ APPLE_TEAM_ID: '' })
      .get('/.well-known/apple-app-site-association')
      .expect(404);
    await serverWith({}).get('/.well-known/assetlinks.json').expect(404);

    const app = serverWith({
      APPLE_TEAM_ID: 'A1B2C3D4E5',
      ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
    });
    const apple = await app
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /json/);
    const apps = ['A1B2C3D4E5.app.brunoise.kitchen'];
    expect(apple.body).toMatchObject({
      webcredentials: { apps },
      applinks: { details: [{ appIDs: apps }] },
    });
    expect((await app.get('/.well-known/assetlinks.json')).body).toMatchObject([
      { target: { package_name: 'app.brunoise.kitchen', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });

  test('sign in from Android with the configured certificate alone', async () => {
    const origin = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
    const { passkey } = await join(await invite(await createKitchen(server)), { origin });
    await signIn(passkey, { origin });
    await expect(signIn(passkey, { origin: origin.replace('v7', 'v8') })).rejects.toMatchObject({
      status: 401,
    });
  });
});

test("only the server's own scripts run, and no other site may frame it", async () => {
  const { headers } = await serverWith({}).get('/api/health');
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
  expect(headers).toMatchObject({
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['PUBLIC_URL', 'http://kitchen.example.com'],
  ['PUBLIC_URL', 'https://192.0.2.1'],
  ['ANDROID_CERT_SHA256', 'FB:FB'],
])('%s=%s is refused with an example', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(new RegExp(`${name}: .*as `));
});
