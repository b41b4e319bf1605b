// Uploads images in pieces and resumes them, as the app does, and remembers what was acknowledged.
import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { assetRoutes } from '@signage/core/media/api';
import { expect } from 'vitest';
import type { Client } from '../../../server/testing/client';
import { download, factsOf, offsetOf, sendBytes, settled } from '../../../server/testing/media';
import type { Crew } from './crew';
import { diceFor } from './plan';
import { noise } from './shop';

const PIECES = 4;
const sha256 = (data: Buffer) => createHash('sha256').update(data).digest('hex');

export async function hireUploader(api: Client, crew: Crew) {
  const dice = diceFor('uploader');
  /** The ids of the assets that are ready. */
  const library: string[] = [];
  const hashes = new Map<string, string>();

  async function upload() {
    const data = await noise(dice.bytes, dice.between(150, 300));
    const body = factsOf({ name: `${library.length}.png`, data });
    const { asset, upload_url } = await crew.persist(() => api.call(assetRoutes.create, { body }));
    const params = { id: asset.id };

    let acknowledged = 0;
    await crew.persist(async () => {
      let offset = await offsetOf(api, upload_url);
      expect(offset, 'acknowledged bytes').toBeGreaterThanOrEqual(acknowledged);
      while (offset < data.length) {
        const sent = data.subarray(0, offset + Math.ceil(data.length / PIECES));
        if (offset > 0) crew.mark('sending');
        await sendBytes(api, upload_url, sent, offset);
        acknowledged = offset = sent.length;
      }
    });
    crew.mark('processing');

    await crew.persist(async () => {
      for (let now; (now = await settled(api, asset.id)).state !== 'ready'; await sleep(300)) {
        // A full disk, or crash after crash, fails it. Retry must need no byte again.
        expect(now.upload).toMatchObject({ retryable: true, received_bytes: data.length });
        await api.call(assetRoutes.retry, { params });
      }
    });
    hashes.set(asset.id, sha256(data));
    library.push(asset.id);
    crew.mark('uploaded');
    await sleep(dice.between(100, 500));
  }

  await upload();
  crew.repeat(upload);

  return {
    library,
    async expectNothingLost() {
      for (const [id, hash] of hashes) {
        const asset = await api.call(assetRoutes.get, { params: { id } });
        expect(sha256(await download(api, asset.original_url))).toBe(hash);
        for (const url of [asset.url, asset.thumbnail_url]) {
          expect(url).toContain(sha256(await download(api, url)));
        }
      }
    },
  };
}
