// The built-in designer: no model, only a search over arrangements.
import type { LayoutInput } from '@signage/core/layouts/api';
import { layoutInput } from '@signage/core/layouts/api';
import type { Canvas } from '@signage/core/layouts/zones';
import { arrange } from './arrangements';
import type { Brief } from './brief';
import { scoreOf } from './judge';
import type { Materials } from './materials';
import { isAskedFor } from './materials';

export const DRAFT_COUNT = 3;

/** What a draft loses for having its words where an earlier one has them. */
const SAME_SIDE = 0.6;

/** The best drafts of three families. Only the last may gamble on a picture not asked for. */
export function design(brief: Brief, canvas: Canvas, materials: Materials): LayoutInput[] {
  const guesses = materials.pictures.filter((picture) => !isAskedFor(brief, picture));
  let left = [...arrange(brief, canvas, materials)]
    .filter(({ layout }) => layoutInput.safeParse(layout).success)
    .map((candidate) => ({
      ...candidate,
      score: scoreOf(candidate.layout, brief, materials.pictures),
      gambles: guesses.some(({ id }) => candidate.layout.zones.some((zone) => zone.ref_id === id)),
    }));

  const drafts: typeof left = [];
  while (drafts.length < DRAFT_COUNT) {
    const [best] = left.sort((a, b) => b.score - a.score);
    if (!best) break;
    drafts.push(best);
    left = left.filter(
      ({ family, gambles }) => family !== best.family && !(gambles && best.gambles),
    );
    for (const other of left) if (best.side && other.side === best.side) other.score -= SAME_SIDE;
  }
  return drafts.sort((a, b) => +a.gambles - +b.gambles).map(({ layout }) => layout);
}
