// A form checked by the same schema as the server's, with the server's refusals beside their fields.
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, messageOf } from '../../services/api/ApiError';

export type SchemaForm<Values extends FieldValues, Parsed> = UseFormReturn<
  Values,
  unknown,
  Parsed
> & {
  /** Makes the handler for the main button. If `send` throws, what was typed stays. */
  submit: (send: (values: Parsed) => unknown) => () => Promise<void>;
  /** For `FormError`. */
  error: string | undefined;
  saving: boolean;
  dirty: boolean;
};

export function useSchemaForm<Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty } = form.formState;
  // The keyboard's Enter is not disabled along with the button.
  const sending = useRef(false);

  const showRefusal = (error: unknown): void => {
    const fields = Object.entries(error instanceof ApiError ? error.fields : {});
    const known = fields.filter(([path]) => get(form.getValues(), path) !== undefined);
    for (const [path, message] of known) form.setError(path as FieldPath<Values>, { message });
    if (known.length === 0 || known.length < fields.length)
      form.setError('root', { message: messageOf(error) });
  };

  const submit = (send: (values: Parsed) => unknown) => async () => {
    if (sending.current) return;
    sending.current = true;
    await form.handleSubmit(async (values) => {
      try {
        await send(values);
      } catch (error) {
        showRefusal(error);
      }
    })();
    sending.current = false;
  };

  return { ...form, submit, error: errors.root?.message, saving: isSubmitting, dirty: isDirty };
}
