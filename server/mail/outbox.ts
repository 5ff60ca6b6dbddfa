import type { Member } from '@brunoise/core/contract/identity';
import { enqueue, type Job } from '../jobs/job';
import { organizationOf } from '../organizations/identity';
import type { Work } from '../work';
import type { Addressee } from './letters';
import type { Mail } from './mailer';

export const sendMail: Job<Mail> = {
  name: 'send-mail',
  run: ({ services }, mail) => services.mailer.send(mail),
};

/** The mail waits in the queue as it is, so it must hold no code. */
export function queueMail(work: Work, mail: Mail): Promise<void> {
  return enqueue(work, sendMail, mail);
}

export async function addressee(work: Work, member: Member): Promise<Addressee> {
  return {
    email: member.email,
    name: member.display_name,
    role: member.role,
    organization: (await organizationOf(work)).name,
    site: work.services.settings.PUBLIC_URL,
  };
}
