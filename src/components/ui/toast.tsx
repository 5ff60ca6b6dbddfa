import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { failureMessage } from '@/locales/failure';
import { colors, radius, sizes, space, tones } from '@/theme/tokens';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Undo = () => Promise<unknown>;

const BRIEF_MS = 2500;
const LONG_MS = 8000;

const ICONS = {
  success: 'checkmark-circle-outline',
  info: 'alarm-outline',
  error: 'warning-outline',
} as const;
type Kind = keyof typeof ICONS;

function show(type: Kind, text1: string, undo?: Undo): void {
  AccessibilityInfo.announceForAccessibility(text1);
  Toast.show({
    type,
    text1,
    props: { undo },
    visibilityTime: undo || type !== 'success' ? LONG_MS : BRIEF_MS,
  });
}

/** A toast lies under any open sheet, so a sheet shows its own failures with `<Failure>`. */
export const toast = {
  done: (message: string, undo?: Undo): void => show('success', message, undo),
  notice: (message: string): void => show('info', message),
  failed: (error: unknown): void => show('error', failureMessage(error)),
};

function ToastCard({
  type,
  text1,
  isVisible,
  hide,
  props: { undo },
}: ToastConfigParams<{ undo?: Undo }>): ReactNode {
  const { t } = useTranslation();
  if (!isVisible) return null;
  const takeBack = (): void => {
    hide();
    undo?.().catch(toast.failed);
  };
  return (
    <Inline role="status" style={[styles.card, type === 'error' && styles.failed]}>
      <Icon name={ICONS[type as Kind]} tone="inverse" />
      <Text tone="inverse" style={styles.message}>
        {text1}
      </Text>
      {undo && (
        <Touchable onPress={takeBack}>
          <Text kind="strong" tone="inverse" align="right" style={styles.undo}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

const renderCard = (params: ToastConfigParams<{ undo?: Undo }>): ReactNode => (
  <ToastCard {...params} />
);

export function ToastHost(): ReactNode {
  return (
    <Toast
      config={{ success: renderCard, info: renderCard, error: renderCard }}
      topOffset={useSafeAreaInsets().top + space.sm}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: sizes.sheet,
    minHeight: sizes.target,
    marginHorizontal: sizes.target + space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  failed: { backgroundColor: tones.bad.text },
  message: { paddingVertical: space.sm },
  undo: { textDecorationLine: 'underline' },
});
