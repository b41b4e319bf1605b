// Reading, saving and deleting app instances.
import { isDeepStrictEqual } from 'node:util';
import { findSource } from '@signage/content-apps/sources';
import type { Page } from '@signage/core/api/page';
import { fold } from '@signage/core/api/search';
import type { AppDraft, AppInstance } from '@signage/core/apps/api';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { contentChanged } from '../content/changes';
import { withContentLock } from '../content/lock';
import { releaseContent } from '../content/release';
import type { Db, Tx } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { matches } from '../platform/database/search';
import { found, invalid, only } from '../platform/errors';
import type { Services } from '../platform/services';
import { addressKeysOf, checkDraft } from './config';
import { load, TRIALS, type Loaded } from './load';
import { appData, appInstances, type AppInstanceRow } from './tables';

type Owned = { orgId: string; id: string };

const is = ({ orgId, id }: Owned) => and(eq(appInstances.org_id, orgId), eq(appInstances.id, id));

function select(db: Db, where: SQL | undefined) {
  const problem = sql<string | null>`coalesce(${appData.error}, ${appData.warning})`;
  return db
    .select({ ...getTableColumns(appInstances), fetched_at: appData.fetched_at, problem })
    .from(appInstances)
    .leftJoin(appData, eq(appData.instance_id, appInstances.id))
    .where(where);
}

export function listInstances(
  db: Db,
  orgId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<AppInstance>> {
  const { org_id, folded_name, id } = appInstances;
  return paginate({ cursor, by: [folded_name, id] }, ({ after, order, limit }) =>
    select(db, and(eq(org_id, orgId), matches(folded_name, q), after))
      .orderBy(...order)
      .limit(limit),
  );
}

export async function getInstance(db: Db, which: Owned): Promise<AppInstance> {
  return found(await select(db, is(which)), 'App');
}

/** Fetches what the settings point at, and refuses them if that fails. */
async function tryOut(services: Services, orgId: string, draft: AppDraft): Promise<Loaded | null> {
  const source = findSource(draft.app_key);
  if (!source) return null;
  await services.limits.take(TRIALS, orgId);
  const loaded = await load(services, source, draft);
  const [address] = addressKeysOf(draft.app_key);
  if (loaded.error !== null) throw invalid(loaded.error, address && `config.${address}`);
  return loaded;
}

async function keepData(tx: Tx, { id, revision }: AppInstanceRow, loaded: Loaded | null) {
  if (!loaded) return;
  const set = { ...loaded, revision };
  await tx
    .insert(appData)
    .values({ ...set, instance_id: id })
    .onConflictDoUpdate({ target: appData.instance_id, set });
}

export async function createInstance(
  services: Services,
  orgId: string,
  { name, ...input }: AppDraft & { name: string },
): Promise<AppInstance> {
  const draft = checkDraft(input);
  const loaded = await tryOut(services, orgId, draft);
  return services.db.transaction(async (tx) => {
    const values = { ...draft, org_id: orgId, name, folded_name: fold(name) };
    const row = only(await tx.insert(appInstances).values(values).returning());
    await keepData(tx, row, loaded);
    return getInstance(tx, { orgId, id: row.id });
  });
}

export async function updateInstance(
  services: Services,
  which: Owned,
  { name, config }: Partial<Pick<AppInstance, 'name' | 'config'>>,
): Promise<AppInstance> {
  const { orgId, id } = which;
  const before = await getInstance(services.db, which);
  const draft = config && checkDraft({ app_key: before.app_key, config });
  // A rename works even while the address is down.
  const changed = draft && !isDeepStrictEqual(draft.config, before.config) ? draft : undefined;
  if (!changed && name === undefined) return before;
  const loaded = changed ? await tryOut(services, orgId, changed) : null;

  return withContentLock(services.db, orgId, async (tx) => {
    const set = {
      ...(name !== undefined && { name, folded_name: fold(name) }),
      ...(changed && { config: changed.config, revision: sql`${appInstances.revision} + 1` }),
    };
    const row = found(await tx.update(appInstances).set(set).where(is(which)).returning(), 'App');
    await keepData(tx, row, loaded);
    await contentChanged(services, tx, orgId, [{ type: 'app', id }]);
    return getInstance(tx, which);
  });
}

export function deleteInstance(services: Services, which: Owned, force?: boolean): Promise<void> {
  return withContentLock(services.db, which.orgId, async (tx) => {
    await getInstance(tx, which);
    await releaseContent(services, tx, which.orgId, [{ type: 'app', id: which.id }], force);
    await tx.delete(appInstances).where(is(which));
  });
}
