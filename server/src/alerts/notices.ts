// Turns changes of status into notices: what people are to be told, and from when.
import { FLAP_WINDOW_MS, holdFor } from '@signage/core/alerts/damping';
import type { ScreenStatus } from '@signage/core/screens/screen';
import { isFailure } from '@signage/core/screens/status';
import { and, count, gt, inArray, not, or } from 'drizzle-orm';
import { among } from '../platform/database/among';
import { rawQuery, type Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { alerts, notices } from './tables';

const NOTE_FAILURES = `
  insert into notices (screen_id, status, due_at, reported)
  select id, status, due_at, false from json_to_recordset($1) as n(id uuid, status text, due_at timestamptz)
  on conflict (screen_id) do update set status = excluded.status, due_at = excluded.due_at`;

/** Call it before the changes' own alerts are written, since it counts the earlier ones. */
export async function noteChanges(
  { clock }: Services,
  tx: Db,
  changes: { id: string; to_status: ScreenStatus }[],
): Promise<void> {
  const idsOf = (status: ScreenStatus): string[] =>
    changes.filter((change) => change.to_status === status).map((change) => change.id);
  const failures = changes.filter((change) => isFailure(change.to_status));

  if (failures.length < changes.length) {
    const isBack = among(notices.screen_id, idsOf('online'));
    // A failure that ended before anyone was told of it is never mentioned.
    await tx
      .delete(notices)
      .where(or(among(notices.screen_id, idsOf('unpaired')), and(isBack, not(notices.reported))));
    await tx.update(notices).set({ status: 'online', due_at: clock.iso() }).where(isBack);
  }
  if (failures.length === 0) return;

  const recent = await tx
    .select({ id: alerts.screen_id, count: count() })
    .from(alerts)
    .where(
      and(
        among(
          alerts.screen_id,
          failures.map((change) => change.id),
        ),
        inArray(alerts.to_status, ['offline', 'attention']),
        gt(alerts.at, clock.iso(-FLAP_WINDOW_MS)),
      ),
    )
    .groupBy(alerts.screen_id);
  const earlier = new Map(recent.map((row) => [row.id, row.count]));
  const rows = failures.map(({ id, to_status }) => ({
    id,
    status: to_status,
    due_at: clock.iso(holdFor(earlier.get(id) ?? 0)),
  }));
  await rawQuery(tx, NOTE_FAILURES, [JSON.stringify(rows)]);
}
