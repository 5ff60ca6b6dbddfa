import { byId } from '@brunoise/core/collections';
import type { FloorItem } from '@brunoise/core/contract/cooking';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Sheet } from '@/components/ui/Sheet';
import { together } from '@/hooks/loading';
import { useFloorIngredients, useFloorRecipes } from '@/hooks/useCooking';

interface Props {
  recent: FloorItem[];
  onPick(item: FloorItem): void;
  onClose(): void;
}

/** What was thrown away recently, then every ingredient and recipe. */
export function WastePicker({ recent, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const book = together(useFloorIngredients(), useFloorRecipes());
  const [ingredients, recipes] = book.data ?? [];
  const options = useMemo(() => {
    const first = byId(recent);
    return [
      ...recent,
      ...[...(ingredients ?? []), ...(recipes ?? [])].filter(({ id }) => !first.has(id)),
    ];
  }, [recent, ingredients, recipes]);
  const sheet = { title: t('floor.waste.pick'), onClose };

  if (book.data && options.length > 0) {
    return (
      <PickerSheet
        {...sheet}
        options={options}
        describe={({ kind }) => ({ detail: t(`floor.kinds.${kind}`) })}
        onPick={onPick}
      />
    );
  }
  return (
    <Sheet {...sheet}>
      <Loaded query={book}>
        {() => (
          <EmptyState
            icon="book-outline"
            title={t('floor.waste.nothingToPick')}
            message={t('floor.waste.nothingToPickHint')}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
