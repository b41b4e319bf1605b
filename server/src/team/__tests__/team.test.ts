import { accountRoutes } from '@signage/core/accounts/api';
import { DAY_MS } from '@signage/core/accounts/roles';
import { locationRoutes } from '@signage/core/locations/api';
import { SOCKET_CLOSE } from '@signage/core/realtime/api';
import { teamRoutes as routes } from '@signage/core/team/api';
import { describe, expect, test } from 'vitest';
import { addLocation } from '../../../testing/players';
import { useServer } from '../../../testing/useServer';

const server = await useServer();

const invite = (owner, email, role = 'editor') =>
  owner.call(routes.invite, { body: { email, role } });
const tokenOf = ({ accept_url }) => new URL(accept_url).searchParams.get('token');
const accept = (invitation, password = 'a long password') =>
  server.send(routes.acceptInvitation, { body: { token: tokenOf(invitation), password } });
const meAs = (session) => server.as(session.access_token).call(accountRoutes.me);
const team = async (owner) => (await owner.call(routes.members)).items;
const paramsOf = async (owner, who) => ({
  id: (await team(owner)).find((m) => m.user_id === who.userId).id,
});

describe('invitations', () => {
  test('a new person sets a password and joins with the role, once', async () => {
    const owner = await server.signUp();
    const invitation = await invite(owner, ' New@Example.com', 'viewer');
    expect((await server.mailTo('new@example.com'))[0].link).toBe(invitation.accept_url);
    expect(
      await server.call(routes.previewInvitation, { body: { token: tokenOf(invitation) } }),
    ).toEqual({
      email: 'new@example.com',
      role: 'viewer',
      organization_name: 'Corner Café',
      has_account: false,
    });
    expect((await accept(invitation, 'short')).body.fields).toHaveProperty('password');

    const me = await meAs((await accept(invitation)).body);
    // The owner could have used the link, so it does not prove the mailbox.
    expect([me.role, me.organization.id, me.user.email_confirmed]).toEqual([
      'viewer',
      owner.orgId,
      false,
    ]);
    expect((await accept(invitation)).body.code).toBe('link_invalid');
    expect((await owner.call(routes.invitations)).items).toEqual([]);
  });

  test('an existing account needs its own password, and can then switch', async () => {
    const [owner, guest] = [await server.signUp(), await server.signUp()];
    const invitation = await invite(owner, guest.email);
    expect((await accept(invitation, 'the owner’s choice')).status).toBe(401);
    const session = (await accept(invitation, guest.password)).body;
    expect((await meAs(session)).organizations).toHaveLength(2);

    const body = { organization_id: guest.orgId };
    const back = await server
      .as(session.access_token)
      .call(accountRoutes.switchOrganization, { body });
    const refreshed = await server.call(accountRoutes.refresh, {
      body: { refresh_token: back.refresh_token },
    });
    expect([(await meAs(refreshed)).role, (await meAs(session)).role]).toEqual(['owner', 'editor']);
  });

  test('a link expires, is revived by sending it again, and dies when replaced or revoked', async () => {
    const owner = await server.signUp({ plan: 'active' });
    const first = await invite(owner, 'slow@example.com');
    const works = async (invitation) =>
      (await server.send(routes.previewInvitation, { body: { token: tokenOf(invitation) } }))
        .status === 200;
    server.clock.advance(7 * DAY_MS);
    expect([await works(first), (await owner.call(routes.invitations)).items[0].expired]).toEqual([
      false,
      true,
    ]);
    await owner.call(routes.resendInvitation, { params: { id: first.id } });
    expect(await works(first)).toBe(true);

    const second = await invite(owner, 'slow@example.com', 'viewer');
    expect([await works(first), await works(second)]).toEqual([false, true]);
    await owner.call(routes.revokeInvitation, { params: { id: second.id } });
    expect(await works(second)).toBe(false);
    expect(await server.mailTo('slow@example.com')).toHaveLength(3);
  });

  test('a member cannot be invited', async () => {
    const owner = await server.signUp();
    expect(
      (await owner.send(routes.invite, { body: { email: owner.email, role: 'viewer' } })).status,
    ).toBe(409);
  });

  test('a removed owner cannot get back in with a link they saw', async () => {
    const owner = await server.signUp();
    const leaver = await server.addMember(owner, 'owner');
    const links = [
      await invite(leaver, 'backdoor@example.com', 'owner'),
      await invite(owner, 'hire@example.com'),
    ];
    await owner.call(routes.removeMember, { params: await paramsOf(owner, leaver) });
    for (const link of links) expect((await accept(link)).status).toBe(400);
    expect(
      (await accept({ accept_url: (await server.mailTo('hire@example.com')).at(-1).link })).status,
    ).toBe(200);
  });
});

describe('members', () => {
  test('a demoted or removed member loses access at once, sockets included', async () => {
    const owner = await server.signUp();
    const member = await server.addMember(owner, 'owner');
    const params = await paramsOf(owner, member);
    const [first, bystander] = [await member.connect(), await owner.connect()];
    expect((await member.send(routes.members)).status).toBe(200);

    await owner.call(routes.changeRole, { params, body: { role: 'viewer' } });
    expect((await member.send(routes.members)).body.code).toBe('role_forbids');
    expect(await first.closed).toBe(SOCKET_CLOSE.accessChanged);

    const second = await member.connect();
    await owner.call(routes.removeMember, { params });
    expect((await member.send(routes.members)).body.code).toBe('no_organization');
    expect([await second.closed, await (await member.connect()).closed]).toEqual([4403, 4403]);
    await bystander.next('changed', ({ resource }) => resource === 'members');
  });

  test('the last owner can neither leave, be demoted, be removed nor delete their account', async () => {
    const owner = await server.signUp();
    await server.addMember(owner, 'editor');
    const params = await paramsOf(owner, owner);
    const answers = [
      await owner.send(accountRoutes.leaveOrganization),
      await owner.send(routes.changeRole, { params, body: { role: 'editor' } }),
      await owner.send(routes.removeMember, { params }),
      await owner.send(accountRoutes.deleteAccount, { body: { password: owner.password } }),
    ];
    expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
      Array(4).fill('409 last_owner'),
    );
  });

  test('of two owners who leave or remove each other at once, one remains', async () => {
    for (let round = 0; round < 6; round++) {
      const a = await server.signUp();
      const b = await server.addMember(a, 'owner');
      const [ofA, ofB] = [await paramsOf(a, a), await paramsOf(a, b)];
      const answers = await Promise.all(
        round % 2
          ? [a.send(accountRoutes.leaveOrganization), b.send(accountRoutes.leaveOrganization)]
          : [
              a.send(routes.removeMember, { params: ofB }),
              b.send(routes.removeMember, { params: ofA }),
            ],
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([204, round % 2 ? 409 : 403]);
    }
  });

  test('someone who has left can start an organisation of their own', async () => {
    const member = await server.addMember(await server.signUp(), 'viewer');
    const start = () => member.send(accountRoutes.createOrganization, { body: { name: 'Mine' } });
    expect((await start()).status).toBe(409);
    await member.call(accountRoutes.leaveOrganization);
    expect(await member.call(accountRoutes.me)).toMatchObject({
      organization: null,
      organizations: [],
    });
    expect(await meAs((await start()).body)).toMatchObject({ role: 'owner', plan_status: 'trial' });
  });

  test('the list pages, and a search treats % and _ as letters', async () => {
    const owner = await server.signUp({ email: 'a_z@example.com' });
    for (let n = 0; n < 55; n++) await server.addMember(owner, 'viewer', `a${n}z@example.com`);
    const first = await owner.call(routes.members);
    const second = await owner.call(routes.members, { query: { cursor: first.next_cursor } });
    expect([first.items.length, second.next_cursor]).toEqual([50, null]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(56);
    const search = async (q) =>
      (await owner.call(routes.members, { query: { q } })).items.map(({ email }) => email);
    expect([await search('A_Z'), await search('%')]).toEqual([['a_z@example.com'], []]);
  });
});

test('the organisation and one member can be read, with that member’s muted locations', async () => {
  const owner = await server.signUp();
  const viewer = await server.addMember(owner, 'viewer');
  const { id } = await addLocation(owner);
  await viewer.call(locationRoutes.mute, { params: { id }, body: { muted: true } });
  expect(await owner.call(routes.member, { params: await paramsOf(owner, viewer) })).toMatchObject({
    email: viewer.email,
    muted_location_ids: [id],
  });
  expect(await viewer.call(accountRoutes.organization)).toMatchObject({
    id: owner.orgId,
    plan_status: 'trial',
  });
});
