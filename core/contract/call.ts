import type { z } from 'zod';
import type { Role } from '../roles';

/**
 * `read` runs on one snapshot and may not write. `costing` may change a cost: it takes the
 * organization's lock first, and the app refreshes every cost after it.
 */
export type Effect = 'read' | 'write' | 'costing';

/** One HTTP call, declared once for the server, the app and the OpenAPI document. */
export interface Call {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  roles: readonly Role[] | 'public';
  /** By default `read` for GET and `write` for the rest. */
  effect?: Effect;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** `upload` is the multipart field `file`. */
  body?: z.ZodType | 'upload';
  /** `download` is a file in place of JSON. */
  reply: z.ZodType | 'download';
  /** By default 200. */
  status?: number;
}

export type Calls = Record<string, Call>;

export function effectOf(call: Call): Effect {
  return call.effect ?? (call.method === 'GET' ? 'read' : 'write');
}

type Part<C> = keyof C & ('params' | 'query' | 'body');

/** What a client sends. `Upload` is its form of a file. */
export type Sent<C, Upload> = { [P in Part<C>]: C[P] extends z.ZodType ? z.input<C[P]> : Upload };

/** The same once it is validated, with defaults filled in. */
export type Received<C, Upload> = {
  [P in Part<C>]: C[P] extends z.ZodType ? z.output<C[P]> : Upload;
};

export type Reply<C extends Call, Download> = C['reply'] extends z.ZodType
  ? z.output<C['reply']>
  : Download;
