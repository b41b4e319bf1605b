// What is inside one zone of a drawing.
import { findApp } from '@signage/content-apps/catalogue';
import type { ContentCard } from '@signage/core/content/api';
import { LINE_HEIGHT, largestFont } from '@signage/core/layouts/typeset';
import type { Zone } from '@signage/core/layouts/zones';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { AssetThumbnail } from '../../media/AssetThumbnail';
import { space, useTheme } from '../../theme';
import { ZONE_ICONS } from '../words';

type Props = { zone: Zone; card: ContentCard | undefined; scale: number };

function Drawing({ zone, card, scale }: Props): ReactElement {
  const { tones } = useTheme();
  if (zone.type === 'text') {
    const fontSize = largestFont(zone.text ?? '', zone, zone.font_size) * scale;
    return (
      <Text
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          color: zone.color,
          textAlign: zone.align,
          fontWeight: zone.bold ? '700' : '400',
        }}>
        {zone.text}
      </Text>
    );
  }
  if (card?.thumbnail_url) {
    return (
      <AssetThumbnail
        asset={{ thumbnail_url: card.thumbnail_url }}
        fit={zone.fit === 'fill' ? 'cover' : 'contain'}
        style={styles.picture}
      />
    );
  }
  const { main: color, container, edge } = tones.info;
  const [width, height] = [zone.w * scale, zone.h * scale];
  return (
    <View
      style={[
        styles.symbol,
        { backgroundColor: container, borderColor: edge },
        height < 48 && styles.strip,
      ]}>
      <Icon
        name={findApp(card?.app_key ?? '')?.icon ?? ZONE_ICONS[zone.type]}
        size={Math.min(24, 0.7 * width, 0.7 * height)}
        color={color}
      />
      {card && width > 60 && height > 15 && (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, { color }]}>
          {card.name}
        </Text>
      )}
    </View>
  );
}

/** Only the zone under the finger is drawn again during a drag. */
export const ZoneDrawing = memo(Drawing);

const styles = StyleSheet.create({
  picture: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
  symbol: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: StyleSheet.hairlineWidth,
  },
  strip: { flexDirection: 'row' },
  name: { flexShrink: 1, maxWidth: '90%', fontSize: 11, fontWeight: '600' },
});
