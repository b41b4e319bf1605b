import { afterAll, expect, test } from 'vitest';
import { fill, openApp, see, tap } from '../support/app';
import { startServer } from '../support/server';
import { addImages, addPlaylist, fetchPlaylist, lettersOn } from './editor';

const server = await startServer();
afterAll(() => server.close());

async function setUp() {
  const owner = await server.signUp();
  const images = await addImages(owner, ['A', 'B', 'C']);
  const playlist = await addPlaylist(owner, 'Window', images);
  return { owner, playlist, path: `playlists/edit/${playlist.id}` };
}

test('a draft survives leaving the editor, a rename and the app being killed', async () => {
  const { owner, playlist, path } = await setUp();
  const first = await openApp(server.url, owner.session, path);
  await tap(first, /^3\. C\.png/);
  await tap(first, 'Move to top');
  await tap(first, 'Back');
  await tap(first, 'Actions for Window');
  await tap(first, 'Rename');
  await fill(first, 'Name', 'Front window');
  await tap(first, 'Save');
  await tap(first, /Front window.*Draft/);
  await fill(first, 'Duration of B.png', '1:15');

  const app = await first.context().newPage();
  await first.close();
  await app.goto(`${server.url}/app/${path}`);
  await see(app, '3 items · 1 min 35 s · Unsaved changes');
  expect(await lettersOn(app)).toBe('CAB');
  await tap(app, 'Save');
  await see(app, 'Saved as version 3');
  expect((await fetchPlaylist(owner, playlist)).name).toBe('Front window');
});
