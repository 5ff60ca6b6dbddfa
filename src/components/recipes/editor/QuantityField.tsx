import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormNumber } from '@/components/form/fields';
import type { FieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { UnitSheet } from '@/components/ui/UnitField';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space } from '@/theme/tokens';
import { useDraftForm } from './context';

interface Props extends FieldProps {
  name: 'yield_qty' | `lines.${number}.qty`;
  unit: string;
  unitLabel: string;
  ownUnits: readonly string[];
  onUnit(unit: string): void;
}

/** A quantity and its unit in one box. */
export function QuantityField({ unit, unitLabel, ownUnits, onUnit, ...field }: Props): ReactNode {
  const { control } = useDraftForm();
  const shown = useFormat().unit(unit);
  const [open, setOpen] = useState(false);
  return (
    <>
      <FormNumber
        {...field}
        control={control}
        style={styles.number}
        after={
          <Touchable
            aria-label={`${unitLabel}: ${shown}`}
            onPress={() => setOpen(true)}
            style={styles.unit}
          >
            <Text kind="small" align="center" numberOfLines={1}>
              {shown}
            </Text>
          </Touchable>
        }
      />
      {open && (
        <UnitSheet
          label={unitLabel}
          value={unit}
          own={ownUnits}
          onChange={onUnit}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: { paddingLeft: space.xs, paddingRight: space.sm },
  unit: {
    minWidth: 56,
    maxWidth: '55%',
    paddingHorizontal: 2,
    borderTopRightRadius: radius.field - 1,
    borderBottomRightRadius: radius.field - 1,
    backgroundColor: colors.wash,
  },
});
