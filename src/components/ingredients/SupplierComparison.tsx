import { byId } from '@brunoise/core/collections';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { PriceEntry } from '@brunoise/core/contract/prices';
import type { SupplierProduct } from '@brunoise/core/contract/suppliers';
import { latestQuotes } from '@brunoise/core/prices/ledger';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { together } from '@/hooks/loading';
import { useFormat } from '@/hooks/useFormat';
import { useSupplierProducts, useSuppliers } from '@/hooks/useSuppliers';
import { space } from '@/theme/tokens';
import { useSwitchSupplier } from './useSwitchSupplier';

interface QuoteProps {
  ingredient: Ingredient;
  entry: PriceEntry;
  product: SupplierProduct;
  name: string;
}

function Quote({ ingredient, entry, product, name }: QuoteProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, base_unit } = ingredient;
  const switching = useSwitchSupplier(id, entry.id, t('ingredients.compare.switched', { name }));
  const soldAs = product.description === ingredient.name ? '' : `${product.description}\n`;
  return (
    <View>
      <Row
        title={name}
        detail={`${soldAs}${format.pack(entry)} · ${format.day(entry.effective_on)}`}
        value={entry.price_per_base && format.unitPrice(entry.price_per_base, base_unit)}
        trailing={
          entry.current && (
            <Badge
              tone="inverse"
              icon="checkmark"
              label={t('ingredients.history.states.current')}
            />
          )
        }
      />
      {!entry.current && (
        <View style={styles.action}>
          <Button
            kind="outline"
            label={t('ingredients.compare.buy')}
            aria-label={t('ingredients.compare.buyFrom', { name })}
            {...switching}
          />
        </View>
      )}
    </View>
  );
}

/** Each supplier's latest price for an ingredient, the cheapest first. */
export function SupplierComparison({
  ingredient,
  entries,
}: {
  ingredient: Ingredient;
  entries: PriceEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const sources = together(useSuppliers(), useSupplierProducts({ ingredient_id: ingredient.id }));
  const suppliers = byId(sources.data?.[0] ?? []);
  const products = byId(sources.data?.[1] ?? []);
  const quotes = [
    ...new Set([...entries.filter(({ current }) => current), ...latestQuotes(entries)]),
  ]
    .sort((a, b) => Number(a.price_per_base) - Number(b.price_per_base))
    .flatMap((entry) => {
      const product = products.get(entry.supplier_product_id ?? '');
      const name = suppliers.get(entry.supplier_id ?? '')?.name;
      return product && name ? (
        <Quote key={entry.id} {...{ ingredient, entry, product, name }} />
      ) : (
        []
      );
    });
  return (
    <Section title={t('ingredients.compare.title')}>
      <Loaded compact query={sources}>
        {() =>
          quotes.length > 0 ? (
            <RowGroup>{quotes}</RowGroup>
          ) : (
            <Notice message={t('ingredients.compare.empty')} />
          )
        }
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { padding: space.md, paddingTop: 0 },
});
