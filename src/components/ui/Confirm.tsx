import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

type Question = Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'>;

interface Props extends Question {
  /** The control that asks. */
  children(ask: () => void): ReactNode;
}

/** Asks before a control's action is carried out. */
export function Confirm({ children, ...question }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {children(() => setAsking(true))}
      {asking && <ConfirmSheet {...question} onClose={() => setAsking(false)} />}
    </>
  );
}

type ButtonProps = Question &
  Partial<Pick<ComponentProps<typeof Button>, 'kind' | 'icon' | 'label'>>;

/** Without a `label`, the button has that of its confirmation. */
export function ConfirmButton({
  kind = 'danger',
  icon,
  label,
  ...question
}: ButtonProps): ReactNode {
  return (
    <Confirm {...question}>
      {(ask) => (
        <Button kind={kind} icon={icon} label={label ?? question.confirmLabel} onPress={ask} />
      )}
    </Confirm>
  );
}
