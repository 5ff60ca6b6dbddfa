import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LocalFile } from '@/services/backend';
import { useServices } from './useServices';

/** Uploads a file and gives its key. */
export function useUpload(): UseMutationResult<string, Error, LocalFile> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async (body: LocalFile) => (await backend.uploadMedia({ body })).file_key,
  });
}
