import { day } from '@brunoise/core/contract/fields';
import { addDays, daysBetween } from '@brunoise/core/schedule/dates';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FormDate } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { fieldStyles } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/useZodForm';
import { radius, space } from '@/theme/tokens';

interface Props {
  date: string;
  today: string;
  /** Given null for today. */
  onChange(date: string | null): void;
  /** There is nothing to step to after today. */
  pastOnly?: boolean;
}

const dayForm = z.object({ date: day });

function DaySheet({
  date,
  today,
  onPick,
}: Pick<Props, 'date' | 'today'> & { onPick(date: string): void }): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useZodForm(dayForm, { date });
  const buttons = (
    <>
      <Button label={t('floor.day.show')} onPress={submit((chosen) => onPick(chosen.date))} />
      {date !== today && (
        <Button kind="quiet" label={t('floor.day.backToToday')} onPress={() => onPick(today)} />
      )}
    </>
  );
  return (
    <Sheet title={t('floor.day.choose')} footer={buttons} onClose={() => onPick(date)}>
      <FormDate control={control} name="date" label={t('floor.day.date')} />
    </Sheet>
  );
}

const NEARBY = ['yesterday', 'today', 'tomorrow'] as const;

export function DayStepper({ date, today, onChange, pastOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const nearby = NEARBY[daysBetween(today, date) + 1];
  const pick = (picked: string): void => {
    setChoosing(false);
    onChange(picked === today ? null : picked);
  };
  return (
    <View style={[fieldStyles.box, styles.pill]}>
      <IconButton
        icon="chevron-back"
        label={t('floor.day.before')}
        onPress={() => pick(addDays(date, -1))}
      />
      <Touchable onPress={() => setChoosing(true)} style={styles.day}>
        <Text kind="strong">{nearby ? t(`floor.day.${nearby}`) : dayjs(date).format('dddd')}</Text>
        <Text tone="muted">{format.day(date)}</Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('floor.day.after')}
        disabled={pastOnly && date >= today}
        onPress={() => pick(addDays(date, 1))}
      />
      {choosing && <DaySheet date={date} today={today} onPick={pick} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill },
  day: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    borderRadius: radius.pill,
  },
});
