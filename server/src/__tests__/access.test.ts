// Generated from the routes that the server really has, so that a new one cannot be forgotten.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { nameOf } from '../../testing/routes/requests';
import { createWorld } from '../../testing/routes/world';
import { useServer } from '../../testing/useServer';
import { members } from '../accounts/tables';
import { FEATURES } from '../features';

const routes = [];
const recorder = {
  register({ http }) {
    http.get('/forgotten', () => 'open');
    http.addHook('onRoute', (route) => void routes.push(route));
  },
};
const server = await useServer({ features: [recorder, ...FEATURES] });
const listed = routes.flatMap(({ method, url, config }) =>
  [method].flat().map((one) => ({ method: one, path: url, access: config?.access })),
);

const { owner, device } = await createWorld(server, 'shop');
const removed = await server.addMember(owner, 'owner');
await server.db.delete(members).where(eq(members.user_id, removed.userId));
const CALLERS = {
  nobody: server,
  forger: server.as('not-a-token'),
  device,
  removed,
  viewer: await server.addMember(owner, 'viewer'),
  editor: await server.addMember(owner, 'editor'),
  'expired owner': await server.signUp({ plan: 'expired' }),
  owner,
};

const ADMITTED = {
  device: ['device'],
  user: ['removed', 'viewer', 'editor', 'expired owner', 'owner'],
  member: ['viewer', 'editor', 'expired owner', 'owner'],
  editor: ['editor', 'owner'],
  owner: ['owner'],
  owner_any_plan: ['expired owner', 'owner'],
};

const PUBLIC = [
  /^POST \/auth\/(signup|login|refresh|logout|magic-link|magic\/verify|reset-link|reset)$/,
  /^POST \/invitations\/(preview|accept)$/,
  /^(GET|HEAD) \/(signup|signup\.js|open\/magic|open\/reset)$/,
  /^POST \/device\/register$/,
  // The token is in the first message, or the address is signed.
  /^(GET|HEAD) \/(device\/socket|files\/)/,
];

const OPEN_TO_VIEWERS = [
  // What is their own.
  /^POST \/(me\/(password|delete|organization)|organization\/leave|organizations|tickets)$/,
  /^POST \/auth\/(confirm|confirm-link|handover)$/,
  /^(POST \/alerts\/read|PATCH \/notification-settings|PUT \/locations\/:id\/mute)$/,
  /^(POST|DELETE) \/push-tokens/,
  // Reads that take a body.
  /^POST \/(previews|content\/cards|screens\/(delivery|playing))$/,
  /^POST \/schedule-rules\/(preview|conflicts|effects\/.+)$/,
];

const OPEN_AFTER_EXPIRY = [/^DELETE \/(members\/:id|invitations\/:id|webhook)$/];

function unlisted(accesses, patterns, methods = /./) {
  return listed
    .filter(({ access, method }) => accesses.includes(access) && methods.test(method))
    .map(nameOf)
    .filter((name) => !patterns.some((pattern) => pattern.test(name)));
}
const WRITES = /POST|PUT|PATCH|DELETE/;

test('only the listed routes are public', () => {
  expect(unlisted(['public'], PUBLIC)).toEqual([]);
});

test('Acceptance 9 and 11: viewers and expired organisations can make only the listed writes', () => {
  expect(unlisted(['user', 'member'], OPEN_TO_VIEWERS, WRITES)).toEqual([]);
  expect(unlisted(['owner_any_plan'], OPEN_AFTER_EXPIRY, WRITES)).toEqual([]);
});

test('a route that names no access answers nobody', async () => {
  expect([
    (await server.fetch('/forgotten')).status,
    (await owner.fetch('/forgotten')).status,
  ]).toEqual([403, 403]);
});

test.each(listed.filter(({ access }) => access !== 'public'))(
  '$method $path is for $access',
  async ({ method, path, access }) => {
    // The unknown field stops an admitted caller at validation, so nothing is changed.
    const url = `${path.replace(/:\w+|\*/g, randomUUID())}?unknown=1`;
    const outcomes = {};
    const expected = {};
    for (const [who, client] of Object.entries(CALLERS)) {
      const response = await client.fetch(url, { method });
      await response.arrayBuffer();
      outcomes[who] = [401, 403].includes(response.status) ? response.status : 'admitted';
      const signedIn = access !== 'device' && ADMITTED.user.includes(who);
      expected[who] = ADMITTED[access].includes(who) ? 'admitted' : signedIn ? 403 : 401;
    }
    expect(outcomes).toEqual(expected);
  },
);
