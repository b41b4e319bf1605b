// Opens the database and builds everything that rests on it. Nothing is served or run yet.
import { clockFrom, type Clock } from './clock';
import { openDatabase, type Database } from './database/open';
import { isOutOfRoom, watchReserve } from './database/reserve';
import { createEvents } from './events/events';
import { connectPeers } from './events/peers';
import { openFiles } from './files/index';
import { createJobs } from './jobs/jobs';
import { createTimers } from './jobs/timers';
import { loadKeys } from './keys';
import { createLimits } from './limits';
import { createLog } from './log';
import { createMail } from './mail/mail';
import { createOutbound } from './outbound/outbound';
import { createRealtime } from './realtime/realtime';
import type { Services } from './services';
import type { Settings } from './settings';

export type OpenServices = { services: Services; database: Database; close(): Promise<void> };

export async function openServices(
  settings: Settings,
  clock: Clock = clockFrom(Date.now),
): Promise<OpenServices> {
  const log = createLog(settings.logLevel);
  const database = await openDatabase(settings, log);
  const { db, reserve } = database;
  const cleanUps: (() => unknown)[] = [database.close];
  const close = async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) {
      try {
        await cleanUp();
      } catch (err) {
        log.error({ err }, 'A part of the server did not stop cleanly');
      }
    }
  };

  try {
    const peers = settings.databaseUrl ? await connectPeers(settings.databaseUrl, log) : null;
    if (peers) cleanUps.push(peers.close);
    const events = createEvents(peers, log);
    cleanUps.push(events.flush);
    const jobs = await createJobs(database, events, log);
    const timers = createTimers(peers, log);
    const keys = await loadKeys(db);
    const limits = createLimits(db, clock);
    timers.every('prune-rate-limits', 3_600_000, limits.prune);
    if (database.tidy) timers.every('tidy-database', 10_000, database.tidy);
    if (reserve) timers.every('refill-reserve', 1000, watchReserve(reserve, log));

    const services: Services = {
      settings,
      clock,
      log,
      db,
      events,
      jobs,
      timers,
      limits,
      mail: createMail(settings, jobs),
      realtime: createRealtime(events),
      keys,
      files: await openFiles(settings, keys.installationId),
      isOutOfRoom: () => reserve !== undefined && isOutOfRoom(reserve),
      outbound: createOutbound({
        allowHosts: settings.fetchAllowHosts,
        contact: settings.supportEmail ?? settings.publicUrl,
      }),
      onStop: (cleanUp) => void cleanUps.push(cleanUp),
    };
    return {
      services,
      database,
      async close() {
        await Promise.all([timers.stop(), jobs.stop()]);
        await close();
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}
