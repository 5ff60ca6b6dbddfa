import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { DiscardSheet } from '@/components/ui/ConfirmSheet';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { BrowserGuard } from './BrowserGuard';
import { Submit, type SubmitProps } from './Submit';

/** A short form in a sheet. Closing it with something typed asks first. */
export function FormSheet<Values extends FieldValues, Out>({
  title,
  onClose,
  children,
  footer,
  ...submit
}: SheetProps & SubmitProps<Values, Out>): ReactNode {
  const { isDirty } = useFormState({ control: submit.control });
  const [leaving, setLeaving] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setLeaving(true) : onClose}
      footer={
        <>
          <Submit {...submit} />
          {footer}
        </>
      }
    >
      {children}
      {isDirty && <BrowserGuard onDiscard={onClose} />}
      {leaving && <DiscardSheet onConfirm={onClose} onClose={() => setLeaving(false)} />}
    </Sheet>
  );
}
