// The timeline of a screen, or of what a whole location shares.
import type { SchedulePreview } from '@signage/core/schedules/answers';
import {
  MAX_PREVIEW_DAYS,
  MAX_PREVIEW_RULE_DAYS,
  type PreviewRequest,
} from '@signage/core/schedules/api';
import { DAY_MS } from '@signage/core/schedules/calendar';
import { timeline } from '@signage/core/schedules/engine';
import { instantAt } from '@signage/core/schedules/wallClock';
import { eq } from 'drizzle-orm';
import type { Place } from '../manifests/plans';
import type { Db } from '../platform/database/db';
import { invalid, only } from '../platform/errors';
import type { Services } from '../platform/services';
import { screens } from '../screens/tables';
import { loadDraft } from './drafts';
import { barePlace, screenPlace, screenPlaces, sharedPlace } from './places';
import { withPlans } from './planned';

/** The place to draw, then the screens that it stands for. */
async function placesFor(
  db: Db,
  orgId: string,
  request: PreviewRequest,
): Promise<[Place, ...Place[]]> {
  const { screen_id, location_id = '' } = request;
  if (screen_id) return [await screenPlace(db, orgId, screen_id)];
  const bare = await barePlace(db, orgId, location_id);
  const there = await screenPlaces(db, orgId, eq(screens.location_id, location_id));
  return [sharedPlace(bare, there), ...there];
}

function spanOf(request: PreviewRequest, zone: string): { from: number; to: number; days: number } {
  const instantOf = (edge: string, time: string): number =>
    edge.includes('T') ? Date.parse(edge) : instantAt({ date: edge, time }, zone);
  const from = instantOf(request.from, '00:00');
  const to = instantOf(request.to, '24:00');
  const days = Math.round((to - from) / DAY_MS);
  if (to <= from) throw invalid('The end must be later than the start', 'to');
  if (days > MAX_PREVIEW_DAYS)
    throw invalid(`Preview at most ${MAX_PREVIEW_DAYS} days at a time`, 'to');
  return { from, to, days };
}

export async function previewSchedule(
  services: Services,
  orgId: string,
  request: PreviewRequest,
): Promise<SchedulePreview> {
  const places = await placesFor(services.db, orgId, request);
  const { time_zone } = places[0];
  const { from, to, days } = spanOf(request, time_zone);
  const draft = request.draft && (await loadDraft(services, orgId, request.draft));
  const since = Math.min(from, services.clock.now());
  const { planned, describe } = await withPlans(services, orgId, places, since, draft);
  const { plan } = only(planned);
  if (plan.rules.length * days > MAX_PREVIEW_RULE_DAYS) {
    const most = Math.floor(MAX_PREVIEW_RULE_DAYS / plan.rules.length);
    throw invalid(`With this many rules, preview at most ${most} days at a time`, 'to');
  }

  // Each segment starts where the last ended, so each instant is written once.
  let edge = new Date(from).toISOString();
  const segments = timeline(plan, from, to).map((segment) => {
    const { source, source_id, content_id, hidden_rule_ids, empty_rule_ids } = segment;
    const start = edge;
    edge = new Date(segment.end).toISOString();
    return {
      start,
      end: edge,
      source,
      rule_id: source === 'rule' ? source_id : null,
      takeover_id: source === 'takeover' ? source_id : null,
      content_type: plan.content[content_id ?? '']?.type ?? null,
      content_id,
      hidden_rule_ids,
      empty_rule_ids,
    };
  });
  return {
    time_zone,
    segments,
    rules: plan.rules,
    content: Object.keys(plan.content).flatMap((id) => describe(id) ?? []),
    differing_screens: planned.filter(
      ({ plan: own }) =>
        own.rules.length > plan.rules.length ||
        own.takeovers.length > plan.takeovers.length ||
        own.assigned_id !== plan.assigned_id,
    ).length,
  };
}
