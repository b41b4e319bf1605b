// The name, time zone and address of a location, for its editor and for the quick form.
import { locationInput, type Location, type LocationInput } from '@signage/core/locations/api';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import type { z } from 'zod';
import { TextField } from '../components/forms/TextField';
import { useSchemaForm, type SchemaForm } from '../components/forms/useSchemaForm';
import { phoneZone } from '../services/format';
import { t } from '../services/i18n';
import { TimeZoneField } from './TimeZoneField';

export type LocationForm = SchemaForm<z.input<typeof locationInput>, LocationInput>;

export function useLocationForm(location: Partial<Location>): LocationForm {
  return useSchemaForm(locationInput, {
    name: location.name ?? '',
    time_zone: location.time_zone ?? phoneZone(),
    address: location.address ?? '',
    opening_hours: location.opening_hours ?? null,
  });
}

type Props = { form: LocationForm; readOnly?: boolean };

export function LocationFields({ form: { control }, readOnly }: Props): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('locations.name')}
        placeholder={t('locations.namePlaceholder')}
        editable={!readOnly}
      />
      <Controller
        control={control}
        name="time_zone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            disabled={readOnly}
          />
        )}
      />
      <TextField
        control={control}
        name="address"
        label={t('locations.address')}
        autoComplete="street-address"
        editable={!readOnly}
      />
    </>
  );
}
