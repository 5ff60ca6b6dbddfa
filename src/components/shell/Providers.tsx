import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { iconFont } from '@/components/ui/Icon';
import { persistOptions } from '@/hooks/queryCache';
import { createRuntime } from '@/hooks/runtime';
import { RuntimeContext } from '@/hooks/useServices';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';
import { paperTheme } from '@/theme/paper';
import { colors } from '@/theme/tokens';
import { fontFiles } from '@/theme/type';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Shows the app once its fonts and the last sign-in are loaded. */
export function Providers({ services, children }: Props): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      runtime.session.restore(),
      loadAsync({ ...fontFiles, ...iconFont }),
    ]).then(() => setReady(true));
    onlineManager.setEventListener((setOnline) => runtime.connectivity.watch(setOnline));
    const watch = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watch.remove();
  }, [runtime]);

  return (
    <GestureHandlerRootView style={[styles.root, ready && styles.ground]}>
      <RuntimeContext value={runtime}>
        <PersistQueryClientProvider client={runtime.queryClient} persistOptions={persistOptions}>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={paperTheme}>{ready && children}</PaperProvider>
          </I18nextProvider>
        </PersistQueryClientProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  ground: { backgroundColor: colors.page },
});
