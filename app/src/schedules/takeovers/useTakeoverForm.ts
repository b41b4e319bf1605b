// The state of the Show now form.
import { takeoverRoutes } from '@signage/core/schedules/api';
import { takeoverInput, type TakeoverInput } from '@signage/core/schedules/takeover';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { save } from '../../services/api/hooks';

export type TakeoverForm = {
  values: TakeoverInput;
  errorOf: (field: keyof TakeoverInput) => string | undefined;
  change: (changes: Partial<TakeoverInput>) => void;
  error: string | undefined;
  dirty: boolean;
  saving: boolean;
  start: () => Promise<void>;
};

export function useTakeoverForm(
  screenIds: string[] | undefined,
  onStarted: () => void,
): TakeoverForm {
  const blank: TakeoverInput = {
    content_type: 'playlist',
    content_id: '',
    all_screens: false,
    screen_ids: screenIds ?? [],
    location_ids: [],
    duration_minutes: 60,
  };
  const form = useSchemaForm(takeoverInput, blank);
  const { errors, isSubmitted } = form.formState;
  const { error, dirty, saving } = form;
  return {
    values: { ...blank, ...form.watch() },
    errorOf: (field) => errors[field]?.message,
    change: (changes) => {
      for (const field of Object.keys(changes) as (keyof TakeoverInput)[]) {
        form.setValue(field, changes[field], { shouldDirty: true });
      }
      if (isSubmitted) void form.trigger();
    },
    error,
    dirty,
    saving,
    start: form.submit(async (body) => {
      await save(takeoverRoutes.create, { body });
      form.reset();
      onStarted();
    }),
  };
}
