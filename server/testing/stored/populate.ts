// Fills a server with one of every kind of stored thing, and notes what it then answers.
import { accountRoutes } from '@signage/core/accounts/api';
import { alertRoutes } from '@signage/core/alerts/api';
import { appRoutes } from '@signage/core/apps/api';
import { layoutRoutes } from '@signage/core/layouts/api';
import { assetRoutes, folderRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { takeoverRoutes } from '@signage/core/schedules/api';
import { supportRoutes } from '@signage/core/support/api';
import { tagRoutes } from '@signage/core/tags/api';
import { teamRoutes } from '@signage/core/team/api';
import { eq } from 'drizzle-orm';
import { rss } from '../../../content-apps/testing/documents';
import { startFeedServer } from '../../../content-apps/testing/feedServer';
import { measure, originalKey } from '../../src/media/storedFiles';
import { assets, uploads } from '../../src/media/tables';
import { assetItem } from '../content';
import { fleetOf } from '../fleet';
import { download, factsOf, sendPiece, solidImage, uploadAsset } from '../media';
import { registerPlayer } from '../players';
import { addRule, hours } from '../schedules';
import {
  startTestServer,
  type Account,
  type Client,
  type TestServer,
  type TestServerOptions,
} from '../server';

/** Each of these has a meaning in a row's text form. */
const AWKWARD = `Café "A", (B) {C} \\N 'NULL' 菜单 🍰`;

const LISTS = [
  ...['/me', '/members', '/invitations', '/tickets', '/locations', '/tags', '/folders'],
  ...['/playlists', '/layouts', '/app-instances', '/schedule-rules', '/takeovers', '/screens'],
  ...['/alerts', '/notification-settings', '/push-tokens', '/webhook'],
];

/** Plain JSON, so that it can be kept beside a fixture. */
export type Evidence = Awaited<ReturnType<typeof populate>>;

/** What users put in. Counts and labels that are worked out from it may change between versions. */
const KEPT_FIELDS = [
  ...['items', 'id', 'name', 'email', 'role', 'message', 'time_zone', 'parent_id', 'folder_id'],
  ...['item_type', 'item_id', 'duration_s', 'zones', 'text', 'config', 'url', 'secret', 'token'],
  ...['content_id', 'start_date', 'start_time', 'end_time', 'weekdays', 'priority', 'screen_ids'],
  ...['status', 'tag_ids', 'assigned_id', 'to_status', 'read', 'recoveries', 'errors', 'kind'],
  ...['state', 'bytes', 'page_count', 'created_at', 'plan_status', 'trial_ends_at'],
];

async function answersOf(client: Client, paths: string[]): Promise<Record<string, object>> {
  const answers = paths.map(async (path) => {
    const answer = JSON.parse(String(await download(client, path)));
    return [path, JSON.parse(JSON.stringify(answer, KEPT_FIELDS))];
  });
  return Object.fromEntries(await Promise.all(answers));
}

async function addPeople(server: TestServer, owner: Account): Promise<void> {
  await server.addMember(owner, 'editor', 'editor@example.com');
  await owner.call(teamRoutes.invite, { body: { email: 'viewer@example.com', role: 'viewer' } });
  await owner.call(supportRoutes.create, { body: { message: `${AWKWARD}\nA second line` } });
  await server.call(accountRoutes.requestMagicLink, { body: { email: owner.email } });
  await owner.call(alertRoutes.addPushToken, { body: { token: 'phone', platform: 'ios' } });
  await owner.call(alertRoutes.updateSettings, { body: { recoveries: false } });
}

async function addContent(owner: Account, feed: string) {
  const name = AWKWARD;
  const outer = await owner.call(folderRoutes.create, { body: { name } });
  const inner = await owner.call(folderRoutes.create, { body: { name, parent_id: outer.id } });
  const media = [
    await uploadAsset(owner, { ...(await solidImage('teal')), folder_id: inner.id }),
    await uploadAsset(owner, 'one-second.mp4'),
    await uploadAsset(owner, 'three-pages.pdf'),
  ];
  const app = await owner.call(appRoutes.create, {
    body: { app_key: 'rss', name, config: { url: feed } },
  });
  const zones = [{ x: 0, y: 0, w: 1920, h: 1080, type: 'text' as const, text: name }];
  const layout = await owner.call(layoutRoutes.create, {
    body: { name, width: 1920, height: 1080, zones },
  });
  const items = [
    ...media.map(assetItem),
    { item_type: 'app' as const, item_id: app.id },
    { item_type: 'layout' as const, item_id: layout.id },
  ];
  const playlist = await owner.call(playlistRoutes.create, { body: { name, items } });
  await owner.call(playlistRoutes.reorder, {
    params: { id: playlist.id },
    body: { version: playlist.version, positions: [1, 3, 2, 5, 4] },
  });
  return { media, app, layout, playlist };
}

/** One upload that has half arrived, and one that has arrived but has not been processed. */
async function addUnfinished({ db, services }: TestServer, owner: Account) {
  const file = await solidImage('orange');
  const half = await owner.call(assetRoutes.create, { body: factsOf(file) });
  await sendPiece(owner, half.upload_url, 0, file.data.subarray(0, 40));
  await sendPiece(owner, half.upload_url, 40, file.data.subarray(40, 80));

  const { asset } = await owner.call(assetRoutes.create, { body: factsOf(file) });
  await db.update(assets).set({ state: 'processing' }).where(eq(assets.id, asset.id));
  const [upload] = await db
    .update(uploads)
    .set({ state: 'processing', received_bytes: file.data.length })
    .where(eq(uploads.asset_id, asset.id))
    .returning();
  await services.files.writePiece(originalKey(upload!.id), 0, file.data);
  return {
    halfSent: { id: half.asset.id, url: half.upload_url, base64: file.data.toString('base64') },
    unprocessed: { id: asset.id, uploadId: upload!.id },
  };
}

async function populate(server: TestServer, feeds: Awaited<ReturnType<typeof startFeedServer>>) {
  const fleet = await fleetOf(server);
  const { owner } = fleet;
  await addPeople(server, owner);
  const feed = feeds.put('/news', rss('News', [{ title: 'Hello' }]));
  const { media, app, layout, playlist } = await addContent(owner, feed);
  const content = { content_type: 'playlist' as const, content_id: playlist.id };

  await registerPlayer(server);
  const player = await fleet.online({ name: AWKWARD });
  const screen = `/screens/${player.screenId}`;
  const tag = await owner.call(tagRoutes.create, { body: { name: 'Window' } });
  await fleet.change(player, {
    tag_ids: [tag.id],
    assigned_type: 'playlist',
    assigned_id: playlist.id,
  });
  await addRule(owner, { ...content, ...hours('22:00', '06:00') });
  await owner.call(takeoverRoutes.create, {
    body: { ...content, screen_ids: [player.screenId], duration_minutes: null },
  });
  await player.beat({ storage_free_mb: 10, errors: [AWKWARD] });
  await fleet.command(player, 'refresh');
  const { items: alerts } = await owner.call(alertRoutes.list);
  await owner.call(alertRoutes.markRead, { body: { ids: [alerts[0]!.id] } });
  await server.jobsDone();
  await owner.call(alertRoutes.setWebhook, { body: { url: `${feeds.origin}/hook` } });
  const unfinished = await addUnfinished(server, owner);

  const urls = media.flatMap((asset) => [asset.url, asset.original_url, asset.thumbnail_url]);
  const hashes = urls
    .filter((url) => url !== null)
    .map(async (url) => [url, (await measure(await download(server, url))).hash]);
  return {
    at: server.clock.iso(),
    owner: {
      email: owner.email,
      password: owner.password,
      accessToken: owner.token,
      refreshToken: owner.session.refresh_token,
    },
    player: {
      token: player.token,
      screenId: player.screenId,
      playlistId: playlist.id,
      appId: app.id,
    },
    ...unfinished,
    files: Object.fromEntries(await Promise.all(hashes)) as Record<string, string>,
    answers: await answersOf(owner, [
      ...LISTS,
      ...[`${screen}/heartbeats`, `${screen}/commands`],
      ...[`/playlists/${playlist.id}`, `/layouts/${layout.id}`],
      ...media.map(({ id }) => `/assets/${id}`),
    ]),
  };
}

/** Invitations hold this address, whichever port the server has. */
export const SAME_ADDRESS = { PUBLIC_URL: 'https://signage.example.com' };

export async function startPopulated({ env, ...options }: TestServerOptions = {}) {
  const feeds = await startFeedServer();
  const server = await startTestServer({
    ...options,
    env: { ...SAME_ADDRESS, FETCH_ALLOW_HOSTS: feeds.host, ...env },
  });
  try {
    server.clock.freeze();
    return { server, evidence: await populate(server, feeds) };
  } catch (error) {
    await server.close();
    throw error;
  } finally {
    await feeds.close();
  }
}
