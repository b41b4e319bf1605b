// Choosing the folder to move assets, or a folder, into.
import { assetRoutes, folderRoutes } from '@signage/core/media/api';
import type { Asset, Folder, FolderDetail } from '@signage/core/media/asset';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditButton } from '../../components/EditControls';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { save, useApiList, useApiQuery } from '../../services/api/hooks';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { useSearch } from '../../services/useSearch';
import { space } from '../../theme';
import { Breadcrumbs } from '../browse/Breadcrumbs';
import { contentsOf } from '../browse/FolderTile';
import { createFolder } from './folderActions';

type Props = { what: Asset[] | Folder; onMoved?: () => void; onClose: () => void };

function move(what: Props['what'], to: string | null): Promise<unknown> {
  return Array.isArray(what)
    ? save(assetRoutes.moveMany, { body: { asset_ids: what.map(({ id }) => id), folder_id: to } })
    : save(folderRoutes.update, { params: { id: what.id }, body: { parent_id: to } });
}

function useFolder(id: string | null): UseQueryResult<FolderDetail> {
  return useApiQuery(folderRoutes.get, { params: { id: id ?? '' } }, { enabled: id !== null });
}

/** Where they are now, or one level up if there is no other folder there to go into. */
function useStart(home: string | null, foldersMoved: number): string | null {
  const { data } = useFolder(home);
  return data?.folder_count === foldersMoved ? data.parent_id : home;
}

export function MoveSheet({ what, onMoved, onClose }: Props): ReactElement {
  const movedFolder = Array.isArray(what) ? undefined : what.id;
  const homes = Array.isArray(what) ? what.map((asset) => asset.folder_id) : [what.parent_id];
  const start = useStart(homes[0] ?? null, movedFolder ? 1 : 0);
  const [opened, setOpened] = useState<string | null>();
  const place = opened === undefined ? start : opened;
  const { q, ...search } = useSearch();
  const list = useApiList(
    folderRoutes.list,
    { query: { q, parent_id: q ? undefined : (place ?? 'root') } },
    { keepPrevious: false },
  );
  const folder = useFolder(place);
  const path = folder.data?.path ?? [];
  const open = (id: string | null): void => {
    search.onSearch('');
    setOpened(id);
  };
  const moving = useMutation({
    mutationFn: () => move(what, place),
    onError: toast.error,
    onSuccess() {
      onClose();
      onMoved?.();
      toast.success(t('media.move.done', { name: folder.data?.name ?? t('media.root') }));
    },
  });
  // A search can lead into the moved folder's own subfolders.
  const pointless =
    homes.every((home) => home === place) || path.some(({ id }) => id === movedFolder);

  return (
    <PickerSheet
      {...search}
      title={
        Array.isArray(what)
          ? t('media.move.files', { count: what.length })
          : t('media.move.folder', { name: what.name })
      }
      list={list}
      describe={(item) => ({
        title: item.name,
        description: contentsOf(item),
        icon: 'folder-outline',
        disabled: item.id === movedFolder,
      })}
      onPick={({ id }) => open(id)}
      onClose={onClose}
      empty={{
        icon: 'folder-open-outline',
        title: t('media.move.noFolders'),
        hint: pointless ? t('media.move.noFoldersHint') : undefined,
      }}
      toolbar={<Breadcrumbs path={path} onOpen={open} />}
      footer={
        <View style={styles.footer}>
          <EditButton
            mode="outlined"
            label={t('media.folder.new')}
            onPress={() => createFolder(place, open)}
            style={styles.button}
          />
          <EditButton
            label={t('media.move.here')}
            disabled={pointless}
            loading={moving.isPending}
            onPress={() => moving.mutate()}
            style={styles.button}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
