// One asset: how it looks, where it is used, its facts, and what can be done with it.
import { assetRoutes } from '@signage/core/media/api';
import type { AssetDetail } from '@signage/core/media/asset';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditButton, EditIconAction } from '../../components/EditControls';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { useNav } from '../../navigation/useNav';
import type { ViewProps } from '../../navigation/views';
import { useApiQuery } from '../../services/api/hooks';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { space } from '../../theme';
import { AddToPlaylistSheet } from '../organise/AddToPlaylistSheet';
import { MoveSheet } from '../organise/MoveSheet';
import { removeAssets } from '../organise/removeAssets';
import { renameAsset } from '../organise/renameAsset';
import { supplyPoster } from '../posters/posters';
import { chooseUploads } from '../uploads/chooseUploads';
import { AssetFacts } from './AssetFacts';
import { AssetNotices } from './AssetNotices';
import { AssetPreview } from './AssetPreview';
import { AssetUses } from './AssetUses';

export function AssetDetailView({ route }: ViewProps<'AssetDetail'>): ReactElement {
  const { id } = route.params;
  const nav = useNav();
  const { visible, allowed } = useEditGuard();
  const query = useApiQuery(
    assetRoutes.get,
    { params: { id } },
    { alsoOn: ['folders', 'playlists', 'layouts'] },
  );
  const asset = query.data;
  const [sheet, setSheet] = useState<'move' | 'playlist'>();
  const close = (): void => setSheet(undefined);
  useEffect(() => {
    if (asset && allowed) void supplyPoster(asset);
  }, [asset, allowed]);

  const showMore = (shown: AssetDetail): void =>
    showActions(shown.name, [
      {
        label: t('common.action.rename'),
        icon: 'pencil-outline',
        onPress: () => renameAsset(shown),
      },
      {
        label: t('media.move.action'),
        icon: 'folder-move-outline',
        onPress: () => setSheet('move'),
      },
      {
        label: t('common.action.delete'),
        icon: 'delete-outline',
        destructive: true,
        onPress: async () => (await removeAssets([shown], shown.used_by)) && nav.goBack(),
      },
    ]);

  return (
    <Page
      title={asset?.name ?? t('media.title')}
      query={query}
      actions={
        asset && (
          <EditIconAction
            icon="dots-vertical"
            label={t('common.action.more')}
            onPress={() => showMore(asset)}
          />
        )
      }
      footer={
        asset &&
        visible && (
          <View style={styles.footer}>
            <EditButton
              mode={asset.state === 'failed' ? 'contained' : 'outlined'}
              label={t('media.replace.action')}
              onPress={() => chooseUploads({ asset_id: id })}
              style={styles.button}
            />
            {asset.state !== 'failed' && (
              <EditButton
                label={t('media.playlist.add')}
                onPress={() => setSheet('playlist')}
                style={styles.button}
              />
            )}
          </View>
        )
      }>
      <Loaded query={query}>
        {(shown) => (
          <ScrollBody query={query}>
            <AssetPreview key={shown.sha256} asset={shown} />
            <AssetNotices asset={shown} />
            <AssetUses uses={shown.used_by} />
            <AssetFacts asset={shown} />
          </ScrollBody>
        )}
      </Loaded>
      {asset && sheet === 'move' && <MoveSheet what={[asset]} onClose={close} />}
      {asset && sheet === 'playlist' && (
        <AddToPlaylistSheet type="asset" of={[asset]} onClose={close} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
