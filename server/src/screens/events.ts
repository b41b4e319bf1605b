import type { Db } from '../platform/database/db';
import { defineEvent, type Events, type EventType } from '../platform/events/events';

/** Rows of one organisation. */
export type Changed = { orgId: string; ids: string[] };

/** Something that the app shows of these screens has changed, or they were deleted. */
export const screensChanged = defineEvent<Changed>('screens-changed');

/** The commands of these screens have changed. */
export const commandsChanged = defineEvent<Changed>('commands-changed');

export const alertsWritten = defineEvent<Changed>('alerts-written');

/** Screen ids, whose players should fetch their manifest. */
export const manifestsChanged = defineEvent<string[]>('manifests-changed');

/** Screen ids, whose players have a command waiting. */
export const commandsQueued = defineEvent<string[]>('commands-queued');

/** Publishes the event once for each organisation that has rows here. */
export function announce(
  events: Events,
  db: Db,
  event: EventType<Changed>,
  rows: { org_id: string; id: string }[],
): void {
  const groups = new Map<string, Changed>();
  for (const { org_id: orgId, id } of rows) {
    const group = groups.get(orgId) ?? { orgId, ids: [] };
    group.ids.push(id);
    groups.set(orgId, group);
  }
  for (const group of groups.values()) events.publish(db, event, group);
}
