import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  CARD,
  card,
  ffmpeg,
  firstFrame,
  fixture,
  hasFfmpeg,
  quartersOf,
} from '../../../../testing/mediaSamples';
import { run } from './run';

vi.setConfig({ testTimeout: 120_000 });
afterEach(() => vi.unstubAllEnvs());

const hideFfmpeg = () => vi.stubEnv('PATH', '');

async function factsOf(video: Buffer) {
  const input = new Input({ source: new BufferSource(video), formats: ALL_FORMATS });
  const track = (await input.getPrimaryVideoTrack())!;
  return {
    codec: await track.getCodecParameterString(),
    size: [await track.getCodedWidth(), await track.getCodedHeight()],
    rotation: await track.getRotation(),
    hdr: await track.hasHighDynamicRange(),
    seconds: Math.round(await track.computeDuration()),
    sound: await (await input.getPrimaryAudioTrack())?.getCodec(),
    indexFirst: video.indexOf('moov') < video.indexOf('mdat'),
  };
}

async function film(options: string, [width, height] = [320, 240]) {
  const still = await card(width, height).png().toBuffer();
  return ffmpeg(still, `-loop 1 -i in -f lavfi -i sine -t 2 -pix_fmt yuv420p ${options}`);
}

const PLAYABLE = { codec: expect.stringMatching(/^avc1\.(42|4d|64)/), indexFirst: true };

describe.skipIf(!hasFfmpeg)('with ffmpeg', () => {
  test.each([
    ['10-bit H.264', '-pix_fmt yuv420p10le'],
    ['a screen recording in 4:4:4', '-pix_fmt yuv444p -vf scale=321:241'],
    ['MPEG-4 Part 2', '-c:v mpeg4'],
    ['VP9 with Opus', '-c:v libvpx-vp9 -deadline realtime -c:a libopus'],
    ['Dolby sound', '-c:a ac3'],
    ['a MOV with raw sound', '-f mov -c:a pcm_s16le'],
    ['slow motion', '-r 120'],
    ['an open GOP', '-x264-params open-gop=1:keyint=12:bframes=3'],
    ['interlaced video', '-flags +ilme+ildct'],
    ['one frame', '-r 0.5'],
    [
      'a phone’s HDR',
      '-pix_fmt yuv420p10le -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc',
    ],
  ])('%s becomes 8-bit H.264 with AAC', async (_kind, options) => {
    const { copy, thumbnail, duration_s } = await run(await film(options));
    expect(await factsOf(copy)).toMatchObject({ ...PLAYABLE, sound: 'aac', hdr: false });
    expect(duration_s).toBe(2);
    expect(await quartersOf(firstFrame(copy))).toEqual(CARD);
    expect(await quartersOf(thumbnail.data)).toEqual(CARD);
  });

  test('M1: a video with a rotation tag is stored upright, with progress', async () => {
    const { copy, progress } = await run(fixture('filmed-upright.mp4'));
    expect(await factsOf(copy)).toMatchObject({ size: [640, 480], rotation: 0, seconds: 4 });
    expect(await quartersOf(firstFrame(copy))).toEqual(CARD);
    expect(progress.at(-1)).toBeGreaterThan(0.8);
  });

  test('a video past 4K is scaled down', async () => {
    const result = await run(await film('-r 1 -preset ultrafast', [7680, 200]));
    expect(result.width).toBe(7680);
    expect((await factsOf(result.copy)).size).toEqual([3840, 100]);
  });

  test('a clip trimmed between key frames keeps its trim', async () => {
    const result = await run(ffmpeg(fixture('index-at-end.mp4'), '-ss 2 -i in -c copy'));
    expect([result.duration_s, (await factsOf(result.copy)).seconds]).toEqual([4, 4]);
  });

  test.each(['-c:v libx264', '-c:v mpeg4', '-f mov'])('GPS data goes (%s)', async (options) => {
    const filmed = await film(`${options} -metadata location=+51.5007-000.1246/`);
    const place = /loci|51\.5007/;
    expect(filmed.toString('latin1')).toMatch(place);
    expect((await run(filmed)).copy.toString('latin1')).not.toMatch(place);
  });

  test('cover art is not taken for a picture', async () => {
    const still = await card().jpeg().toBuffer();
    const song = '-i in -f lavfi -i sine=d=1 -map 1 -map 0 -c:v copy -disposition:v attached_pic';
    await expect(run(ffmpeg(still, song))).rejects.toThrow(/no picture/);
  });

  test('a long video is repacked in fragments without it, and keeps its length', async () => {
    const still = await card(32, 24).png().toBuffer();
    const sources = '-r 1 -loop 1 -i in -f lavfi -i anullsrc=r=8000:cl=mono';
    const long = ffmpeg(still, `${sources} -t 620 -pix_fmt yuv420p`);
    hideFfmpeg();
    const { copy, duration_s } = await run(long);
    vi.unstubAllEnvs();
    expect(copy.includes('moof')).toBe(true);
    const { seconds, ...facts } = await factsOf(copy);
    expect(facts).toMatchObject({ ...PLAYABLE, sound: 'aac' });
    expect([duration_s, seconds]).toEqual([620, 620]);
    expect(await quartersOf(firstFrame(copy))).toEqual(CARD);
  });

  test('sound that cannot be converted without it is dropped with a warning', async () => {
    const dolby = await film('-c:a ac3');
    hideFfmpeg();
    const { copy, warning } = await run(dolby);
    expect((await factsOf(copy)).sound).toBeUndefined();
    expect(warning).toMatch(/silently.*AAC/);
  });
});

describe('without ffmpeg', () => {
  test.each([
    ['index-at-end.mp4', 6],
    ['fragmented.mp4', 5],
    ['filmed-upright.mp4', 4],
  ])('%s plays, with a stand-in poster', async (name, seconds) => {
    hideFfmpeg();
    const result = await run(fixture(name));
    expect(result).toMatchObject({ width: 640, height: 480, thumbnail: { standIn: true } });
    expect(await factsOf(result.copy)).toMatchObject({ ...PLAYABLE, seconds });
    vi.unstubAllEnvs();
    if (hasFfmpeg) expect(await quartersOf(firstFrame(result.copy))).toEqual(CARD);
  });

  test('M5: HEVC fails, naming the codec and the fix', async () => {
    hideFfmpeg();
    await expect(run(fixture('hevc.mp4'))).rejects.toThrow(/HEVC.*H\.264.*ffmpeg/);
  });

  test.each(['index-at-end.mp4', 'fragmented.mp4', 'one-second.mp4'])(
    'M5: %s is refused when it is cut or ends in zeros',
    async (name) => {
      hideFfmpeg();
      const whole = fixture(name);
      const middle = whole.indexOf('mdat') + 1200;
      for (const broken of [whole.subarray(0, middle), Buffer.from(whole).fill(0, middle)]) {
        await expect(run(broken)).rejects.toThrow(/incomplete or damaged/);
      }
    },
  );
});
