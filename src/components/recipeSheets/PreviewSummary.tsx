import type { RecipeImport, SheetAnswers } from '@brunoise/core/contract/recipeSheets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ChoiceField } from '@/components/ui/Pills';
import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';

interface Props {
  preview: RecipeImport;
  answers: SheetAnswers;
  onAnswer(answers: SheetAnswers): void;
}

function Verdict({ preview }: Pick<Props, 'preview'>): ReactNode {
  const { t } = useTranslation();
  const { problem_count, recipes, new_ingredients } = preview;
  if (problem_count > 0) {
    return (
      <Notice
        tone="bad"
        title={t('recipeSheets.problems', { count: problem_count })}
        message={t('recipeSheets.problemsHint')}
      />
    );
  }
  const updates = recipes.filter(({ action }) => action === 'update').length;
  const counts = [
    ['willCreate', recipes.length - updates],
    ['willUpdate', updates],
    ['willAdd', new_ingredients.length],
  ] as const;
  const sentences = counts.flatMap(([key, count]) =>
    count > 0 ? t(`recipeSheets.${key}`, { count }) : [],
  );
  return <Notice tone="good" title={t('recipeSheets.ready')} message={sentences.join(' ')} />;
}

function VatNotice(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: settings } = useSettings();
  if (!settings) return null;
  const message = settings.default_price_includes_vat
    ? t('recipeSheets.vatIncluded', { rate: `${format.number(settings.default_vat_pct)}%` })
    : t('recipeSheets.vatExcluded');
  return (
    <Notice tone={settings.vat_chosen ? 'muted' : 'pending'} message={message}>
      {!settings.vat_chosen && (
        <Button
          kind="outline"
          label={t('recipeSheets.changeVat')}
          onPress={() => router.push('/settings')}
        />
      )}
    </Notice>
  );
}

/** Each answer is worded without a decimal mark, since that is what is in doubt. */
function NumberQuestion({
  number,
  answers,
  onAnswer,
}: Omit<Props, 'preview'> & { number: string }): ReactNode {
  const { t } = useTranslation();
  const [written, other] = number.includes(',') ? ([',', '.'] as const) : (['.', ','] as const);
  const low = parseInt(number, 10);
  return (
    <ChoiceField
      label={t('recipeSheets.whichNumber', { number })}
      choices={[
        { value: written, label: t('recipeSheets.aboutWhole', { low, high: low + 1 }) },
        { value: other, label: number.replace(written, '') },
      ]}
      value={answers.decimal_mark}
      onChange={(decimal_mark) => onAnswer({ ...answers, decimal_mark })}
    />
  );
}

/** What the import will do, and the questions that its file leaves open. */
export function PreviewSummary({ preview, answers, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Verdict preview={preview} />
      {preview.ambiguous_number && (
        <NumberQuestion number={preview.ambiguous_number} answers={answers} onAnswer={onAnswer} />
      )}
      {preview.problem_count === 0 && preview.piece_line_count > 0 && (
        <ChoiceField
          label={t('recipeSheets.wholeOrTrimmed')}
          hint={t('recipeSheets.wholeOrTrimmedHint', { count: preview.piece_line_count })}
          choices={(['whole', 'trimmed'] as const).map((value) => ({
            value,
            label: t(`recipeSheets.${value}`),
          }))}
          value={answers.pieces}
          onChange={(pieces) => onAnswer({ ...answers, pieces })}
        />
      )}
      {preview.problem_count === 0 && preview.default_vat_count > 0 && <VatNotice />}
    </>
  );
}
