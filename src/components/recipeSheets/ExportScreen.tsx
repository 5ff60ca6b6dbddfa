import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { NeedsConnection } from '@/components/ui/Failure';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CsvButton } from './CsvButton';

const EXPORTS = ['exportRecipes', 'exportIngredients'] as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const date = dayjs().format('YYYY-MM-DD');
  return (
    <Screen title={t('recipeSheets.exportTitle')} parent="/recipes">
      <NeedsConnection brief />
      {EXPORTS.map((call) => (
        <Card key={call}>
          <Section
            title={t(`recipeSheets.exports.${call}.title`)}
            hint={t(`recipeSheets.exports.${call}.hint`)}
          >
            <CsvButton
              call={call}
              label={t(`recipeSheets.exports.${call}.action`)}
              fileName={t(`recipeSheets.exports.${call}.file`, { date })}
            />
          </Section>
        </Card>
      ))}
      <Text kind="small" tone="muted" align="center">
        {t('recipeSheets.exportHint')}
      </Text>
    </Screen>
  );
}
