import { fold } from '@signage/core/api/search';
import { layoutInput, layoutRoutes as routes } from '@signage/core/layouts/api';
import type { LayoutDetail, LayoutInput } from '@signage/core/layouts/api';
import { refsOfZones } from '@signage/core/layouts/zones';
import { and, eq } from 'drizzle-orm';
import { cardsOf } from '../content/cards';
import { contentChanged } from '../content/changes';
import { idsOf, recordUses } from '../content/holders';
import { withContentLock } from '../content/lock';
import { releaseContent } from '../content/release';
import type { Db } from '../platform/database/db';
import { paginate } from '../platform/database/paginate';
import { matches } from '../platform/database/search';
import { conflict, found, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { validate } from '../platform/http/validate';
import { layouts } from './tables';

type Row = typeof layouts.$inferSelect;

async function getLayout(db: Db, orgId: string, id: string): Promise<Row> {
  return found(
    await db
      .select()
      .from(layouts)
      .where(and(eq(layouts.org_id, orgId), eq(layouts.id, id))),
    'Layout',
  );
}

export function mountEditing({ services, mount }: Feature): void {
  const { db, clock } = services;
  const columnsOf = (input: LayoutInput) => ({
    ...input,
    folded_name: fold(input.name),
    updated_at: clock.iso(),
  });
  const heldBy = (row: Row): string[] => idsOf(refsOfZones(row.zones));
  const withCards = async (row: Row): Promise<LayoutDetail> => ({
    ...row,
    cards: await cardsOf(services, row.org_id, heldBy(row)),
  });

  mount(routes.list, async ({ caller: { orgId }, query: { q, cursor } }) => {
    const page = await paginate(
      { cursor, by: [layouts.folded_name, layouts.id] },
      ({ after, order, limit }) =>
        db
          .select()
          .from(layouts)
          .where(and(eq(layouts.org_id, orgId), matches(layouts.folded_name, q), after))
          .orderBy(...order)
          .limit(limit),
    );
    const cards = await cardsOf(services, orgId, page.items.flatMap(heldBy));
    const items = page.items.map((row) => {
      const held = new Set(heldBy(row));
      return { ...row, cards: cards.filter(({ id }) => held.has(id)) };
    });
    return { ...page, items };
  });

  mount(routes.get, async ({ caller, params }) =>
    withCards(await getLayout(db, caller.orgId, params.id)),
  );

  mount(routes.create, ({ caller: { orgId }, body }) =>
    withContentLock(db, orgId, async (tx) => {
      const row = only(
        await tx
          .insert(layouts)
          .values({ ...columnsOf(body), org_id: orgId })
          .returning(),
      );
      await recordUses(tx, orgId, { type: 'layout', id: row.id }, refsOfZones(row.zones));
      return row;
    }).then(withCards),
  );

  mount(
    routes.update,
    ({ caller: { orgId }, params: { id }, body: { version: basedOn, ...changes } }) =>
      withContentLock(db, orgId, async (tx) => {
        const { name, width, height, background, zones, version } = await getLayout(tx, orgId, id);
        if (basedOn && basedOn !== version)
          throw conflict('stale_version', 'Someone else changed this layout first');
        const input = validate(layoutInput, { name, width, height, background, zones, ...changes });
        const ref = { type: 'layout', id } as const;
        await recordUses(tx, orgId, ref, refsOfZones(input.zones));
        await contentChanged(services, tx, orgId, [ref]);
        return only(
          await tx
            .update(layouts)
            .set({ ...columnsOf(input), version: version + 1 })
            .where(eq(layouts.id, id))
            .returning(),
        );
      }).then(withCards),
  );

  mount(routes.remove, ({ caller: { orgId }, params, query }) =>
    withContentLock(db, orgId, async (tx) => {
      const { id } = await getLayout(tx, orgId, params.id);
      await releaseContent(services, tx, orgId, [{ type: 'layout', id }], query.force);
      await tx.delete(layouts).where(eq(layouts.id, id));
    }),
  );
}
