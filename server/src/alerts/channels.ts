// One incident goes out as pushes, emails and a webhook. All are sent only if `tx` commits.
import type { AlertMessage } from '@signage/core/alerts/api';
import { describeIncident, type Incident } from '@signage/core/alerts/wording';
import { and, arrayContains, eq, not } from 'drizzle-orm';
import { members, users } from '../accounts/tables';
import type { Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { DEFAULT_SWITCHES } from './settings';
import { alertSettings } from './tables';
import { queueWebhook } from './webhook';

type News = {
  status: Incident['status'];
  place: { id: string; org_id: string; name: string };
  screens: { id: string; name: string; reason: string | null }[];
};

export async function tellPeople(
  services: Services,
  tx: Db,
  { status, place, screens }: News,
): Promise<void> {
  const { realtime, mail, settings } = services;
  const { title, body } = describeIncident({ status, location_name: place.name, screens });
  const screen_id = screens.length === 1 ? (screens[0]?.id ?? null) : null;
  const push: AlertMessage = {
    type: 'push',
    title,
    body,
    organization_id: place.org_id,
    location_id: place.id,
    screen_id,
  };
  const url = `${settings.publicUrl}/app/${screen_id ? `screens/${screen_id}` : 'alerts'}`;

  const people = await tx
    .select({ id: users.id, address: users.email, chosen: alertSettings })
    .from(members)
    .innerJoin(users, eq(users.id, members.user_id))
    .leftJoin(alertSettings, eq(alertSettings.member_id, members.id))
    .where(
      and(
        eq(members.org_id, place.org_id),
        not(arrayContains(members.muted_location_ids, [place.id])),
      ),
    );
  for (const { id, address, chosen } of people) {
    const wants = chosen ?? DEFAULT_SWITCHES;
    if (status === 'online' && !wants.recoveries) continue;
    if (wants.push) realtime.toUser(tx, id, push);
    if (!wants.email) continue;
    await mail.send(tx, {
      to: address,
      subject: title,
      paragraphs: [`${title}.`, body],
      action: { label: 'Open the app', url },
      note: 'You can turn these emails off in the app’s settings, or mute this location.',
    });
  }

  await queueWebhook(services, tx, place.org_id, {
    event: `screens.${status}`,
    text: `${title} (${body})`,
    url,
    location: { id: place.id, name: place.name },
    screens,
  });
}
