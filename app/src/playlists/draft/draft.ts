// A draft is a design with the version that it started from. It exists only while they differ.
import { differ } from './changes';
import type { Design } from './design';

/** A playlist that has never been saved is at version 0. */
export type Base = { version: number; design: Design };

export type Draft = {
  base: Base;
  design: Design;
  /** Earlier designs, oldest first. */
  past: Design[];
  /** Edits in a row with the same tag, such as the keystrokes in one field, are undone as one. */
  tag?: string;
};

const UNDO_STEPS = 100;

export function startDraft(base: Base): Draft {
  return { base, design: base.design, past: [] };
}

function unlessClean(draft: Draft): Draft | undefined {
  return differ(draft.base.design, draft.design) ? draft : undefined;
}

export function advance(draft: Draft, design: Design, tag?: string): Draft | undefined {
  if (!differ(draft.design, design)) return unlessClean({ ...draft, design });
  const past = tag && tag === draft.tag ? draft.past : [...draft.past, draft.design];
  return unlessClean({ ...draft, design, past: past.slice(-UNDO_STEPS), tag });
}

export function undoEdit(draft: Draft): Draft | undefined {
  const design = draft.past.at(-1) ?? draft.design;
  return unlessClean({ base: draft.base, design, past: draft.past.slice(0, -1) });
}

/** A design as the next step after a newer version. */
export function rebase(base: Base, design: Design): Draft | undefined {
  return unlessClean({ base, design, past: [] });
}
