// Every sample file gets the result that its folder's expected.json gives.
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { assetRoutes } from '@signage/core/media/api';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { download, factsOf, sendBytes, settled } from '../../../testing/media';
import { CARD, FIXTURES, firstFrame, hasFfmpeg, quartersOf } from '../../../testing/mediaSamples';
import { useMediaServer } from './mediaServer';

type Expected = { state: string; reason?: string; card?: boolean };

const server = await useMediaServer();
const owner = await server.signUp();

function samplesIn(root: string | undefined, prefix: string) {
  if (!root) return [];
  const all: Record<string, Expected> = JSON.parse(
    readFileSync(join(root, 'expected.json'), 'utf8'),
  );
  return Object.entries(all)
    .filter(([path]) => path.startsWith(prefix) && (hasFfmpeg || !path.includes('hevc')))
    .map(([path, expected]) => [path, join(root, path), expected] as const);
}

test.each([
  ...samplesIn(FIXTURES, 'everyday/'),
  ...samplesIn(process.env.PUBLIC_SAMPLES_DIR, 'public/'),
])('%s', async (_path, source, { reason, card, ...facts }) => {
  const file = { name: basename(source), data: readFileSync(source) };
  const created = await owner.send(assetRoutes.create, { body: factsOf(file) });
  if (reason && created.status !== 201) {
    expect([400, 415]).toContain(created.status);
    return expect(created.body.message).toMatch(new RegExp(reason, 'i'));
  }

  await sendBytes(owner, created.body.upload_url, file.data);
  const asset = await settled(owner, created.body.asset.id);
  if (reason) {
    expect(asset).toMatchObject({ state: 'failed', url: null, thumbnail_url: null });
    return expect(asset.failure_reason).toMatch(new RegExp(reason, 'i'));
  }

  expect(asset).toMatchObject({ ...facts, name: file.name, warning: null });
  expect(asset.page_urls).toHaveLength(asset.page_count ?? 0);
  expect((await download(server, asset.original_url)).equals(file.data)).toBe(true);
  if (asset.kind === 'video' && !hasFfmpeg) return;

  const copy = await download(server, asset.url);
  const picture = asset.kind === 'video' ? firstFrame(copy) : copy;
  expect(await sharp(picture).metadata()).toMatchObject({
    width: asset.width,
    height: asset.height,
  });
  if (!card) return;
  expect(await quartersOf(picture)).toEqual(CARD);
  expect(await quartersOf(await download(server, asset.thumbnail_url))).toEqual(CARD);
});
