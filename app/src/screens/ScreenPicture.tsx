// A small TV, the way round that the screen is, showing what it last reported.
import type { Playing, Screen } from '@signage/core/screens/screen';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { KIND_ICONS } from '../media/AssetThumbnail';
import { serverUrl } from '../services/server';
import { useTheme } from '../theme';

const ICONS = { ...KIND_ICONS, app: 'puzzle-outline', layout: 'view-quilt-outline' };

type Props = {
  screen: Pick<Screen, 'orientation'>;
  playing: Playing | null | undefined;
  /** The longer side. */
  size: number;
  /** Drawn over the thumbnail. */
  children?: ReactNode;
};

export function ScreenPicture({ screen, playing, size, children }: Props): ReactElement {
  const { stage, colors } = useTheme();
  const sides = [size, Math.round((size * 9) / 16)];
  const [width, height] = screen.orientation === 'portrait' ? sides.reverse() : sides;
  const backgroundColor = playing ? stage.background : colors.surfaceVariant;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, backgroundColor, borderColor: colors.outline }]}>
      {playing?.thumbnail_url ? (
        <Image
          accessibilityLabel=""
          source={serverUrl(playing.thumbnail_url)}
          recyclingKey={playing.id}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={playing ? ICONS[playing.kind] : 'television'}
          size={20}
          color={playing ? stage.text : undefined}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: 6,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
