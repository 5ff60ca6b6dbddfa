import type { RecipeDraft } from '@brunoise/core/recipes/draft';
import { Pantry } from '@brunoise/core/recipes/pantry';
import { createContext, useContext } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';

export const PantryContext = createContext(new Pantry([], []));

export function usePantry(): Pantry {
  return useContext(PantryContext);
}

export function useDraftForm(): UseFormReturn<RecipeDraft> {
  return useFormContext<RecipeDraft>();
}

/** For `setValue`: the chef made this change, though not by typing in the field. */
export const AS_EDIT = { shouldDirty: true } as const;

/** Adds a step at the end of the method. */
export function useAddStep(): (text: string) => void {
  const { getValues, setValue } = useDraftForm();
  return (text) => setValue('steps', [...getValues('steps'), { text, minutes: null }], AS_EDIT);
}
