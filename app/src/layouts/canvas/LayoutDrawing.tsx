// A quick drawing of a layout, from thumbnails and icons. Only the preview runs its apps and videos.
import type { ContentCard } from '@signage/core/content/api';
import type { LayoutInput } from '@signage/core/layouts/api';
import type { Box, Canvas } from '@signage/core/layouts/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme';
import { cardIn } from '../words';
import { ZoneDrawing } from './ZoneDrawing';

export function scaleToFit(canvas: Canvas, room: Canvas): number {
  return Math.max(0, Math.min(room.width / canvas.width, room.height / canvas.height));
}

export function placed({ x, y, w, h }: Box, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: w * scale,
    height: h * scale,
  };
}

type Props = { design: LayoutInput; cards: ContentCard[]; scale: number };

export function LayoutDrawing({ design, cards, scale }: Props): ReactElement {
  const { colors } = useTheme();
  const canvas = {
    width: design.width * scale,
    height: design.height * scale,
    backgroundColor: design.background,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}`,
  };
  return (
    <View aria-hidden style={[styles.canvas, canvas]}>
      {design.zones.map((zone, index) => (
        <View
          key={index}
          style={[
            styles.zone,
            placed(zone, scale),
            { backgroundColor: zone.background ?? undefined },
          ]}>
          <ZoneDrawing zone={zone} card={cardIn(cards, zone)} scale={scale} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  zone: { overflow: 'hidden', justifyContent: 'center' },
});
