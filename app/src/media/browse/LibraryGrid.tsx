// The grid of folders and files. Only the cells on show are drawn, and pages load on scrolling.
import type { Asset, Folder } from '@signage/core/media/asset';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { noMatches, type EmptyStateProps } from '../../components/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { KIND_ICONS } from '../AssetThumbnail';
import { Breadcrumbs } from './Breadcrumbs';
import { COLUMNS } from './cells';
import { FileTile } from './FileTile';
import { FolderTile } from './FolderTile';
import type { Library } from './useLibrary';

type Props = {
  library: Library;
  /** Makes the files checkboxes. */
  selectedIds?: readonly string[];
  header: ReactNode;
  onOpenFolder: (id: string | null) => void;
  onHoldFolder?: (folder: Folder) => void;
  onPress: (asset: Asset) => void;
  onHold?: (asset: Asset) => void;
};

const AT_ONCE = { minimumViewTime: 0 };

function emptyOf({ q, kind, folderId }: Library): EmptyStateProps {
  if (q) return noMatches();
  if (kind)
    return {
      icon: KIND_ICONS[kind],
      title: t(`media.empty.${kind}`),
      hint: t('media.empty.kindHint'),
    };
  return folderId
    ? {
        icon: 'folder-open-outline',
        title: t('media.empty.folder'),
        hint: t('media.empty.folderHint'),
      }
    : {
        icon: 'image-multiple-outline',
        title: t('media.empty.all'),
        hint: t('media.empty.allHint'),
      };
}

export function LibraryGrid(props: Props): ReactElement {
  const { library, selectedIds, header, onOpenFolder, onHoldFolder } = props;
  const { list, path, q, query } = library;
  const places = useMemo(
    () => selectedIds && new Map(selectedIds.map((id, index) => [id, index + 1])),
    [selectedIds],
  );
  // Tiles are memoised, so their handlers must not change with each render.
  const latest = useRef(props);
  latest.current = props;
  const onPress = useCallback((asset: Asset) => latest.current.onPress(asset), []);
  const onHold = useCallback((asset: Asset) => latest.current.onHold?.(asset), []);

  return (
    <PagedList
      // Another folder, filter or order starts from its top.
      key={JSON.stringify(query)}
      list={list}
      empty={emptyOf(library)}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={({ viewableItems }) =>
        library.onView(viewableItems.map(({ item }) => item.id))
      }
      numColumns={COLUMNS}
      getItemType={({ type }) => type}
      overrideItemLayout={(layout, cell) => (layout.span = cell.span)}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <>
          {path.length > 0 && !q && <Breadcrumbs path={path} onOpen={onOpenFolder} />}
          {header}
        </>
      }
      renderItem={({ item }) => {
        if (item.type === 'gap') return null;
        return item.type === 'folder' ? (
          <FolderTile
            folder={item.folder}
            onPress={() => onOpenFolder(item.id)}
            onLongPress={onHoldFolder && (() => onHoldFolder(item.folder))}
          />
        ) : (
          <FileTile
            asset={item.asset}
            upload={item.upload}
            place={places && (places.get(item.id) ?? 0)}
            showFolder={query.folder_id === undefined}
            onPress={onPress}
            onLongPress={props.onHold && onHold}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  // With each cell's own padding this makes the page's margin. The last row clears the floating button.
  grid: { paddingHorizontal: space.md, paddingBottom: 88 },
});
