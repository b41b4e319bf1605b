// The state of an app's form, checked by the same schema as on the server.
import type { AppDefinition } from '@signage/content-apps/contract';
import { name } from '@signage/core/api/fields';
import type { AppInstance } from '@signage/core/apps/api';
import { useEffect, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '../components/forms/useSchemaForm';
import { blankOf, describe, type SettingProps } from './settings/schema';

type Values = Pick<AppInstance, 'name' | 'config'>;

type AppForm = {
  form: SchemaForm<Values, Values>;
  settings: SettingProps;
  /** The settings with their defaults, when they are all valid. */
  validConfig: Values['config'] | undefined;
  /** Clears the example with which a new app starts, while it is untouched. */
  startEmpty: (() => void) | undefined;
};

export function useAppForm(app: AppDefinition, instance: AppInstance | undefined): AppForm {
  const { schema, described, blank } = useMemo(() => {
    const described = describe(app.schema);
    const blank = blankOf(described) as Values['config'];
    return { schema: z.object({ name, config: app.schema }), described, blank };
  }, [app]);
  // An example address would only have to be deleted.
  const example = !instance && !app.needs_address;
  const form = useSchemaForm<Values, Values>(schema, {
    name: instance?.name ?? app.name,
    config: (instance?.config ?? (example ? app.schema.parse(app.sample_config) : blank)) as object,
  });
  const { field } = useController({ control: form.control, name: 'config' });

  // The form may have opened on a cached copy. It follows the server's until it is edited.
  const { reset, dirty } = form;
  useEffect(() => {
    if (instance && !dirty) reset({ name: instance.name, config: instance.config });
  }, [instance, dirty, reset]);

  return {
    form,
    settings: {
      schema: described,
      value: field.value,
      onChange: field.onChange,
      errors: form.formState.errors.config,
    },
    validConfig: app.schema.safeParse(field.value).data,
    startEmpty: example && !dirty ? () => field.onChange(blank) : undefined,
  };
}
