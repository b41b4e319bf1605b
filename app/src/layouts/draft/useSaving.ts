// Saving, copying, renaming and deleting. Whatever the server says, the draft stays.
import { layoutRoutes as routes, type Layout } from '@signage/core/layouts/api';
import { useState } from 'react';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useNav } from '../../navigation/useNav';
import { ApiError, messageOf } from '../../services/api/ApiError';
import { keyOf, queryClient } from '../../services/api/cache';
import { call } from '../../services/api/client';
import { save } from '../../services/api/hooks';
import { confirmDelete } from '../../services/feedback/confirmDelete';
import { promptName, showActions } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import type { Draft } from './useDraft';

export type Saving = {
  busy: boolean;
  error: string | undefined;
  submit: () => unknown;
  showMenu: (onAddToPlaylist: () => void) => void;
};

/** Without `layout`, a save makes a new one. */
export function useSaving(layout: Layout | undefined, draft: Draft): Saving {
  const nav = useNav();
  const { guard } = useEditGuard();
  const leave = useDiscardGuard(draft.dirty);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const { design } = draft;
  const params = { id: layout?.id ?? '' };

  const saveAsNew = (title: string) =>
    promptName({
      title,
      initial: design.name,
      confirmLabel: t('common.action.save'),
      onSubmit: async (name) => {
        const made = await save(routes.create, { body: { ...design, name } });
        queryClient.setQueryData(keyOf(routes.get, { params: { id: made.id } }), made);
        toast.success(t('layouts.saved'));
        leave(() => nav.replace('LayoutDesigner', { id: made.id }));
      },
    });
  const saveCopy = {
    label: t('layouts.saveCopy'),
    icon: 'content-copy',
    onPress: guard(() => saveAsNew(t('layouts.saveCopy'))),
  };

  const askAboutConflict = (): void =>
    showActions(t('layouts.stale.title'), [
      { ...saveCopy, hint: t('layouts.stale.copyHint') },
      {
        label: t('layouts.stale.overwrite'),
        hint: t('layouts.stale.overwriteHint'),
        icon: 'content-save-alert-outline',
        onPress: () => saveOver(undefined),
      },
      {
        label: t('layouts.stale.load'),
        hint: t('layouts.stale.loadHint'),
        icon: 'refresh',
        onPress: async () => {
          draft.load(await call(routes.get, { params }));
          setError(undefined);
        },
      },
    ]);

  async function saveOver(version: number | undefined): Promise<void> {
    setBusy(true);
    setError(undefined);
    try {
      draft.markSaved(design, await save(routes.update, { params, body: { ...design, version } }));
      toast.success(t('layouts.saved'));
    } catch (failure) {
      setError(t('layouts.notSaved', { reason: messageOf(failure) }));
      if (failure instanceof ApiError && failure.code === 'stale_version') askAboutConflict();
    } finally {
      setBusy(false);
    }
  }

  const rename = () =>
    promptName({
      title: t('common.action.rename'),
      initial: design.name,
      confirmLabel: t('common.action.rename'),
      onSubmit: (name) => draft.change({ ...design, name }),
    });

  const remove = async (): Promise<void> => {
    const deleted = await confirmDelete({
      name: design.name,
      remove: (query) => save(routes.remove, { params, query }),
    });
    if (deleted) leave(nav.goBack);
  };

  return {
    busy,
    error,
    submit: () => (layout ? saveOver(draft.version) : saveAsNew(t('layouts.nameIt'))),
    showMenu: (onAddToPlaylist) =>
      showActions(design.name, [
        { label: t('media.playlist.add'), icon: 'playlist-plus', onPress: guard(onAddToPlaylist) },
        {
          label: t('layouts.schedule'),
          icon: 'calendar-clock-outline',
          onPress: () => nav.push('Schedules', { content_id: params.id }),
        },
        { label: t('common.action.rename'), icon: 'pencil-outline', onPress: rename },
        saveCopy,
        {
          label: t('common.action.delete'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: guard(remove),
        },
      ]),
  };
}
