import { invalid, notFound, Refusal } from '@brunoise/core/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isOutage } from '../db/outage';
import { FOREIGN_KEY_VIOLATION, sqlState, UNIQUE_VIOLATION } from '../db/sql';

const ACCESS_RULE_VIOLATION = '42501';
const BAD_VALUE = /^22/;

type Fault = Error & { status?: number };

function toRefusal(error: Fault): Refusal {
  if (error instanceof Refusal) return error;
  const state = sqlState(error) ?? '';
  if (state === FOREIGN_KEY_VIOLATION || state === ACCESS_RULE_VIOLATION) return notFound('item');
  if (state === UNIQUE_VIOLATION) return new Refusal(409, 'duplicate', 'That exists already.');
  if (BAD_VALUE.test(state)) return invalid('The request holds a value that cannot be used.');
  if (error.status && error.status < 500) return notFound('address');
  return isOutage(error)
    ? new Refusal(
        503,
        'unavailable',
        'The server cannot reach its database. Try again in a moment.',
      )
    : new Refusal(500, 'server_fault', 'Something went wrong on the server. Try again.');
}

export function replyWithError(log: Logger): ErrorRequestHandler {
  return (error: Fault, request, response, _next) => {
    const { status, code, message, fields } = toRefusal(error);
    // The stack alone: a failed query's error also carries its parameters.
    if (status >= 500) log.error({ call: `${request.method} ${request.path}` }, error.stack);
    response.status(status).json({ error: { code, message, fields } });
  };
}
