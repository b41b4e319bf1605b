// An asset's thumbnail over its dominant colour, or the icon of its kind while it has none.
import type { AssetKind } from '@signage/core/media/rules';
import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../components/Icon';
import { serverUrl } from '../services/server';
import { radius, useTheme } from '../theme';

export const KIND_ICONS: Record<AssetKind, string> = {
  image: 'image-outline',
  video: 'movie-outline',
  document: 'file-document-outline',
};

type Props = {
  asset: {
    kind?: AssetKind;
    state?: string;
    thumbnail_url?: string | null;
    colour?: string | null;
  };
  /** A picture on this device. It is drawn until all of the file has arrived and has a thumbnail. */
  localUri?: string;
  fit?: 'cover' | 'contain';
  /** Gives it its size. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over it. */
  children?: ReactNode;
};

export function AssetThumbnail({
  asset: { kind, state, thumbnail_url, colour },
  localUri,
  fit = 'cover',
  style,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const uri =
    thumbnail_url && !(localUri && state === 'uploading') ? serverUrl(thumbnail_url) : localUri;
  const [broken, setBroken] = useState<string>();
  const drawn = uri !== undefined && uri !== broken;
  const backgroundColor = (drawn && fit === 'cover' && colour) || colors.surfaceVariant;
  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      {drawn ? (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={uri}
          contentFit={fit}
          draggable={false}
          onError={() => setBroken(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={kind ? KIND_ICONS[kind] : 'file-outline'} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
