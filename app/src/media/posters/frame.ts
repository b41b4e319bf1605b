// Which frame of a video stands for it.
export const FRAME_SIDE = 640;
export const FRAME_PATIENCE_MS = 30_000;

/** A little way in, since many videos open on black. */
export function frameTime(duration_s: number): number {
  return Math.min(1, duration_s / 2);
}
