// What a finger takes hold of, and where it leaves a zone. All in canvas pixels.
import { MIN_ZONE_SIDE, type Box, type Canvas } from '@signage/core/layouts/zones';

export type Point = { x: number; y: number };

/** A place on a zone, as fractions of its sides. The middle moves it; the rest are handles. */
export type Grip = Point;
export const MIDDLE: Grip = { x: 0.5, y: 0.5 };
export const HANDLES: Grip[] = [0, 0.5, 1]
  .flatMap((x) => [0, 0.5, 1].map((y) => ({ x, y })))
  .filter(({ x, y }) => x !== MIDDLE.x || y !== MIDDLE.y);

export type Hold = { index: number; grip: Grip };
/** `guides` are the lines that the box has snapped to. */
export type Dragged = { box: Box; guides: Partial<Point> };

export const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(max, value));

const contains = ({ x, y, w, h }: Box, point: Point): boolean =>
  point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;

export function frontmostAt(boxes: Box[], point: Point): number | null {
  const index = boxes.map((box) => contains(box, point)).lastIndexOf(true);
  return index < 0 ? null : index;
}

function handleAt({ x, y, w, h }: Box, point: Point, reach: number): Grip | undefined {
  // The middle of a zone always moves it, however small it is drawn.
  if (contains({ x: x + w / 5, y: y + h / 5, w: 0.6 * w, h: 0.6 * h }, point)) return undefined;
  const distance = (grip: Grip): number =>
    Math.max(Math.abs(x + grip.x * w - point.x), Math.abs(y + grip.y * h - point.y));
  return HANDLES.filter((grip) => distance(grip) <= reach).sort(
    (a, b) => distance(a) - distance(b),
  )[0];
}

/** The selected zone can be held through a larger one in front of it. */
export function holdAt(
  boxes: Box[],
  selected: number | null,
  point: Point,
  reach: number,
): Hold | null {
  const front = frontmostAt(boxes, point);
  const [chosen, cover] = [boxes[selected ?? -1], boxes[front ?? -1]];
  if (chosen && selected !== null) {
    const grip = handleAt(chosen, point, reach);
    if (grip) return { index: selected, grip };
    if (cover && contains(chosen, point) && chosen.w * chosen.h <= cover.w * cover.h)
      return { index: selected, grip: MIDDLE };
  }
  return front === null ? null : { index: front, grip: MIDDLE };
}

type Travel = { edges: number[]; by: number; min: number; max: number };

/** How far the edges go along one axis: `by`, or to the nearest line within `pull` of that. */
function travel({ edges, by, min, max }: Travel, lines: number[], pull: number) {
  const free = clamp(by, min, max);
  const [nearest] = lines
    .flatMap((line) => edges.map((edge) => ({ by: Math.round(line - edge), guide: line })))
    .filter((snap) => snap.by >= min && snap.by <= max && Math.abs(snap.by - free) <= pull)
    .sort((a, b) => Math.abs(a.by - free) - Math.abs(b.by - free));
  return nearest ?? { by: Math.round(free), guide: undefined };
}

type Drag = { box: Box; grip: Grip; by: Point; canvas: Canvas; others: Box[]; pull: number };

/** Snaps to the edges and middles of the canvas and of the other zones, and stays on the canvas. */
export function dragBox({ box, grip, by, canvas, others, pull }: Drag): Dragged {
  const moves = grip.x === MIDDLE.x && grip.y === MIDDLE.y;
  const whole = { x: 0, y: 0, w: canvas.width, h: canvas.height };
  const result: Dragged = { box: { x: box.x, y: box.y, w: box.w, h: box.h }, guides: {} };

  for (const [axis, side] of [
    ['x', 'w'],
    ['y', 'h'],
  ] as const) {
    const linesOf = (of: Box): number[] => [0, 0.5, 1].map((at) => of[axis] + at * of[side]);
    const [leading, trailing] = [moves || grip[axis] === 0, moves || grip[axis] === 1];
    if (!leading && !trailing) continue;
    const spare = box[side] - MIN_ZONE_SIDE;
    const step = travel(
      {
        edges: moves ? linesOf(box) : [box[axis] + grip[axis] * box[side]],
        by: by[axis],
        min: leading ? -box[axis] : -spare,
        max: trailing ? whole[side] - box[axis] - box[side] : spare,
      },
      [whole, ...others].flatMap(linesOf),
      pull,
    );
    if (leading) result.box[axis] += step.by;
    if (!moves) result.box[side] += leading ? -step.by : step.by;
    result.guides[axis] = step.guide;
  }
  return result;
}
