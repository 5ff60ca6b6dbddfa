import { hash, randomInt, randomUUID } from 'node:crypto';
import { Refusal } from '@brunoise/core/contract/errors';
import type { CodeInput } from '@brunoise/core/contract/signIn';
import { DAY_MS, MINUTE_MS } from '@brunoise/core/schedule/dates';
import { rows } from '../db/sql';
import type { Services } from '../services';
import type { Work } from '../work';
import { EnrolmentCodes, type Enrolment } from './entities';

/** Crockford's base 32, which leaves out the letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 75 bits. */
const SHAPE = 'XXXXX-XXXXX-XXXXX';
const WRONG_TRIES = 5;
const LIFETIME_MS = { invite: 7 * DAY_MS, recovery: 15 * MINUTE_MS };

/** Forgives case, spaces, dashes, and an O, I or L typed for a digit. */
function hashOf(code: string): string {
  const plain = code.toUpperCase().replace(/[^A-Z\d]/g, '');
  return hash('sha256', plain.replace(/O/g, '0').replace(/[IL]/g, '1'));
}

export function wrongCode(): Refusal {
  return new Refusal(
    401,
    'wrong_code',
    'That code is wrong, used or expired. Check it, or get a new one.',
  );
}

/** Returns a new code, of which only the hash is stored. */
export async function mintCode(work: Work, { id, kind }: Enrolment): Promise<string> {
  const code = SHAPE.replace(/X/g, () => ALPHABET.charAt(randomInt(ALPHABET.length)));
  await work.db.insert(EnrolmentCodes, {
    id: randomUUID(),
    org_id: work.orgId,
    enrolment_id: id,
    code_hash: hashOf(code),
    tries_left: WRONG_TRIES,
    expires_at: new Date(work.now.getTime() + LIFETIME_MS[kind]).toISOString(),
  });
  return code;
}

/** The enrolment that a code opens. A wrong one costs every code of that address a try. */
export async function tryCode(services: Services, { email, code }: CodeInput): Promise<Enrolment> {
  const [enrolment] = await rows<Enrolment>(
    services.database.unscoped,
    'SELECT * FROM gate.try_code($1, $2, $3)',
    [email, hashOf(code), services.now()],
  );
  if (!enrolment) throw wrongCode();
  return enrolment;
}
