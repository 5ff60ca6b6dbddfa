import { Refusal } from '@brunoise/core/contract/errors';
import { readRows } from '@brunoise/core/documents/readRows';
import { extractText } from './extractText';
import type { ReaderMessage, ReaderTask } from './readDocument';

// The entry of the process that `readDocument` starts for one document.

function send(message: ReaderMessage): void {
  process.send?.(message);
}

async function read({ files, ...options }: ReaderTask): Promise<ReaderMessage> {
  try {
    return { reading: readRows(await extractText(files, (page) => send({ page })), options) };
  } catch (error) {
    if (!(error instanceof Refusal)) return { error };
    return { refusal: { status: error.status, code: error.code, message: error.message } };
  }
}

process.on('message', (task: ReaderTask) => void read(task).then(send));
process.on('disconnect', () => process.exit());
