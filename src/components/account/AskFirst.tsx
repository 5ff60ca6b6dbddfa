import { useState, type ComponentProps, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'> {
  /** The control that asks. */
  children(ask: () => void): ReactNode;
}

export function AskFirst({ children, ...question }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {children(() => setAsking(true))}
      {asking && <ConfirmSheet {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
