// Makes a location without leaving the form that needs it.
import { locationRoutes, type Location } from '@signage/core/locations/api';
import type { ReactElement } from 'react';
import { FormSheet } from '../components/forms/FormSheet';
import { save } from '../services/api/hooks';
import { t } from '../services/i18n';
import { LocationFields, useLocationForm } from './LocationFields';

type Props = { name?: string; onCreated: (location: Location) => void; onClose: () => void };

export function NewLocationSheet({ name, onCreated, onClose }: Props): ReactElement {
  const form = useLocationForm({ name });
  const create = form.submit(async (body) =>
    onCreated(await save(locationRoutes.create, { body })),
  );
  return (
    <FormSheet
      title={t('locations.new')}
      form={form}
      action={{ label: t('locations.create'), onPress: create }}
      onClose={onClose}>
      <LocationFields form={form} />
    </FormSheet>
  );
}
