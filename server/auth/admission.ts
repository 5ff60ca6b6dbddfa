import type { Call } from '@brunoise/core/contract/call';
import { forbidden, Refusal } from '@brunoise/core/contract/errors';
import type { Request } from 'express';
import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Services } from '../services';
import { createRateLimits, secondsToWait } from './rateLimits';
import { findSession, type Session } from './sessions';

/** Lets a request in or refuses it, before its body is read. A public call has no session. */
export type Admission = (call: Call, request: Request) => Promise<Session | null>;

async function withinLimit(request: Request, counted: Promise<unknown>): Promise<void> {
  await counted.catch((reason: unknown) => {
    if (!(reason instanceof RateLimiterRes)) throw reason;
    request.res?.set('Retry-After', String(secondsToWait(reason)));
    throw new Refusal(
      429,
      'too_many_requests',
      'Too many requests. Wait a minute, then try again.',
    );
  });
}

export function createAdmission(services: Services): Admission {
  const limits = createRateLimits(services.database);
  return async (call, request) => {
    if (call.roles === 'public') {
      if (call.path.startsWith('/auth/'))
        await withinLimit(request, limits.byAddress(request.ip ?? ''));
      return null;
    }
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    const session = token && (await findSession(services, token));
    if (!session) throw new Refusal(401, 'signed_out', 'You are signed out. Sign in again.');
    await withinLimit(request, limits.byMember(session.member.id));
    if (!call.roles.includes(session.member.role)) throw forbidden();
    return session;
  };
}
