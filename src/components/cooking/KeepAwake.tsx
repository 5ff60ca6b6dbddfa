import { focusManager } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore, type ReactNode } from 'react';

function WakeLock(): ReactNode {
  // A browser may refuse the lock, and there is then none to give back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while this one is in view. A hidden page loses its lock, so it is taken anew. */
export function KeepAwake(): ReactNode {
  const appInView = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && appInView && <WakeLock />;
}
