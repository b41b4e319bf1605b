// An instance's data, fetched when someone asks and it is due: once for all screens and processes.
import { setTimeout } from 'node:timers/promises';
import { findSource, type AnySource } from '@signage/content-apps/sources';
import { and, eq, lte } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { found } from '../platform/errors';
import { perServer, type Services } from '../platform/services';
import { load } from './load';
import { appData, appInstances, type AppInstanceRow } from './tables';

/** If the process that is fetching dies, another takes over after this long. */
const LEASE_MS = 60_000;
/** A slow source keeps nobody waiting: past this they get the last good data. */
const PATIENCE_MS = 3000;

const stateOf = perServer(() => ({
  refreshing: new Map<string, Promise<void>>(),
  texts: new LRUCache<string, string>({ maxSize: 16e6, sizeCalculation: (text) => text.length }),
}));

async function refresh(services: Services, source: AnySource, instance: AppInstanceRow) {
  const { db, clock } = services;
  const { id, revision } = instance;
  const due_at = clock.iso(LEASE_MS);
  const claimed = await db
    .insert(appData)
    .values({ instance_id: id, revision, due_at })
    .onConflictDoUpdate({
      target: appData.instance_id,
      set: { due_at },
      setWhere: lte(appData.due_at, clock.iso()),
    })
    .returning({ id: appData.instance_id });
  if (!claimed.length) return;
  const loaded = await load(services, source, instance);
  // If the settings changed meanwhile, this is the old address's data.
  await db
    .update(appData)
    .set(loaded)
    .where(and(eq(appData.instance_id, id), eq(appData.revision, revision)));
}

function refreshOnce(services: Services, source: AnySource, instance: AppInstanceRow) {
  const { refreshing } = stateOf(services);
  const running = refresh(services, source, instance)
    .catch((err: unknown) => services.log.warn({ err }, 'An app’s data was not stored'))
    .finally(() => refreshing.delete(instance.id));
  refreshing.set(instance.id, running);
}

async function dataText(services: Services, id: string, version: string): Promise<string> {
  const { texts } = stateOf(services);
  const held = texts.get(version);
  if (held) return held;
  const [row] = await services.db
    .select({ data: appData.data })
    .from(appData)
    .where(eq(appData.instance_id, id));
  if (row) texts.set(version, row.data);
  return row?.data ?? 'null';
}

/** `AppData` as JSON text, since the same megabytes may go to a thousand screens. */
export async function savedDataJson(
  services: Services,
  orgId: string,
  id: string,
): Promise<string> {
  const { db, clock } = services;
  const { refreshing } = stateOf(services);
  const { due_at, fetched_at, error } = appData;
  const read = async () =>
    found(
      await db
        .select({ instance: appInstances, due_at, fetched_at, error })
        .from(appInstances)
        .leftJoin(appData, eq(appData.instance_id, appInstances.id))
        .where(and(eq(appInstances.id, id), eq(appInstances.org_id, orgId))),
      'App',
    );

  let state = await read();
  const source = findSource(state.instance.app_key);
  if (source && (state.due_at ?? '') <= clock.iso() && !refreshing.has(id)) {
    refreshOnce(services, source, state.instance);
  }
  if (refreshing.has(id)) {
    await Promise.race([refreshing.get(id), setTimeout(PATIENCE_MS, null, { ref: false })]);
    state = await read();
  }
  const version = `${id} ${state.instance.revision} ${state.fetched_at}`;
  const data = state.fetched_at ? await dataText(services, id, version) : 'null';
  const rest = JSON.stringify({ fetched_at: state.fetched_at, error: state.error });
  return `{"data":${data},${rest.slice(1)}`;
}
