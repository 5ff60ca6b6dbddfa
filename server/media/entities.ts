import { column, table } from '../db/columns';

export interface FileRecord {
  key: string;
  org_id: string;
  uploaded_by: string;
  name: string;
  content_type: string;
  sha256: string;
  /** Who may read it. `leads` are chefs and managers. */
  audience: 'uploader' | 'everyone' | 'leads' | 'location';
  location_id: string | null;
  created_at: string;
}

export const Files = table<FileRecord>('files', {
  key: column.key,
  org_id: column.uuid,
  uploaded_by: column.uuid,
  name: column.text,
  content_type: column.text,
  sha256: column.text,
  audience: column.text,
  location_id: column.uuid,
  created_at: column.instant,
});

export const FileContents = table<{ key: string; org_id: string; bytes: Buffer }>('file_contents', {
  key: column.key,
  org_id: column.uuid,
  bytes: column.bytes,
});
