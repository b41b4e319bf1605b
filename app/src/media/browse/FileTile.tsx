// A file in the grid: an asset, or a picked file that is not yet one.
import type { Asset } from '@signage/core/media/asset';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { Meter } from '../../components/Meter';
import { formatDuration } from '../../services/format';
import { t } from '../../services/i18n';
import { radius, space, useTheme } from '../../theme';
import { AssetThumbnail } from '../AssetThumbnail';
import { uploadOf, usePreviews, useUploads } from '../uploads/store';
import type { Upload } from '../uploads/upload';
import { useStatus, type Status } from '../uploads/views/status';
import { SelectionMark } from './SelectionMark';
import { TileBadge } from './TileBadge';
import { TileControl } from './TileControl';

type Props = {
  asset?: Asset;
  upload?: Upload;
  /** While selecting: its place in the selection from 1, or 0. */
  place?: number;
  showFolder: boolean;
  onPress: (asset: Asset) => void;
  onLongPress?: (asset: Asset) => void;
};

function badgeOf(asset?: Asset, status?: Status): Parameters<typeof TileBadge>[0] | undefined {
  if (status?.failed) return { label: status.label, icon: 'alert-circle', alarming: true };
  if (status?.share !== undefined) return { label: status.label };
  if (asset?.duplicate_of) return { label: t('media.duplicate.badge'), icon: 'content-copy' };
  if (asset?.kind === 'video')
    return { label: formatDuration(asset.duration_s ?? 0), icon: 'play' };
  if (!asset?.page_count) return undefined;
  const icon = asset.warning ? 'alert' : 'file-document';
  return { label: t('media.pages', { count: asset.page_count }), icon };
}

function Tile({ asset, place, showFolder, onPress, onLongPress, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const upload = useUploads((queue) => (asset ? uploadOf(asset.id, queue) : props.upload));
  const status = useStatus(upload, asset);
  const localUri = usePreviews((previews) => upload && previews[upload.id]);
  const badge = badgeOf(asset, status);
  const file = asset ?? (upload as Upload);
  const selecting = place !== undefined;
  return (
    <View style={styles.cell}>
      <Pressable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selecting ? place > 0 : undefined}
        aria-label={badge ? `${file.name}, ${badge.label}` : file.name}
        disabled={!asset}
        onPress={() => asset && onPress(asset)}
        onLongPress={onLongPress && (() => asset && onLongPress(asset))}
        style={({ pressed }) => pressed && styles.pressed}>
        <AssetThumbnail asset={file} localUri={localUri} fit="contain" style={styles.picture}>
          <View
            style={[
              styles.edge,
              place
                ? { borderColor: colors.primary, borderWidth: 3 }
                : { borderColor: colors.surfaceDisabled },
            ]}
          />
          <View style={styles.facts}>
            {badge && <TileBadge {...badge} />}
            {status?.share !== undefined && <Meter share={status.share} />}
          </View>
          {selecting && asset && <SelectionMark place={place} />}
        </AssetThumbnail>
        <Text variant="bodySmall" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {file.name}
        </Text>
        {showFolder && (
          <Hint small lines={1}>
            {asset?.folder_name ?? t('media.root')}
          </Hint>
        )}
      </Pressable>
      {upload && !selecting && <TileControl upload={upload} />}
    </View>
  );
}

export const FileTile = memo(Tile);

const styles = StyleSheet.create({
  cell: { padding: space.xs },
  pressed: { opacity: 0.6 },
  // Square, so that a portrait poster and a landscape one both show whole, and as large.
  picture: { aspectRatio: 1, borderRadius: radius.md },
  edge: { position: 'absolute', inset: 0, borderRadius: radius.md, borderWidth: 1 },
  facts: { position: 'absolute', left: 6, right: 6, bottom: 6, gap: space.xs },
  name: { paddingTop: space.xs, letterSpacing: 0 },
});
