// The built-in designer: no model, only a search over arrangements.
import type { LayoutInput } from '@signage/core/layouts/api';
import { layoutInput } from '@signage/core/layouts/api';
import type { Canvas } from '@signage/core/layouts/zones';
import { arrange } from './arrangements';
import type { Brief } from './brief';
import { scoreOf } from './judge';
import type { Materials } from './materials';

export const DRAFT_COUNT = 3;

/** The best draft of each of the three best families. */
export function design(brief: Brief, canvas: Canvas, materials: Materials): LayoutInput[] {
  const ranked = [...arrange(brief, canvas, materials)]
    .filter(({ layout }) => layoutInput.safeParse(layout).success)
    .map((candidate) => ({
      ...candidate,
      score: scoreOf(candidate.layout, brief, materials.pictures),
    }))
    .sort((a, b) => b.score - a.score);
  return ranked
    .filter(({ family }, at) => ranked.findIndex((other) => other.family === family) === at)
    .slice(0, DRAFT_COUNT)
    .map(({ layout }) => layout);
}
