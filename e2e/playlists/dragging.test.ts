import { afterAll, expect, test } from 'vitest';
import { openApp, see, tap } from '../support/app';
import { startServer } from '../support/server';
import {
  addImages,
  addPlaylist,
  drag,
  fetchPlaylist,
  finger,
  frame,
  gripAt,
  lettersOn,
  mouse,
  rowsOf,
} from './editor';

const server = await startServer();
afterAll(() => server.close());
const owner = await server.signUp();
const images = await addImages(owner, ['A', 'B', 'C']);

const open = ({ id }, options?) =>
  openApp(server.url, owner.session, `playlists/edit/${id}`, options);

/** Each row's duration is its first position plus 2, which tells the rows apart. */
const addLong = () =>
  addPlaylist(
    owner,
    'All day',
    Array.from({ length: 200 }, (_, index) => images[index % 3]),
    (index) => index + 3,
  );

function moved(order, from, to) {
  const rest = order.toSpliced(from - 1, 1);
  return rest.toSpliced(to - 1, 0, order[from - 1]);
}

const POSITIONS = Array.from({ length: 200 }, (_, index) => index + 1);

const scroller = (app) =>
  rowsOf(app)
    .first()
    .evaluateHandle((node) => {
      while (node.scrollHeight < node.clientHeight + 1000) node = node.parentElement;
      return getComputedStyle(node).overflowY === 'visible' ? node.parentElement : node;
    });

async function scrollTo(app, position) {
  const list = await scroller(app);
  await expect
    .poll(async () => {
      await list.evaluate((node, top) => (node.scrollTop = top), (position - 1) * 60);
      return list.evaluate((node) => node.scrollTop);
    })
    .toBe((position - 1) * 60);
  await gripAt(app, position + 8).waitFor();
  await frame(app);
  return list;
}

test('Acceptance 6: C is dragged to the top by touch, and is still there after reopening', async () => {
  const playlist = await addPlaylist(owner, 'Window', images);
  const app = await open(playlist);
  await expect.poll(() => lettersOn(app)).toBe('ABC');
  await drag(app, await finger(app), 3, 1);
  await expect.poll(() => lettersOn(app)).toBe('CAB');
  await tap(app, 'Save');
  await see(app, 'Saved as version 2');

  await app.reload();
  await see(app, '3 items · 30 s · Version 2');
  expect(await lettersOn(app)).toBe('CAB');
  const { items, version } = await fetchPlaylist(owner, playlist);
  expect(version).toBe(playlist.version + 1);
  expect(items.map(({ item_id, position }) => [item_id, position])).toEqual(
    [2, 0, 1].map((image, index) => [images[image].id, index + 1]),
  );
});

test('Acceptance 6: by mouse, after scrolling', async () => {
  const playlist = await addLong();
  const app = await open(playlist, { hasTouch: false, isMobile: false });
  await gripAt(app, 9).waitFor();
  await scrollTo(app, 180);
  await drag(app, mouse(app), 186, 183);
  await drag(app, mouse(app), 182, 185);
  await app.getByRole('button', { name: 'Save' }).click();
  await see(app, 'Saved as version 2');
  const { items } = await fetchPlaylist(owner, playlist);
  expect(items.map((item) => item.duration_s - 2)).toEqual(
    moved(moved(POSITIONS, 186, 183), 182, 185),
  );
});
