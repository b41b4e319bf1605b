// How each member wants to be told.
import type { NotificationSettings } from '@signage/core/alerts/api';
import type { Placeholder, SQL } from 'drizzle-orm';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { members, users } from '../accounts/tables';
import { statement, type Db } from '../platform/database/db';
import { conflict, found } from '../platform/errors';
import type { Member } from '../platform/http/access';
import { alertSettings } from './tables';

export const DEFAULT_SWITCHES = { push: true, email: false, recoveries: false };

export type Reader = NotificationSettings & { member_id: string; read_through: number };

export const isCaller = ({
  orgId,
  userId,
}: Record<'orgId' | 'userId', string | Placeholder>): SQL =>
  sql`${members.org_id} = ${orgId} and ${members.user_id} = ${userId}`;

const selectReader = statement((db) =>
  db
    .select({ id: members.id, muted: members.muted_location_ids, chosen: alertSettings })
    .from(members)
    .leftJoin(alertSettings, eq(alertSettings.member_id, members.id))
    .where(isCaller({ orgId: sql.placeholder('orgId'), userId: sql.placeholder('userId') })),
);

export async function readerOf(db: Db, caller: Member): Promise<Reader> {
  const rows = await selectReader(db, caller);
  const { id, muted, chosen } = found(rows, 'Member');
  return {
    ...DEFAULT_SWITCHES,
    read_through: 0,
    ...chosen,
    member_id: id,
    muted_location_ids: muted,
  };
}

export async function saveSettings(
  db: Db,
  member_id: string,
  changes: Partial<typeof alertSettings.$inferInsert>,
): Promise<void> {
  await db
    .insert(alertSettings)
    .values({ ...DEFAULT_SWITCHES, ...changes, member_id })
    .onConflictDoUpdate({ target: alertSettings.member_id, set: { ...changes, member_id } });
}

/** Anyone can sign up with anyone's address, so alerts go only to one that has been proved. */
export async function requireConfirmedEmail(db: Db, userId: string): Promise<void> {
  if (await db.$count(users, and(eq(users.id, userId), isNotNull(users.confirmed_at)))) return;
  throw conflict(
    'email_unconfirmed',
    'Confirm your email address first, with the link that was mailed to you',
  );
}
