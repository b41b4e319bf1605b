// The system's ffmpeg, which is optional.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { VideoFacts, VideoPlan } from './videoPlan';
import { MAX_FRAME_RATE, isHdr } from './videoPlan';
import type { Work } from './work';
import { damaged, scaleTo4k, scaled } from './work';

const STALL_MS = 5 * 60_000;
const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv';

export type Ffmpeg = { canToneMap: boolean; timingOption: string };

/** Asked for each video, so that installing it needs no restart. Null without an H.264 encoder. */
export async function findFfmpeg(): Promise<Ffmpeg | null> {
  const answer = await promisify(execFile)('ffmpeg', ['-version']).catch(() => null);
  if (!answer?.stdout.includes('--enable-libx264')) return null;
  return {
    canToneMap: answer.stdout.includes('--enable-libzimg'),
    // ffmpeg 4 knows only the first name and 9 only the second. libavcodec 60 came with ffmpeg 6.
    timingOption: /^libavcodec +5\d\./m.test(answer.stdout) ? '-vsync' : '-fps_mode',
  };
}

async function run(
  { path, signal }: Work,
  inputOptions: string[],
  outputOptions: string[],
  onSeconds?: (seconds: number) => void,
): Promise<void> {
  const args = [
    ...['-nostdin', '-y', '-v', 'error', '-progress', 'pipe:1'],
    // Named outright, so that no file can pass for a playlist that points at other files.
    ...['-f', 'mov', '-protocol_whitelist', 'file', ...inputOptions, '-i', path],
    // The capital V leaves out cover art.
    ...['-map', '0:V:0', ...outputOptions],
  ];
  const child = spawn('ffmpeg', args, { signal, killSignal: 'SIGKILL' });
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const stall = setTimeout(() => child.kill('SIGKILL'), STALL_MS);

  let complaints = '';
  child.stderr.on('data', (text) => (complaints = (complaints + text).slice(-2000)));
  createInterface(child.stdout).on('line', (line) => {
    stall.refresh();
    const microseconds = /^out_time_us=(\d+)/.exec(line)?.[1];
    if (microseconds) onSeconds?.(Number(microseconds) / 1e6);
  });

  const [code] = await once(child, 'close').finally(() => clearTimeout(stall));
  // ffmpeg 5 can end with 0 after failing to write.
  if (complaints.includes('No space left')) {
    throw Object.assign(new Error(complaints), { code: 'ENOSPC' });
  }
  if (code === 0) return;
  if (/invalid data|corrupt|error while decoding/i.test(complaints)) throw damaged('video');
  throw new Error(`ffmpeg ended with ${code ?? child.signalCode}: ${complaints}`);
}

/** Square pixels, even sides and standard range. ffmpeg has already turned the picture upright. */
function filters(ffmpeg: Ffmpeg, video: VideoFacts, scale: number): string {
  const { width, height } = scaled(video, Math.min(1, scale) / 2);
  const resize = `scale=${width * 2}:${height * 2}:out_range=tv,setsar=1`;
  return isHdr(video) && ffmpeg.canToneMap ? `${resize},${TONE_MAP}` : resize;
}

/** Saves a frame from a little way in, since many videos open on black. */
export function savePoster(
  ffmpeg: Ffmpeg,
  work: Work,
  video: VideoFacts,
  target: string,
): Promise<void> {
  // A slide show may have no frame after that point.
  const moving = video.frameRate >= 5 && video.seconds >= 1;
  const seek = moving ? ['-ss', Math.min(3, video.seconds / 3).toFixed(2)] : [];
  const small = filters(ffmpeg, video, scaleTo4k(video) / 4);
  return run(work, seek, ['-vf', small, '-frames:v', '1', '-pix_fmt', 'rgb24', target]);
}

/** Decodes every key frame, which takes a small part of the time of decoding them all. */
export function decodeKeyFrames(work: Work, video: VideoFacts): Promise<void> {
  return run(work, ['-xerror', '-skip_frame', 'nokey'], ['-f', 'null', '-'], (seconds) =>
    work.report(seconds / video.seconds / 2),
  );
}

export function convert(
  ffmpeg: Ffmpeg,
  work: Work,
  video: VideoFacts,
  plan: VideoPlan,
  target: string,
): Promise<void> {
  const picture =
    plan.picture === 'copy'
      ? ['-c:v', 'copy']
      : [
          ...['-vf', `yadif=deint=interlaced,${filters(ffmpeg, video, scaleTo4k(video))}`],
          ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '21', '-pix_fmt', 'yuv420p'],
          ...['-maxrate', '25M', '-bufsize', '50M'],
          ...(video.frameRate > MAX_FRAME_RATE
            ? ['-r', String(MAX_FRAME_RATE)]
            : [ffmpeg.timingOption, 'vfr']),
          ...(isHdr(video) && ffmpeg.canToneMap
            ? ['-color_trc', 'bt709', '-color_primaries', 'bt709', '-colorspace', 'bt709']
            : []),
        ];
  const sound = plan.sound === 'copy' ? ['-c:a', 'copy'] : ['-c:a', 'aac', '-ac', '2'];
  const bare = ['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart'];
  // Before a copy, decoding its key frames was the first half of the work.
  const done = plan.picture === 'copy' ? 0.5 : 0;
  return run(work, [], ['-map', '0:a:0?', ...picture, ...sound, ...bare, target], (seconds) =>
    work.report(done + ((1 - done) * seconds) / video.seconds),
  );
}
