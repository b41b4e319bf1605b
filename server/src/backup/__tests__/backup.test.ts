import { createWriteStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { accountRoutes } from '@signage/core/accounts/api';
import { assetRoutes } from '@signage/core/media/api';
import { afterAll, describe, expect, test, vi } from 'vitest';
import {
  download,
  factsOf,
  sendBytes,
  sendPiece,
  settled,
  solidImage,
  uploadAsset,
} from '../../../testing/media';
import { startTestServer } from '../../../testing/server';
import { expectCarriesOn } from '../../../testing/stored/carriesOn';
import { startPopulated } from '../../../testing/stored/populate';
import { rawQuery } from '../../platform/database/db';
import { defineJob } from '../../platform/jobs/jobs';
import { backUp } from '../backUp';
import { restore } from '../restore';
import { dumpCounters } from '../rows';
import { sendBackup } from '../sendBackup';
import { CLUSTER, emptyPlace, KINDS } from './places';

vi.setConfig({ testTimeout: 180_000 });
vi.mock('../rows', { spy: true });

describe.each(KINDS)('from %s', async (kind) => {
  const { storage, settings } = await emptyPlace(kind, afterAll);
  const { server, evidence } = await startPopulated({ storage });
  afterAll(server.close);
  const file = join(settings.dataDir, 'backup.tar');
  const storedKeys = async () =>
    (await Readable.from(server.services.files.list('')).toArray()).map(({ key }) => key);

  test('a server answers while its rows are read, and the backup is its owner’s alone', async () => {
    const letter = { to: 'late@example.com', subject: 'Still to be sent', paragraphs: [] };
    await server.services.jobs.enqueue(server.db, defineJob('send-mail'), letter, 3600);
    let answer;
    vi.mocked(dumpCounters).mockImplementationOnce(async (tx) => {
      answer = await server.as(evidence.owner.accessToken).send(accountRoutes.me);
      return dumpCounters(tx);
    });
    expect(await backUp(settings, file)).toContain('Saved');
    expect(answer.status).toBe(200);
    expect((await stat(file)).mode & 0o077).toBe(0);
  });

  test.each(KINDS)('into %s, sessions, players, uploads and mail carry on', async (target) => {
    const place = await emptyPlace(target);
    await restore(place.settings, file);
    await expectCarriesOn(place.storage, evidence, async (restored) => {
      expect(await restored.mailTo('late@example.com')).toMatchObject([
        { subject: 'Still to be sent' },
      ]);
    });
  });

  test('what changes during a backup does not spoil it', async () => {
    const owner = await server.signUp();
    const picture = await solidImage('navy');
    const doomed = await uploadAsset(owner, picture);
    const late = await owner.call(assetRoutes.create, { body: factsOf(picture) });
    await sendPiece(owner, late.upload_url, 0, picture.data.subarray(0, 50));
    const before = await storedKeys();

    // The changes come once the files have been listed, and before any has been read.
    const { files } = server.services;
    let changed = false;
    async function* list(prefix) {
      const listed = await Readable.from(files.list(prefix)).toArray();
      if (!changed) {
        changed = true;
        await owner.call(assetRoutes.remove, { params: { id: doomed.id } });
        await sendBytes(owner, late.upload_url, picture.data, 50);
        await server.jobsDone();
        await uploadAsset(owner, await solidImage('pink'));
      }
      yield* listed;
    }
    const output = createWriteStream(`${file}.2`);
    await sendBackup(server.running.database, { ...files, list }, output);
    await finished(output.end());

    const place = await emptyPlace(kind);
    await restore(place.settings, `${file}.2`);
    const copy = await startTestServer({ storage: place.storage, clock: server.clock });
    try {
      const again = copy.as(owner.token);
      expect((await again.call(assetRoutes.list)).items).toHaveLength(2);
      expect(await download(copy, doomed.original_url)).toEqual(picture.data);
      await sendBytes(again, late.upload_url, picture.data, 50);
      expect((await settled(again, late.asset.id)).state).toBe('ready');
    } finally {
      await copy.close();
    }

    const { rows } = await rawQuery(server.db, 'select id from uploads where asset_id is null');
    const isDoomed = (key) => key.includes(rows[0].id);
    expect(before.some(isDoomed)).toBe(true);
    await expect
      .poll(() =>
        server
          .runTimer('sweep-uploads')
          .then(storedKeys)
          .then((keys) => keys.some(isDoomed)),
      )
      .toBe(false);
  });

  test('a backup that fails leaves the last good one', async () => {
    const good = await readFile(file);
    if (kind === CLUSTER) {
      const forgetful = { ...settings, s3Bucket: undefined };
      await expect(backUp(forgetful, file)).rejects.toThrow('files are not in');
    } else {
      const read = vi.spyOn(server.services.files, 'read').mockResolvedValue(null);
      const logged = vi.spyOn(server.services.log, 'error').mockReturnValue();
      await expect(backUp(settings, file)).rejects.toThrow('Its log says why');
      expect(logged.mock.calls[0][0].err.message).toContain('was removed');
      read.mockRestore();
    }
    expect((await readFile(file)).equals(good)).toBe(true);
    expect((await readdir(settings.dataDir)).join()).not.toContain('.part');
    await expect(backUp(settings, join(file, '..', 'none', 'x'))).rejects.toThrow('Cannot write');
    await expect(backUp(settings, settings.dataDir)).rejects.toThrow('is not a file');
  });

  test('a restore is refused beside a running server, and where there is data', async () => {
    const place = await emptyPlace(kind);
    const idle = await startTestServer({ storage: place.storage, features: [] });
    await expect(restore(place.settings, file))
      .rejects.toThrow(/is using/)
      .finally(idle.close);
    // Having been started does not make an installation any less empty.
    await restore(place.settings, file);
    await expect(restore(place.settings, file)).rejects.toThrow('already holds data');
    await expectCarriesOn(place.storage, evidence);
  });

  test('a stopped server can be backed up', async () => {
    await server.stop();
    await backUp(settings, `${file}.3`);
    const place = await emptyPlace(kind);
    await restore(place.settings, `${file}.3`);
    await expectCarriesOn(place.storage, evidence);
  });
});
