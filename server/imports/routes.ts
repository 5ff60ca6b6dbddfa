import type { importCalls } from '@brunoise/core/contract/imports';
import type { Handlers } from '../http/handlers';
import { applyImport, undoImport } from './apply';
import { getImport, listImports } from './documents';
import { chooseColumns, createImport, discardImport, retryImport } from './intake';
import { listLines } from './lines';
import { decideLines, updateImport, updateLine } from './review';

export const importRoutes: Handlers<typeof importCalls> = {
  listImports: (work, { query }) => listImports(work, query),
  createImport: async (work, { body }) => getImport(work, await createImport(work, body)),
  getImport: (work, { params }) => getImport(work, params.id),
  async updateImport(work, { params: { id }, body }) {
    await updateImport(work, id, body);
    return getImport(work, id);
  },
  async discardImport(work, { params: { id } }) {
    await discardImport(work, id);
    return { id };
  },
  async retryImport(work, { params: { id } }) {
    await retryImport(work, id);
    return getImport(work, id);
  },
  async chooseImportColumns(work, { params: { id }, body }) {
    await chooseColumns(work, id, body.roles);
    return getImport(work, id);
  },
  listImportLines: (work, { params, query }) => listLines(work, params.id, query),
  updateImportLine: (work, { params, body }) => updateLine(work, params, body),
  decideImportLines: (work, { params, body }) => decideLines(work, params.id, body),
  async applyImport(work, { params: { id } }) {
    await applyImport(work, id);
    return getImport(work, id);
  },
  async undoImport(work, { params: { id } }) {
    await undoImport(work, id);
    return getImport(work, id);
  },
};
