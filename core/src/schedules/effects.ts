// What an assignment, a move or a change of zone would do to some screens.
import type { Plan } from '../device/manifest';
import { MINUTE_MS } from './calendar';
import { type Playing, firstWhen, playingAt } from './engine';
import { remaining } from './overlaps';
import { type ScreenPlan, oncePerPlan } from './screenPlans';
import { offsetAt, wallTime } from './wallClock';
import { windowsOf } from './windows';

/** `until` is infinite if the assigned content never gets its turn. */
export type Wait<S> = { screen: S; current: Playing; until: number };

/** The screens that would not show their assigned content just now, the longest wait first. */
export function waitsForAssigned<S extends ScreenPlan>(screens: S[], now: number): Wait<S>[] {
  const waitIn = oncePerPlan((plan) => ({
    current: playingAt(plan, now),
    until: firstWhen(plan, now, (winner) => winner.content_id === plan.assigned_id) ?? Infinity,
  }));
  return screens
    .map((screen) => ({ screen, ...waitIn(screen.plan) }))
    .filter(({ until }) => until > now)
    .sort((a, b) => (a.until === b.until ? 0 : b.until - a.until));
}

export type Move = { name: string; before: Plan; after: Plan };

export type MoveChanges = {
  lost: string[];
  gained: string[];
  retimed: string[];
  shift_minutes: number | null;
  switches: { name: string; from: string | null; to: string | null }[];
};

/** Rules are named by id, and so is the content of a switch. */
export function changesOf(moves: Move[], now: number): MoveChanges {
  const view = oncePerPlan((plan) => {
    const clock = wallTime(now, plan.time_zone);
    const live = plan.rules.filter((rule) => remaining(windowsOf(rule), clock).length > 0);
    return {
      ids: new Set(live.map(({ id }) => id)),
      content: playingAt(plan, now).content_id,
      offset: offsetAt(now, plan.time_zone),
    };
  });
  const lost = new Set<string>();
  const gained = new Set<string>();
  const retimed = new Set<string>();
  const shifts = new Set<number>();
  const switches: MoveChanges['switches'] = [];
  for (const { name, before, after } of moves) {
    const [was, will] = [view(before), view(after)];
    for (const id of was.ids) {
      if (!will.ids.has(id)) lost.add(id);
      else if (before.time_zone !== after.time_zone) retimed.add(id);
    }
    for (const id of will.ids) if (!was.ids.has(id)) gained.add(id);
    shifts.add((will.offset - was.offset) / MINUTE_MS);
    if (was.content !== will.content) switches.push({ name, from: was.content, to: will.content });
  }
  const [shift = 0] = shifts;
  return {
    lost: [...lost],
    gained: [...gained],
    retimed: [...retimed],
    shift_minutes: shifts.size > 1 ? null : shift,
    switches,
  };
}
