import type { CookingRecipe } from '@brunoise/core/contract/cooking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { RunningTimers, StepTimer } from './timers';

interface Props {
  recipe: CookingRecipe;
  /** From 1. */
  step: number;
  /** The address that leads back here. */
  path: string;
}

export function Step({ recipe, step, path }: Props): ReactNode {
  const { t } = useTranslation();
  const total = recipe.steps.length;
  const { text, timer_s } = recipe.steps[step - 1] ?? {};
  const name = t('floor.cooking.timerName', { recipe: recipe.name, step });
  const timer = { id: `${recipe.id}.${step}`, name, path };
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Text kind="heading" role="heading" aria-level={2}>
          {t('floor.cooking.stepOf', { step, total })}
        </Text>
        <Meter percent={(100 * step) / total} />
      </Column>
      <Text kind="large">{text}</Text>
      {timer_s ? <StepTimer timer={timer} seconds={timer_s} /> : null}
      <RunningTimers except={timer_s ? timer.id : undefined} />
    </Column>
  );
}

interface ButtonsProps {
  step: number;
  total: number;
  onStep(step: number): void;
  onFinish(): void;
}

export function StepButtons({ step, total, onStep, onFinish }: ButtonsProps): ReactNode {
  const { t } = useTranslation();
  const last = step === total;
  return (
    <Inline align="stretch">
      <Column grow>
        <Button
          kind="outline"
          label={t('floor.cooking.previous')}
          disabled={step === 1}
          onPress={() => onStep(step - 1)}
        />
      </Column>
      <Column grow>
        <Button
          label={t(last ? 'floor.cooking.finish' : 'floor.cooking.next')}
          onPress={last ? onFinish : () => onStep(step + 1)}
        />
      </Column>
    </Inline>
  );
}
