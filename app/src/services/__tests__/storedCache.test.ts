import { serializeCache } from '../api/storedCache';

const query = (name, dataUpdatedAt, size, status = 'success') => ({
  queryKey: [name],
  state: { data: 'x'.repeat(size), dataUpdatedAt, status },
});
const stored = (...queries) =>
  JSON.parse(serializeCache({ timestamp: 0, buster: '', clientState: { queries } })).clientState
    .queries;

test('keeps the newest queries that Android can read back', () => {
  const kept = stored(query('old', 1, 900_000), query('new', 3, 900_000), query('small', 0, 10));
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['new', 'small']);
});

test('counts bytes, of which a Japanese letter has three', () => {
  const japanese = { queryKey: ['menu'], state: { data: '麺'.repeat(800_000), dataUpdatedAt: 1 } };
  expect(stored(japanese)).toEqual([]);
});

test('keeps only the first pages of a long list', () => {
  const data = { pages: [...'abcde'], pageParams: [null, 1, 2, 3, 4] };
  const [kept] = stored({ queryKey: ['screens', 'pages'], state: { data, dataUpdatedAt: 1 } });
  expect(kept.state.data).toEqual({ pages: [...'abcd'], pageParams: [null, 1, 2, 3] });
});

test('keeps a list whose last refresh failed', () => {
  expect(stored(query('screens', 1, 3, 'error'))[0].state).toMatchObject({
    status: 'success',
    data: 'xxx',
    error: null,
  });
});
