import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormChoice, FormNumber } from '@/components/form/fields';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useDraftForm } from './context';
import { InView } from './EditorScroll';

interface Props {
  vatChosen: boolean;
  autoFocus: boolean;
}

/** A dish's menu price, its VAT and its target. Until `vatChosen`, a price asks about VAT. */
export function PriceSection({ vatChosen, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, getFieldState } = useDraftForm();
  const [type, price] = useWatch({ control, name: ['type', 'selling_price'] });
  const { errors, submitCount } = useFormState({
    control,
    name: ['price_includes_vat', 'vat_pct'],
  });
  if (type !== 'dish') return null;

  const vat = (
    <Inline wrap align="flex-start" justify="space-between">
      <FormChoice
        control={control}
        name="price_includes_vat"
        label={t('recipes.price.basis')}
        choices={[
          { value: true, label: t('recipes.price.included') },
          { value: false, label: t('recipes.price.excluded') },
        ]}
      />
      <View style={styles.rate}>
        <FormNumber control={control} name="vat_pct" label={t('recipes.price.rate')} after="%" />
      </View>
    </Inline>
  );
  const asksVat = Boolean(price) && !vatChosen;
  const heldUpSave = (errors.price_includes_vat ?? errors.vat_pct) && !errors.name && !errors.lines;
  return (
    <InView when={heldUpSave ? submitCount : asksVat && getFieldState('selling_price').isDirty}>
      <Section title={t('recipes.price.title')}>
        <Inline align="flex-start">
          <FormNumber
            grow
            control={control}
            name="selling_price"
            autoFocus={autoFocus}
            label={t('recipes.price.selling')}
            before={format.currencySymbol}
          />
          <FormNumber
            grow
            control={control}
            name="target_margin_pct"
            label={t('recipes.price.target')}
            after="%"
          />
        </Inline>
        {asksVat ? (
          <Notice
            tone="pending"
            title={t('recipes.price.ask')}
            message={t('recipes.price.askHint')}
          >
            {vat}
          </Notice>
        ) : (
          Boolean(price) && vat
        )}
      </Section>
    </InView>
  );
}

const styles = StyleSheet.create({
  rate: { flexGrow: 1, flexBasis: 88 },
});
