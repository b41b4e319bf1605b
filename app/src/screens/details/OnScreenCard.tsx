// What the player last said was on show, with its picture.
import type { Playing, ScreenDetail } from '@signage/core/screens/screen';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { t } from '../../services/i18n';
import { serverUrl } from '../../services/server';
import { radius, space, useTheme } from '../../theme';
import { describeAssigned } from '../status';

const ICONS: Record<Playing['kind'], string> = {
  image: 'image-outline',
  video: 'movie-outline',
  document: 'file-document-outline',
  app: 'puzzle-outline',
  layout: 'view-quilt-outline',
};

type Props = { screen: ScreenDetail };

export function OnScreenCard({ screen }: Props): ReactElement {
  const { stage, colors } = useTheme();
  const { playing, status } = screen;
  const portrait = screen.orientation === 'portrait';
  return (
    <View style={styles.card}>
      <View
        aria-hidden
        style={[
          styles.frame,
          portrait && styles.portrait,
          { backgroundColor: stage.background, borderColor: colors.outline },
        ]}>
        {playing?.thumbnail_url ? (
          <Image
            source={serverUrl(playing.thumbnail_url)}
            alt=""
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name={playing ? ICONS[playing.kind] : 'sleep'} color={stage.text} />
        )}
      </View>
      <View style={styles.words}>
        <Hint small>
          {t(status === 'offline' ? 'screens.detail.lastPlaying' : 'screens.detail.playing')}
        </Hint>
        <Text variant="titleMedium" numberOfLines={2}>
          {playing?.name ??
            t(status === 'unpaired' ? 'screens.detail.notReported' : 'screens.detail.idle')}
        </Text>
        <Hint lines={2}>
          {screen.assigned_name
            ? t('screens.detail.assigned', { name: screen.assigned_name })
            : describeAssigned(screen)}
        </Hint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  frame: {
    width: 136,
    height: 78,
    borderRadius: radius.sm,
    borderWidth: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  portrait: { width: 68, height: 120 },
  words: { flex: 1 },
});
