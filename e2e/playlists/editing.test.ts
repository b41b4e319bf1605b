import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { FIXTURES } from '../../server/testing/mediaSamples';
import { button, openApp, see, tap } from '../support/app';
import { startServer } from '../support/server';
import { addPlaylist, fetchPlaylist } from './editor';

const server = await startServer();
afterAll(() => server.close());

test('a video uploaded straight in is saved with its own length, once that is known', async () => {
  const owner = await server.signUp();
  const playlist = await addPlaylist(owner, 'Clips', []);
  const app = await openApp(server.url, owner.session, `playlists/edit/${playlist.id}`);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await app.route('**/*', async (route) => {
    if (route.request().method() === 'PATCH') await released;
    await route.continue();
  });
  const [chooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    tap(app, 'Upload into this playlist'),
  ]);
  await chooser.setFiles(join(FIXTURES, 'everyday', 'one-second.mp4'));
  await button(app, /^1\. one-second\.mp4, Not ready/).waitFor();
  await tap(app, 'Save');
  await see(app, 'Saves as soon as the length of one-second.mp4 is known');
  release();
  await see(app, '1 item · 3 s · Version 2');
  expect((await fetchPlaylist(owner, playlist)).items).toMatchObject([{ duration_s: 3 }]);
});
