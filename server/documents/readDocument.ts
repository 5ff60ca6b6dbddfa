import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { invalid, Refusal } from '@brunoise/core/contract/errors';
import type { Reading } from '@brunoise/core/documents/reading';
import type { ReadOptions } from '@brunoise/core/documents/readRows';
import type { Table } from '@brunoise/core/table';
import type { Download } from '../http/handlers';

export type ReaderTask = ({ files: Download[] } & ReadOptions) | { recipeSheet: Buffer };

/** What the reader sends back: word of each page that it starts on, and then one of the others. */
export type ReaderMessage =
  | { page: number }
  | { reading: Reading | Table }
  | { refusal: Pick<Refusal, 'status' | 'code' | 'message'> }
  | { error: unknown };

/** For a whole list, or for each page. A busy machine takes many times the usual few seconds. */
const TIME_LIMIT_MS = 180_000;
const HEAP_MEGABYTES = 1024;

/** The reader lies beside this module, as source beside source and as a bundle beside the bundle. */
const EXTENSION = extname(import.meta.url);
const READER = new URL(`./reader${EXTENSION}`, String(import.meta.url));
const LOADER = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

/**
 * Reads files in a process of their own, which keeps requests answered meanwhile and
 * gives all its memory back. Rejects with a `Refusal` for what cannot be read.
 */
async function runReader<T extends Reading | Table>(
  task: ReaderTask,
  signal?: AbortSignal,
): Promise<T> {
  signal?.throwIfAborted();
  const reader = fork(READER, {
    execArgv: [...LOADER, `--max-old-space-size=${HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    killSignal: 'SIGKILL',
    signal,
  });
  let timer: NodeJS.Timeout | undefined;
  try {
    await once(reader, 'spawn');
    return await new Promise<T>((resolve, reject) => {
      const giveUp = (why: string): void => reject(invalid(`${why} Try it in smaller parts.`));
      timer = setTimeout(() => giveUp('Reading this took too long.'), TIME_LIMIT_MS);
      reader.on('error', reject);
      reader.on('close', (code, stopSignal) => {
        // Node aborts when its heap is full. Any other end is no fault of the file.
        if (stopSignal === 'SIGABRT') giveUp('This is too much to read at once.');
        else reject(new Error(`The document reader ended with ${stopSignal ?? code}.`));
      });
      reader.on('message', (message: ReaderMessage) => {
        if ('page' in message) timer?.refresh();
        else if ('reading' in message) resolve(message.reading as T);
        else if ('error' in message) reject(message.error);
        else
          reject(
            new Refusal(message.refusal.status, message.refusal.code, message.refusal.message),
          );
      });
      reader.send(task);
    });
  } finally {
    clearTimeout(timer);
    reader.kill('SIGKILL');
  }
}

export function readDocument(
  files: Download[],
  { signal, ...options }: ReadOptions & { signal?: AbortSignal },
): Promise<Reading> {
  return runReader({ files, ...options }, signal);
}

export function readRecipeTableApart(recipeSheet: Buffer): Promise<Table> {
  return runReader({ recipeSheet });
}
