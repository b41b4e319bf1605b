// Makes a location without leaving the form that needs it.
import { locationRoutes, type Location } from '@signage/core/locations/api';
import type { ReactElement } from 'react';
import { EditButton } from '../components/EditControls';
import { FormError } from '../components/forms/FormError';
import { confirmDiscard } from '../components/forms/useDiscardGuard';
import { Sheet } from '../components/overlays/Sheet';
import { ScrollBody } from '../components/ScrollBody';
import { save } from '../services/api/hooks';
import { t } from '../services/i18n';
import { LocationFields, useLocationForm } from './LocationFields';

type Props = { name?: string; onCreated: (location: Location) => void; onClose: () => void };

export function NewLocationSheet({ name, onCreated, onClose }: Props): ReactElement {
  const form = useLocationForm({ name });
  const create = form.submit(async (body) =>
    onCreated(await save(locationRoutes.create, { body })),
  );
  const close = async (): Promise<void> => {
    if (!form.dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={t('locations.new')}
      onClose={close}
      footer={
        <>
          <FormError message={form.error} />
          <EditButton label={t('locations.create')} onPress={create} loading={form.saving} />
        </>
      }>
      <ScrollBody>
        <LocationFields form={form} />
      </ScrollBody>
    </Sheet>
  );
}
