// A video with the system's controls. It starts silent, as on a screen, and stops when out of view.
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useInView } from '../../navigation/useInView';
import { serverUrl } from '../../services/server';

type Props = { url: string };

export function VideoPreview({ url }: Props): ReactElement {
  // A newly signed address for the same file must not start it again.
  const [source] = useState(serverUrl(url));
  const player = useVideoPlayer(source, (created) => {
    created.muted = true;
  });
  const inView = useInView();
  useEffect(() => {
    if (!inView) player.pause();
  }, [inView, player]);
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
