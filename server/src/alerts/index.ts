import { alertRoutes, type AlertMessage } from '@signage/core/alerts/api';
import type { RealtimeMessage } from '@signage/core/realtime/api';
import type { Feature } from '../platform/feature';
import { alertsWritten } from '../screens/events';
import { relayToApps } from '../screens/live';
import { sendDueNotices } from './dispatch';
import { countUnread, markAllRead, markRead, newAlerts, pageOfAlerts } from './list';
import { registerPushTokens } from './pushTokens';
import { readerOf, requireConfirmedEmail, saveSettings } from './settings';
import { registerWebhook } from './webhook';

const NOTIFY_MS = 2_000;

export function register(feature: Feature): void {
  const { services, mount } = feature;
  const { db, realtime, timers } = services;

  mount(alertRoutes.list, async ({ caller, query }) =>
    pageOfAlerts(db, caller.orgId, await readerOf(db, caller), query),
  );

  mount(alertRoutes.unread, async ({ caller }) => ({
    count: await countUnread(db, caller.orgId, await readerOf(db, caller)),
  }));

  mount(alertRoutes.markRead, ({ caller, body: { ids } }) =>
    db.transaction(async (tx) => {
      const reader = await readerOf(tx, caller);
      await (ids ? markRead(tx, caller.orgId, reader, ids) : markAllRead(tx, caller.orgId, reader));
      realtime.toUser<RealtimeMessage>(tx, caller.userId, { type: 'changed', resource: 'alerts' });
      return { count: await countUnread(tx, caller.orgId, await readerOf(tx, caller)) };
    }),
  );

  mount(alertRoutes.settings, ({ caller }) => readerOf(db, caller));

  mount(alertRoutes.updateSettings, async ({ caller, body }) => {
    if (body.email) await requireConfirmedEmail(db, caller.userId);
    const reader = await readerOf(db, caller);
    await saveSettings(db, reader.member_id, body);
    return { ...reader, ...body };
  });

  registerPushTokens(feature);
  registerWebhook(feature);

  relayToApps(services, alertsWritten, async (orgId, ids, partial): Promise<AlertMessage> => {
    return { type: 'alerts', alerts: await newAlerts(db, orgId, ids), partial };
  });
  timers.every('notify', NOTIFY_MS, () => sendDueNotices(services));
}
