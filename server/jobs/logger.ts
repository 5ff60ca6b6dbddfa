import { Logger as QueueLogger } from 'graphile-worker';
import type { Level, Logger } from 'pino';

const LEVELS: Record<string, Level> = { error: 'error', warning: 'warn' };

/** Passes on the queue's messages without their metadata, which holds each job's payload. */
export function queueLogger(log: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => log[LEVELS[level] ?? 'debug'](message));
}
