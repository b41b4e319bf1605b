// Everything in a plan that can play, strongest first, and when each one asks to.
import type { Plan } from '../device/manifest';
import { MINUTE_MS } from './calendar';
import type { Stretch } from './wallClock';
import { type DailyWindow, type Days, daysOf, holds, opensOn, windowsOf } from './windows';

export type Playing = {
  source: 'takeover' | 'rule' | 'assigned' | 'idle';
  /** The takeover's or the rule's id. */
  source_id: string | null;
  content_id: string | null;
};

export type Contender = Playing & {
  /** The instants between which it applies. */
  from: number;
  to: number;
  /** Null for one that applies round the clock. */
  windows: DailyWindow[] | null;
  playable: Days[];
};

/** One contender asking for part of a stretch. */
export type Claim = { contender: Contender; start: number; end: number; playable: boolean };

const ALWAYS = { from: -Infinity, to: Infinity, windows: null };

/** Takes rules oldest first. Higher priority wins, then the newer rule. */
export function strongestFirst<R extends { priority: number }>(rules: R[]): R[] {
  // Older browsers' sort is not stable, so age is compared outright.
  return rules
    .map((rule, age) => ({ rule, age }))
    .sort((a, b) => b.rule.priority - a.rule.priority || b.age - a.age)
    .map(({ rule }) => rule);
}

export const playableDays = (content: Plan['content'], id: string): Days[] =>
  content[id]?.playable.map(daysOf) ?? [];

export function contendersOf({ takeovers, rules, assigned_id, content }: Plan): Contender[] {
  const contender = (
    source: Playing['source'],
    source_id: string | null,
    content_id: string,
    { from, to, windows }: Pick<Contender, 'from' | 'to' | 'windows'>,
  ): Contender => {
    const playable = playableDays(content, content_id);
    return { source, source_id, content_id, from, to, windows, playable };
  };
  return [
    ...[...takeovers].reverse().map(({ id, content_id, starts_at, ends_at }) =>
      contender('takeover', id, content_id, {
        from: Date.parse(starts_at),
        to: ends_at === null ? Infinity : Date.parse(ends_at),
        windows: null,
      }),
    ),
    ...strongestFirst(rules).map((rule) =>
      contender('rule', rule.id, rule.content_id, { ...ALWAYS, windows: windowsOf(rule) }),
    ),
    ...(assigned_id === null ? [] : [contender('assigned', null, assigned_id, ALWAYS)]),
  ];
}

/** Strongest first. */
export function claimsIn(contenders: Contender[], stretch: Stretch): Claim[] {
  const { day, midnight } = stretch;
  const claims: Claim[] = [];
  const claim = (contender: Contender, from: number, to: number): void => {
    const start = Math.max(from, stretch.start);
    const end = Math.min(to, stretch.end);
    if (start >= end) return;
    claims.push({ contender, start, end, playable: contender.playable.some((d) => holds(d, day)) });
  };
  for (const contender of contenders) {
    if (!contender.windows) claim(contender, contender.from, contender.to);
    for (const window of contender.windows ?? []) {
      if (!opensOn(window, day)) continue;
      claim(contender, midnight + window.start * MINUTE_MS, midnight + window.end * MINUTE_MS);
    }
  }
  return claims;
}
