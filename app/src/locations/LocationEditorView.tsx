// Creates, edits or deletes a location.
import { locationRoutes, type Location } from '@signage/core/locations/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EditButton, EditIconAction } from '../components/EditControls';
import { FormError } from '../components/forms/FormError';
import { useDiscardGuard } from '../components/forms/useDiscardGuard';
import { Row } from '../components/lists/Row';
import { NotLoaded } from '../components/NotLoaded';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { useNav } from '../navigation/useNav';
import type { ViewProps } from '../navigation/views';
import { confirmZoneChange } from '../schedules/effects';
import { save } from '../services/api/hooks';
import { confirmDelete } from '../services/feedback/confirmDelete';
import { confirm } from '../services/feedback/dialogs';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { LocationFields, useLocationForm } from './LocationFields';
import { OpeningHoursField } from './OpeningHoursField';
import { useLocation } from './useLocation';

export function LocationEditorView({ route }: ViewProps<'LocationEditor'>): ReactElement {
  const id = route.params?.id;
  const query = useLocation(id);
  // A form starts from what the server has now, rather than from an older copy in the cache.
  const ready = query.data && (query.isFetchedAfterMount || !query.isFetching);
  if (!id || ready) return <Editor location={query.data} />;
  return (
    <Page title={t('locations.field')} query={query}>
      <NotLoaded query={query} />
    </Page>
  );
}

function Editor({ location }: { location: Location | undefined }): ReactElement {
  const nav = useNav();
  const edit = useEditGuard();
  const form = useLocationForm(location ?? {});
  const leave = useDiscardGuard(form.dirty);

  const submit = form.submit(async (body) => {
    const rezoned = location && body.time_zone !== location.time_zone;
    if (rezoned && !(await confirmZoneChange(location.id, body.time_zone))) return;
    await (location
      ? save(locationRoutes.update, { params: { id: location.id }, body })
      : save(locationRoutes.create, { body }));
    toast.success(t('locations.saved', { name: body.name }));
    leave(nav.goBack);
  });

  const showScreens = (): void => nav.push('Screens', { location_id: location?.id });
  const remove = async ({ id, name, screen_count: count }: Location): Promise<void> => {
    if (count > 0) {
      const title = t('locations.holdsScreens', { name, count });
      if (
        await confirm({
          title,
          message: t('locations.holdsScreensHint'),
          confirmLabel: t('locations.showScreens'),
        })
      )
        showScreens();
    } else if (
      await confirmDelete({
        name,
        remove: (query) => save(locationRoutes.remove, { params: { id }, query }),
      })
    ) {
      leave(nav.goBack);
    }
  };

  return (
    <Page
      title={location?.name ?? t('locations.new')}
      actions={
        location && (
          <EditIconAction
            icon="trash-can-outline"
            label={t('locations.delete')}
            onPress={() => remove(location)}
          />
        )
      }
      footer={
        edit.visible && (
          <>
            <FormError message={form.error} />
            <EditButton
              label={t(location ? 'common.action.save' : 'locations.create')}
              onPress={submit}
              loading={form.saving}
            />
          </>
        )
      }>
      <ScrollBody>
        <LocationFields form={form} readOnly={!edit.visible} />
        <OpeningHoursField form={form} readOnly={!edit.visible} />
        {location && (
          <View>
            <Row
              flush
              chevron
              icon="television"
              title={t('screens.count', { count: location.screen_count })}
              onPress={showScreens}
            />
            <Row
              flush
              chevron
              icon="calendar-clock-outline"
              title={t('screens.detail.schedule')}
              onPress={() => nav.push('Schedules', { location_id: location.id })}
            />
          </View>
        )}
      </ScrollBody>
    </Page>
  );
}
