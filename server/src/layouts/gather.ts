// Finds a brief's materials in the library, without reading all of it.
import { and, desc, eq, inArray, isNotNull, like, ne, or, sql } from 'drizzle-orm';
import { appInstances } from '../apps/tables';
import { assets } from '../media/tables';
import type { Db } from '../platform/database/db';
import type { Brief } from './designer/brief';
import type { Materials, Picture } from './designer/materials';
import { chooseMaterials, stemOf } from './designer/materials';

const SHORTLIST = 100;

export async function gatherMaterials(db: Db, orgId: string, brief: Brief): Promise<Materials> {
  const { id, name, folded_name, width, height, look } = assets;
  const usable = and(
    eq(assets.org_id, orgId),
    ne(assets.kind, 'document'),
    isNotNull(assets.playable),
  );
  const select = () => db.select({ id, name, folded_name, width, height, look }).from(assets);

  // Keywords are letters and digits only, so they need no escaping.
  const hits = brief.keywords.map((word) => like(folded_name, `%${stemOf(word)}%`));
  const hitCount = sql.join(
    hits.map((hit) => sql`(${hit})::int`),
    sql` + `,
  );
  const named =
    hits.length === 0
      ? []
      : await select()
          .where(and(usable, or(...hits)))
          .orderBy(desc(hitCount), desc(assets.created_at))
          .limit(SHORTLIST);
  const newest = await select().where(usable).orderBy(desc(assets.created_at)).limit(SHORTLIST);
  const rows = [...new Map([...named, ...newest].map((row) => [row.id, row])).values()];
  const pictures = rows.flatMap(({ look, width, height, ...row }): Picture[] =>
    look && width && height ? [{ ...row, ...look, width, height }] : [],
  );

  const apps = await db
    .select({
      id: appInstances.id,
      name: appInstances.name,
      folded_name: appInstances.folded_name,
      app_key: appInstances.app_key,
    })
    .from(appInstances)
    .where(and(eq(appInstances.org_id, orgId), inArray(appInstances.app_key, brief.appKeys)))
    .orderBy(appInstances.folded_name);
  return chooseMaterials(brief, { pictures, apps });
}
