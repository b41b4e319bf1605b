// Setting up or changing an app: a live preview above a form made from the app's schema.
import type { AppDefinition } from '@signage/content-apps/contract';
import { appRoutes, type AppInstance } from '@signage/core/apps/api';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { EditButton, EditIconAction } from '../components/EditControls';
import { FormError } from '../components/forms/FormError';
import { TextField } from '../components/forms/TextField';
import { useDiscardGuard } from '../components/forms/useDiscardGuard';
import { IconAction } from '../components/IconAction';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { ContentPreview } from '../content/ContentPreview';
import { AddToPlaylistSheet } from '../media/organise/AddToPlaylistSheet';
import { useNav } from '../navigation/useNav';
import { keyOf, queryClient } from '../services/api/cache';
import { save, type Loadable } from '../services/api/hooks';
import { confirmDelete } from '../services/feedback/confirmDelete';
import { toast } from '../services/feedback/toast';
import { formatMoment } from '../services/format';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { Setting } from './settings/Setting';
import { useAppForm } from './useAppForm';
import { useKeyboardShown } from './useKeyboardShown';

type Props = { app: AppDefinition; instance?: AppInstance; query?: Loadable };

export function AppEditor({ app, instance, query }: Props): ReactElement {
  const nav = useNav();
  const { height } = useWindowDimensions();
  const typing = useKeyboardShown();
  const { allowed } = useEditGuard();
  const { form, settings, validConfig, startEmpty } = useAppForm(app, instance);
  const leave = useDiscardGuard(form.dirty);
  const [adding, setAdding] = useState(false);
  const [previewing, setPreviewing] = useState(true);

  // Emptying the form also drops the example's preview, and which entries were unfolded.
  const [emptied, setEmptied] = useState(0);

  // A saved app stays open, since a queue or a sold-out dish is changed many times a day.
  const update = async (id: string, body: Pick<AppInstance, 'name' | 'config'>): Promise<void> => {
    const sent = JSON.stringify(form.getValues());
    const saved = await save(appRoutes.update, { params: { id }, body });
    queryClient.setQueryData(keyOf(appRoutes.get, { params: { id } }), saved);
    const keepValues = JSON.stringify(form.getValues()) !== sent;
    form.reset({ name: saved.name, config: saved.config }, { keepValues });
    toast.success(t('apps.saved'));
  };

  const submit = form.submit(async (body) => {
    if (instance) return update(instance.id, body);
    await save(appRoutes.create, { body: { ...body, app_key: app.key } });
    toast.success(t('apps.added'));
    // A new app leaves the catalogue too, for the view that opened it.
    const fromCatalogue = nav.getState().routes.at(-2)?.name === 'AppCatalogue';
    leave(() => nav.pop(fromCatalogue ? 2 : 1));
  });

  const remove = async ({ id, name }: AppInstance): Promise<void> => {
    const deleted = await confirmDelete({
      name,
      remove: (force) => save(appRoutes.remove, { params: { id }, query: force }),
    });
    if (deleted) leave(nav.goBack);
  };

  const draft = validConfig && { app: { app_key: app.key, config: validConfig } };
  const saved = instance && { saved: { type: 'app' as const, id: instance.id } };
  const marked = Object.keys(form.formState.errors).length > 0;

  return (
    <Page
      title={instance?.name ?? app.name}
      subtitle={instance && instance.name !== app.name ? app.name : undefined}
      query={query}
      actions={
        <>
          <IconAction
            icon={previewing ? 'eye-off-outline' : 'eye-outline'}
            label={t(previewing ? 'apps.preview.hide' : 'apps.preview.show')}
            onPress={() => setPreviewing(!previewing)}
          />
          {instance && (
            <EditIconAction
              icon="trash-can-outline"
              label={t('common.action.delete')}
              onPress={() => remove(instance)}
            />
          )}
        </>
      }
      toolbar={
        previewing && (
          <ContentPreview
            key={emptied}
            source={(allowed ? draft : saved) ?? null}
            maxHeight={height * (typing ? 0.13 : 0.27)}
            placeholder={t('apps.preview.incomplete')}
          />
        )
      }
      footer={
        <>
          <FormError message={form.error ?? (marked ? t('apps.checkFields') : undefined)} />
          {instance && !form.dirty && !instance.problem ? (
            <EditButton
              mode="tonal"
              icon="playlist-plus"
              label={t('media.playlist.add')}
              onPress={() => setAdding(true)}
            />
          ) : (
            <EditButton label={t('common.action.save')} loading={form.saving} onPress={submit} />
          )}
        </>
      }>
      <ScrollBody>
        {instance?.problem && !form.dirty && (
          <Notice
            tone="warning"
            icon="alert-outline"
            text={instance.problem}
            detail={
              instance.fetched_at
                ? t('apps.lastGood', { time: formatMoment(instance.fetched_at) })
                : undefined
            }
          />
        )}
        {startEmpty && (
          <Notice
            text={t('apps.example')}
            action={{
              label: t('apps.startEmpty'),
              onPress: () => {
                startEmpty();
                setEmptied(emptied + 1);
              },
            }}
          />
        )}
        <TextField control={form.control} name="name" label={t('common.field.name')} />
        <Setting key={emptied} {...settings} />
      </ScrollBody>
      {instance && adding && (
        <AddToPlaylistSheet type="app" of={[instance]} onClose={() => setAdding(false)} />
      )}
    </Page>
  );
}
