// The code that a player shows, a name and a location.
import { locationRoutes } from '@signage/core/locations/api';
import { newScreen, screenRoutes } from '@signage/core/screens/api';
import { PAIR_CODE_LENGTH, tidyPairCode } from '@signage/core/screens/pairCode';
import type { Screen } from '@signage/core/screens/screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { EditButton } from '../../components/EditControls';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { LocationPicker } from '../../locations/LocationPicker';
import { NewLocationSheet } from '../../locations/NewLocationSheet';
import { useLocation } from '../../locations/useLocation';
import { save, useApiList } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { PairCodeField } from './PairCodeField';

type Props = { code?: string; locationId?: string; onPaired: (screen: Screen) => void };

export function PairForm({ code = '', locationId = '', onPaired }: Props): ReactElement {
  const form = useSchemaForm(newScreen, {
    pair_code: tidyPairCode(code).slice(0, PAIR_CODE_LENGTH),
    name: '',
    location_id: locationId,
  });
  const { control, setValue } = form;
  const pairCode = useController({ control, name: 'pair_code' });
  const place = useController({ control, name: 'location_id' });
  useDiscardGuard(form.watch('name') !== '');

  const [picking, setPicking] = useState(false);
  const known = useApiList(locationRoutes.list, { query: {} }).items;
  const chosenId = place.field.value;
  const chosen = useLocation(chosenId).data ?? known?.find(({ id }) => id === chosenId);
  const onlyId = known?.length === 1 ? known[0]?.id : undefined;
  useEffect(() => {
    if (onlyId && !chosenId) setValue('location_id', onlyId);
  }, [onlyId, chosenId, setValue]);

  const choose = ({ id }: { id: string }): void => {
    place.field.onChange(id);
    setPicking(false);
  };
  const close = (): void => setPicking(false);
  const pair = form.submit(async (body) => onPaired(await save(screenRoutes.create, { body })));

  return (
    <Page
      title={t('screens.pair.title')}
      footer={
        <>
          <FormError message={form.error} />
          <EditButton label={t('screens.pair.submit')} onPress={pair} loading={form.saving} />
        </>
      }>
      <ScrollBody>
        <PairCodeField
          value={pairCode.field.value}
          onChange={pairCode.field.onChange}
          error={pairCode.fieldState.error?.message}
        />
        <TextField
          control={control}
          name="name"
          label={t('screens.pair.name')}
          placeholder={t('screens.pair.namePlaceholder')}
          autoFocus={code !== ''}
        />
        <ChoiceField
          label={t('locations.field')}
          value={chosen?.name}
          placeholder={known?.length === 0 ? t('screens.pair.firstLocation') : undefined}
          error={place.fieldState.error?.message}
          onPress={() => setPicking(true)}
        />
      </ScrollBody>
      {picking &&
        (known?.length === 0 ? (
          <NewLocationSheet onCreated={choose} onClose={close} />
        ) : (
          <LocationPicker canCreate selectedId={chosenId} onPick={choose} onClose={close} />
        ))}
    </Page>
  );
}
