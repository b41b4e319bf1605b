// Reads and repacks one MP4 without ffmpeg, off the thread that answers requests.
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { boxesAreWhole, framesAreWhole } from './mp4Checks';
import type { VideoFacts } from './videoPlan';
import { Refusal, damaged } from './work';
import { answerCalls } from './workerCalls';

/** One index for the whole file takes about 3 MB a minute to build. Fragments take little. */
const FRAGMENTED_PAST_S = 600;
const FRAGMENT_S = 4;

// Its remarks on users' files would land among the log's JSON lines.
Logging.level = LogLevel.Silent;

const open = (path: string): Input =>
  new Input({ source: new FilePathSource(path), formats: [MP4, QTFF] });

async function readFacts(input: Input): Promise<VideoFacts> {
  const video = await input.getPrimaryVideoTrack();
  if (!video) throw new Refusal('This file has sound but no picture. Screens need a video.');
  const audio = await input.getPrimaryAudioTrack();
  const { packetCount, averagePacketRate } = await video.computePacketStats();
  if (packetCount === 0 || !(await framesAreWhole(video, packetCount))) throw damaged('video');

  return {
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    seconds: (await video.computeDuration()) - Math.max(0, await video.getFirstTimestamp()),
    frameRate: averagePacketRate,
    codec: (await video.getCodecParameterString()) ?? String(await video.getInternalCodecId()),
    turned: (await video.getRotation()) !== 0 || (await video.getFlip()),
    transfer: (await video.getColorSpace()).transfer ?? null,
    sound: audio && ((await audio.getCodec()) ?? String(await audio.getInternalCodecId())),
  };
}

const calls = {
  async inspect(path: string): Promise<VideoFacts> {
    if (!(await boxesAreWhole(path))) throw damaged('video');
    const input = open(path);
    try {
      return await readFacts(input);
    } catch (error) {
      throw error instanceof Refusal ? error : damaged('video');
    } finally {
      input.dispose();
    }
  },

  /** Copies the picture and sound alone, which leaves GPS data behind, with the index first. */
  async repack(path: string, target: string, withSound: boolean): Promise<void> {
    const input = open(path);
    const long = (await input.computeDuration()) > FRAGMENTED_PAST_S;
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat({
          fastStart: long ? 'fragmented' : 'reserve',
          minimumFragmentDuration: FRAGMENT_S,
        }),
        target: new FilePathTarget(target, { chunkSize: 2 ** 20 }),
      }),
      tracks: 'primary',
      audio: { discard: !withSound },
      copy: { mode: 'forced' },
      tags: {},
      showWarnings: false,
    });
    const lost = conversion.discardedTracks.find(({ reason }) => reason === 'cannot_copy');
    if (lost) throw new Error(`The ${lost.track.type} track could not be copied`);
    await conversion.execute().finally(() => input.dispose());
  },
};
export type Mp4Calls = typeof calls;

answerCalls(calls);
