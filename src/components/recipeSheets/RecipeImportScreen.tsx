import type { RecipeImport } from '@brunoise/core/contract/recipeSheets';
import { useState, type ReactNode } from 'react';
import { ImportDone } from './ImportDone';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';
import type { UploadedSheet } from '@/hooks/useRecipeSheets';

export function RecipeImportScreen(): ReactNode {
  const [sheet, setSheet] = useState<UploadedSheet | null>(null);
  const [result, setResult] = useState<RecipeImport | null>(null);
  if (result) return <ImportDone result={result} />;
  if (!sheet) return <ImportStart onPicked={setSheet} />;
  return (
    <ImportReview key={sheet.file_key} sheet={sheet} onPicked={setSheet} onImported={setResult} />
  );
}
