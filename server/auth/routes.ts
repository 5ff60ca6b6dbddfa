import type { accountCalls } from '@brunoise/core/contract/accounts';
import type { Handlers } from '../http/handlers';
import type { Job } from '../jobs/job';
import { sendMail } from '../mail/outbox';
import { staffRoutes } from '../members/routes';
import { locationRoutes } from '../organizations/routes';
import { mailCode } from './enrolments';
import { addPasskey, beginPasskey, listPasskeys, removePasskey } from './passkeys';
import { answerCodeRequest, requestCode } from './recovery';
import { endSession, listSessions } from './sessions';
import { beginEnrolment, beginSignIn, finishEnrolment, finishSignIn } from './signIn';

export const accountRoutes: Handlers<typeof accountCalls> = {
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

  ...staffRoutes,
  ...locationRoutes,
};

export const accountJobs: Job<unknown>[] = [mailCode, sendMail, answerCodeRequest];
