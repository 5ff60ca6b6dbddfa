import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';

export interface MoveProps {
  index: number;
  count: number;
  onMove(from: number, to: number): void;
}

/** Reorders without a drag. */
export function MoveButtons({ index, count, onMove }: MoveProps): ReactNode {
  const { t } = useTranslation();
  if (count < 2) return null;
  return (
    <Inline>
      <Button
        grow
        kind="outline"
        icon="arrow-up"
        label={t('common.moveUp')}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <Button
        grow
        kind="outline"
        icon="arrow-down"
        label={t('common.moveDown')}
        disabled={index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </Inline>
  );
}
