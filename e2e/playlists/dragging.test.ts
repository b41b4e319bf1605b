import { afterAll, expect, test } from 'vitest';
import { openApp, see, tap } from '../support/app';
import { audit } from '../support/audit';
import { screenshot } from '../support/browser';
import { startServer } from '../support/server';
import { addImages, addPlaylist, fetchPlaylist, lettersOn, rowsOf } from './editor';
import { drag, finger, frame, gripAt, lift, listOf, mouse, untilHeld } from './pointer';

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

async function savedOrder(app, playlist) {
  await tap(app, 'Save');
  await see(app, 'Saved as version 2');
  return (await fetchPlaylist(owner, playlist)).items.map((item) => item.duration_s - 2);
}

const POSITIONS = Array.from({ length: 200 }, (_, index) => index + 1);

async function scrollTo(app, position) {
  const list = listOf(app);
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
  const sent = app.waitForRequest((request) => request.method() === 'PUT');
  await tap(app, 'Save');
  expect((await sent).postDataJSON()).toEqual({ version: 1, positions: [3, 1, 2] });
  await see(app, 'Saved as version 2');
  expect(await lettersOn(app)).toBe('CAB');

  await app.reload();
  await see(app, '3 items · 30 s · Version 2');
  expect(await lettersOn(app)).toBe('CAB');
  const { items, version } = await fetchPlaylist(owner, playlist);
  expect(version).toBe(playlist.version + 1);
  expect(items.map(({ item_id, position }) => [item_id, position])).toEqual(
    [2, 0, 1].map((image, index) => [images[image].id, index + 1]),
  );
});

test('Acceptance 6: in 200 rows, after scrolling, and with a duration half typed', async () => {
  const playlist = await addLong();
  const app = await open(playlist);
  const touch = await finger(app);
  await gripAt(app, 9).waitFor();
  const [ninth, footer] = [
    await gripAt(app, 9).boundingBox(),
    await app.getByRole('button', { name: 'Add' }).boundingBox(),
  ];
  expect(ninth.y + ninth.height).toBeLessThan(footer.y);
  await audit(app, 'playlist-long');

  // A swipe beside the grips scrolls.
  const list = listOf(app);
  await touch.down(150, 600);
  for (const y of [560, 500, 440, 400, 400]) await touch.move(150, y).then(() => frame(app));
  await expect.poll(() => list.evaluate((node) => node.scrollTop)).toBeGreaterThan(100);
  await touch.up();

  await scrollTo(app, 120);
  const fieldAt = (position) =>
    rowsOf(app)
      .filter({ has: gripAt(app, position) })
      .getByRole('textbox');
  // These stay clear of the edges, where the list would scroll.
  for (const [from, to] of [
    [124, 124],
    [124, 127],
    [126, 123],
  ]) {
    const duration = await fieldAt(from).inputValue();
    await drag(app, touch, from, to);
    await expect.poll(() => fieldAt(to).inputValue()).toBe(duration);
  }

  // A keyboard leaves about this much of the view, and the row that it is for stays in sight.
  const field = fieldAt(127);
  await field.tap();
  await app.setViewportSize({ width: 390, height: 640 });
  const bottomOf = (part) => part.boundingBox().then(({ y, height }) => y + height);
  await expect.poll(async () => (await bottomOf(field)) - (await bottomOf(list))).toBeLessThan(0);
  await field.fill('10:00');
  await drag(app, touch, 127, 124);
  await expect.poll(() => fieldAt(124).inputValue()).toBe('10:00');

  const dragged = moved(moved(moved(POSITIONS, 124, 127), 126, 123), 127, 124);
  expect(await savedOrder(app, playlist)).toEqual(dragged.with(123, 598));
});

test('Acceptance 6: a row held at the edge scrolls the list, and lands where it is shown', async () => {
  const playlist = await addLong();
  const app = await open(playlist);
  await gripAt(app, 9).waitFor();
  const list = listOf(app);
  const top = () => list.evaluate((node) => node.scrollTop);
  const { y: listTop, height } = await list.boundingBox();
  const touch = await finger(app);

  const row = await lift(app, touch, 2);
  await row.moveTo(listTop + height - 10);
  await expect.poll(top).toBeGreaterThan(2500);
  await row.moveTo(listTop + height / 2);
  await expect.poll(async () => (await top()) - (await frame(app).then(top))).toBe(0);
  // Lines the row up with a gap, wherever the list has stopped.
  const offset = async () => (await gripAt(app, 2).boundingBox()).y - listTop + (await top());
  const shown = Math.round((await offset()) / 60) + 1;
  await row.moveTo(listTop + height / 2 + (shown - 1) * 60 - (await offset()));
  // The rows around it are drawn while the finger is still down, and so are those that come next.
  for (const near of [shown - 4, shown + 4, shown + 12])
    await expect.poll(() => gripAt(app, near).count()).toBe(1);
  await screenshot(app, 'playlist-dragging');
  await row.drop();

  // Let go while the list is still moving, it stays among the rows that are in view.
  const second = await lift(app, touch, shown + 1);
  await second.moveTo(listTop + 5);
  await expect.poll(top, { interval: 20 }).toBeLessThan((shown - 15) * 60);
  await second.drop();

  const order = await savedOrder(app, playlist);
  const landed = order.indexOf(shown + 1) + 1;
  expect(order).toEqual(moved(moved(POSITIONS, 2, shown), shown + 1, landed));
  expect(landed).toBeLessThan(shown - 10);
  expect(Math.abs((landed - 1) * 60 - (await top()))).toBeLessThan(height);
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

test('a row is lifted again the moment that it has been dropped, tapped or interrupted', async () => {
  const playlist = await addLong();
  const app = await open(playlist);
  await gripAt(app, 9).waitFor();
  const touch = await finger(app);
  let order = POSITIONS;
  for (const [from, to] of [
    [3, 6],
    [6, 4],
    [4, 4],
    [4, 7],
    [5, 3],
    [3, 6],
  ]) {
    await drag(app, touch, from, to);
    order = moved(order, from, to);
  }
  for (const end of [touch.up, touch.cancel]) {
    await lift(app, touch, 5);
    await end();
    await untilHeld(app, false);
  }
  await drag(app, touch, 5, 4);
  expect(await savedOrder(app, playlist)).toEqual(moved(order, 5, 4));
});

test('a row that is touched while the last one is still settling is lifted in its turn', async () => {
  const playlist = await addLong();
  const app = await open(playlist);
  await gripAt(app, 9).waitFor();
  const touch = await finger(app);
  const { x, y } = await gripAt(app, 7).boundingBox();
  await (await lift(app, touch, 2)).moveBy(2.4);
  await Promise.all([touch.up(), touch.down(x + 24, y + 30)]);
  await gripAt(app, 7).and(app.getByTestId('held-grip')).waitFor();
  for (const dy of [10, -30, -90]) await touch.move(x + 24, y + dy).then(() => frame(app));
  await touch.up();
  await untilHeld(app, false);
  expect(await savedOrder(app, playlist)).toEqual(moved(moved(POSITIONS, 2, 4), 7, 5));
});

test('the first of 200 rows is dragged to the end, with few of them mounted', async () => {
  const playlist = await addLong();
  const app = await open(playlist);
  await gripAt(app, 9).waitFor();
  const row = await lift(app, await finger(app), 1);
  await row.moveTo(840);
  const left = (node) => node.scrollHeight - node.clientHeight - node.scrollTop;
  await expect.poll(() => listOf(app).evaluate(left), { timeout: 120_000 }).toBeLessThan(1);
  await gripAt(app, 200).waitFor();
  expect(await rowsOf(app).count()).toBeLessThan(70);
  await row.drop();
  expect(await savedOrder(app, playlist)).toEqual(moved(POSITIONS, 1, 200));
});

test('arrow keys move the row whose grip has the focus', async () => {
  const app = await open(await addPlaylist(owner, 'Window', images));
  await gripAt(app, 1).focus();
  for (const [key, letters] of [
    ['ArrowDown', 'BAC'],
    ['ArrowDown', 'BCA'],
    ['ArrowUp', 'BAC'],
  ]) {
    await app.keyboard.press(key);
    await expect.poll(() => lettersOn(app)).toBe(letters);
  }
});
