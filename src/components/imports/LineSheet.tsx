import { invalid } from '@brunoise/core/contract/errors';
import { lineFields, type ImportLine } from '@brunoise/core/contract/imports';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { compare } from '@brunoise/core/imports/effect';
import { netPrice } from '@brunoise/core/imports/netPrice';
import { ingredientName } from '@brunoise/core/imports/wording';
import { conversion } from '@brunoise/core/units/convert';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormChoice, FormNumber, FormSelect, FormText, FormUnit } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { AskConversion } from '@/components/ingredients/AskConversion';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Failure, NeedsConnection } from '@/components/ui/Failure';
import { Column, Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateLine } from '@/hooks/useImports';
import { useIngredients } from '@/hooks/useIngredients';
import { useZodForm } from '@/hooks/useZodForm';
import { PriceMove, Reasons } from './LineParts';

interface Props {
  line: ImportLine;
  onClose(): void;
}

const figures = lineFields.omit({ matched_ingredient_id: true, new_name: true });
const values = lineFields.extend({ decision: z.enum(['accept', 'new']) });
/** Of the ingredient and the new name, only the one in view counts. */
const schema = z.preprocess(
  (typed: z.input<typeof values>) =>
    typed.decision === 'new'
      ? { ...typed, matched_ingredient_id: null }
      : { ...typed, new_name: null },
  values,
);

function LineForm({
  line,
  ingredients,
  onClose,
}: Props & { ingredients: Ingredient[] }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateLine();
  const skip = useUpdateLine();
  const params = { id: line.document_id, line_id: line.id };
  const { control, submit } = useZodForm(schema, {
    ...line,
    decision: line.decision === 'new' || ingredients.length === 0 ? 'new' : 'accept',
    new_name: line.new_name ?? ingredientName(line.description),
  });
  const typed = useWatch({ control });
  const isNew = typed.decision === 'new';
  const ingredient = ingredients.find(({ id }) => !isNew && id === typed.matched_ingredient_id);
  const printed = figures.safeParse(typed).data;
  const unit = typed.pack_unit;
  const unsized = ingredient && unit && !conversion(unit, ingredient.base_unit, ingredient);

  const save = submit(async (body) => {
    if (unsized) throw invalid(t('imports.line.sizeFirst'));
    await update.mutateAsync({ params, body });
    onClose();
  });
  const skipping = line.decision !== 'skip' && (
    <>
      <Failure error={skip.error} />
      <Button
        kind="quiet"
        label={t('imports.line.skip')}
        busy={skip.isPending}
        onPress={() => skip.mutate({ params, body: { decision: 'skip' } }, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <FormSheet
      title={t('imports.line.title')}
      control={control}
      submitLabel={t('imports.line.accept')}
      footer={skipping}
      onSubmit={save}
      onClose={onClose}
    >
      <NeedsConnection />
      <Card>
        <Column gap="xs">
          <Text kind="small" tone="muted">
            {t('imports.line.printed')}
          </Text>
          <Text selectable>{line.raw_text}</Text>
          {line.decision === 'pending' && <Reasons urgent reasons={line.reasons} />}
        </Column>
      </Card>
      {ingredients.length > 0 && (
        <FormChoice
          hideLabel
          control={control}
          name="decision"
          label={t('imports.line.is')}
          choices={[
            { value: 'accept', label: t('imports.line.existing') },
            { value: 'new', label: t('imports.line.new') },
          ]}
        />
      )}
      {isNew ? (
        <FormText control={control} name="new_name" label={t('imports.line.newName')} />
      ) : (
        <FormSelect
          control={control}
          name="matched_ingredient_id"
          label={t('imports.line.ingredient')}
          options={ingredients}
        />
      )}
      <Inline align="flex-start">
        <FormNumber
          grow
          control={control}
          name="unit_price"
          label={t('ingredients.price.price')}
          before={useFormat().currencySymbol}
        />
        <FormNumber grow control={control} name="pack_qty" label={t('ingredients.price.qty')} />
        <FormUnit
          grow
          control={control}
          name="pack_unit"
          label={t('common.unit')}
          own={ingredient?.custom_units.map(({ name }) => name)}
        />
      </Inline>
      {unsized ? (
        <AskConversion key={ingredient.id} item={ingredient} unit={unit} />
      ) : (
        printed && (
          <PriceMove
            comparison={compare(ingredient?.current_price ?? null, netPrice(printed), ingredient)}
          />
        )
      )}
      <Inline align="flex-start">
        {(['discount_pct', 'included_vat_pct'] as const).map((name) => (
          <FormNumber
            key={name}
            grow
            control={control}
            name={name}
            label={t(`imports.line.${name}`)}
            after="%"
          />
        ))}
      </Inline>
    </FormSheet>
  );
}

/** Rematches or corrects a line, and decides it. */
export function LineSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const ingredients = useIngredients();
  if (ingredients.data) return <LineForm {...props} ingredients={ingredients.data} />;
  return (
    <Sheet title={t('imports.line.title')} onClose={props.onClose}>
      <Loaded query={ingredients} />
    </Sheet>
  );
}
