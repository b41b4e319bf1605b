// The library for choosing from, to fill a tall sheet. Files uploaded from here are chosen too.
import type { Asset } from '@signage/core/media/asset';
import type { AssetKind } from '@signage/core/media/rules';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditFab } from '../../components/EditControls';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { queueFiles } from '../uploads/chooseUploads';
import { chooseFiles } from '../uploads/device/chooseFiles';
import { UploadSummary } from '../uploads/views/UploadSummary';
import { LibraryFilters } from './LibraryFilters';
import { LibraryGrid } from './LibraryGrid';
import { useLibrary } from './useLibrary';

type Props = {
  /** Each tile shows its place in this list. */
  selectedIds?: readonly string[];
  multiple?: boolean;
  kinds?: readonly AssetKind[];
  /** For a tap on a tile, selected or not, and for each upload as soon as it is an asset. */
  onPick: (asset: Asset) => void;
};

export function AssetBrowser({
  selectedIds,
  multiple = false,
  kinds,
  onPick,
}: Props): ReactElement {
  const [folder_id, setFolderId] = useState<string | null>(null);
  const library = useLibrary(folder_id, kinds);
  const latestPick = useRef<Props['onPick'] | null>(null);
  useEffect(() => {
    latestPick.current = onPick;
    return () => void (latestPick.current = null);
  });

  const pickUploaded = (asset: Asset): void => {
    if (library.kinds.includes(asset.kind)) latestPick.current?.(asset);
  };
  const pick = (asset: Asset): void => {
    if (asset.state === 'failed' && !selectedIds?.includes(asset.id))
      toast.error(asset.failure_reason);
    else onPick(asset);
  };
  const openFolder = (id: string | null): void => {
    library.onSearch('');
    setFolderId(id);
  };

  return (
    <View style={styles.browser}>
      <View style={styles.toolbar}>
        <LibraryFilters library={library} />
      </View>
      <LibraryGrid
        library={library}
        selectedIds={selectedIds}
        header={<UploadSummary quiet onOpenAsset={() => undefined} />}
        onOpenFolder={openFolder}
        onPress={pick}
      />
      <EditFab
        mode="tonal"
        icon="upload"
        label={t('media.upload')}
        onPress={() =>
          chooseFiles(multiple, (files) => queueFiles(files, { folder_id }, pickUploaded))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
});
