// What the generated tests cannot read from a schema: which kind of thing an id names, and values
// that pass a rule across fields. A route with an id that is not known here fails by name.
import type { Kind, World } from './world';

/** By `<route> <field>`, by field or, for `:id`, by the part of the path before it. */
export const KIND_OF: Record<string, Kind> = {
  '/members': 'member',
  '/invitations': 'invitation',
  '/tickets': 'ticket',
  '/locations': 'location',
  '/tags': 'tag',
  '/folders': 'folder',
  '/assets': 'asset',
  '/app-instances': 'app',
  '/device/apps': 'app',
  '/device/commands': 'command',
  '/layouts': 'layout',
  '/playlists': 'playlist',
  '/screens': 'screen',
  '/schedule-rules': 'rule',
  '/takeovers': 'takeover',
  organization_id: 'organization',
  location_id: 'location',
  tag_id: 'tag',
  add_tag_id: 'tag',
  remove_tag_id: 'tag',
  folder_id: 'folder',
  parent_id: 'folder',
  asset_id: 'asset',
  screen_id: 'screen',
  content_id: 'playlist',
  takeover_id: 'takeover',
  playing_content_id: 'playlist',
  playing_source_id: 'asset',
  'POST /alerts/read id': 'alert',
  'POST /content/cards id': 'asset',
  'POST /device/deleted id': 'asset',
  'POST /schedule-rules/preview id': 'rule',
  'POST /schedule-rules/conflicts id': 'rule',
};

/** The values of a `…type` field that say what the id beside it names. */
export const KIND_OF_TYPE: Record<string, Kind> = {
  asset: 'asset',
  media: 'asset',
  app: 'app',
  layout: 'layout',
  playlist: 'playlist',
  screen: 'screen',
  location: 'location',
  tag: 'tag',
};

/** Ids that the client makes up, and that are never looked up outside its own rows. */
export const CLIENTS_OWN = /(^|\.)(client_id|items\.id|playing_item_id)$/;

export const valuesIn = ({ owner, pairCode, fileHash }: World): Record<string, unknown> => ({
  email: 'someone@example.com',
  password: owner.password,
  current_password: owner.password,
  pair_code: pairCode,
  hash: fileHash,
  time_zone: 'Europe/Paris',
  start_time: '09:00',
  end_time: '17:00',
  to: '2027-02-15T09:00:00Z',
  width: 1920,
  height: 1080,
  w: 400,
  h: 400,
  background: '#000000',
  color: '#ffffff',
  image: 'c2FtcGxl',
  mime: 'image/png',
  bytes: 1000,
  app_key: 'clock',
  version: 1,
});

type Body = Record<string, unknown>;

const someScreens = (body: Body) =>
  body.screen_ids || body.filter ? body : { filter: {}, ...body };

/** Adds what a route needs beyond its required fields. */
export const COMPLETE: Record<string, (body: Body, world: World) => Body> = {
  'PATCH /locations/:id': (body) => ({ name: 'Renamed', ...body }),
  'PATCH /screens/:id': (body) => ({ name: 'Renamed', ...body }),
  'PATCH /schedule-rules/:id': (body) => ({ priority: 2, ...body }),
  'PUT /playlists/:id/order': (body) => ({ ...body, positions: [2, 1] }),
  'POST /screens/bulk': (body) => someScreens(body.set ? body : { ...body, command: 'refresh' }),
  'POST /schedule-rules/effects/assignment': someScreens,
  'POST /schedule-rules/effects/move': someScreens,
  'POST /schedule-rules/preview': (body, { ids }) =>
    body.location_id ? body : { screen_id: ids.screen, ...body },
  'POST /takeovers': (body) =>
    body.screen_ids || body.location_ids ? body : { ...body, all_screens: true },
};
