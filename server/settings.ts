import dotenv from 'dotenv';
import { z } from 'zod';

/** A fault that the operator can mend. It is printed without a stack. */
export class SetupError extends Error {}

function isPasskeyOrigin(address: string): boolean {
  const { protocol, hostname, pathname } = new URL(address);
  return (protocol === 'https:' || hostname === 'localhost') && pathname === '/';
}

const PORT = 'the port to listen on, such as 3000';
const PUBLIC_URL =
  'the address that people open, such as https://kitchen.example.com (no path; http only on localhost)';
const MAIL_FROM = 'the sender of mail, such as "Brunoise <kitchen@example.com>"';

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
});

export type Settings = z.output<typeof schema>;

export function readSettings(source: Record<string, string | undefined>): Settings {
  const result = schema.safeParse(source);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new SetupError(['Set these in the environment or in .env:', ...lines].join('\n'));
}

/** The environment, with `.env` filling in what it leaves unset. */
export function environment(): Record<string, string | undefined> {
  dotenv.config({ quiet: true });
  return process.env;
}
