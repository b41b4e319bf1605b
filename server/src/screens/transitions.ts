// The one place where a status changes. The status, its alert and its notice commit together.
import type { ScreenStatus } from '@signage/core/screens/screen';
import { noteChanges } from '../alerts/notices';
import { rawQuery, type Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { alertsWritten, announce, screensChanged } from './events';

export type Transition = {
  id: string;
  org_id: string;
  from_status: ScreenStatus;
  to_status: ScreenStatus;
  reason: string | null;
  since: string;
};

const RECORD = `
  with change as (
    select * from json_to_recordset($1) as c(
      id uuid, org_id uuid, from_status text, to_status text, reason text, since timestamptz)
  ), moved as (
    update screens set status = to_status, attention_reason = reason, status_since = since
    from change where screens.id = change.id
  )
  insert into alerts (org_id, screen_id, from_status, to_status, reason, since, at, is_news)
  select org_id, id, from_status, to_status, reason, since, $2,
    (from_status, to_status) <> ('unpaired', 'online')
  from change
  returning id, org_id`;

/** The caller holds each screen's lock, and read `from_status` under it. */
export async function recordTransitions(
  services: Services,
  tx: Db,
  transitions: Transition[],
): Promise<void> {
  if (transitions.length === 0) return;
  const { clock, events } = services;
  await noteChanges(services, tx, transitions);
  const written = await rawQuery(tx, RECORD, [JSON.stringify(transitions), clock.iso()]);
  announce(events, tx, screensChanged, transitions);
  announce(events, tx, alertsWritten, written.rows);
}
