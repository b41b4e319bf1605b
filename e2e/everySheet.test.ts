// Opens the sheets and dialogs that lie over the views, and checks each as `everyView` does.
import { layoutRoutes } from '@signage/core/layouts/api';
import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { screenRoutes } from '@signage/core/screens/api';
import type { Page } from 'playwright-core';
import { afterAll, describe, expect, test } from 'vitest';
import { pick, sample } from './media/library';
import { openSection, see, tap } from './support/app';
import { addChain } from './support/chain';
import { startServer } from './support/server';
import { LOOKS, startTour } from './support/tour';

const server = await startServer();
const { owner, session, stop } = await addChain(server, 10);
afterAll(() => stop().then(() => server.close()));

const firstOf = async (route, query = {}) => (await owner.call(route, { query })).items[0].id;
const screen = await firstOf(screenRoutes.list, { q: 'food' });
const playlist = await firstOf(playlistRoutes.list, { q: 'offers' });
const asset = await firstOf(assetRoutes.list, { q: 'loyalty' });
const layout = await firstOf(layoutRoutes.list);
const rule = await firstOf(ruleRoutes.list);

/** A button's name, or anything else that there is to do. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

const choose = (name: string) => (page: Page) => page.getByRole('radio', { name }).last().tap();

async function uploadBadFiles(page: Page) {
  await pick(page, ['empty.jpg', 'needs-password.pdf', 'iphone.heic'].map(sample));
  await see(page, /uploads? needs? attention/);
}

/** By area: each sheet's name, the view that it opens from, and the steps that open it. */
const SHEETS: Record<string, [name: string, path: string, ...steps: Step[]][]> = {
  screens: [
    ['assign', `screens/${screen}`, 'Assign content'],
    ['locations', `screens/${screen}`, (page) => openSection(page, 'Manage'), /^Move to a loc/],
    ['tags', `screens/${screen}`, (page) => openSection(page, 'Manage'), /^Tags/],
    ['many-screens', 'screens', 'Select screens', /^Select all \d/, 'More'],
    ['show-now', 'show-now', /^Content: /],
  ],
  media: [
    ['sort', 'media', /^Sort/],
    ['new-folder', 'media', 'New folder'],
    ['uploads', 'media', uploadBadFiles, /uploads? needs? attention/],
    ['move', `media/${asset}`, 'More actions', 'Move'],
    ['add-to-playlist', `media/${asset}`, 'Add to playlist'],
    [
      'delete-in-use',
      `media/${asset}`,
      'More actions',
      'Delete',
      (page) => see(page, 'still in use'),
    ],
  ],
  playlists: [
    ['add-items', `playlists/edit/${playlist}`, 'Add'],
    ['item', `playlists/edit/${playlist}`, /^2\. /],
    ['playlist-menu', `playlists/edit/${playlist}`, 'More actions'],
    ['playlist-preview', `playlists/edit/${playlist}`, 'Preview'],
    ['put-on-screens', `playlists/edit/${playlist}`, 'Put on screens'],
    ['version', `playlists/versions/${playlist}`, /^Version 1/],
  ],
  schedules: [
    ['date', `schedules/rule/${rule}`, /^Start date: /],
    ['time', `schedules/rule/${rule}`, /^Start time: /],
    ['rule-preview', `schedules/rule/${rule}`, 'Preview'],
    ['screens', `schedules/rule/${rule}`, choose('Screen')],
  ],
  more: [
    ['zone-media', `layouts/design/${layout}`, 'Add media'],
    ['time-zone', 'locations/edit', /^Time zone:/],
    ['invite', 'team', 'Invite'],
    ['password', 'settings', /^Account/, 'Change password'],
    ['delete-account', 'settings', /^Account/, 'Delete account'],
  ],
};

describe.each(LOOKS)('sheets are whole and accessible: $look', (look) => {
  test.each(Object.entries(SHEETS))('%s', async (_area, sheets) => {
    const { page, check, found } = await startTour(server.url, session, look);
    for (const [name, path, ...steps] of sheets) {
      await page.goto(`${server.url}/app/${path}`);
      for (const step of steps) await (typeof step === 'function' ? step(page) : tap(page, step));
      await page.getByRole('dialog').last().waitFor();
      await check(`sheet-${name}`);
    }
    expect(found).toEqual([]);
  });
});
