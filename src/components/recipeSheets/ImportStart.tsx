import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { RowGroup } from '@/components/ui/Card';
import { NeedsConnection } from '@/components/ui/Failure';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { UploadedSheet } from '@/hooks/useRecipeSheets';
import { CsvButton } from './CsvButton';
import { PickButton } from './PickButton';

const RULES = [
  ['rows', 'list-outline'],
  ['own', 'restaurant-outline'],
  ['subs', 'layers-outline'],
  ['again', 'repeat-outline'],
] as const;

export function ImportStart({ onPicked }: { onPicked(sheet: UploadedSheet): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('recipeSheets.importTitle')}
      parent="/recipes"
      footer={<PickButton label={t('recipeSheets.chooseFile')} onPicked={onPicked} />}
    >
      <NeedsConnection brief />
      <Section title={t('recipeSheets.intro')} hint={t('recipeSheets.introHint')}>
        <RowGroup>
          {RULES.map(([rule, icon]) => (
            <Row
              key={rule}
              icon={icon}
              title={t(`recipeSheets.rules.${rule}`)}
              detail={t(`recipeSheets.rules.${rule}Hint`)}
            />
          ))}
        </RowGroup>
        <CsvButton
          call="getRecipeTemplate"
          label={t('recipeSheets.template')}
          fileName={t('recipeSheets.templateFile')}
        />
      </Section>
    </Screen>
  );
}
