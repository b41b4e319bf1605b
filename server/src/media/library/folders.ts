// Folders. Every change holds the content lock, so two moves cannot close a cycle between them.
import { fold } from '@signage/core/api/search';
import { folderRoutes } from '@signage/core/media/api';
import type { FolderDetail } from '@signage/core/media/asset';
import { MAX_FOLDER_DEPTH } from '@signage/core/media/rules';
import type { RealtimeMessage } from '@signage/core/realtime/api';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { lockContent } from '../../content/lock';
import type { Db, Tx } from '../../platform/database/db';
import { paginate } from '../../platform/database/paginate';
import { matches } from '../../platform/database/search';
import { conflict, found, invalid, only } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { assets, folders } from '../tables';
import { folderIs, inFolder, levelsIn, pathTo } from './tree';

const withCounts = {
  ...getTableColumns(folders),
  asset_count: sql<number>`(
    select coalesce(sum(count), 0)::int from asset_counts c
    where c.org_id = folders.org_id and c.place = folders.id)`,
  folder_count: sql<number>`(select count(*)::int from folders f where f.parent_id = folders.id)`,
};

async function readFolder(db: Db, orgId: string, id: string): Promise<FolderDetail> {
  const rows = await db.select(withCounts).from(folders).where(folderIs(orgId, id));
  return { ...found(rows, 'Folder'), path: await pathTo(db, orgId, id) };
}

function foldersIn(tx: Tx, orgId: string, parentId: string | null) {
  return tx
    .select()
    .from(folders)
    .where(and(eq(folders.org_id, orgId), inFolder(folders.parent_id, parentId)));
}

/** Refuses a cycle, too deep a place, and a name that is already there. */
async function checkPlace(
  tx: Tx,
  orgId: string,
  { id, name, parent_id }: { id?: string; name: string; parent_id: string | null },
): Promise<void> {
  const path = await pathTo(tx, orgId, parent_id);
  if (path.some((outer) => outer.id === id)) {
    throw invalid('A folder cannot go inside itself', 'parent_id');
  }
  if (path.length + (id ? await levelsIn(tx, id) : 1) > MAX_FOLDER_DEPTH) {
    throw invalid(`Folders can be at most ${MAX_FOLDER_DEPTH} deep`, 'parent_id');
  }
  const siblings = await foldersIn(tx, orgId, parent_id);
  if (siblings.some((other) => other.id !== id && other.folded_name === fold(name))) {
    const message = `A folder named “${name}” is already there`;
    throw conflict('name_taken', message, { fields: { name: message } });
  }
}

/** Moves what a folder holds up to its parent, numbering any folder whose name is taken there. */
async function dissolve(tx: Tx, orgId: string, id: string): Promise<void> {
  const folder = found(await tx.select().from(folders).where(folderIs(orgId, id)), 'Folder');
  const { parent_id } = folder;
  const siblings = (await foldersIn(tx, orgId, parent_id)).filter((one) => one.id !== folder.id);
  const taken = new Set(siblings.map((sibling) => sibling.folded_name));

  for (const child of await foldersIn(tx, orgId, id)) {
    let { name } = child;
    for (let copy = 2; taken.has(fold(name)); copy++) name = `${child.name.slice(0, 74)} (${copy})`;
    taken.add(fold(name));
    await tx
      .update(folders)
      .set({ parent_id, name, folded_name: fold(name) })
      .where(eq(folders.id, child.id));
  }
  await tx.update(assets).set({ folder_id: parent_id }).where(eq(assets.folder_id, id));
  await tx.delete(folders).where(eq(folders.id, id));
}

export function mountFolders({ services: { db, realtime }, mount }: Feature): void {
  // Assets show their folder's name and may have moved, and they are too many to send.
  const refetchAssets = (tx: Tx, orgId: string): void =>
    realtime.toOrg<RealtimeMessage>(tx, orgId, { type: 'changed', resource: 'assets' });

  mount(folderRoutes.list, ({ query, caller: { orgId } }) =>
    paginate({ cursor: query.cursor, by: [folders.folded_name, folders.id] }, (window) =>
      db
        .select(withCounts)
        .from(folders)
        .where(
          and(
            eq(folders.org_id, orgId),
            inFolder(folders.parent_id, query.parent_id),
            matches(folders.folded_name, query.q),
            window.after,
          ),
        )
        .orderBy(...window.order)
        .limit(window.limit),
    ),
  );

  mount(folderRoutes.get, ({ params, caller }) => readFolder(db, caller.orgId, params.id));

  mount(folderRoutes.create, ({ body: { name, parent_id = null }, caller: { orgId } }) =>
    db.transaction(async (tx) => {
      await lockContent(tx, orgId);
      await checkPlace(tx, orgId, { name, parent_id });
      const values = { org_id: orgId, parent_id, name, folded_name: fold(name) };
      return readFolder(tx, orgId, only(await tx.insert(folders).values(values).returning()).id);
    }),
  );

  mount(folderRoutes.update, ({ params, body, caller: { orgId } }) =>
    db.transaction(async (tx) => {
      await lockContent(tx, orgId);
      const { id, name, parent_id } = { ...(await readFolder(tx, orgId, params.id)), ...body };
      await checkPlace(tx, orgId, { id, name, parent_id });
      await tx
        .update(folders)
        .set({ name, parent_id, folded_name: fold(name) })
        .where(eq(folders.id, id));
      refetchAssets(tx, orgId);
      return readFolder(tx, orgId, id);
    }),
  );

  mount(folderRoutes.remove, ({ params, caller: { orgId } }) =>
    db.transaction(async (tx) => {
      await lockContent(tx, orgId);
      await dissolve(tx, orgId, params.id);
      refetchAssets(tx, orgId);
    }),
  );
}
