// A schedule rule: what a user sends, and what comes back.
import { z } from 'zod';
import { date, id, instant } from '../api/fields';
import { programmeType } from '../content/refs';

export const MAX_RULES = 10_000;
export const MIN_PRIORITY = 1;
export const MAX_PRIORITY = 10;
export const USUAL_PRIORITY = 5;
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const TIME = 'Use a time such as 09:00';
const WEEKDAY = 'Weekdays run from 1 (Monday) to 7 (Sunday)';
const PRIORITY = `Priority is a whole number from ${MIN_PRIORITY} to ${MAX_PRIORITY}`;

/** Also takes 9:00 and 09:00:00. */
const time = z
  .string(TIME)
  .trim()
  .overwrite((value) => value.replace(/^\d:/, '0$&').replace(/^(\d\d:\d\d):00$/, '$1'));

export const startTime = time.regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME);
export const endTime = time.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, TIME);

export const weekdays = z
  .array(z.number(WEEKDAY), WEEKDAY)
  .min(1, 'Choose at least one day')
  .refine((days) => days.every((day) => EVERY_DAY.includes(day)), { error: WEEKDAY, abort: true })
  .overwrite((days) => EVERY_DAY.filter((day) => days.includes(day)));

export const targetType = z.enum(
  ['screen', 'location', 'tag', 'organization'],
  'Use screen, location, tag or organization',
);
export type TargetType = z.infer<typeof targetType>;

export const contentFields = {
  content_type: programmeType,
  content_id: z.uuid('Choose a playlist or layout'),
};

const fields = z.strictObject({
  target_type: targetType,
  /** Null for the whole organisation. */
  target_id: id.nullable(),
  ...contentFields,
  start_date: date,
  end_date: date.nullable(),
  start_time: startTime,
  end_time: endTime,
  weekdays,
  priority: z.int(PRIORITY).min(MIN_PRIORITY, PRIORITY).max(MAX_PRIORITY, PRIORITY),
  paused: z.boolean(),
});

export const ruleInput = fields
  .extend({
    target_id: fields.shape.target_id.default(null),
    end_date: fields.shape.end_date.default(null),
    weekdays: weekdays.default(EVERY_DAY),
    priority: fields.shape.priority.default(USUAL_PRIORITY),
    paused: fields.shape.paused.default(false),
  })
  .superRefine((rule, context) => {
    const refuse = (field: keyof typeof rule, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (rule.target_type !== 'organization' && !rule.target_id) {
      refuse('target_id', `Choose a ${rule.target_type}`);
    }
    if (rule.end_date !== null && rule.end_date < rule.start_date) {
      refuse('end_date', 'The end date cannot be before the start date');
    }
    if (rule.start_time === rule.end_time) {
      refuse('end_time', 'Start and end are the same. Choose “All day” (00:00 to 24:00) instead');
    }
  });
export type RuleInput = z.output<typeof ruleInput>;

/** Laid over the saved rule, and the result checked as a `ruleInput`. */
export const ruleChanges = fields
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Say what to change');

/** A rule before it is saved. With an `id` it stands in for that rule, and keeps its age. */
export const draftRule = ruleInput.safeExtend({ id: id.optional() });
export type DraftRule = z.output<typeof draftRule>;

/** What a new draft is called in a preview. */
export const DRAFT_ID = 'draft';

export const timing = z.object({
  start_date: z.string(),
  end_date: z.string().nullable(),
  start_time: z.string(),
  end_time: z.string(),
  weekdays: z.array(z.int()),
});

/** Where today lies among a rule's dates. A paused rule has one too. */
export const ruleState = z.enum(['running', 'upcoming', 'ended'], 'Use running, upcoming or ended');
export type RuleState = z.infer<typeof ruleState>;

export const scheduleRule = timing.extend({
  id,
  org_id: id,
  target_type: targetType,
  target_id: id.nullable(),
  target_name: z.string().nullable(),
  /** Null for a tag or the organisation, where each screen keeps its own location's time. */
  time_zone: z.string().nullable(),
  ...contentFields,
  content_name: z.string(),
  priority: z.int(),
  paused: z.boolean(),
  state: ruleState,
  created_at: instant,
});
export type ScheduleRule = z.infer<typeof scheduleRule>;

const anyFields = z.object(fields.shape);

/** The part of a saved rule that can be sent back. */
export const inputOf = (rule: ScheduleRule): RuleInput => anyFields.parse(rule);
