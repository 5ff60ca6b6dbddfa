import type { Call, Calls, Received, Reply } from '@brunoise/core/contract/call';
import type { Member } from '@brunoise/core/contract/identity';
import type { Services } from '../services';
import type { Work } from '../work';

export interface Upload {
  name: string;
  bytes: Buffer;
}

export interface Download extends Upload {
  contentType: string;
}

/** A call that needs no token. It has no transaction until its handler opens one. */
export interface Visit {
  services: Services;
  userAgent: string;
}

/** A signed-in member's call, in its one transaction. */
export interface MemberWork extends Work, Visit {
  member: Member;
  sessionId: string;
}

export type Handler<C extends Call> = (
  work: C['roles'] extends 'public' ? Visit : MemberWork,
  input: Received<C, Upload>,
) => Promise<Reply<C, Download>>;

export type Handlers<Group extends Calls> = { [Name in keyof Group]: Handler<Group[Name]> };
