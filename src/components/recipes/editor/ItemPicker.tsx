import { costPerBase, savedCost } from '@brunoise/core/costing/earnings';
import { isIngredient, type Item } from '@brunoise/core/recipes/pantry';
import type { BaseUnit } from '@brunoise/core/units/standard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewIngredientSheet } from '@/components/ingredients/NewIngredientSheet';
import { Button } from '@/components/ui/Button';
import { details } from '@/components/ui/details';
import type { IconName } from '@/components/ui/Icon';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useFormat, type Formats } from '@/hooks/useFormat';
import { i18n } from '@/locales/i18n';
import { costWords } from '../wording';
import { usePantry } from './context';

/** What tells one item from another in a search: its kind and its price. */
export function describeItem(item: Item, format: Formats): { icon: IconName; detail: string } {
  if (isIngredient(item)) {
    const price = item.exact_price_per_base;
    return {
      icon: 'nutrition-outline',
      detail: price ? format.unitPrice(price, item.base_unit) : i18n.t('ingredients.noPrice'),
    };
  }
  const perBase = item.type === 'sub' && costPerBase(item, savedCost(item).total);
  const cost = perBase
    ? format.unitPrice(perBase.cost, perBase.base)
    : `${format.money(item.cost_per_portion)} / ${format.unit('portion')}`;
  return {
    icon: 'book-outline',
    detail: details(i18n.t(`recipes.types.${item.type}`), costWords(cost, item.complete)),
  };
}

interface Props {
  /** How a new ingredient is measured at first. */
  baseUnit?: BaseUnit;
  onPick(item: Item): void;
  onClose(): void;
}

/** One search over ingredients and recipes, which can make an ingredient that is missing. */
export function ItemPicker({ baseUnit, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { items } = usePantry();
  const [newName, setNewName] = useState<string | null>(null);
  if (newName !== null) {
    return (
      <NewIngredientSheet name={newName} baseUnit={baseUnit} onCreated={onPick} onClose={onClose} />
    );
  }
  return (
    <PickerSheet
      title={t('recipes.lines.pick')}
      options={items}
      describe={(item) => describeItem(item, format)}
      footer={(name) => (
        <Button
          kind="add"
          label={name ? t('recipes.lines.newNamed', { name }) : t('ingredients.new')}
          onPress={() => setNewName(name)}
        />
      )}
      onPick={(item) => {
        onClose();
        onPick(item);
      }}
      onClose={onClose}
    />
  );
}
