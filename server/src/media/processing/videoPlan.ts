// Decides what a video needs before every browser can play it.
import type { Size } from './work';
import { Refusal, scaleTo4k } from './work';

export type VideoFacts = Size & {
  seconds: number;
  frameRate: number;
  /** As in RFC 6381, such as `avc1.64001f`, or the bare four letters of an older codec. */
  codec: string;
  /** Whether it is stored sideways or mirrored, with a tag that says so. */
  turned: boolean;
  transfer: string | null;
  sound: string | null;
};

export type VideoPlan = {
  picture: 'copy' | 'convert';
  sound: 'copy' | 'convert' | 'drop';
  warning: string | null;
};

export const MAX_FRAME_RATE = 60;

/** H.264's Baseline, Main and High profiles: the ones with 8 bits and 4:2:0 colour. */
const PLAYS_EVERYWHERE = /^avc[13]\.(42|4d|64)/i;

const CODEC_NAMES: [RegExp, string][] = [
  [/^avc.\.6e/i, '10-bit H.264'],
  [/^avc/, 'H.264 with 4:2:2 or 4:4:4 colour'],
  [/^(hev1|hvc1|dvh)/, 'HEVC (H.265)'],
  [/^mp4v/, 'MPEG-4 Part 2'],
  [/^av01/, 'AV1'],
  [/^vp0?9/, 'VP9'],
  [/^ap[c4]/, 'ProRes'],
];

export function isHdr({ transfer }: VideoFacts): boolean {
  return transfer === 'pq' || transfer === 'hlg';
}

function obstacleIn(video: VideoFacts): string | null {
  if (!PLAYS_EVERYWHERE.test(video.codec)) {
    const name = CODEC_NAMES.find(([pattern]) => pattern.test(video.codec))?.[1];
    return `is in ${name ?? `the codec “${video.codec}”`}`;
  }
  return scaleTo4k(video) < 1 ? `is ${video.width} × ${video.height}, larger than 4K` : null;
}

export function planVideo(video: VideoFacts, hasFfmpeg: boolean): VideoPlan {
  const obstacle = obstacleIn(video);
  const soundPlays = video.sound === null || video.sound === 'aac' || video.sound === 'mp3';

  if (hasFfmpeg) {
    // Browsers cope with these, but TVs' decoders may ignore a rotation tag or drop frames.
    const risky = video.turned || isHdr(video) || video.frameRate > MAX_FRAME_RATE + 1;
    const picture = obstacle || risky ? 'convert' : 'copy';
    return { picture, sound: soundPlays ? 'copy' : 'convert', warning: null };
  }
  if (obstacle) {
    throw new Refusal(
      `This video ${obstacle}, which screens cannot play. Export it as an 8-bit H.264 MP4 of up to 4K, or have ffmpeg installed on the server and retry.`,
      true,
    );
  }
  if (soundPlays) return { picture: 'copy', sound: 'copy', warning: null };
  const warning = `This video plays silently: screens cannot play its sound (${video.sound}). To hear it, export it with AAC sound.`;
  return { picture: 'copy', sound: 'drop', warning };
}
