// Adds assets, layouts or apps, in their order, to the end of a playlist or to a new one.
import { playlistRoutes, type Playlist } from '@signage/core/playlists/api';
import type { ReactElement } from 'react';
import { EditRow } from '../../components/EditControls';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { CardThumbnail } from '../../content/CardThumbnail';
import { summarisePlaylist } from '../../content/words';
import { useNav } from '../../navigation/useNav';
import { save, useApiList, useApiMutation } from '../../services/api/hooks';
import { promptName } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { useSearch } from '../../services/useSearch';

const ICON = 'play-box-multiple-outline';

type Props = {
  type: 'asset' | 'layout' | 'app';
  of: { id: string }[];
  onAdded?: () => void;
  onClose: () => void;
};

export function AddToPlaylistSheet({ type, of, onAdded, onClose }: Props): ReactElement {
  const nav = useNav();
  const { q, ...search } = useSearch();
  const list = useApiList(playlistRoutes.list, { query: { q } });
  const items = of.map(({ id }) => ({ item_type: type, item_id: id }));

  const finish = ({ id, name }: Playlist): void => {
    onClose();
    onAdded?.();
    toast.success(t('media.playlist.added', { count: items.length, name }), {
      label: t('media.playlist.open'),
      onPress: () => nav.push('PlaylistEditor', { id }),
    });
  };
  const append = useApiMutation(playlistRoutes.append, finish);
  const create = (): Promise<boolean> =>
    promptName({
      title: t('media.playlist.new'),
      initial: q,
      confirmLabel: t('common.action.create'),
      onSubmit: async (name) =>
        finish(await save(playlistRoutes.create, { body: { name, items } })),
    });

  return (
    <PickerSheet
      {...search}
      title={t('media.playlist.title', { count: items.length })}
      list={list}
      header={<EditRow icon="plus" title={t('media.playlist.new')} onPress={create} />}
      describe={({ name, item_count: count, loop_s, cover }) => ({
        title: name,
        description: summarisePlaylist(count, loop_s),
        left: <CardThumbnail card={cover[0]} />,
        disabled: append.isPending,
      })}
      onPick={({ id }) => append.mutate({ params: { id }, body: { items } })}
      onClose={onClose}
      empty={{ icon: ICON, title: t('common.programme.playlist.empty') }}
    />
  );
}
