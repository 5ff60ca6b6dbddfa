import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Providers } from '@/components/shell/Providers';
import type { Services } from '@/services/services';

const routes = require.context('../app');

/** Starts the app on the services that an entry hands in, with any overlay that they draw. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  registerRootComponent(function App(): ReactNode {
    return (
      <Providers services={services}>
        <ExpoRoot context={routes} />
        {overlay}
      </Providers>
    );
  });
}
