import type { Fixes, SupplierFix } from '@brunoise/core/contract/margins';
import type { Standing } from '@brunoise/core/margins/standing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useSwitchSupplier } from '@/components/ingredients/useSwitchSupplier';
import { marginWords } from '@/components/recipes/wording';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/useFormat';
import { useFixes, useUndoMenuPrice } from '@/hooks/useMargins';
import { useAmendRecipe } from '@/hooks/useRecipes';
import { FromTo } from './FromTo';

const SUPPLIERS_AT_FIRST = 1;

interface FixProps {
  icon: IconName;
  title: string;
  detail: string;
  from: string;
  to: string;
  margin: string;
  standing: Standing;
  /** The button that applies it. */
  children: ReactNode;
}

function Fix({ icon, title, detail, from, to, margin, standing, children }: FixProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Inline align="flex-start">
        <Icon name={icon} />
        <Column gap="none" grow>
          <Text>{title}</Text>
          <FromTo from={from} to={to} />
          <Text kind="small" tone="muted">
            {detail}
          </Text>
          <Text kind="tag" tone={standing === 'on_target' ? 'good' : 'pending'}>
            {t(standing === 'below_target' ? 'margins.fixes.fallsShort' : 'margins.fixes.gives', {
              margin,
            })}
          </Text>
        </Column>
      </Inline>
      {children}
    </Column>
  );
}

interface MenuPriceProps {
  recipeId: string;
  revision: number;
  fix: NonNullable<Fixes['menu_price']>;
  stale: boolean;
}

function MenuPriceFix({ recipeId: id, revision, fix, stale }: MenuPriceProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const amend = useAmendRecipe();
  const undo = useUndoMenuPrice();
  const price = format.money(fix.to);

  const apply = async (): Promise<void> => {
    const saved = await amend.mutateAsync({
      id,
      change: (recipe) => ({ ...recipe, selling_price: fix.to, revision }),
    });
    toast.done(t('margins.fixes.priceSet', { name: saved.name, price }), () =>
      undo.mutateAsync({ params: { id }, body: { revision: saved.revision } }),
    );
  };
  return (
    <Fix
      icon="pricetag-outline"
      title={t('margins.fixes.raise')}
      detail={t(fix.price_includes_vat ? 'margins.fixes.inclVat' : 'margins.fixes.exVat')}
      from={format.money(fix.from)}
      to={price}
      margin={format.percent(fix.margin_pct)}
      standing="on_target"
    >
      <Button
        kind="outline"
        label={t('margins.fixes.setPrice', { price })}
        busy={amend.isPending || stale}
        onPress={() => apply().catch(toast.failed)}
      />
    </Fix>
  );
}

interface SupplierProps {
  fix: SupplierFix;
  complete: boolean;
  stale: boolean;
}

function CheaperSupplier({ fix, complete, stale }: SupplierProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { ingredient_id: id, price_id, base_unit } = fix;
  const names = { ingredient: fix.ingredient_name, supplier: fix.supplier_name };

  const switching = useSwitchSupplier(id, price_id, t('margins.fixes.switched', names));
  return (
    <Fix
      icon="storefront-outline"
      title={t('margins.fixes.cheaper', names)}
      detail={t('margins.fixes.quoted', { day: format.day(fix.effective_on) })}
      from={format.unitPrice(fix.current_price_per_base, base_unit)}
      to={format.unitPrice(fix.price_per_base, base_unit)}
      margin={marginWords(format.percent(fix.margin_pct), complete)}
      standing={fix.standing}
    >
      <Button
        kind="outline"
        label={t('margins.fixes.switch')}
        aria-label={t('margins.fixes.switchTo', names)}
        busy={switching.busy || stale}
        onPress={switching.onPress}
      />
    </Fix>
  );
}

/** The fixes for a dish below target, each with the margin that it would give. */
export function FixList({ recipeId }: { recipeId: string }): ReactNode {
  const { t } = useTranslation();
  const fixes = useFixes(recipeId);
  const [shown, setShown] = useState(SUPPLIERS_AT_FIRST);
  // One fix changes what the others would give, so none is offered until they are worked out anew.
  const stale = fixes.isFetching;
  return (
    <Loaded compact query={fixes}>
      {({ revision, complete, menu_price, suppliers }) => (
        <Column>
          {menu_price && <MenuPriceFix fix={menu_price} {...{ recipeId, revision, stale }} />}
          {!complete && <Text tone="muted">{t('margins.fixes.incomplete')}</Text>}
          {suppliers.slice(0, shown).map((fix) => (
            <Column key={fix.price_id}>
              <Divider bold />
              <CheaperSupplier {...{ fix, complete, stale }} />
            </Column>
          ))}
          {suppliers.length > shown && (
            <Button
              kind="quiet"
              label={t('margins.fixes.more', { count: suppliers.length - shown })}
              onPress={() => setShown(Infinity)}
            />
          )}
        </Column>
      )}
    </Loaded>
  );
}
