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
import { sayZone } from '../../schedules/words';
import { useAccount } from '../../services/account';
import { save, useApiList, useApiMutation } from '../../services/api/hooks';
import { phoneZone } from '../../services/format';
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
  const submit = form.submit(async (body) => onPaired(await save(screenRoutes.create, { body })));

  // An organisation's first location needs no typing: it has its name, and the phone's time zone.
  const { organization } = useAccount();
  const first = known?.length === 0 && !chosenId;
  const addFirst = useApiMutation(locationRoutes.create, (location) => {
    choose(location);
    void submit();
  });
  const pair = async (): Promise<void> => {
    if (!first) return submit();
    if (await form.trigger(['pair_code', 'name'])) {
      addFirst.mutate({ body: { name: organization.name, time_zone: phoneZone() } });
    }
  };

  return (
    <Page
      title={t('screens.pair.title')}
      footer={
        <>
          <FormError message={form.error} />
          <EditButton
            label={t('screens.pair.submit')}
            onPress={pair}
            loading={form.saving || addFirst.isPending}
          />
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
          value={first ? organization.name : chosen?.name}
          hint={first ? t('screens.pair.firstLocation', { zone: sayZone(phoneZone()) }) : undefined}
          error={place.fieldState.error?.message}
          onPress={() => setPicking(true)}
        />
      </ScrollBody>
      {picking &&
        (first ? (
          <NewLocationSheet name={organization.name} onCreated={choose} onClose={close} />
        ) : (
          <LocationPicker canCreate selectedIds={[chosenId]} onPick={choose} onClose={close} />
        ))}
    </Page>
  );
}
