// The Media tab: one folder of the library, with uploading and organising.
import type { Folder } from '@signage/core/media/asset';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { EditFab, EditIconAction } from '../components/EditControls';
import { Page } from '../components/Page';
import { useInView } from '../navigation/useInView';
import { useNav } from '../navigation/useNav';
import type { ViewParams, ViewProps } from '../navigation/views';
import { showActions } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { LibraryFilters } from './browse/LibraryFilters';
import { LibraryGrid } from './browse/LibraryGrid';
import { useLibrary } from './browse/useLibrary';
import { AssetSelectionBar } from './organise/AssetSelectionBar';
import { createFolder, folderActions } from './organise/folderActions';
import { MoveSheet } from './organise/MoveSheet';
import { useAssetSelection } from './organise/useAssetSelection';
import { chooseUploads } from './uploads/chooseUploads';
import { DropZone } from './uploads/views/DropZone';
import { UploadSummary } from './uploads/views/UploadSummary';

export function MediaView({ route }: ViewProps<'Media'>): ReactElement {
  const nav = useNav();
  const edit = useEditGuard();
  const folder_id = route.params?.folder_id ?? null;
  const library = useLibrary(folder_id);
  const { folder, path } = library;
  const selection = useAssetSelection();
  const selectedIds = useMemo(() => selection.assets?.map(({ id }) => id), [selection.assets]);
  const [moving, setMoving] = useState<Folder>();

  /** Each folder is a view on the stack, so Back returns to the same place in its parent. */
  const openFolder = (id: string | null): void => {
    const params = { folder_id: id ?? undefined };
    const { routes } = nav.getState();
    const beneath = routes.findLastIndex(
      (view) =>
        view.name === 'Media' &&
        (view.params as ViewParams['Media'])?.folder_id === params.folder_id,
    );
    if (id === folder_id) library.onSearch('');
    else if (beneath >= 0) nav.pop(routes.length - 1 - beneath);
    else if (id === null || path.some((crumb) => crumb.id === id)) nav.setParams(params);
    else nav.push('Media', params);
  };
  const goUp = (): void => openFolder(folder?.parent_id ?? null);
  const inView = useInView();
  useEffect(() => {
    if (library.folderIsGone && inView) goUp();
  });

  const openAsset = (id: string): void => nav.push('AssetDetail', { id });
  const actionsOf = (chosen: Folder) => folderActions(chosen, () => setMoving(chosen));
  // Inside a folder it moves to the menu, which leaves the folder's name more room.
  const newFolder = {
    icon: 'folder-plus-outline',
    label: t('media.folder.new'),
    onPress: () => createFolder(folder_id),
  };

  return (
    <Page
      title={folder?.name ?? t('media.title')}
      query={library.list}
      onBack={folder_id && nav.getState().routes.length === 1 ? goUp : undefined}
      actions={
        <>
          {!folder_id && <EditIconAction {...newFolder} />}
          {(selection.assets || !library.isEmpty) && (
            <EditIconAction
              icon="checkbox-multiple-marked-outline"
              label={t('media.select.start')}
              onPress={selection.assets ? selection.stop : selection.start}
            />
          )}
          {folder && (
            <EditIconAction
              icon="dots-vertical"
              label={t('media.folder.actions')}
              onPress={() => showActions(folder.name, [newFolder, ...actionsOf(folder)])}
            />
          )}
        </>
      }
      toolbar={<LibraryFilters library={library} />}
      fab={
        !selection.assets && (
          <EditFab
            icon="upload"
            label={t('media.upload')}
            onPress={() => chooseUploads({ folder_id })}
          />
        )
      }
      footer={
        selection.assets && (
          <AssetSelectionBar
            assets={selection.assets}
            query={library.query}
            onSelectAll={() => void selection.selectAll(library.query)}
            onDone={selection.stop}
          />
        )
      }>
      <LibraryGrid
        library={library}
        selectedIds={selectedIds}
        header={<UploadSummary onOpenAsset={openAsset} />}
        onOpenFolder={openFolder}
        onHoldFolder={edit.allowed ? (held) => showActions(held.name, actionsOf(held)) : undefined}
        onPress={selection.assets ? selection.toggle : ({ id }) => openAsset(id)}
        onHold={edit.allowed ? selection.toggle : undefined}
      />
      <DropZone folder_id={folder_id} folderName={folder?.name ?? t('media.root')} />
      {moving && <MoveSheet what={moving} onClose={() => setMoving(undefined)} />}
    </Page>
  );
}
