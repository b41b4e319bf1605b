import { edgeScroll } from '../edgeScroll';

/** In a list with this much room around the row. */
const stepAt = (above, moved, { room = 500, ms = 16 } = {}) =>
  edgeScroll({ above, below: room - above, moved }, ms);

test('the list scrolls towards the edge that a row is pushed into, faster the deeper it is', () => {
  expect([80, 60, 30, 0].map((above) => stepAt(above, -100))).toEqual([0, -2, -10, -24]);
  expect([420, 440, 470, 500].map((above) => stepAt(above, 100))).toEqual([0, 2, 10, 24]);
});

test('a row that is lifted at an edge, or moved away from it, scrolls nothing', () => {
  expect([stepAt(0, 0), stepAt(0, -5), stepAt(20, 20), stepAt(480, -20)]).toEqual([0, 0, 0, 0]);
});

test('a short list rests while the row is in its middle', () => {
  expect([stepAt(50, 30, { room: 100 }), stepAt(50, -30, { room: 100 })]).toEqual([0, 0]);
});

test('a stalled frame skips less than a row', () => {
  expect(stepAt(500, 100, { ms: 2000 })).toBeLessThan(60);
});
