// Tells open apps about assets as they change.
import type { MediaMessage } from '@signage/core/media/api';
import type { Db } from '../../platform/database/db';
import { defineEvent } from '../../platform/events/events';
import type { Services } from '../../platform/services';
import { readAssets } from './views';

const assetsChanged = defineEvent<{ orgId: string; ids: string[] }>('assets-changed');

export function announceAssets(services: Services, db: Db, orgId: string, ids: string[]): void {
  if (ids.length > 0) services.events.publish(db, assetsChanged, { orgId, ids });
}

/** Assets are read as they are sent, one batch at a time, so no old state overtakes a newer one. */
export function relayAssetChanges(services: Services): void {
  const { events, realtime } = services;
  const waiting = new Map<string, Set<string>>();
  let sending: Promise<unknown> = Promise.resolve();

  async function send(orgId: string, ids: Set<string>): Promise<void> {
    waiting.delete(orgId);
    const views = await readAssets(services, orgId, [...ids]);
    for (const { id } of views) ids.delete(id);
    realtime.toOrgHere<MediaMessage>(orgId, {
      type: 'assets',
      assets: views.map(({ folded_name, ...asset }) => asset),
      deleted_ids: [...ids],
    });
  }

  events.on(assetsChanged, ({ orgId, ids }) => {
    if (!realtime.isWatchedHere(orgId)) return;
    const queued = waiting.get(orgId);
    if (queued) return ids.forEach((id) => queued.add(id));
    const batch = new Set(ids);
    waiting.set(orgId, batch);
    const sent = sending.then(() => send(orgId, batch));
    sending = sent.catch(() => {});
    return sent;
  });
  services.onStop(() => sending);
}
