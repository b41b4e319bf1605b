// Starts a server on data that `populate` made, and checks that everything is there and works.
import { accountRoutes } from '@signage/core/accounts/api';
import { deviceRoutes } from '@signage/core/device/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { expect } from 'vitest';
import { measure } from '../../src/media/storedFiles';
import { scheduleRules } from '../../src/schedules/tables';
import { createTestClock } from '../clock';
import { manifestOf, programmeOn } from '../content';
import { download, offsetOf, sendBytes, settled } from '../media';
import { sendHeartbeat } from '../players';
import { ruleOf } from '../schedules';
import { startTestServer, type TestServer } from '../server';
import type { Storage } from '../storage';
import { expectCountsToMatchLists } from '../tallies';
import { SAME_ADDRESS, type Evidence } from './populate';

async function checkPlayer(server: TestServer, { player: known }: Evidence): Promise<void> {
  const player = server.as(known.token);
  expect((await manifestOf(player)).screen_id).toBe(known.screenId);
  const programme = JSON.stringify(await programmeOn(player, known.playlistId));
  const hashes = [...programme.matchAll(/"hash":"([0-9a-f]{64})"/g)].map(([, hash]) => hash);
  expect(hashes).toHaveLength(5);
  for (const hash of hashes) {
    expect((await measure(await download(player, `/device/files/${hash}`))).hash).toBe(hash);
  }
  const saved = await player.call(deviceRoutes.appData, { params: { id: known.appId } });
  expect(saved.data).toMatchObject({ title: 'News' });
  const stillLow = { storage_free_mb: 10 };
  const { commands } = await sendHeartbeat(player, known.screenId, stillLow);
  expect(commands).toMatchObject([{ kind: 'refresh' }]);
}

async function check(server: TestServer, evidence: Evidence): Promise<void> {
  const { email, password, accessToken, refreshToken } = evidence.owner;
  const owner = server.as(accessToken);
  for (const [path, answer] of Object.entries(evidence.answers)) {
    expect(JSON.parse(String(await download(owner, path))), path).toMatchObject(answer);
  }
  for (const [url, hash] of Object.entries(evidence.files)) {
    expect((await measure(await download(server, url))).hash).toBe(hash);
  }
  await server.call(accountRoutes.refresh, { body: { refresh_token: refreshToken } });
  await server.call(accountRoutes.logIn, { body: { email, password } });
  await checkPlayer(server, evidence);

  // The later of two equal rules wins, so their numbering must carry on too.
  const content = { content_type: 'playlist', content_id: evidence.player.playlistId } as const;
  const rule = await owner.call(ruleRoutes.create, { body: ruleOf(content) });
  const order = await server.db.select().from(scheduleRules).orderBy(scheduleRules.sequence);
  expect(order[1]!.id).toBe(rule.id);
  expect(order[1]!.sequence).toBeGreaterThan(order[0]!.sequence);

  const { halfSent, unprocessed } = evidence;
  expect(await offsetOf(owner, halfSent.url)).toBe(80);
  await sendBytes(owner, halfSent.url, Buffer.from(halfSent.base64, 'base64'), 80);
  expect((await settled(owner, halfSent.id)).state).toBe('ready');
  await server.runTimer('sweep-uploads');
  expect((await settled(owner, unprocessed.id)).state).toBe('ready');
  // Last, so that it covers both the restored rows and those added since.
  await expectCountsToMatchLists(owner);
}

export async function expectCarriesOn(
  storage: Storage,
  evidence: Evidence,
  checkMore?: (server: TestServer) => Promise<void>,
): Promise<void> {
  const clock = createTestClock();
  clock.freeze();
  clock.set(evidence.at);
  const server = await startTestServer({ storage, clock, env: SAME_ADDRESS });
  await check(server, evidence)
    .then(() => checkMore?.(server))
    .finally(server.close);
}
