import { batchAmount } from '@brunoise/core/costing/line';
import { ONE } from '@brunoise/core/numbers/exact';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { goBack } from '@/components/shell/places';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { TextTabs } from '@/components/ui/TextTabs';
import { useCooking, type RecipeToCook } from '@/hooks/useCooking';
import { space } from '@/theme/tokens';
import { cookPath, readCookParams, type Amount } from './cookPath';
import { KeepAwake } from './KeepAwake';
import { NotScaled } from './NotScaled';
import { Quantities } from './Quantities';
import { Scaler } from './Scaler';
import { Step, StepButtons } from './Step';
import { RunningTimers } from './timers';

const ONE_BATCH: Amount = { qty: '1', unit: 'batch' };

function Cooking({
  id,
  asked,
}: {
  id: string;
  asked: ReturnType<typeof readCookParams>;
}): ReactNode {
  const { t } = useTranslation();
  const cooking = useCooking(id);
  const [amount, setAmount] = useState(asked.amount ?? ONE_BATCH);
  const [reached, setReached] = useState(asked.step ?? 1);
  const [stepsChosen, setStepsChosen] = useState(asked.step !== undefined);

  // The recipe may lose steps while it is open.
  const total = cooking.data?.recipe.steps.length ?? 0;
  const step = Math.min(reached, total);
  const onSteps = stepsChosen && total > 0;

  const renderQuantities = ({ recipe, book }: RecipeToCook): ReactNode => {
    const batches = batchAmount(amount, recipe);
    return (
      <>
        {!batches && <NotScaled recipe={recipe} amount={amount} />}
        <Scaler recipe={recipe} batches={batches ?? ONE} onChange={setAmount} />
        <Quantities recipe={recipe} batches={batches ?? ONE} book={book} />
        {total === 0 && <Notice message={t('floor.cooking.noSteps')} />}
        <RunningTimers />
        {recipe.photo_key && <Photo photo={recipe.photo_key} label={recipe.name} />}
      </>
    );
  };
  const footer = onSteps ? (
    <StepButtons step={step} total={total} onStep={setReached} onFinish={() => goBack('/cook')} />
  ) : (
    <Button
      label={step > 1 ? t('floor.cooking.resume', { step }) : t('floor.cooking.start')}
      onPress={() => setStepsChosen(true)}
    />
  );

  return (
    <Screen
      fixed
      parent="/cook"
      title={cooking.data?.recipe.name ?? t('floor.cooking.title')}
      footer={total > 0 && footer}
    >
      <KeepAwake />
      {total > 0 && (
        <TextTabs<boolean>
          tabs={[
            { value: false, label: t('floor.cooking.quantities') },
            { value: true, label: t('floor.cooking.steps') },
          ]}
          value={onSteps}
          onChange={setStepsChosen}
        />
      )}
      <Loaded query={cooking}>
        {(data) => (
          <ScrollView
            key={onSteps ? step : 0}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.page}
          >
            {onSteps ? (
              <Step recipe={data.recipe} step={step} path={cookPath(id, amount, step)} />
            ) : (
              renderQuantities(data)
            )}
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}

export function CookScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const asked = readCookParams(params);
  // A tap on a timer's notice may hand this screen another address.
  return (
    <Cooking key={cookPath(params.id, asked.amount, asked.step)} id={params.id} asked={asked} />
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingBottom: space.md },
});
