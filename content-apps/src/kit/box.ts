// The room that a view has, and the measure by which it sizes things.

/** `unit` is about a hundredth of the zone's short side; text of 4 units reads across a room. */
export type Box = { width: number; height: number; unit: number; shape: Shape };

/** A strip is a band along the screen, with room for one line. */
export type Shape = 'landscape' | 'portrait' | 'strip';

// A small zone shows fewer things, not smaller ones.
const SMALLEST_UNIT = 4.5;

export function boxOf({ width, height }: { width: number; height: number }): Box {
  const unit = Math.max(Math.min(width, height) / 100, SMALLEST_UNIT);
  const wide = width > height * 4 ? 'strip' : 'landscape';
  return { width, height, unit, shape: width > height * 1.15 ? wide : 'portrait' };
}
