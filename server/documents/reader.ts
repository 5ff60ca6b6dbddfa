import { Refusal } from '@brunoise/core/contract/errors';
import { readRows } from '@brunoise/core/documents/readRows';
import { extractText } from './extractText';
import type { ReaderMessage, ReaderTask } from './readDocument';

// The entry of the process that `readDocument` starts for one document.

function send(message: ReaderMessage): void {
  process.send?.(message);
}

async function read(task: ReaderTask): Promise<ReaderMessage> {
  try {
    if ('recipeSheet' in task) {
      const { readRecipeTable } = await import('../recipeSheets/table');
      return { reading: await readRecipeTable(task.recipeSheet) };
    }
    const { files, ...options } = task;
    return { reading: readRows(await extractText(files, (page) => send({ page })), options) };
  } catch (error) {
    if (!(error instanceof Refusal)) return { error };
    return { refusal: { status: error.status, code: error.code, message: error.message } };
  }
}

process.on('message', (task: ReaderTask) => void read(task).then(send));
process.on('disconnect', () => process.exit());
