import { z } from 'zod';

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each field at fault, by its path: `lines.2.qty`. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** A call that was answered with a no. The message is written for the user. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(status: number, code: string, message: string, fields?: Record<string, string>) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `That ${what} was not found.`);
}

export function forbidden(): Refusal {
  return new Refusal(403, 'forbidden', 'Your role does not allow this.');
}

export function invalid(message: string, field?: string): Refusal {
  return new Refusal(422, 'invalid', message, field ? { [field]: message } : undefined);
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, 'too_large', message);
}

export function staleRevision(name: string): Refusal {
  return new Refusal(409, 'stale_revision', `${name} was changed by someone else meanwhile.`);
}

export function isNotFound(error: unknown): boolean {
  return error instanceof Refusal && error.status === 404;
}

/** Someone else saved first. Once told so, a member may knowingly save over that. */
export function isStaleRevision(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'stale_revision';
}

const MOST_NAMED = 10;

export function inUse(name: string, users: readonly string[]): Refusal {
  const more = users.length > MOST_NAMED ? ` and ${users.length - MOST_NAMED} more` : '';
  const named = users.slice(0, MOST_NAMED).join(', ');
  return new Refusal(409, 'in_use', `${name} is used by ${named}${more}.`);
}

/** Validates input, or refuses it with a message for each field at fault. */
export function validate<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, MOST_NAMED)
    .map(({ path, message }) => [path.join('.'), message] as const);
  const message = faults.map(([path, text]) => (path ? `${path}: ${text}` : text)).join('; ');
  throw new Refusal(422, 'invalid', message, Object.fromEntries(faults));
}
