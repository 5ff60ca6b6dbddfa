import type { profileCalls } from '@brunoise/core/contract/profile';
import type { signInCalls } from '@brunoise/core/contract/signIn';
import type { Handlers } from '../http/handlers';
import { addPasskey, beginPasskey, listPasskeys, removePasskey } from './passkeys';
import { requestCode } from './recovery';
import { endSession, listSessions } from './sessions';
import { beginEnrolment, beginSignIn, finishEnrolment, finishSignIn } from './signIn';

export const authRoutes: Handlers<typeof signInCalls & typeof profileCalls> = {
  requestCode: ({ services }, { body }) => requestCode(services, body.email).then(() => ({})),
  beginEnrolment: (visit, { body }) => beginEnrolment(visit, body),
  finishEnrolment: (visit, { body }) => finishEnrolment(visit, body),
  beginSignIn,
  finishSignIn: (visit, { body }) => finishSignIn(visit, body),
  signOut: (work) => endSession(work, work.sessionId).then(() => ({})),

  listMyPasskeys: (work, { query }) => listPasskeys(work, work.member.id, query),
  beginPasskey,
  addPasskey: (work, { body }) => addPasskey(work, body),
  removeMyPasskey: (work, { params }) =>
    removePasskey(work, work.member.id, params.id).then(() => ({})),
  listMySessions: (work, { query }) => listSessions(work, query),
  endMySession: (work, { params }) => endSession(work, params.id).then(() => ({})),
};
