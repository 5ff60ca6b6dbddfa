import { column, table } from '../db/columns';

export interface SessionRecord {
  id: string;
  org_id: string;
  member_id: string;
  token_hash: string;
  device: string;
  created_at: string;
  last_used_at: string;
}

export const Sessions = table<SessionRecord>('sessions', {
  id: column.key,
  org_id: column.uuid,
  member_id: column.uuid,
  token_hash: column.text,
  device: column.text,
  created_at: column.instant,
  last_used_at: column.instant,
});
