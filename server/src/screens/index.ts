import { screenRoutes, type ScreenMessage } from '@signage/core/screens/api';
import { eq } from 'drizzle-orm';
import { sendDueNotices } from '../alerts/dispatch';
import { presenceOf } from '../devices/presence';
import { conflict } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { changeScreens } from './change';
import { failOverdueCommands, queueCommands } from './commands';
import { countScreens } from './counts';
import { deliveryOf } from './delivery';
import { screenDetail } from './detail';
import { commandsChanged, screensChanged } from './events';
import { commandsOf, heartbeatsOf, pruneHistory, uptimeOf } from './history';
import { relayToApps } from './live';
import { deleteScreen, pairNewScreen, replaceDevice, unpair } from './pairing';
import { playingOn } from './playing';
import { markSilentScreens } from './sweep';
import { screens } from './tables';
import { inOrderedPart, inSelection, requireScreens, sparsePart } from './targets';
import { pageOfScreens, screensById } from './view';

const SWEEP_MS = 15_000;

export function register({ services, mount }: Feature): void {
  const { db, timers, events, realtime } = services;

  mount(screenRoutes.list, ({ caller: { orgId }, query }) =>
    pageOfScreens(db, orgId, query.cursor, inOrderedPart(query), sparsePart(orgId, query)),
  );
  mount(screenRoutes.counts, ({ caller, query }) => countScreens(db, caller.orgId, query));
  mount(screenRoutes.delivery, ({ caller, body }) => deliveryOf(services, caller.orgId, body));
  mount(screenRoutes.playing, async ({ caller, body }) => ({
    by_screen: await playingOn(services, caller.orgId, body.screen_ids),
  }));
  mount(screenRoutes.get, ({ caller, params }) => screenDetail(services, caller.orgId, params.id));
  mount(screenRoutes.uptime, ({ caller, params }) => uptimeOf(services, caller.orgId, params.id));

  mount(screenRoutes.heartbeats, async ({ caller, params, query }) => {
    await requireScreens(db, caller.orgId, [params.id]);
    return heartbeatsOf(db, params.id, query.cursor);
  });

  mount(screenRoutes.commands, async ({ caller, params, query }) => {
    await requireScreens(db, caller.orgId, [params.id]);
    return commandsOf(db, params.id, query.cursor);
  });

  mount(screenRoutes.create, async ({ caller, body }) =>
    screenDetail(services, caller.orgId, await pairNewScreen(services, caller, body)),
  );

  mount(screenRoutes.pair, async ({ caller, params, body }) => {
    await requireScreens(db, caller.orgId, [params.id]);
    await replaceDevice(services, caller, params.id, body.pair_code);
    return screenDetail(services, caller.orgId, params.id);
  });

  mount(screenRoutes.unpair, async ({ caller: { orgId }, params }) => {
    await db.transaction((tx) => unpair(services, tx, orgId, params.id));
    return screenDetail(services, orgId, params.id);
  });

  mount(screenRoutes.update, async ({ caller: { orgId }, params, body }) => {
    await db.transaction((tx) =>
      changeScreens(services, tx, orgId, eq(screens.id, params.id), body),
    );
    return screenDetail(services, orgId, params.id);
  });

  mount(screenRoutes.remove, ({ caller, params, query }) =>
    db.transaction((tx) => deleteScreen(services, tx, caller.orgId, params.id, query.force)),
  );

  mount(screenRoutes.sendCommand, ({ caller: { orgId }, params, body }) =>
    db.transaction(async (tx) => {
      await requireScreens(tx, orgId, [params.id]);
      const [command] = await queueCommands(
        services,
        tx,
        orgId,
        eq(screens.id, params.id),
        body.kind,
      );
      if (!command) throw conflict('no_device', 'This screen has no device. Pair one first');
      return command;
    }),
  );

  mount(screenRoutes.bulk, ({ caller: { orgId }, body: { set = {}, command, ...selection } }) =>
    db.transaction(async (tx) => {
      if (selection.screen_ids) await requireScreens(tx, orgId, selection.screen_ids);
      const where = inSelection(selection);
      const done = command
        ? await queueCommands(services, tx, orgId, where, command)
        : await changeScreens(services, tx, orgId, where, set);
      return { count: done.length };
    }),
  );

  relayToApps(services, screensChanged, async (orgId, ids, partial): Promise<ScreenMessage> => {
    const rows = await screensById(db, orgId, ids);
    const removed_ids = ids.filter((id) => !rows.some((row) => row.id === id));
    return { type: 'screens', screens: rows, removed_ids, partial };
  });
  events.on(commandsChanged, ({ orgId, ids }) =>
    realtime.toOrgHere<ScreenMessage>(orgId, { type: 'commands', screen_ids: ids }),
  );

  timers.every('sweep', SWEEP_MS, async () => {
    await failOverdueCommands(services);
    if (await presenceOf(services).inGrace()) return;
    await markSilentScreens(services);
    await sendDueNotices(services);
  });
  timers.every('prune-screen-history', 3_600_000, () => pruneHistory(services));
}
