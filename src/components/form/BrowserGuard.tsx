import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { DiscardSheet } from '@/components/ui/ConfirmSheet';

export interface GuardProps {
  /** What is typed outlives the page, so it may be reloaded or closed unasked. */
  keepsDraft?: boolean;
  onDiscard?(): void;
}

/** Asks before the browser's own Back or Reload, which the navigator is not told of in time. */
export function BrowserGuard({ keepsDraft, onDiscard }: GuardProps): ReactNode {
  const [destination, setDestination] = useState<string | null>(null);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listening = new AbortController();
    const { signal } = listening;
    const hold = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      setDestination(event.destination.key);
    };
    if (!keepsDraft) {
      window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    }
    if ('navigation' in window) window.navigation.addEventListener('navigate', hold, { signal });
    return () => listening.abort();
  }, [keepsDraft]);

  return (
    destination && (
      <DiscardSheet
        onConfirm={() => {
          onDiscard?.();
          window.navigation.traverseTo(destination);
        }}
        onClose={() => setDestination(null)}
      />
    )
  );
}
