import { isIP } from 'node:net';
import dotenv from 'dotenv';
import { z } from 'zod';

/** A fault that the operator can mend. It is printed without a stack. */
export class SetupError extends Error {}

function isPasskeyOrigin(address: string): boolean {
  const { protocol, hostname, pathname } = new URL(address);
  const secure = protocol === 'https:' || hostname === 'localhost';
  const named = !isIP(hostname) && !hostname.startsWith('[');
  return secure && named && pathname === '/';
}

const PORT = 'the port to listen on, such as 3000';
const PUBLIC_URL =
  'the address that people open, such as https://kitchen.example.com (a domain name and no path; http only on localhost)';
const MAIL_FROM = 'the sender of mail, such as "Brunoise <kitchen@example.com>"';

const TRUST_PROXY =
  'how many proxies stand before the server, or their addresses, such as 1 or 127.0.0.1,10.0.0.0/8';
const APP_ID = "the phone app's bundle identifier and package name, such as app.brunoise.kitchen";
const APPLE_TEAM_ID = 'the ten characters of the Apple team that signs the app, such as A1B2C3D4E5';
const ANDROID_CERT_SHA256 =
  "the SHA-256 fingerprints of the Android app's signing certificates, as AB:CD:…, with commas between";

function commaList(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(',').map((part) => part.trim()))
    .pipe(z.array(item));
}

/** A range that holds every address would let any client name its own. */
const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])
  .refine((range) => !range.endsWith('/0'), TRUST_PROXY);

const schema = z.object({
  DATABASE_URL: z
    .string("PostgreSQL's address, such as postgres://user:password@localhost:5432/brunoise")
    .regex(/^postgres(ql)?:\/\//),
  PORT: z.string(PORT).regex(/^\d+$/).transform(Number).pipe(z.number().max(65535, PORT)),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: PUBLIC_URL, abort: true })
    .refine(isPasskeyOrigin, PUBLIC_URL)
    .transform((address) => new URL(address).origin),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "the mail server's address, such as smtps://user:password@mail.example.com",
  }),
  MAIL_FROM: z.string(MAIL_FROM).includes('@'),
  TRUST_PROXY: z
    .union([z.string().regex(/^\d$/).transform(Number), commaList(proxyAddress)], TRUST_PROXY)
    .default(0),
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, APP_ID)
    .default('app.brunoise.kitchen'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, APPLE_TEAM_ID)
    .optional(),
  ANDROID_CERT_SHA256: commaList(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, ANDROID_CERT_SHA256),
  ).default([]),
});

export type Settings = z.output<typeof schema>;

export function readSettings(source: Record<string, string | undefined>): Settings {
  const given = Object.entries(source).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new SetupError(['Set these in the environment or in .env:', ...lines].join('\n'));
}

/** The environment, with `.env` filling in what it leaves unset. */
export function environment(): Record<string, string | undefined> {
  dotenv.config({ quiet: true });
  return process.env;
}
