// What can be done to a saved playlist, from its card or from the editor.
import { playlistRoutes, type Playlist } from '@signage/core/playlists/api';
import type { Nav } from '../navigation/useNav';
import { save } from '../services/api/hooks';
import { confirmDelete } from '../services/feedback/confirmDelete';
import { promptName, type Action } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { designOf } from './draft/design';
import { rebase } from './draft/draft';
import { draftOf, setDraft } from './draft/store';

type Named = Pick<Playlist, 'id' | 'name'>;

export const PLAYLIST_ICON = 'play-box-multiple-outline';

function renamePlaylist({ id, name: initial }: Named): Promise<boolean> {
  return promptName({
    title: t('playlists.rename'),
    initial,
    onSubmit: async (name) => {
      if (name === initial) return;
      const renamed = await save(playlistRoutes.rename, { params: { id }, body: { name } });
      // A rename is a version, but one's own must not make one's draft stale.
      const draft = draftOf(id);
      if (draft?.base.version !== renamed.version - 1) return;
      const base = { version: renamed.version, design: designOf(renamed) };
      setDraft(id, rebase(base, { ...draft.design, name }));
    },
  });
}

function duplicatePlaylist(
  { id, name: original }: Named,
  onCopy: (copy: Playlist) => void,
): Promise<boolean> {
  return promptName({
    title: t('playlists.duplicate'),
    initial: t('playlists.copyName', { name: original }),
    confirmLabel: t('common.action.duplicate'),
    onSubmit: async (name) =>
      onCopy(await save(playlistRoutes.duplicate, { params: { id }, body: { name } })),
  });
}

async function deletePlaylist({ id, name }: Named): Promise<boolean> {
  const deleted = await confirmDelete({
    name,
    message: t('playlists.deleteMessage'),
    remove: (query) => save(playlistRoutes.remove, { params: { id }, query }),
  });
  if (deleted) setDraft(id, undefined);
  return deleted;
}

export function playlistActions(playlist: Named, nav: Nav, onDeleted?: () => void): Action[] {
  return [
    {
      label: t('common.action.rename'),
      icon: 'pencil-outline',
      onPress: () => renamePlaylist(playlist),
    },
    {
      label: t('common.action.duplicate'),
      icon: 'content-copy',
      hint: draftOf(playlist.id) && t('playlists.duplicateHint'),
      onPress: () => duplicatePlaylist(playlist, ({ id }) => nav.push('PlaylistEditor', { id })),
    },
    {
      label: t('common.action.delete'),
      icon: 'delete-outline',
      destructive: true,
      onPress: async () => (await deletePlaylist(playlist)) && onDeleted?.(),
    },
  ];
}
