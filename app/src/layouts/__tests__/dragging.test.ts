import { CANVASES, canvasProblems, zone } from '@signage/core/layouts/zones';
import fc from 'fast-check';
import { dragBox, HANDLES, holdAt, MIDDLE } from '../canvas/dragging';
import { onCanvas, withAdded } from '../draft/edits';

const canvas = CANVASES.landscape;
const box = { x: 200, y: 100, w: 400, h: 200 };
const drag = (x: number, y: number, grip = MIDDLE, others: (typeof box)[] = []) =>
  dragBox({ box, grip, by: { x, y }, canvas, others, pull: 30 });

describe('a drag', () => {
  test('follows the finger away from any line', () => {
    expect(drag(100.4, 60)).toEqual({ box: { ...box, x: 300, y: 160 }, guides: {} });
  });

  test('snaps the middle of a zone to the middle of the canvas', () => {
    expect(drag(540, 360)).toEqual({ box: { ...box, x: 760, y: 440 }, guides: { x: 960, y: 540 } });
  });

  test('snaps to the nearest line of another zone', () => {
    const others = [725, 710].map((x) => ({ x, y: 800, w: 900, h: 100 }));
    expect(drag(100, 0, MIDDLE, others)).toEqual({ box: { ...box, x: 310 }, guides: { x: 710 } });
  });

  test('stops at the edges and keeps the size', () => {
    expect(drag(-5000, 5000).box).toEqual({ ...box, x: 0, y: 880 });
  });

  test('of a side moves only that side', () => {
    expect(drag(345, 80, { x: 1, y: 0.5 }).box).toEqual({ ...box, w: 760 });
  });

  test('of a corner past the opposite one leaves the smallest zone', () => {
    expect(drag(900, 900, { x: 0, y: 0 }).box).toEqual({ x: 560, y: 260, w: 40, h: 40 });
  });
});

describe('a finger', () => {
  const whole = { x: 0, y: 0, w: 1920, h: 1080 };

  test('takes the zone in front, even when the one behind is selected', () => {
    expect(holdAt([whole, box], 0, { x: 300, y: 200 }, 100)).toEqual({ index: 1, grip: MIDDLE });
  });

  test('keeps a selected zone that a larger one hides', () => {
    expect(holdAt([box, whole], 0, { x: 400, y: 200 }, 100)).toEqual({ index: 0, grip: MIDDLE });
  });

  test('takes a handle from just outside, but only of the selected zone', () => {
    const point = { x: 660, y: 360 };
    expect(holdAt([box], 0, point, 100)).toEqual({ index: 0, grip: { x: 1, y: 1 } });
    expect(holdAt([box], null, point, 100)).toBeNull();
  });

  test('moves a zone that is smaller than itself', () => {
    const small = { x: 100, y: 100, w: 40, h: 40 };
    expect(holdAt([small], 0, { x: 120, y: 120 }, 100)?.grip).toEqual(MIDDLE);
  });
});

test('no drag, copy or turn makes a layout that the server would refuse', () => {
  const distance = fc.double({ min: -2500, max: 2500, noNaN: true });
  const gesture = fc.record({
    grip: fc.constantFrom(MIDDLE, ...HANDLES),
    by: fc.record({ x: distance, y: distance }),
    turnTo: fc.constantFrom(CANVASES.landscape, CANVASES.portrait),
  });
  fc.assert(
    fc.property(fc.array(gesture, { maxLength: 8 }), (gestures) => {
      let design = {
        name: 'Lobby',
        ...(canvas as { width: number; height: number }),
        background: '#000000',
        zones: [zone.parse({ ...box, type: 'text' })],
      };
      for (const { grip, by, turnTo } of gestures) {
        const last = design.zones.at(-1)!;
        const moved = dragBox({
          box: last,
          grip,
          by,
          canvas: design,
          others: design.zones,
          pull: 30,
        });
        const zones = [...design.zones, { ...last, ...moved.box }];
        const turned = onCanvas(withAdded({ ...design, zones }, last), turnTo);
        for (const each of [{ ...design, zones }, turned]) {
          expect(canvasProblems(each)).toEqual([]);
          expect(zone.array().safeParse(each.zones).error).toBeUndefined();
        }
        design = turned;
      }
    }),
    { seed: 8, numRuns: 150 },
  );
});
