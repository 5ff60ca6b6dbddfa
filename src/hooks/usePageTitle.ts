import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser's tab and history entry after the screen in view. */
export function usePageTitle(title: string): void {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = t('shell.pageTitle', { title });
    }, [t, title]),
  );
}
