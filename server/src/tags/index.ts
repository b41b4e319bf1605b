import { fold } from '@signage/core/api/search';
import { tagRoutes, type Tag } from '@signage/core/tags/api';
import { and, eq } from 'drizzle-orm';
import { lockContent } from '../content/lock';
import { paginate } from '../platform/database/paginate';
import { matches } from '../platform/database/search';
import { conflict, found, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { changeScreens } from '../screens/change';
import { countByTag } from '../screens/counts';
import { releaseTarget } from '../screens/release';
import { screens } from '../screens/tables';
import { matchingFilter } from '../screens/targets';
import { tags } from './tables';

export function register({ services, mount }: Feature): void {
  const { db } = services;
  const isTag = (orgId: string, id: string) => and(eq(tags.org_id, orgId), eq(tags.id, id));

  async function withCount(tag: typeof tags.$inferSelect): Promise<Tag> {
    const tagged = and(eq(screens.org_id, tag.org_id), matchingFilter({ tag_id: tag.id }));
    return { ...tag, screen_count: await db.$count(screens, tagged) };
  }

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

  mount(tagRoutes.list, async ({ caller: { orgId }, query: { q, cursor } }) => {
    const counts = await countByTag(db, orgId);
    const page = await paginate({ cursor, by: [tags.folded_name] }, ({ after, order, limit }) =>
      db
        .select()
        .from(tags)
        .where(and(eq(tags.org_id, orgId), matches(tags.folded_name, q), after))
        .orderBy(...order)
        .limit(limit),
    );
    return {
      ...page,
      items: page.items.map((tag) => ({ ...tag, screen_count: counts[tag.id] ?? 0 })),
    };
  });

  mount(tagRoutes.get, async ({ caller, params }) =>
    withCount(found(await db.select().from(tags).where(isTag(caller.orgId, params.id)), 'Tag')),
  );

  mount(tagRoutes.create, async ({ caller: { orgId }, body }) => {
    const row = { ...(await freeName(orgId, body.name)), org_id: orgId };
    return { ...only(await db.insert(tags).values(row).returning()), screen_count: 0 };
  });

  mount(tagRoutes.update, async ({ caller: { orgId }, params: { id }, body }) => {
    const names = await freeName(orgId, body.name, id);
    return withCount(
      found(await db.update(tags).set(names).where(isTag(orgId, id)).returning(), 'Tag'),
    );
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
