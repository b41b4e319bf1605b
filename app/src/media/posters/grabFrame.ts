// One frame of a video, as a JPEG in base64, from the phone's own decoder.
import { File } from 'expo-file-system';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { saveJpeg } from '../saveJpeg';
import { FRAME_PATIENCE_MS, FRAME_SIDE, frameTime } from './frame';

/** iOS makes no thumbnail until the player holds the video, which is after `replaceAsync` ends. */
function load(player: VideoPlayer, uri: string): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(reject, FRAME_PATIENCE_MS);
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(error);
    });
    player.replaceAsync(uri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

export async function grabFrame(uri: string): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await load(player, uri);
    const size = { maxWidth: FRAME_SIDE, maxHeight: FRAME_SIDE };
    const [frame] = await player.generateThumbnailsAsync([frameTime(player.duration)], size);
    if (!frame) throw new Error('The video gave no frame');
    const saved = await saveJpeg(frame, { compress: 0.8, base64: true });
    new File(saved.uri).delete();
    return saved.base64 as string;
  } finally {
    player.release();
  }
}
