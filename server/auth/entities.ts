import type { Passkey } from '@brunoise/core/contract/profile';
import { column, table } from '../db/columns';

interface OfMember {
  id: string;
  org_id: string;
  member_id: string;
  created_at: string;
}

const ofMember = {
  id: column.key,
  org_id: column.uuid,
  member_id: column.uuid,
  created_at: column.instant,
};

export interface SessionRecord extends OfMember {
  token_hash: string;
  /** Removing the passkey that signed in ends the session. */
  passkey_id: string | null;
  device: string;
  last_used_at: string;
}

export const Sessions = table<SessionRecord>('sessions', {
  ...ofMember,
  token_hash: column.text,
  passkey_id: column.uuid,
  device: column.text,
  last_used_at: column.instant,
});

export interface PasskeyRecord extends OfMember, Passkey {
  credential_id: string;
  public_key: Buffer;
  counter: string;
  domain: string;
}

export const Passkeys = table<PasskeyRecord>('passkeys', {
  ...ofMember,
  credential_id: column.text,
  public_key: column.bytes,
  counter: { type: 'bigint' },
  domain: column.text,
  device: column.text,
  last_used_at: column.instant,
});

/** Leave to register a passkey. An invite's row stays, open or not, until its member has joined. */
export interface Enrolment extends OfMember {
  kind: 'invite' | 'recovery';
  open: boolean;
  mailed: boolean;
}

export const Enrolments = table<Enrolment>('enrolments', {
  ...ofMember,
  kind: column.text,
  open: column.boolean,
  mailed: column.boolean,
});

interface EnrolmentCode {
  id: string;
  org_id: string;
  enrolment_id: string;
  code_hash: string;
  tries_left: number;
  expires_at: string;
}

export const EnrolmentCodes = table<EnrolmentCode>('enrolment_codes', {
  id: column.key,
  org_id: column.uuid,
  enrolment_id: column.uuid,
  code_hash: column.text,
  tries_left: column.integer,
  expires_at: column.instant,
});
