import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Providers } from '@/components/shell/Providers';
import type { Services } from '@/services/services';

const routes = require.context('../app');

function Screens(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return <ExpoRoot context={routes} />;
}

/** Starts the app on the services that an entry hands in, with any overlay that they draw. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  // The splash stays until `Providers` has the fonts and the last sign-in.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App(): ReactNode {
    return (
      <Providers services={services}>
        <Screens />
        {overlay}
      </Providers>
    );
  });
}
