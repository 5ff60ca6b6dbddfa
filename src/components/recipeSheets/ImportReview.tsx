import { Refusal } from '@brunoise/core/contract/errors';
import type { RecipeImport, SheetAnswers } from '@brunoise/core/contract/recipeSheets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Failure, NeedsConnection } from '@/components/ui/Failure';
import { Loaded } from '@/components/ui/Loaded';
import { useOnline } from '@/hooks/useOnline';
import { useImportPreview, useImportRecipes, type UploadedSheet } from '@/hooks/useRecipeSheets';
import { PickButton } from './PickButton';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';

interface Props {
  sheet: UploadedSheet;
  onPicked(sheet: UploadedSheet): void;
  onImported(result: RecipeImport): void;
}

export function ImportReview({ sheet, onPicked, onImported }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [answers, setAnswers] = useState<SheetAnswers>({ decimal_mark: null, pieces: 'whole' });
  const body = { ...answers, file_key: sheet.file_key };
  const apply = useImportRecipes(onImported);
  const preview = useImportPreview(body, !apply.isPending);
  const count = preview.data?.problem_count === 0 ? preview.data.recipes.length : 0;
  const { error } = preview;
  // Trying the same file again would not help.
  const unreadable = error instanceof Refusal && [413, 422].includes(error.status) && error.message;

  const footer = (
    <>
      {preview.data && <NeedsConnection brief />}
      <Failure error={apply.error} />
      {count > 0 && (
        <Button
          label={t('recipeSheets.apply', { count })}
          busy={apply.isPending || preview.isFetching}
          disabled={!online}
          onPress={() => apply.mutate({ body })}
        />
      )}
      <PickButton
        kind={count > 0 || preview.isPending ? 'quiet' : 'main'}
        label={t('recipeSheets.anotherFile')}
        onPicked={onPicked}
      />
    </>
  );
  return (
    <Screen
      fixed
      title={t('recipeSheets.reviewTitle')}
      subtitle={sheet.name}
      parent="/recipes"
      footer={footer}
    >
      {unreadable ? (
        <EmptyState
          icon="document-outline"
          title={t('recipeSheets.unreadable')}
          message={unreadable}
        />
      ) : (
        <Loaded query={preview}>
          {(data) => (
            <PreviewList preview={data}>
              <PreviewSummary preview={data} answers={answers} onAnswer={setAnswers} />
            </PreviewList>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
