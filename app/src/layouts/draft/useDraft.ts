// The design being edited, with its selection and its history.
import type { Layout, LayoutInput } from '@signage/core/layouts/api';
import { NAMED_COLOURS } from '@signage/core/layouts/colours';
import { CANVASES, type Zone } from '@signage/core/layouts/zones';
import { useState } from 'react';
import { withZone } from './edits';

const MOST_STEPS = 100;

type Step = { design: LayoutInput; selected: number | null };
type History = { past: Step[]; now: Step; future: Step[]; typingIn?: string };

/** Changes in a row with the same `typingIn` are undone together. */
type ChangeOptions = { select?: number | null; typingIn?: string };

export type Draft = Step & {
  /** The saved version that the draft started from. */
  version: number | undefined;
  dirty: boolean;
  canUndo: boolean;
  canRedo: boolean;
  change: (design: LayoutInput, options?: ChangeOptions) => void;
  changeZone: (changes: Partial<Zone>, typingIn?: string) => void;
  select: (index: number | null) => void;
  undo: () => void;
  redo: () => void;
  /** Takes the server's answer to a save of `sent`. */
  markSaved: (sent: LayoutInput, saved: Layout) => void;
  /** Shows a newer saved version. Undo brings the draft back. */
  load: (saved: Layout) => void;
};

function designOf(layout: Layout | undefined): LayoutInput {
  if (!layout)
    return { name: '', ...CANVASES.landscape, background: NAMED_COLOURS.navy, zones: [] };
  const { name, width, height, background, zones } = layout;
  return { name, width, height, background, zones };
}

const same = (a: LayoutInput, b: LayoutInput): boolean => JSON.stringify(a) === JSON.stringify(b);
const baseOf = (layout?: Layout) => ({ design: designOf(layout), version: layout?.version });
const startAt = (layout?: Layout): History => ({
  past: [],
  now: { design: designOf(layout), selected: null },
  future: [],
});

export function useDraft(layout: Layout | undefined): Draft {
  const [base, setBase] = useState(() => baseOf(layout));
  const [history, setHistory] = useState(() => startAt(layout));
  const { past, now, future } = history;
  const dirty = !same(now.design, base.design);

  // With nothing to lose, follow the server: the view may have opened on a cached version.
  if (layout && !dirty && layout.version > (base.version ?? 0)) {
    setBase(baseOf(layout));
    setHistory(startAt(layout));
  }

  const select: Draft['select'] = (selected) =>
    setHistory((old) => ({ ...old, now: { ...old.now, selected }, typingIn: undefined }));

  const change: Draft['change'] = (design, { select: selected = now.selected, typingIn } = {}) =>
    setHistory((old) => {
      if (same(design, old.now.design)) return { ...old, now: { design, selected } };
      const continues = typingIn !== undefined && typingIn === old.typingIn;
      const steps = continues ? old.past : [...old.past, old.now].slice(-MOST_STEPS);
      return { past: steps, now: { design, selected }, future: [], typingIn };
    });

  return {
    ...now,
    version: base.version,
    dirty,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    change,
    changeZone: (changes, typingIn) =>
      change(withZone(now.design, now.selected ?? -1, changes), { typingIn }),
    select,
    undo: () =>
      setHistory({ past: past.slice(0, -1), now: past.at(-1) ?? now, future: [now, ...future] }),
    redo: () =>
      setHistory({ past: [...past, now], now: future[0] ?? now, future: future.slice(1) }),
    markSaved: (design, { version }) => setBase({ design, version }),
    load: (saved) => {
      setBase(baseOf(saved));
      change(designOf(saved), { select: null });
    },
  };
}
