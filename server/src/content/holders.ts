// Keeps and follows the record of what each playlist and layout holds.
import type { ContentRef, ProgrammeRef } from '@signage/core/content/refs';
import { and, eq } from 'drizzle-orm';
import { among } from '../platform/database/among';
import { rawQuery, type Db, type Tx } from '../platform/database/db';
import { only } from '../platform/errors';
import { keyOf, requireContent } from './lookup';
import { contentUses } from './tables';

/** As `keyOf` writes them, and in one row, since 200 rows take several times as long to read. */
const HELD = `select string_agg(concat(item_type, ':', item_id), ' ') as held
  from content_uses where holder_id = $1`;

const ADD = `insert into content_uses (org_id, holder_type, holder_id, item_type, item_id)
  select $1, $2, $3, * from json_to_recordset($4) as item(type text, id uuid)`;

/** Records that `holder` now holds exactly `refs`. Answers 404 if a new one does not exist. */
export async function recordUses(
  tx: Tx,
  orgId: string,
  holder: ProgrammeRef,
  refs: ContentRef[],
): Promise<void> {
  const { held } = only((await rawQuery(tx, HELD, [holder.id])).rows);
  const before: string[] = held?.split(' ') ?? [];
  const added = new Map(refs.map((ref) => [keyOf(ref), ref]));
  const dropped = before.filter((key) => !added.delete(key)).map((key) => key.replace(/.*:/, ''));

  if (dropped.length > 0)
    await tx
      .delete(contentUses)
      .where(and(eq(contentUses.holder_id, holder.id), among(contentUses.item_id, dropped)));
  if (added.size === 0) return;
  await requireContent(tx, orgId, [...added.values()]);
  await rawQuery(tx, ADD, [orgId, holder.type, holder.id, JSON.stringify([...added.values()])]);
}

/** The playlists and layouts that hold any of these directly. */
export function holdersOf(db: Db, itemIds: string[]): Promise<ProgrammeRef[]> {
  return db
    .selectDistinct({ type: contentUses.holder_type, id: contentUses.holder_id })
    .from(contentUses)
    .where(among(contentUses.item_id, itemIds));
}

export function idsOf(refs: ContentRef[], type?: ContentRef['type']): string[] {
  return refs.filter((ref) => !type || ref.type === type).map(({ id }) => id);
}
