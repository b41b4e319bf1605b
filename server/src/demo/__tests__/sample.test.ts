import { accountRoutes } from '@signage/core/accounts/api';
import { dashboardRoutes } from '@signage/core/dashboard/api';
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, it } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { Client } from '../client';
import { startSample } from '../sample';
import { planSites } from '../sites';

const server = await useServer();
const client = new Client(server.url);
const login = { email: 'demo@example.com', password: 'a long enough password' };
const players = await startSample(server.services, client, login, 40);
afterAll(() => {
  for (const player of players) player.stop();
  return client.close();
});
const owner = server.as((await server.call(accountRoutes.logIn, { body: login })).access_token);

it.each([1, 7, 40, 301, 1000])('plans exactly %i screens', (count) => {
  expect(planSites(count).flatMap((site) => site.screens)).toHaveLength(count);
});

it('spreads 1,000 screens over 60 sites', () => {
  expect(planSites(1000)).toHaveLength(60);
});

it('shows every kind of problem from the start', async () => {
  const { counts, problems } = await owner.call(dashboardRoutes.get);
  expect(counts).toEqual({ online: 30, offline: 6, attention: 3, unpaired: 1 });
  expect(problems.items[0]).toMatchObject({
    kind: 'location',
    name: 'Sydney Bondi',
    screen_count: 5,
  });
});

it('has players that play its content, have a past, and recover when restarted', async () => {
  const query = { q: 'zurich till', status: 'attention' } as const;
  const params = { id: (await owner.call(screenRoutes.list, { query })).items[0]!.id };
  const get = () => owner.call(screenRoutes.get, { params });
  await expect.poll(get).toMatchObject({ connected: true, up_to_date: true });
  expect((await get()).playing?.thumbnail_url).toMatch(/^\/files\//);
  expect((await owner.call(screenRoutes.uptime, { params })).month.uptime).toBeLessThan(1);

  await owner.call(screenRoutes.sendCommand, { params, body: { kind: 'restart' } });
  await expect.poll(get).toMatchObject({ status: 'online' });
});
