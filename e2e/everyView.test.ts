// Visits every view that a feature registers, so that a new one is checked without being listed.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { appRoutes } from '@signage/core/apps/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { locationRoutes } from '@signage/core/locations/api';
import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { screenRoutes } from '@signage/core/screens/api';
import { afterAll, expect, test } from 'vitest';
import { addChain } from './support/chain';
import { startServer } from './support/server';
import { fontSizeOf, LOOKS, startTour } from './support/tour';

const server = await startServer();
const { owner, session, stop } = await addChain(server, 20);
afterAll(() => stop().then(() => server.close()));

const SOURCE = join(import.meta.dirname, '../app/src');
const PATHS = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
  .filter((file) => /(routes|features)\.ts$/.test(file))
  .flatMap((file) => [...readFileSync(join(SOURCE, file), 'utf8').matchAll(/path: '(.*?)'/g)])
  .map((match) => match[1]!);

const firstOf = async (route, query = {}) => (await owner.call(route, { query })).items[0].id;
const screen = await firstOf(screenRoutes.list, { q: 'food' });
const playlist = await firstOf(playlistRoutes.list, { q: 'offers' });
/** What a path's parameter stands for, by the part before it. */
const SAMPLES = {
  apps: await firstOf(appRoutes.list),
  'apps/new': 'weather',
  'layouts/design': await firstOf(layoutRoutes.list),
  'locations/edit': await firstOf(locationRoutes.list, { q: 'sydney' }),
  media: await firstOf(assetRoutes.list, { q: 'menu' }),
  'playlists/edit': playlist,
  'playlists/versions': playlist,
  'schedules/rule': await firstOf(ruleRoutes.list),
  'schedules/screen': screen,
  screens: screen,
};

function addressOf(path: string) {
  return path.replace(/^(.*)\/:\w+\??/, (_, before) => {
    expect(SAMPLES, `a sample for ${path}`).toHaveProperty([before]);
    return `${before}/${SAMPLES[before]}`;
  });
}

test.each(LOOKS)(
  'every view is whole and accessible: $look',
  async (look) => {
    const { page, visit, check, found } = await startTour(server.url, session, look);
    await page.goto(`${server.url}/app/tags`);
    expect(await fontSizeOf(page.getByText('Customer area'))).toBe(look.fontSize);

    expect(PATHS.length).toBeGreaterThan(25);
    for (const path of PATHS) {
      await visit(addressOf(path));
      await check(path);
      for (const tab of (await page.getByRole('main').last().getByRole('tab').all()).slice(1)) {
        await tab.tap();
        await check(`${path}-${await tab.innerText()}`);
      }
    }
    expect(found).toEqual([]);
  },
  400_000,
);
