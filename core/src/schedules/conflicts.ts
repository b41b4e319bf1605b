// What one rule hides and is hidden by, on every screen that it reaches.
import type { ManifestRule, Plan } from '../device/manifest';
import type { Conflict, ConflictReport } from './answers';
import { DAY_MS, dayOf } from './calendar';
import { playableDays, strongestFirst } from './contenders';
import { firstWhen } from './engine';
import { during, minutesIn, overlap, remaining, timingsOf } from './overlaps';
import { type ScreenPlan, oncePerPlan } from './screenPlans';
import { type WallTime, offsetAt, wallTime } from './wallClock';
import { type DailyWindow, windowsOf } from './windows';

const NAMED_SCREENS = 3;

export type Clash = Omit<Conflict, 'rule'> & { rule_id: string };
export type Findings = Omit<
  ConflictReport,
  'screen_count' | 'sample_screen_id' | 'hides' | 'hidden_by'
> & {
  hides: Clash[];
  hidden_by: Clash[];
};

/** The clock that is furthest behind, by which the least time has passed. */
function slowestClock(screens: ScreenPlan[], now: number): WallTime {
  const zones = [...new Set(screens.map(({ plan }) => plan.time_zone))];
  const [zone = 'UTC'] = zones.sort((a, b) => offsetAt(now, a) - offsetAt(now, b));
  return wallTime(now, zone);
}

const timeLeft = (rule: ManifestRule, clock: WallTime): DailyWindow[] =>
  remaining(windowsOf(rule), clock);

/** A winner with nothing to play hides nothing. */
function clashOf(
  winner: ManifestRule,
  loser: ManifestRule,
  content: Plan['content'],
  clock: WallTime,
): Pick<Clash, 'when' | 'whole'> | null {
  // Most pairs never meet, which is quick to see.
  if (overlap(windowsOf(winner), windowsOf(loser)).length === 0) return null;
  const losing = timeLeft(loser, clock);
  const both = overlap(windowsOf(winner), losing);
  const hidden = during(both, playableDays(content, winner.content_id));
  if (hidden.length === 0) return null;
  return { when: timingsOf(hidden), whole: minutesIn(hidden) === minutesIn(losing) };
}

const startOf = ({ when }: Clash): string => `${when[0]?.start_date} ${when[0]?.start_time}`;

const worstFirst = (clashes: Map<string, Clash | null>): Clash[] =>
  [...clashes.values()]
    .filter((clash) => clash !== null)
    .sort((a, b) => Number(b.whole) - Number(a.whole) || startOf(a).localeCompare(startOf(b)));

/** Every plan must hold the rule, in the place that its age gives it. */
export function findConflicts(rule: ManifestRule, screens: ScreenPlan[], now: number): Findings {
  const clock = slowestClock(screens, now);
  const hides = new Map<string, Clash | null>();
  const hiddenBy = new Map<string, Clash | null>();
  const from = Math.max(now, (dayOf(rule.start_date) - 1) * DAY_MS);
  const firstPlays = new Map<string, number | null>();

  /** Several rules may hide it only between them, so the engine has the last word. */
  function firstPlayIn(plan: Plan): number | null {
    const rules = plan.rules.filter(({ id }) => id === rule.id || hiddenBy.get(id));
    const key = [plan.time_zone, ...rules.map(({ id }) => id)].join();
    if (!firstPlays.has(key)) {
      const rivals = { ...plan, rules, takeovers: [], assigned_id: null };
      firstPlays.set(
        key,
        firstWhen(rivals, from, (winner) => winner.source_id === rule.id),
      );
    }
    return firstPlays.get(key) ?? null;
  }

  const examine = oncePerPlan((plan) => {
    const ranked = strongestFirst(plan.rules);
    const rank = ranked.findIndex(({ id }) => id === rule.id);
    const clashes = ranked.flatMap((other, index) => {
      if (index === rank) return [];
      const known = index < rank ? hiddenBy : hides;
      if (!known.has(other.id)) {
        const [winner, loser] = index < rank ? [other, rule] : [rule, other];
        const clash = clashOf(winner, loser, plan.content, clock);
        known.set(
          other.id,
          clash && { ...clash, rule_id: other.id, screen_count: 0, screen_names: [] },
        );
      }
      return known.get(other.id) ?? [];
    });
    return { clashes, at: firstPlayIn(plan) };
  });

  let first: { at: number; time_zone: string } | null = null;
  let shutOut = 0;
  for (const { name, plan } of screens) {
    const { clashes, at } = examine(plan);
    if (at === null) shutOut += 1;
    else if (!first || at < first.at) first = { at, time_zone: plan.time_zone };
    if (name === null) continue;
    for (const clash of clashes) {
      clash.screen_count += 1;
      if (clash.screen_names.length < NAMED_SCREENS) clash.screen_names.push(name);
    }
  }

  const left = timeLeft(rule, clock);
  const playable = during(left, playableDays(screens[0]?.plan.content ?? {}, rule.content_id));
  const hidden_by = worstFirst(hiddenBy);
  const whyNever = (): Findings['never'] => {
    if (timeLeft(rule, { date: rule.start_date, time: '00:00' }).length === 0) return 'no_such_day';
    if (left.length === 0) return 'past';
    if (playable.length === 0) return 'empty';
    return hidden_by.length > 0 ? 'hidden' : 'skipped_hour';
  };
  return {
    hides: worstFirst(hides),
    hidden_by,
    never: first ? null : whyNever(),
    shut_out_count: first && hidden_by.length > 0 ? shutOut : 0,
    sometimes_empty: playable.length > 0 && minutesIn(playable) < minutesIn(left),
    first_play: first && { ...first, at: new Date(first.at).toISOString() },
  };
}
