import type { RecipeStep } from '@brunoise/core/contract/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { StepNumber } from '../StepNumber';
import { timerWords } from '../wording';

export function Method({ steps }: { steps: RecipeStep[] }): ReactNode {
  const { t } = useTranslation();
  if (steps.length === 0) return null;
  return (
    <Section title={t('recipes.steps.title')}>
      <Card>
        <Column>
          {steps.map(({ order, text, timer_s }) => (
            <Inline key={order} align="flex-start">
              <StepNumber number={order} />
              <Column gap="xs" grow>
                <Text>{text}</Text>
                {timer_s !== null && (
                  <Inline>
                    <Badge icon="timer-outline" label={timerWords(timer_s)} />
                  </Inline>
                )}
              </Column>
            </Inline>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
