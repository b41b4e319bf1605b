import { screenRoutes } from '@signage/core/screens/api';
import { keyOf, queryClient } from '../../services/api/cache';
import { applyScreenNews } from '../LiveScreens';

const KEY = [...keyOf(screenRoutes.list, { query: {} }), 'pages'];
const screens = Array.from({ length: 50 }, (_, id) => ({ id: String(id), status: 'online' }));
const news = { screens: [{ id: '7', status: 'offline' }], removed_ids: [], partial: false };

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.setQueryData(KEY, {
    pages: [{ items: screens, next_cursor: null }],
    pageParams: [null],
  });
});
afterEach(() => queryClient.clear());

test('news of one screen replaces only its row, where it stands, with no request', () => {
  applyScreenNews(news);
  const { items } = queryClient.getQueryData(KEY).pages[0];
  expect(
    items.flatMap((screen, at) => (screen === screens[at] ? [] : [[at, screen.status]])),
  ).toEqual([[7, 'offline']]);
  expect(queryClient.getQueryState(KEY).isInvalidated).toBe(false);
});

test('a list that was due a refetch is still due one', async () => {
  await queryClient.invalidateQueries();
  applyScreenNews(news);
  expect(queryClient.getQueryState(KEY).isInvalidated).toBe(true);
});
