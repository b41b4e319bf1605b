import { expect, test } from 'vitest';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const rooms = (count) =>
  ['Room,Floor,Seats', ...Array.from({ length: count }, (_, n) => `R${n + 1},First,${n}`)].join(
    '\n',
  );

test('pages through the rows under a header that stays', async () => {
  const settings = { url: feeds.put('/rooms', rooms(12)), columns: [' seats', 'ROOM'] };
  expect(await read(settings)).toBe('Seats Room 0 R1 1 R2 2 R3 3 R4 4 R5 5 R6');
  expect(await read(settings, { after: 10 })).toMatch(/^Seats Room 6 R7 .* R12$/);
});

test('names the columns when one is not found, and warns of rows left out', async () => {
  const url = feeds.put('/many', rooms(501));
  await expect(load({ url, columns: ['Price'] })).rejects.toThrow(
    'The columns are: Room, Floor, Seats',
  );
  expect((await load({ url })).warning).toBe('Only the first 500 rows are shown');
});

test('a table too wide for its zone labels each value instead', async () => {
  const url = feeds.put(
    '/wide',
    'Class,Studio,Note\nYoga,Garden room,Bring your own mat and a towel',
  );
  expect(await read({ url }, { width: 1080, height: 1920 })).toBe(
    'Yoga Studio Garden room Note Bring your own mat and a towel',
  );
});
