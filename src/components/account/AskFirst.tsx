import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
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

type ButtonProps = Omit<Props, 'children'> & Pick<ComponentProps<typeof Button>, 'kind' | 'icon'>;

/** A button with the same label as its confirmation. */
export function AskFirstButton({ kind = 'danger', icon, ...question }: ButtonProps): ReactNode {
  return (
    <AskFirst {...question}>
      {(ask) => <Button kind={kind} icon={icon} label={question.confirmLabel} onPress={ask} />}
    </AskFirst>
  );
}
