import { environment, readSettings, type Settings } from '@brunoise/server/settings';

const DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/brunoise_dev',
  PORT: '3000',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'Brunoise <brunoise@example.com>',
};

/** Always on localhost, so that the test logins' passkeys are never enrolled under a real domain. */
export function devSettings(): Settings {
  const { APP_PORT = '8081', ...given } = environment();
  return readSettings({ ...DEFAULTS, ...given, PUBLIC_URL: `http://localhost:${APP_PORT}` });
}
