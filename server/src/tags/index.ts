import { fold } from '@signage/core/api/search';
import { tagRoutes, type Tag } from '@signage/core/tags/api';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { lockContent } from '../content/lock';
import { paginate } from '../platform/database/paginate';
import { reader } from '../platform/database/reader';
import { matches } from '../platform/database/search';
import { conflict, found, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { changeScreens } from '../screens/change';
import { screenCount } from '../screens/counts';
import { releaseTarget } from '../screens/release';
import { matchingFilter } from '../screens/targets';
import { tags } from './tables';

const readTags = reader({
  ...getTableColumns(tags),
  screen_count: screenCount(tags.org_id, { tag_id: tags.id }),
});

export function register({ services, mount }: Feature): void {
  const { db } = services;
  const isTag = (orgId: string, id: string) => and(eq(tags.org_id, orgId), eq(tags.id, id));

  const tagOf = async (orgId: string, id: string): Promise<Tag> =>
    found(await readTags(db, sql`${tags} where ${isTag(orgId, id)}`), 'Tag');

  /** A tag may keep its own name, in another letter case. */
  async function freeName(orgId: string, name: string, ownId?: string) {
    const folded_name = fold(name);
    const [taken] = await db
      .select()
      .from(tags)
      .where(and(eq(tags.org_id, orgId), eq(tags.folded_name, folded_name)));
    if (!taken || taken.id === ownId) return { name, folded_name };
    const message = `There is already a tag called ${taken.name}`;
    throw conflict('name_taken', message, { fields: { name: message } });
  }

  mount(tagRoutes.list, ({ caller: { orgId }, query: { q, cursor } }) =>
    paginate({ cursor, by: [tags.folded_name] }, ({ rowsOf, orderBy }) => {
      const page = rowsOf(tags, and(eq(tags.org_id, orgId), matches(tags.folded_name, q)));
      return readTags(db, sql`${page} ${orderBy}`);
    }),
  );

  mount(tagRoutes.get, ({ caller, params }) => tagOf(caller.orgId, params.id));

  mount(tagRoutes.create, async ({ caller: { orgId }, body }) => {
    const row = { ...(await freeName(orgId, body.name)), org_id: orgId };
    return { ...only(await db.insert(tags).values(row).returning()), screen_count: 0 };
  });

  mount(tagRoutes.update, async ({ caller: { orgId }, params: { id }, body }) => {
    const names = await freeName(orgId, body.name, id);
    await db.update(tags).set(names).where(isTag(orgId, id));
    return tagOf(orgId, id);
  });

  mount(tagRoutes.remove, ({ caller: { orgId }, params: { id }, query }) =>
    db.transaction(async (tx) => {
      await lockContent(tx, orgId);
      await releaseTarget(services, tx, orgId, { type: 'tag', id }, query.force);
      const tagged = matchingFilter({ tag_id: id });
      await changeScreens(services, tx, orgId, tagged, { remove_tag_ids: [id] });
      await tx.delete(tags).where(isTag(orgId, id));
    }),
  );
}
