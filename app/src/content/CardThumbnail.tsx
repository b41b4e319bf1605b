// The small picture of an asset, layout or app.
import type { ContentCard } from '@signage/core/content/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../apps/AppIcon';
import { Icon } from '../components/Icon';
import { AssetThumbnail } from '../media/AssetThumbnail';
import { radius, useTheme } from '../theme';

type Props = {
  /** Undefined while it loads. */
  card: Pick<ContentCard, 'kind' | 'thumbnail_url' | 'app_key'> | undefined;
  size?: number;
};

export function CardThumbnail({ card, size = 44 }: Props): ReactElement {
  const { colors } = useTheme();
  const { kind, thumbnail_url } = card ?? {};
  const box = { width: size, height: size };
  if (kind === 'app') return <AppIcon appKey={card?.app_key ?? ''} size={size} />;
  if (kind === 'layout' && !thumbnail_url) {
    return (
      <View style={[styles.tile, box, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="view-quilt-outline" />
      </View>
    );
  }
  const asset = { kind: kind === 'layout' ? undefined : kind, thumbnail_url };
  return <AssetThumbnail asset={asset} style={box} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
});
