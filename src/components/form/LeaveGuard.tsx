import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { DiscardSheet } from '@/components/ui/ConfirmSheet';
import { BrowserGuard, type GuardProps } from './BrowserGuard';

/** Asks before a screen is left with something typed. A save may leave while it is submitting. */
export function LeaveGuard<Values extends FieldValues, Out>({
  control,
  keepsDraft,
  onDiscard,
}: GuardProps & {
  control: Control<Values, unknown, Out>;
}): ReactNode {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const [discarded, setDiscarded] = useState(false);
  const unsaved = isDirty && !isSubmitting && !isSubmitSuccessful && !discarded;
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  return (
    <>
      {unsaved && (
        <BrowserGuard
          keepsDraft={keepsDraft}
          onDiscard={() => {
            onDiscard?.();
            setDiscarded(true);
          }}
        />
      )}
      {held && (
        <DiscardSheet
          onConfirm={() => {
            onDiscard?.();
            navigation.dispatch(held);
          }}
          onClose={() => setHeld(null)}
        />
      )}
    </>
  );
}
