import type { ReactNode } from 'react';
import type { Tone } from '@/theme/tokens';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  size?: 'hero' | 'heading';
  align?: 'left' | 'right';
}

/** A figure under its name. */
export function Stat({ label, value, detail, tone, size = 'heading', align }: Props): ReactNode {
  return (
    <Column gap="none" accessible style={{ flexShrink: 1, flexGrow: align === 'right' ? 1 : 0 }}>
      <Text kind="small" tone="muted" align={align}>
        {label}
      </Text>
      <Text kind={size} tone={tone} align={align}>
        {value}
      </Text>
      {detail ? (
        <Text kind="small" tone="muted" align={align}>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}
