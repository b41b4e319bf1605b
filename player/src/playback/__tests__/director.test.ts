import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { media, playlist, slot } from '../../__tests__/programmes';
import { Director } from '../director';

const TODAY = '2027-03-01';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const nameOf = (layer) => layer.step?.content.files[0].hash ?? 'idle';

/** A director whose layers load in `loadMs`, except those named as broken. */
function stage({ broken = [], loadMs = 0, paintMs = 0 } = {}) {
  const start = performance.now();
  const shown = [];
  const seen = new Set();
  let last = null;
  const director = new Director((scene) => {
    const { next } = scene;
    if (scene.shown !== last) {
      expect(scene.shown.state).toBe('ready');
      shown.push(`${nameOf(scene.shown)}@${Math.round((performance.now() - start) / 1000)}`);
      last = scene.shown;
      setTimeout(() => director.painted(scene.shown), paintMs);
    }
    if (!next || seen.has(next)) return;
    seen.add(next);
    setTimeout(() => director[broken.includes(nameOf(next)) ? 'fail' : 'ready'](next), loadMs);
  });
  const play = (programme, seconds, date = TODAY) => {
    director.play(programme, date);
    vi.advanceTimersByTime(seconds * 1000);
  };
  return { director, shown, play, seen };
}

test('items follow in order and round again, and a slow decode costs no time', () => {
  const { shown, play } = stage({ loadMs: 2000 });
  play(playlist('ABC'), 35);
  expect(shown).toEqual(['A@2', 'B@12', 'C@22', 'A@32']);
});

test('an item stays on show for as long as the next is not ready', () => {
  const { shown, play } = stage({ loadMs: 9000 });
  play(playlist('AB'), 25);
  expect(shown).toEqual(['A@9', 'B@24']);
});

test.each([
  ['cut', 0],
  ['fade', 600],
])('the old item covers the new one until that has been painted (%s)', (transition, fadeMs) => {
  const { director, play } = stage({ paintMs: 4000 });
  play(playlist('AB', { transition }), 13.9);
  const { shown, leaving, fading } = director.scene;
  expect([nameOf(shown), nameOf(leaving), fading]).toEqual(['B', 'A', false]);
  vi.advanceTimersByTime(200);
  expect(director.scene.fading).toBe(fadeMs > 0);
  vi.advanceTimersByTime(fadeMs);
  expect(director.scene.leaving).toBeNull();
});

test('an item that fails before it has been painted is never uncovered', () => {
  const { director, play } = stage({ paintMs: 4000, loadMs: 3000 });
  play(playlist('ABC'), 15);
  director.fail(director.scene.shown);
  vi.advanceTimersByTime(5000);
  expect([nameOf(director.scene.shown), nameOf(director.scene.leaving)]).toEqual(['C', 'A']);
});

test('P3: one image alone is drawn once, with no timer left running', () => {
  const { shown, play, seen } = stage();
  play(playlist('A'), 3600);
  expect([shown, seen.size, vi.getTimerCount()]).toEqual([['A@0'], 1, 0]);
});

test('one video alone starts again with each turn', () => {
  const { shown, play } = stage();
  play(playlist([slot('V', { content: media('V', 'video') })]), 25);
  expect(shown).toEqual(['V@0', 'V@10', 'V@20']);
});

test('P8: a document’s duration is per page', () => {
  const { shown, play } = stage();
  play(playlist(['A', slot('D', { content: media('D', 'document', ['p1', 'p2', 'p3']) })]), 45);
  expect(shown).toEqual(['A@0', 'p1@10', 'p2@20', 'p3@30', 'A@40']);
});

test('an edit keeps the place and the time already shown', () => {
  const { shown, play } = stage();
  play(playlist('ABC'), 14);
  play(playlist(['D', 'C', slot('B', { content: { ...media('B'), name: 'Renamed' } }), 'A']), 20);
  expect(shown).toEqual(['A@0', 'B@10', 'A@20', 'D@30']);
});

test('a shorter duration applies to the item on show', () => {
  const { shown, play } = stage();
  play(playlist([slot('A', { duration_s: 3600 }), 'B']), 4);
  play(playlist('AB'), 7);
  expect(shown).toEqual(['A@0', 'B@10']);
});

test('P6: an item that is removed leaves at once, for what took its place', () => {
  const { shown, play } = stage();
  play(playlist(['A', slot('B', { duration_s: 3600 }), 'C']), 20);
  play(playlist('ADC'), 11);
  expect(shown).toEqual(['A@0', 'B@10', 'D@20', 'C@30']);
});

test('M6: a replaced file is shown at once', () => {
  const { shown, play } = stage();
  play(playlist('AB'), 3);
  play(playlist([slot('A', { content: media('A', 'image', ['A2']) }), 'B']), 1);
  expect(shown).toEqual(['A@0', 'A2@3']);
});

test('T3: another programme cuts in at once, without a fade', () => {
  const { director, shown, play } = stage();
  play(playlist([slot('A', { duration_s: 600 })], { transition: 'fade' }), 7);
  play(playlist('XY', { id: 'other', transition: 'fade' }), 0.1);
  expect([shown, director.scene.leaving]).toEqual([['A@0', 'X@7'], null]);
  vi.advanceTimersByTime(10_000);
  expect(nameOf(director.scene.leaving)).toBe('X');
  vi.advanceTimersByTime(1000);
  expect(director.scene.leaving).toBeNull();
});

test('a slot plays from its first day to its last', () => {
  const { shown, play } = stage();
  const offer = playlist([slot('O', { start_date: '2027-03-02', end_date: '2027-03-03' })]);
  for (const day of [1, 2, 3, 4]) play(offer, 100, `2027-03-0${day}`);
  expect(shown).toEqual(['idle@0', 'O@100', 'idle@300']);
});

test('a broken item is skipped without delay, and plays once it is mended', () => {
  const broken = ['B'];
  const { shown, play } = stage({ broken });
  play(playlist('ABC'), 25);
  broken.pop();
  vi.advanceTimersByTime(6000);
  expect(shown).toEqual(['A@0', 'C@10', 'A@20', 'B@30']);
});

test('P4: an item that fails while on show gives way at once', () => {
  const { director, shown, play } = stage();
  play(playlist([slot('A', { duration_s: 600 }), 'B']), 5);
  director.fail(director.scene.shown);
  vi.advanceTimersByTime(1);
  expect(shown).toEqual(['A@0', 'B@5']);
});

test('when everything is broken the idle image shows, and tries grow rarer', () => {
  const { shown, play, seen } = stage({ broken: ['A', 'B'] });
  play(playlist('AB'), 3600);
  expect(shown).toEqual(['idle@0']);
  expect(seen.size).toBeLessThan(40);
});

test('after any run of edits, what is on show is a sound item of the last, and all get a turn', () => {
  const edit = fc.tuple(fc.shuffledSubarray([...'ABCDEX']), fc.constantFrom('p', 'q'), fc.nat(25));
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 8 }), (edits) => {
      const { director, shown, play } = stage({ broken: ['X'], loadMs: 100 });
      for (const [names, id, seconds] of edits) play(playlist(names, { id }), seconds);
      vi.advanceTimersByTime(1000);
      const from = shown.length - 1;
      vi.advanceTimersByTime(60_000);
      const sound = edits.at(-1)[0].filter((name) => name !== 'X');
      const turns = new Set(shown.slice(from).map((each) => each.split('@')[0]));
      expect(turns).toEqual(new Set(sound.length > 0 ? sound : ['idle']));
      expect(vi.getTimerCount()).toBeLessThanOrEqual(2);
      expect(director.scene.shown.state).toBe('ready');
      vi.clearAllTimers();
    }),
    { seed: 5, numRuns: 300 },
  );
});
