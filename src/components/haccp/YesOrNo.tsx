import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { outline, radius, space, tones } from '@/theme/tokens';

interface Props {
  value: boolean | null | undefined;
  onChange(value: boolean): void;
  error?: string;
}

/** The answer to a check, as two targets that a gloved thumb cannot miss. */
export function YesOrNo({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('haccp.question');
  return (
    <Field label={label} error={error}>
      <Inline role="radiogroup" aria-label={label}>
        {[true, false].map((answer) => {
          const tone = answer === value ? 'inverse' : 'plain';
          return (
            <Touchable
              key={String(answer)}
              role="radio"
              aria-checked={answer === value}
              onPress={() => onChange(answer)}
              style={[styles.answer, { backgroundColor: tones[tone].fill }]}
            >
              <Icon name={answer ? 'checkmark' : 'close'} size={32} tone={tone} />
              <Text kind="heading" tone={tone}>
                {t(answer ? 'haccp.yes' : 'haccp.no')}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  answer: {
    ...outline,
    flex: 1,
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.card,
  },
});
