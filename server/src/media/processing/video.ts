// Makes a video fit for screens: whole, 8-bit H.264, at most 4K, with no metadata.
import { join } from 'node:path';
import sharp from 'sharp';
import { syncWhileWritten } from '../../platform/files/syncWhileWritten';
import { convert, decodeKeyFrames, findFfmpeg, savePoster } from './ffmpeg';
import type { Mp4Calls } from './mp4.worker';
import { thumbnailOf } from './pictures';
import { planVideo } from './videoPlan';
import type { Picture, Processed, Size, Work } from './work';
import { scaleTo4k, scaled } from './work';
import { withWorker } from './workerCalls';

const CALL_TIMEOUT_MS = 30 * 60_000;

/** A play sign in the video's shape. It stands in until the app, which can decode, sends a frame. */
function drawnPoster(video: Size): Promise<Picture> {
  const { width, height } = scaled(video, scaleTo4k(video) / 8);
  const sign = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-50 -50 100 100">
    <circle r="22" fill="#c0e2ff"/><path d="M-7-11 12 0-7 11z" fill="#0b3549"/></svg>`;
  return thumbnailOf(sharp(Buffer.from(sign)).flatten({ background: '#0b3549' }));
}

export function processVideo(work: Work): Promise<Processed> {
  return withWorker<Mp4Calls, Processed>('mp4', work.signal, CALL_TIMEOUT_MS, async (call) => {
    const [ffmpeg, video] = await Promise.all([findFfmpeg(), call('inspect', work.path)]);
    const plan = planVideo(video, ffmpeg !== null);

    if (ffmpeg) {
      const poster = join(work.scratch, 'poster.png');
      await savePoster(ffmpeg, work, video, poster);
      await work.showThumbnail(await thumbnailOf(sharp(poster)));
    } else {
      await work.showThumbnail({ ...(await drawnPoster(video)), standIn: true });
    }

    const copy = join(work.scratch, 'screen.mp4');
    if (ffmpeg && plan.picture === 'copy') await decodeKeyFrames(work, video);
    await syncWhileWritten(copy, () =>
      ffmpeg
        ? convert(ffmpeg, work, video, plan, copy)
        : call('repack', work.path, copy, plan.sound === 'copy'),
    );

    return {
      width: video.width,
      height: video.height,
      duration_s: Math.max(1, Math.round(video.seconds)),
      page_count: null,
      playable: [await work.keep(copy, 'video/mp4')],
      warning: plan.warning,
    };
  });
}
