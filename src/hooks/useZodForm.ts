import { Refusal } from '@brunoise/core/contract/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { failureMessage } from '@/locales/failure';

export interface ZodForm<In extends FieldValues, Out> extends UseFormReturn<In, unknown, Out> {
  /** Validates, then saves. A failure goes to its fields and to `<Submit>`, and loses nothing. */
  submit(save: (values: Out) => unknown): () => Promise<void>;
}

/** A form whose rules are a schema of the contract. */
export function useZodForm<In extends FieldValues, Out>(
  schema: z.ZodType<Out, In>,
  defaultValues: NoInfer<DefaultValues<In>>,
): ZodForm<In, Out> {
  const form = useForm<In, unknown, Out>({ resolver: zodResolver(schema), defaultValues });

  const showFailure = (error: unknown): void => {
    const fields = Object.entries((error instanceof Refusal && error.fields) || {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    for (const [path, message] of fields) form.setError(path as FieldPath<In>, { message });
    form.setError('root', { message: failureMessage(error) });
  };

  return {
    ...form,
    submit: (save) => async () => {
      await form.handleSubmit(save)().catch(showFailure);
    },
  };
}
