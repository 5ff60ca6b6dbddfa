import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { DiscardSheet } from '@/components/ui/ConfirmSheet';

/** Asks before a screen is left with something typed. A save may leave while it is submitting. */
export function LeaveGuard<Values extends FieldValues, Out>({
  control,
  onDiscard,
}: {
  onDiscard?(): void;
  control: Control<Values, unknown, Out>;
}): ReactNode {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    setHeld(data.action),
  );
  return (
    held && (
      <DiscardSheet
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(held);
        }}
        onClose={() => setHeld(null)}
      />
    )
  );
}
