import type { Mailer } from '@brunoise/server/mail/mailer';
import { realSurroundings } from '@brunoise/server/process';
import type { Surroundings } from '@brunoise/server/services';
import { devSettings } from './settings';

const printingMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
  },
};

export function devSurroundings(): Surroundings {
  return { ...realSurroundings(devSettings()), mailer: printingMailer };
}
