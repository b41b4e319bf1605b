// Keeps and follows the record of what each playlist and layout holds.
import type { ContentRef, ProgrammeRef } from '@signage/core/content/refs';
import { and, eq } from 'drizzle-orm';
import { among } from '../platform/database/among';
import type { Db, Tx } from '../platform/database/db';
import { keyOf, requireContent } from './lookup';
import { contentUses } from './tables';

/** Records that `holder` now holds exactly `refs`. Answers 404 if a new one does not exist. */
export async function recordUses(
  tx: Tx,
  orgId: string,
  holder: ProgrammeRef,
  refs: ContentRef[],
): Promise<void> {
  const ofHolder = eq(contentUses.holder_id, holder.id);
  const before = await tx
    .select({ type: contentUses.item_type, id: contentUses.item_id })
    .from(contentUses)
    .where(ofHolder);
  const added = new Map(refs.map((ref) => [keyOf(ref), ref]));
  const dropped = before.filter((ref) => !added.delete(keyOf(ref))).map(({ id }) => id);

  if (dropped.length > 0)
    await tx.delete(contentUses).where(and(ofHolder, among(contentUses.item_id, dropped)));
  if (added.size === 0) return;
  await requireContent(tx, orgId, [...added.values()]);
  const row = { org_id: orgId, holder_type: holder.type, holder_id: holder.id };
  await tx
    .insert(contentUses)
    .values([...added.values()].map(({ type, id }) => ({ ...row, item_type: type, item_id: id })));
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
