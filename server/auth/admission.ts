import type { Call } from '@brunoise/core/contract/call';
import { forbidden, Refusal } from '@brunoise/core/contract/errors';
import type { Request } from 'express';
import type { Services } from '../services';
import { findSession, type Session } from './sessions';

/** Lets a request in or refuses it, before its body is read. A public call has no session. */
export type Admission = (call: Call, request: Request) => Promise<Session | null>;

export function createAdmission(services: Services): Admission {
  return async (call, request) => {
    if (call.roles === 'public') return null;
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    const session = token && (await findSession(services, token));
    if (!session) throw new Refusal(401, 'signed_out', 'You are signed out. Sign in again.');
    if (!call.roles.includes(session.member.role)) throw forbidden();
    return session;
  };
}
