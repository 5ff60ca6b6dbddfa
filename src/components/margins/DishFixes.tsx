import type { Recipe } from '@brunoise/core/contract/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { FixList } from './FixList';

/** What would bring a dish back to its target. Nothing for one that meets it. */
export function DishFixes({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!recipe.below_target) return null;
  return (
    <Section
      title={t('margins.fixes.title', { target: `${format.number(recipe.target_margin_pct)}%` })}
    >
      <Card>
        <FixList recipeId={recipe.id} />
      </Card>
    </Section>
  );
}
