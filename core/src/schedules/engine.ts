// What plays when. The server, the app and the player all ask this file, so they always agree.
import type { Plan } from '../device/manifest';
import { DAY_MS } from './calendar';
import { type Claim, type Contender, type Playing, claimsIn, contendersOf } from './contenders';
import { stretches } from './wallClock';

export type { Playing };

/** An unbroken run of one winner, from `start` up to `end`. */
export type Segment = Playing & {
  start: number;
  end: number;
  /** Weaker rules that are active for some of it, strongest first on each day. */
  hidden_rule_ids: string[];
  /** Stronger rules that are passed over because their content has nothing to play. */
  empty_rule_ids: string[];
};

/** Part of a run, within one stretch. `rank` is the winner's place in `claims`. */
type Turn = { start: number; end: number; winner: Playing; rank: number; claims: Claim[] };

const IDLE: Playing = { source: 'idle', source_id: null, content_id: null };

// Two weeks show every part of a weekly pattern, even one that a clock change skips once. The
// rest allows for landmarks being UTC midnights, up to a day from the local ones.
const PATTERN_MS = 18 * DAY_MS;

function* turns(contenders: Contender[], zone: string, from: number, to: number): Generator<Turn> {
  for (const stretch of stretches(from, to, zone)) {
    const claims = claimsIn(contenders, stretch);
    for (let start = stretch.start; start < stretch.end;) {
      let end = stretch.end;
      let winner = IDLE;
      let rank = 0;
      for (const claim of claims) {
        if (claim.playable && claim.end > start) {
          if (claim.start <= start) {
            winner = claim.contender;
            end = Math.min(end, claim.end);
            break;
          }
          end = Math.min(end, claim.start);
        }
        rank += 1;
      }
      yield { start, end, winner, rank, claims };
      start = end;
    }
  }
}

const playing = ({ source, source_id, content_id }: Playing): Playing => ({
  source,
  source_id,
  content_id,
});

export function playingAt(plan: Plan, ms: number): Playing {
  const [turn] = turns(contendersOf(plan), plan.time_zone, ms, ms + 1);
  return playing(turn?.winner ?? IDLE);
}

function segmentOf({ start, end, winner, rank, claims }: Turn): Segment {
  const { source, source_id, content_id } = winner;
  const hidden_rule_ids: string[] = [];
  const empty_rule_ids: string[] = [];
  // A rule's two claims on one day are neighbours.
  let listed: Contender | undefined;
  claims.forEach((claim, place) => {
    const { contender } = claim;
    if (claim.start >= end || claim.end <= start || place === rank || contender === listed) return;
    if (contender.source !== 'rule' || contender.source_id === null) return;
    (place < rank ? empty_rule_ids : hidden_rule_ids).push(contender.source_id);
    listed = contender;
  });
  return { start, end, source, source_id, content_id, hidden_rule_ids, empty_rule_ids };
}

function extend(segment: Segment, next: Segment): void {
  segment.end = next.end;
  for (const key of ['hidden_rule_ids', 'empty_rule_ids'] as const) {
    segment[key] = [...new Set([...segment[key], ...next[key]])];
  }
}

/** Segments that cover the span with no gap. */
export function timeline(plan: Plan, from: number, to: number): Segment[] {
  const segments: Segment[] = [];
  let last: { winner: Playing; segment: Segment } | undefined;
  for (const turn of turns(contendersOf(plan), plan.time_zone, from, to)) {
    const segment = segmentOf(turn);
    if (last?.winner === turn.winner) extend(last.segment, segment);
    else {
      segments.push(segment);
      last = { winner: turn.winner, segment };
    }
  }
  return segments;
}

/** Roughly when something starts or stops applying. Between two, every week is the same. */
function landmarksOf(contenders: Contender[]): number[] {
  const instants: number[] = [];
  for (const { from, to, windows, playable } of contenders) {
    instants.push(from, to);
    for (const { first, last } of [...(windows ?? []), ...playable]) {
      instants.push(first * DAY_MS, (last + 1) * DAY_MS);
    }
  }
  return instants.filter((instant) => Number.isFinite(instant)).sort((a, b) => a - b);
}

/** The first instant from `from` on whose winner passes the test, however far ahead it lies. */
export function firstWhen(
  plan: Plan,
  from: number,
  test: (winner: Playing) => boolean,
): number | null {
  const contenders = contendersOf(plan);
  let searched = from;
  for (const landmark of [from, ...landmarksOf(contenders)]) {
    const start = Math.max(searched, landmark - DAY_MS);
    const end = Math.max(from, landmark) + PATTERN_MS;
    if (start >= end) continue;
    for (const turn of turns(contenders, plan.time_zone, start, end)) {
      if (test(turn.winner)) return turn.start;
    }
    searched = end;
  }
  return null;
}
