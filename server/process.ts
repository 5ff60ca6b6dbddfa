import { Refusal } from '@brunoise/core/contract/errors';
import { pino } from 'pino';
import { createSmtpMailer } from './mail/mailer';
import { databaseFileStore } from './media/fileStore';
import type { Surroundings } from './services';
import { SetupError, type Settings } from './settings';
import type { RunningServer } from './start';

export function realSurroundings(settings: Settings): Surroundings {
  return {
    settings,
    mailer: createSmtpMailer(settings),
    files: databaseFileStore,
    log: pino(),
    now: () => new Date(),
  };
}

/** Runs an entry. What the operator can mend ends it with one message and no stack. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError || error instanceof Refusal ? error.message : error);
    process.exit(1);
  }
}

/** npm passes a terminal's Ctrl-C on as well, so the same signal may come twice. */
export function stopOnSignals(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
}
