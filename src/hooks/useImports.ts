import type {
  ImportDocument,
  ImportInput,
  ImportLine,
  LineFilter,
} from '@brunoise/core/contract/imports';
import type { Page } from '@brunoise/core/contract/paging';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalFile } from '@/services/backend';
import { keyOf, useCall, useList, useSave, type Save } from './calls';
import { useUpload } from './useMedia';
import { usePages, type Paged } from './usePages';
import { useServices } from './useServices';

const POLL_MS = { one: 750, list: 2000 };
const LINES_PER_PAGE = 50;

const isProcessing = (document?: ImportDocument): boolean => document?.status === 'processing';

export function useImports(): UseQueryResult<ImportDocument[]> {
  return useList(
    'listImports',
    { query: {} },
    { refetchInterval: ({ state }) => (state.data?.some(isProcessing) ? POLL_MS.list : false) },
  );
}

export function useImport(id: string): UseQueryResult<ImportDocument> {
  return useCall(
    'getImport',
    { params: { id } },
    { refetchInterval: ({ state }) => isProcessing(state.data) && POLL_MS.one },
  );
}

/** A page at a time and searched on the server, since a price list may have 50,000 lines. */
export function useImportLines(id: string, filter: LineFilter): Paged<Page<ImportLine>> {
  const { backend } = useServices();
  const params = { id };
  return usePages(
    keyOf('listImportLines', { params, query: filter }),
    (cursor) =>
      backend.listImportLines({ params, query: { ...filter, cursor, limit: LINES_PER_PAGE } }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

type NewImport = Omit<ImportInput, 'file_keys'> & { files: LocalFile[] };

/** Uploads the files and has them read. Another try sends only the files that did not get through. */
export function useStartImport(): {
  start: UseMutationResult<ImportDocument, Error, NewImport>;
  sent: ReadonlyMap<LocalFile, string>;
} {
  const upload = useUpload();
  const create = useSave('createImport');
  const [sent, setSent] = useState(new Map<LocalFile, string>());
  const start = useMutation({
    async mutationFn({ files, ...body }: NewImport) {
      const file_keys: string[] = [];
      for (const file of files) {
        const key = sent.get(file) ?? (await upload.mutateAsync(file));
        setSent((keys) => new Map(keys).set(file, key));
        file_keys.push(key);
      }
      return create.mutateAsync({ body: { ...body, file_keys } });
    },
  });
  return { start, sent };
}

/** Hands an imported file to the share sheet, or to a browser's downloads. */
export function useOpenOriginal(): UseMutationResult<void, Error, ImportDocument['files'][number]> {
  const { backend, documents } = useServices();
  return useMutation({
    mutationFn: async ({ key, name, content_type: type }) =>
      documents.handOver({ name, type, bytes: await backend.getMedia({ params: { key } }) }),
  });
}

export function useUpdateImport(): Save<'updateImport'> {
  return useSave('updateImport');
}

export function useRetryImport(): Save<'retryImport'> {
  return useSave('retryImport');
}

export function useChooseColumns(): Save<'chooseImportColumns'> {
  return useSave('chooseImportColumns');
}

export function useDiscardImport(): Save<'discardImport'> {
  return useSave('discardImport');
}

export function useUpdateLine(): Save<'updateImportLine'> {
  return useSave('updateImportLine');
}

export function useDecideLines(): Save<'decideImportLines'> {
  return useSave('decideImportLines');
}

export function useApplyImport(): Save<'applyImport'> {
  return useSave('applyImport');
}

export function useUndoImport(): Save<'undoImport'> {
  return useSave('undoImport');
}
