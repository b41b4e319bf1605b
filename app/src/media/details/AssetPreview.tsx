// The asset as screens show it: on black, whole, and never stretched.
import type { AssetDetail } from '@signage/core/media/asset';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { serverUrl } from '../../services/server';
import { COLUMN, radius, space, useTheme } from '../../theme';
import { AssetThumbnail } from '../AssetThumbnail';
import { usePreviews, useUploadOf } from '../uploads/store';
import { PagePreview } from './PagePreview';
import { VideoPreview } from './VideoPreview';

type Props = { asset: AssetDetail };

export function AssetPreview({ asset }: Props): ReactElement | null {
  const { stage } = useTheme();
  const window = useWindowDimensions();
  const upload = useUploadOf(asset.id);
  const localUri = usePreviews((previews) => upload && previews[upload.id]);
  const { url, thumbnail_url, name, kind } = asset;

  const width = Math.min(window.width, COLUMN) - 2 * space.lg;
  const shape = asset.width && asset.height ? asset.height / asset.width : 9 / 16;
  // A tall picture leaves room for what is said below it, and a thin banner for a video's controls.
  const height = Math.max(140, Math.min(width * shape, window.height * 0.45));
  const frame = [styles.frame, { height, backgroundColor: stage.background }];

  // With nothing to show, the reason comes first.
  if (asset.state === 'failed' && !localUri) return null;
  if (!url)
    return (
      <AssetThumbnail
        asset={asset}
        localUri={localUri}
        fit="contain"
        style={[styles.frame, { height }]}
      />
    );
  if (kind === 'document')
    return <PagePreview urls={asset.page_urls} width={width} style={frame} />;
  return (
    <View style={frame}>
      {kind === 'video' ? (
        <VideoPreview url={url} />
      ) : (
        <Image
          accessibilityLabel={name}
          source={{ uri: serverUrl(url) }}
          placeholder={thumbnail_url && { uri: serverUrl(thumbnail_url) }}
          placeholderContentFit="contain"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.md, overflow: 'hidden' } });
