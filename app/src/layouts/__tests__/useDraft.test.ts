import type { Layout } from '@signage/core/layouts/api';
import { zone } from '@signage/core/layouts/zones';
import { act, renderHook } from '@testing-library/react-native';
import { useDraft } from '../draft/useDraft';

const saved: Layout = {
  id: 'lobby',
  name: 'Lobby',
  width: 1920,
  height: 1080,
  background: '#000000',
  zones: [zone.parse({ type: 'text', text: '', x: 0, y: 0, w: 400, h: 200 })],
  version: 1,
  updated_at: '2027-01-06T10:00:00Z',
};
const theirs = { ...saved, name: 'Theirs', version: 2 };
const open = () => renderHook(useDraft, { initialProps: saved });

test('a run of typing is one step to undo and to redo', () => {
  const { result } = open();
  act(() => result.current.select(0));
  for (const text of ['H', 'Hi']) act(() => result.current.changeZone({ text }, 'text'));
  act(() => result.current.undo());
  expect(result.current).toMatchObject({ dirty: false, canUndo: false });
  act(() => result.current.redo());
  expect(result.current.design.zones[0]?.text).toBe('Hi');
});

test('an untouched draft follows a newer version', () => {
  const { result, rerender } = open();
  rerender(theirs);
  expect(result.current).toMatchObject({ design: { name: 'Theirs' }, version: 2, dirty: false });
});

test('a changed draft outlives a newer version, even one that is loaded', () => {
  const { result, rerender } = open();
  act(() => result.current.change({ ...result.current.design, name: 'Mine' }));
  rerender(theirs);
  expect(result.current).toMatchObject({ design: { name: 'Mine' }, version: 1 });
  act(() => result.current.load(theirs));
  expect(result.current).toMatchObject({ design: { name: 'Theirs' }, dirty: false });
  act(() => result.current.undo());
  expect(result.current).toMatchObject({ design: { name: 'Mine' }, version: 2, dirty: true });
});
