import { expect, test } from 'vitest';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, read } = await fetching(app, source, View);

const url = feeds.put(
  '/scores',
  'No;Team;Sales\n1;East;950,5\n2;West;1.200\n3;North;950,50\n4;South;80\n5;New;\n;Total;3.181',
);

test('ties share a place, and the next place is skipped', async () => {
  expect(await read({ url })).toBe(
    'Leaderboard 1 West 1.200 2= East 950,5 2= North 950,50 4 South 80',
  );
});

test('dates are not taken for names', async () => {
  const dated = feeds.put('/dated', 'Joined,Name,Points\n2026-03-14,Ana,３');
  expect(await read({ url: dated })).toBe('Leaderboard 1 Ana ３');
});

test('the lowest can win, and a tie at the last place is kept whole', async () => {
  expect(await read({ url, best: 'lowest', places: 2 })).toBe(
    'Leaderboard 1 South 80 2= East 950,5 2= North 950,50',
  );
});
