import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { RootNavigator } from '@/components/shell/navigators';
import { ToastHost } from '@/components/ui/toast';

export { Crashed as ErrorBoundary } from '@/components/shell/Mishaps';

export default function RootLayout(): ReactNode {
  return (
    <>
      <StatusBar style="dark" />
      <RootNavigator />
      <ToastHost />
    </>
  );
}
