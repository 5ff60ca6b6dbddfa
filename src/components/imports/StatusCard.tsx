import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';

const STEPS = ['uploading', 'processing', 'ready'] as const;

interface Props {
  name: string;
  status: 'uploading' | 'processing' | 'failed';
  message: string | null;
}

/** How far a document has come on its way to review. */
export function StatusCard({ name, status, message }: Props): ReactNode {
  const { t } = useTranslation();
  const failed = status === 'failed';
  const tone = failed ? 'bad' : 'plain';
  const reached = STEPS.indexOf(failed ? 'processing' : status);
  return (
    <Card>
      <Inline>
        <Icon name="receipt-outline" tone="muted" />
        <Text tone="muted" numberOfLines={1} grow>
          {name}
        </Text>
      </Inline>
      <Column gap="xs" role={failed ? 'alert' : 'status'} aria-live="polite">
        <Inline>
          {failed ? (
            <Icon name="warning-outline" tone="bad" />
          ) : (
            <ActivityIndicator color={colors.ink} aria-hidden />
          )}
          <Text kind="heading" tone={tone}>
            {t(`imports.status.${status}`)}
          </Text>
        </Inline>
        <Text tone={failed ? 'plain' : 'muted'}>{message}</Text>
      </Column>
      <Inline gap="xs">
        {STEPS.map((step, index) => (
          <Column key={step} grow>
            <Meter percent={index <= reached ? 100 : 0} tone={index === reached ? tone : 'plain'} />
          </Column>
        ))}
      </Inline>
    </Card>
  );
}
