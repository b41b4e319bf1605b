// What the server says about a schedule: its timeline, a draft's conflicts, and why something plays.
import { z } from 'zod';
import { id, instant } from '../api/fields';
import { programmeType } from '../content/refs';
import { scheduleRule, timing } from './rule';

/** How many rules an answer lists, beside their full count. */
export const LISTED_RULES = 20;

const source = z.enum(['takeover', 'rule', 'assigned', 'idle']);
const named = z.object({ type: programmeType, id, name: z.string() });
const someRules = z.object({ count: z.int(), items: z.array(scheduleRule) });

// A month can name tens of thousands of these, so they are not checked one by one on the way out.
const ruleIds = z.custom<string[]>().meta({ type: 'array', items: { type: 'string' } });

const segment = z.object({
  start: z.string(),
  end: z.string(),
  source,
  rule_id: z.string().nullable(),
  takeover_id: z.string().nullable(),
  content_type: programmeType.nullable(),
  content_id: z.string().nullable(),
  /** Weaker rules that are active for some of it. */
  hidden_rule_ids: ruleIds,
  /** Stronger rules that are passed over because their content has nothing to play. */
  empty_rule_ids: ruleIds,
});
export type PreviewSegment = z.infer<typeof segment>;

const previewRule = timing.extend({ id: z.string(), content_id: id, priority: z.int() });

export const schedulePreview = z.object({
  time_zone: z.string(),
  segments: z.array(segment),
  /** What the segments' ids name. */
  rules: z.array(previewRule),
  content: z.array(named),
  /** At a location: its screens that have further rules or other assigned content. */
  differing_screens: z.int(),
});
export type SchedulePreview = z.infer<typeof schedulePreview>;

const conflict = z.object({
  rule: scheduleRule,
  /** When the two overlap from today on, soonest first. */
  when: z.array(timing),
  /** Whether that is all the time that the loser has left. */
  whole: z.boolean(),
  screen_count: z.int(),
  /** The first few. */
  screen_names: z.array(z.string()),
});
export type Conflict = z.infer<typeof conflict>;

const conflictList = z.object({ count: z.int(), items: z.array(conflict) });

export const conflictReport = z.object({
  screen_count: z.int(),
  /** A screen to preview it on: one with the first conflict listed, if there is any. */
  sample_screen_id: id.nullable(),
  hides: conflictList,
  hidden_by: conflictList,
  /** Why it will never play on any screen. */
  never: z.enum(['past', 'no_such_day', 'empty', 'hidden', 'skipped_hour']).nullable(),
  /** Screens on which stronger rules hide it every time. */
  shut_out_count: z.int(),
  /** Whether its content has nothing to play on some of its days. */
  sometimes_empty: z.boolean(),
  /** When it first plays on any screen, in that screen's zone. */
  first_play: z.object({ at: instant, time_zone: z.string() }).nullable(),
});
export type ConflictReport = z.infer<typeof conflictReport>;

const showing = z.object({ source, content: named.nullable(), rule: scheduleRule.nullable() });
export type Showing = z.infer<typeof showing>;

export const explanation = z.object({
  at: instant,
  time_zone: z.string(),
  current: showing,
  /** Rules that are active too, but weaker. */
  hidden_count: z.int(),
  /** Content that would come first if it had anything to play. */
  passed_over: z.array(named),
  next: showing.extend({ at: instant }).nullable(),
});
export type Explanation = z.infer<typeof explanation>;

export const assignmentEffect = z.object({
  screen_count: z.int(),
  /** Whether the content has nothing to play today or later. */
  empty: z.boolean(),
  /** Screens on which something else comes first just now. */
  waiting_count: z.int(),
  /** The one that waits longest. `shows_at` is null if it waits for good. */
  longest_wait: z
    .object({
      screen_name: z.string(),
      time_zone: z.string(),
      source,
      content_name: z.string().nullable(),
      shows_at: instant.nullable(),
    })
    .nullable(),
});
export type AssignmentEffect = z.infer<typeof assignmentEffect>;

export const moveEffect = z.object({
  screen_count: z.int(),
  lost: someRules,
  gained: someRules,
  /** Rules that stay, but follow another clock. */
  retimed_count: z.int(),
  time_zone: z.string(),
  /** How far the new clock is ahead of the old today. Null if that differs between screens. */
  shift_minutes: z.int().nullable(),
  /** Screens that would show something else at once, and the first of them. Null names mean idle. */
  switch_count: z.int(),
  first_switch: z
    .object({ screen_name: z.string(), from: z.string().nullable(), to: z.string().nullable() })
    .nullable(),
});
export type MoveEffect = z.infer<typeof moveEffect>;
