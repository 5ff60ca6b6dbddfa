import { HOUR_MS } from '@brunoise/core/schedule/dates';
import { MoreThan } from 'typeorm';
import { rows } from '../db/sql';
import { enqueue, type Job } from '../jobs/job';
import { Members } from '../members/entities';
import { lockAccounts } from '../members/find';
import type { Services } from '../services';
import { runWork, type Work } from '../work';
import { openEnrolment } from './enrolments';
import { Enrolments } from './entities';

const CODES_AN_HOUR = 3;
const NO_ORGANIZATION = '00000000-0000-0000-0000-000000000000';

async function offerRecovery(work: Work, email: string): Promise<void> {
  await lockAccounts(work);
  const member = await work.db.findOneBy(Members, { email, active: true });
  if (!member) return;
  const lately = await work.db.countBy(Enrolments, {
    member_id: member.id,
    kind: 'recovery',
    created_at: MoreThan(new Date(work.now.getTime() - HOUR_MS).toISOString()),
  });
  if (lately < CODES_AN_HOUR) await openEnrolment(work, member, 'recovery');
}

/** Mails a code for each organization that the address belongs to. */
export const answerCodeRequest: Job<{ email: string }> = {
  name: 'answer-code-request',
  async run({ services }, { email }) {
    const found = await rows<{ orgId: string }>(
      services.database.unscoped,
      'SELECT gate.find_organizations($1) AS "orgId"',
      [email],
    );
    for (const { orgId } of found) {
      await runWork(services, { orgId, member: null, effect: 'write' }, (work) =>
        offerRecovery(work, email),
      );
    }
  },
};

/** A job looks the address up, so that not even the reply's timing tells whether it is known. */
export function requestCode(services: Services, email: string): Promise<void> {
  return runWork(services, { orgId: NO_ORGANIZATION, member: null, effect: 'write' }, (work) =>
    enqueue(work, answerCodeRequest, { email }),
  );
}
