// An organisation with one of everything that a route can name by id.
import { randomUUID } from 'node:crypto';
import { layoutRoutes } from '@signage/core/layouts/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { supportRoutes } from '@signage/core/support/api';
import { teamRoutes } from '@signage/core/team/api';
import { eq } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { members } from '../../src/accounts/tables';
import { alerts } from '../../src/alerts/tables';
import { appInstances } from '../../src/apps/tables';
import { devices } from '../../src/devices/tables';
import { locations } from '../../src/locations/tables';
import { assets, folders, uploads } from '../../src/media/tables';
import { hashToken, randomToken } from '../../src/platform/keys';
import { scheduleRules, takeovers } from '../../src/schedules/tables';
import { commands, screens } from '../../src/screens/tables';
import { tags } from '../../src/tags/tables';
import type { TestServer } from '../server';

export type World = Awaited<ReturnType<typeof createWorld>>;
export type Kind = keyof World['ids'];

/** Everything in it is called `name`, so that a leak can be searched for. */
export async function createWorld(server: TestServer, name: string) {
  const owner = await server.signUp({ organizationName: name });
  const colleague = await server.addMember(owner, 'editor', `${name}-${randomUUID()}@example.com`);
  const now = server.clock.iso();
  const org_id = owner.orgId;
  const named = { org_id, name, folded_name: name };
  async function insert<T extends PgTable>(table: T, values: PgInsertValue<T>): Promise<string> {
    const id = randomUUID();
    await server.db.insert(table).values({ id, ...values });
    return id;
  }

  const location = await insert(locations, { ...named, time_zone: 'Europe/Paris' });
  const tag = await insert(tags, named);
  const folder = await insert(folders, named);
  const fileHash = hashToken(org_id);
  const asset = await insert(assets, {
    ...named,
    kind: 'image',
    mime: 'image/png',
    bytes: 1,
    state: 'ready',
    playable: [{ hash: fileHash, bytes: 1, mime: 'image/png', width: 1, height: 1 }],
    created_at: now,
  });
  await insert(uploads, {
    org_id,
    asset_id: asset,
    kind: 'image',
    bytes: 1,
    state: 'failed',
    active_at: now,
  });
  const app = await insert(appInstances, { ...named, app_key: 'clock', config: {} });
  const layout = await owner.call(layoutRoutes.create, {
    body: { name, width: 1920, height: 1080 },
  });
  const playlist = await owner.call(playlistRoutes.create, {
    body: {
      name,
      items: [
        { item_type: 'asset', item_id: asset },
        { item_type: 'app', item_id: app },
      ],
    },
  });
  const content = { org_id, content_type: 'playlist', content_id: playlist.id } as const;

  const screen = await insert(screens, {
    ...named,
    location_id: location,
    folded_location: name,
    tag_ids: [tag],
    status: 'online',
    status_since: now,
    orientation: 'landscape',
    assigned_type: 'playlist',
    assigned_id: playlist.id,
    created_at: now,
  });
  const deviceToken = randomToken();
  const player = {
    resolution: '1920x1080',
    orientation: 'landscape',
    player_version: name,
  } as const;
  await insert(devices, {
    ...player,
    token_hash: hashToken(deviceToken),
    screen_id: screen,
    last_heartbeat_at: now,
  });
  const pairCode = randomUUID().slice(0, 6).toUpperCase().replaceAll('0', 'X').replaceAll('1', 'Y');
  await insert(devices, {
    ...player,
    token_hash: randomToken(),
    pair_code: pairCode,
    code_expires_at: server.clock.iso(900_000),
  });

  const [member] = await server.db
    .select()
    .from(members)
    .where(eq(members.user_id, colleague.userId));
  const invitation = await owner.call(teamRoutes.invite, {
    body: { email: `${name}@example.com`, role: 'viewer' },
  });
  const ids = {
    organization: org_id,
    member: member!.id,
    invitation: invitation.id,
    ticket: (await owner.call(supportRoutes.create, { body: { message: name } })).id,
    location,
    tag,
    folder,
    asset,
    app,
    layout: layout.id,
    playlist: playlist.id,
    screen,
    command: await insert(commands, {
      screen_id: screen,
      kind: 'refresh',
      state: 'delivered',
      created_at: now,
    }),
    alert: await insert(alerts, {
      org_id,
      screen_id: screen,
      from_status: 'offline',
      to_status: 'online',
      reason: name,
      at: now,
      since: now,
    }),
    rule: await insert(scheduleRules, {
      ...content,
      start_date: '2020-01-01',
      start_time: '00:00',
      end_time: '24:00',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      priority: 5,
      created_at: now,
    }),
    takeover: await insert(takeovers, {
      ...content,
      all_screens: true,
      screen_ids: [],
      location_ids: [],
      starts_at: now,
    }),
  };
  return { owner, device: server.as(deviceToken), pairCode, fileHash, ids };
}
