import type { RecipeImport, SheetAnswers } from '@brunoise/core/contract/recipeSheets';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCall, useSave, type Save } from './calls';
import { useFormat } from './useFormat';
import { useServices } from './useServices';

export interface UploadedSheet {
  file_key: string;
  name: string;
}

/** Lets the user pick a file, and uploads it. Null if they cancel. */
export function usePickSheet(): UseMutationResult<UploadedSheet | null, Error, void> {
  const { backend, documents } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await documents.pick();
      return file && { ...(await backend.uploadMedia({ body: file })), name: file.name };
    },
  });
}

export function useImportPreview(
  sheet: SheetAnswers & { file_key: string },
  enabled: boolean,
): UseQueryResult<RecipeImport> {
  return useCall(
    'importRecipes',
    { body: { ...sheet, dry_run: true } },
    { enabled, placeholderData: keepPreviousData, gcTime: 0 },
  );
}

export function useImportRecipes(
  onImported: (result: RecipeImport) => void,
): Save<'importRecipes'> {
  return useSave('importRecipes', onImported);
}

export type CsvCall = 'exportRecipes' | 'exportIngredients' | 'getRecipeTemplate';

/** Fetches a CSV as this reader's spreadsheet expects it, and hands it over under a name. */
export function useCsv(call: CsvCall): UseMutationResult<void, Error, string> {
  const { backend, documents } = useServices();
  const query = { decimal_mark: useFormat().decimalMark };
  return useMutation({
    mutationFn: async (name: string) =>
      documents.handOver({ name, type: 'text/csv', bytes: await backend[call]({ query }) }),
  });
}

interface PageOut {
  page: string;
  /** Shares it as a PDF of this name, in place of printing it. */
  shareAs?: string;
}

export function usePrinting(): UseMutationResult<void, Error, PageOut> & { canShare: boolean } {
  const { documents } = useServices();
  const sending = useMutation({
    mutationFn: async ({ page, shareAs }: PageOut) =>
      shareAs ? documents.sharePdf?.(page, shareAs) : documents.print(page),
  });
  return { ...sending, canShare: documents.sharePdf !== undefined };
}
