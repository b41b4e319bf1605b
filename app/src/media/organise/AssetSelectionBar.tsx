// What can be done with the selected assets.
import type { Asset } from '@signage/core/media/asset';
import { MAX_SELECTION } from '@signage/core/media/rules';
import { useState, type ReactElement } from 'react';
import { SelectionBar } from '../../components/lists/SelectionBar';
import { t } from '../../services/i18n';
import { useAssetCounts } from '../browse/useAssetCounts';
import type { AssetQuery } from '../browse/useAssetPages';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
import { MoveSheet } from './MoveSheet';
import { removeAssets } from './removeAssets';
import { renameAsset } from './renameAsset';

type Props = {
  assets: Asset[];
  /** What the grid holds. */
  query: AssetQuery;
  onSelectAll: () => void;
  onDone: () => void;
};

export function AssetSelectionBar({ assets, query, onSelectAll, onDone }: Props): ReactElement {
  const [sheet, setSheet] = useState<'move' | 'playlist'>();
  const close = (): void => setSheet(undefined);
  const endIf = (done: boolean): void => void (done && onDone());
  const { folder_id, q, kind } = query;
  const counts = useAssetCounts({ folder_id, q, search_limit: MAX_SELECTION + 1 }).data;
  // Counting stopped early, so any one type may have more.
  const matching =
    (q && counts && counts.total > MAX_SELECTION ? counts.total : counts?.[kind ?? 'total']) ?? 0;
  const count = Math.min(matching, MAX_SELECTION);
  const label = t(count < matching ? 'media.select.first' : 'media.select.all', { count });
  const only = assets.length === 1 ? assets[0] : undefined;
  return (
    <>
      <SelectionBar
        count={assets.length}
        onClear={onDone}
        extend={assets.length < count ? { label, onPress: onSelectAll } : undefined}
        actions={[
          {
            label: t('media.playlist.addShort'),
            icon: 'playlist-plus',
            onPress: () => setSheet('playlist'),
          },
          {
            label: t('media.move.action'),
            icon: 'folder-move-outline',
            onPress: () => setSheet('move'),
          },
          ...(only
            ? [
                {
                  label: t('common.action.rename'),
                  icon: 'pencil-outline',
                  onPress: () => renameAsset(only).then(endIf),
                },
              ]
            : []),
          {
            label: t('common.action.delete'),
            icon: 'delete-outline',
            onPress: () => removeAssets(assets).then(endIf),
          },
        ]}
      />
      {sheet === 'move' && <MoveSheet what={assets} onMoved={onDone} onClose={close} />}
      {sheet === 'playlist' && (
        <AddToPlaylistSheet type="asset" of={assets} onAdded={onDone} onClose={close} />
      )}
    </>
  );
}
