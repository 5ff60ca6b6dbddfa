import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { useCheck, type CheckAddress, type LiveCheck } from '@/hooks/useChecks';
import type { KitchenClock } from '@/hooks/useKitchenClock';

export interface CheckProps {
  check: LiveCheck;
  clock: KitchenClock;
}

/** Finds the check that the route names, and is the whole screen until it has. */
export function AddressedCheck({
  children,
}: {
  children(found: CheckProps): ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const query = useCheck(useLocalSearchParams<CheckAddress>());
  const found = query.data?.check && { check: query.data.check, clock: query.data.clock };
  // A form stays open, and can be signed, even if a chef moves or retires its task meanwhile.
  const [opened, setOpened] = useState(found);
  if (found && !opened) setOpened(found);

  const shown = found ?? opened;
  if (shown) return children(shown);
  return (
    <Screen title={t('shell.places.haccp')} parent="/haccp">
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="thermometer-outline"
            title={t('haccp.noSuchCheck')}
            message={t('haccp.noSuchCheckHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

interface FrameProps extends CheckProps {
  footer: ReactNode;
  children: ReactNode;
}

/** A screen about one check, which begins with anything that went wrong with it. */
export function CheckFrame({ check, clock, footer, children }: FrameProps): ReactNode {
  const { t } = useTranslation();
  const refused = check.queued.find(({ state }) => state === 'refused');
  return (
    <Screen
      title={check.name}
      subtitle={t('haccp.dueAt', { when: clock.moment(check.due_at) })}
      parent="/haccp"
      footer={footer}
    >
      {refused && (
        <Notice tone="bad" title={t('haccp.refused')} message={refused.reason}>
          <Button kind="outline" label={t('haccp.review')} onPress={() => router.push('/queue')} />
        </Notice>
      )}
      {check.status === 'missed' && (
        <Notice tone="bad" title={t('haccp.wasMissed')} message={t('haccp.wasMissedHint')} />
      )}
      {children}
    </Screen>
  );
}
