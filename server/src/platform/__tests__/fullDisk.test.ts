// The embedded database on a real file system that fills up. Each test carries on from the last.
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountRoutes } from '@signage/core/accounts/api';
import { assetRoutes } from '@signage/core/media/api';
import { tagRoutes } from '@signage/core/tags/api';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { addPlaylist, assign, programmeOn } from '../../../testing/content';
import { fleetOf } from '../../../testing/fleet';
import { download, solidImage, uploadAsset } from '../../../testing/media';
import { startTestServer } from '../../../testing/server';
import { mountSmallDisk } from '../../../testing/smallDisk';
import { embeddedTemplate } from '../../../testing/storage';
import { rawQuery } from '../database/db';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'signage-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));
const disk = mountSmallDisk(DATA_DIR, afterAll);

describe.runIf(disk)('on a full disk', () => {
  let server, fleet, player, picture, spare, playlist;
  let written = 0;
  const query = async (text) => (await rawQuery(server.db, text)).rows;
  const addTag = () => fleet.owner.send(tagRoutes.create, { body: { name: 'Window' } });
  const refusal = { status: 507, body: { code: 'storage_full' } };

  beforeAll(async () => {
    cpSync(await embeddedTemplate(), join(DATA_DIR, 'database'), { recursive: true });
    const storage = { env: { DATA_DIR }, remove: async () => {} };
    server = await startTestServer({ storage, env: { LOG_LEVEL: 'silent' } });
    fleet = await fleetOf(server);
    player = await fleet.online();
    picture = await uploadAsset(fleet.owner, await solidImage('teal'));
    spare = await uploadAsset(fleet.owner, await solidImage('pink'));
    playlist = await addPlaylist(fleet.owner, [picture]);
    await assign(fleet.owner, player.screenId, playlist);
    await query('create table filler (body text)');
    await query('alter table filler alter body set storage external');
    await server.runTimer('refill-reserve');
    return server.close;
  });

  async function expectReadsToWork() {
    const lists = server.running.routes.filter(
      ({ method, params, query, access }) =>
        method === 'GET' &&
        access !== 'device' &&
        !params &&
        (query?.safeParse({}).success ?? true),
    );
    expect(lists.length).toBeGreaterThan(15);
    for (const route of lists) expect((await fleet.owner.send(route)).status, route.path).toBe(200);
    expect((await programmeOn(player, playlist.id)).slots).toHaveLength(1);
    await download(server, picture.url);
  }

  test('edits are refused, while reading, heartbeats, signing in and deleting go on', async () => {
    const logged = vi.spyOn(server.services.log, 'error');
    disk.fill();
    await server.runTimer('refill-reserve');
    expect(logged).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('The disk is full'));
    expect(await addTag()).toMatchObject(refusal);

    // The log has to start a new file, which is where PostgreSQL would give up.
    await query('select pg_switch_wal()');
    await player.beat();
    const { email, password } = fleet.owner;
    await server.call(accountRoutes.logIn, { body: { email, password } });
    await fleet.owner.call(assetRoutes.removeMany, { body: { asset_ids: [spare.id] } });
    await expectReadsToWork();
  });

  test('once the reserve is spent nothing is written, and reads still work', async () => {
    const grow = () => query(`insert into filler values (repeat('x', 500000))`);
    let error;
    while (!error)
      await grow().then(
        () => written++,
        (thrown) => (error = thrown),
      );
    expect(error).toMatchObject({ code: '53100', message: expect.stringContaining('read-only') });
    await expect(player.beat()).rejects.toThrow('507');
    await server.runTimer('tidy-database');
    await expectReadsToWork();
  });

  test('the server can be started again', async () => {
    await server.restart();
    await server.runTimer('refill-reserve');
    expect(await addTag()).toMatchObject(refusal);
    await expectReadsToWork();
  });

  test('with room it carries on, with nothing lost', async () => {
    disk.free();
    await server.runTimer('refill-reserve');
    await player.beat();
    expect((await addTag()).status).toBe(201);
    expect(await query('select count(*)::int from filler')).toEqual([{ count: written }]);
  });
});
