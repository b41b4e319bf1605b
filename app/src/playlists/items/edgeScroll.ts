// How far the list scrolls in one frame while a row is held near its top or bottom.

const EDGE = 80;
/** A row that is picked up near an edge scrolls only once it is moved this far towards it. */
const INTENT = 8;
const TOP_SPEED_PX_PER_MS = 1.5;
/** A phone that stalls must not leap over rows that it has not drawn. */
const LONGEST_FRAME_MS = 34;

/** The room above and below the row, and how far the finger has gone down since it was lifted. */
type Held = { above: number; below: number; moved: number };

export function edgeScroll({ above, below, moved }: Held, frameMs: number): number {
  'worklet';
  // A list that the keyboard has made short still needs a middle in which it rests.
  const edge = Math.max(1, Math.min(EDGE, (above + below) / 3));
  const depth = 1 - Math.max(0, moved < 0 ? above : below) / edge;
  if (Math.abs(moved) < INTENT || depth <= 0) return 0;
  // Squared, so that the outer part of the edge is slow enough to choose a place.
  const speed = TOP_SPEED_PX_PER_MS * depth ** 2;
  return Math.sign(moved) * Math.ceil(speed * Math.min(frameMs, LONGEST_FRAME_MS));
}
