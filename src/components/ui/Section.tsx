import type { ReactNode } from 'react';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  /** At the right of the title. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, aside, children }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Inline>
        <Column gap="none" grow>
          <Text kind="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {hint ? (
            <Text kind="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
        {aside}
      </Inline>
      {children}
    </Column>
  );
}
