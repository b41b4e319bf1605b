import { z } from 'zod';
import { date, id, idParams, instant, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/page';
import { defineRoutes } from '../api/route';
import { timeZone } from '../locations/timeZone';
import { screenSelection } from '../screens/api';
import {
  assignmentEffect,
  conflictReport,
  explanation,
  moveEffect,
  schedulePreview,
} from './answers';
import {
  contentFields,
  draftRule,
  ruleChanges,
  ruleInput,
  ruleState,
  scheduleRule,
  targetType,
} from './rule';
import { takeover, takeoverInput } from './takeover';

export const MAX_PREVIEW_DAYS = 400;
/** The most that a preview's days times its rules may come to. */
export const MAX_PREVIEW_RULE_DAYS = 100_000;

/** `q` matches every word in the content's or the target's name. */
export const ruleFilter = z.strictObject({
  q: text(100).optional(),
  state: ruleState.optional(),
  target_type: targetType.optional(),
  target_id: id.optional(),
  content_id: id.optional(),
  /** Rules that reach this screen, whatever their target. */
  screen_id: id.optional(),
  /** Rules that target this location or reach any screen in it. */
  location_id: id.optional(),
});
export type RuleFilter = z.infer<typeof ruleFilter>;

const moment = instant.refine(
  (value) => date.safeParse(value.slice(0, 10)).success,
  'Use a time from 1970 to 2199',
);

/** A date stands for the whole of that day at the location. */
const edge = z.union([moment, date], 'Use a date, or a UTC time such as 2027-02-14T09:00:00Z');

const previewRequest = z
  .strictObject({
    screen_id: id.optional(),
    location_id: id.optional(),
    from: edge,
    to: edge,
    draft: draftRule.optional(),
  })
  .refine((body) => !body.screen_id !== !body.location_id, 'Send either screen_id or location_id');
export type PreviewRequest = z.output<typeof previewRequest>;

const selection = screenSelection.refine(
  (body) => !body.screen_ids !== !body.filter,
  'Send either screen_ids or filter',
);

export const ruleRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/schedule-rules',
    summary: 'Rules, newest first',
    access: 'member',
    query: ruleFilter.extend(pageQuery.shape),
    response: pageOf(scheduleRule),
  },
  counts: {
    method: 'GET',
    path: '/schedule-rules/counts',
    summary: 'How many rules match a filter, by state',
    access: 'member',
    query: ruleFilter.omit({ state: true }),
    response: z.record(ruleState, z.int()),
  },
  create: {
    method: 'POST',
    path: '/schedule-rules',
    summary: 'Create a rule',
    access: 'editor',
    status: 201,
    body: ruleInput,
    response: scheduleRule,
  },
  get: {
    method: 'GET',
    path: '/schedule-rules/:id',
    summary: 'One rule',
    access: 'member',
    params: idParams,
    response: scheduleRule,
  },
  replace: {
    method: 'PUT',
    path: '/schedule-rules/:id',
    summary: 'Replace a rule. It keeps its age',
    access: 'editor',
    params: idParams,
    body: ruleInput,
    response: scheduleRule,
  },
  update: {
    method: 'PATCH',
    path: '/schedule-rules/:id',
    summary: 'Change, pause or resume a rule. It keeps its age',
    access: 'editor',
    params: idParams,
    body: ruleChanges,
    response: scheduleRule,
  },
  remove: {
    method: 'DELETE',
    path: '/schedule-rules/:id',
    summary: 'Delete a rule',
    access: 'editor',
    params: idParams,
  },
});

/** Questions. None of these changes anything. */
export const forecastRoutes = defineRoutes({
  preview: {
    method: 'POST',
    path: '/schedule-rules/preview',
    summary: 'What plays on a screen, or throughout a location, over a span',
    access: 'member',
    body: previewRequest,
    response: schedulePreview,
  },
  conflicts: {
    method: 'POST',
    path: '/schedule-rules/conflicts',
    summary: 'What a draft rule would hide and be hidden by, however far ahead',
    access: 'member',
    body: z.strictObject({ draft: draftRule }),
    response: conflictReport,
  },
  explain: {
    method: 'GET',
    path: '/schedule-rules/playing',
    summary: 'What a screen plays now or at another instant, why, and what comes next',
    access: 'member',
    query: z.strictObject({ screen_id: id, at: moment.optional() }),
    response: explanation,
  },
  assignment: {
    method: 'POST',
    path: '/schedule-rules/effects/assignment',
    summary: 'When content would show if it were assigned to these screens',
    access: 'member',
    body: selection.safeExtend(contentFields),
    response: assignmentEffect,
  },
  move: {
    method: 'POST',
    path: '/schedule-rules/effects/move',
    summary: 'What would change if these screens moved to a location',
    access: 'member',
    body: selection.safeExtend({ location_id: id }),
    response: moveEffect,
  },
  zoneChange: {
    method: 'POST',
    path: '/schedule-rules/effects/time-zone',
    summary: 'What would change if a location had another time zone',
    access: 'member',
    body: z.strictObject({ location_id: id, time_zone: timeZone }),
    response: moveEffect,
  },
});

export const takeoverRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/takeovers',
    summary: 'Running takeovers, newest first. The newest wins',
    access: 'member',
    query: pageQuery,
    response: pageOf(takeover),
  },
  create: {
    method: 'POST',
    path: '/takeovers',
    summary: 'Show content now, above every rule',
    access: 'editor',
    status: 201,
    body: takeoverInput,
    response: takeover,
  },
  stop: {
    method: 'DELETE',
    path: '/takeovers/:id',
    summary: 'Stop a takeover',
    access: 'editor',
    params: idParams,
  },
});

export type AssignmentRequest = z.output<typeof forecastRoutes.assignment.body>;
