import type { Member } from '@brunoise/core/contract/identity';
import { column, table } from '../db/columns';

export interface MemberRecord extends Member {
  /** The random user handle that the member's passkeys carry. */
  auth_subject: string;
}

export const Members = table<MemberRecord>('members', {
  id: column.key,
  org_id: column.uuid,
  auth_subject: column.text,
  email: column.text,
  display_name: column.text,
  role: column.text,
  location_ids: { type: 'uuid', array: true },
  active: column.boolean,
});
