import { accountRoutes as routes } from '@signage/core/accounts/api';
import { DAY_MS } from '@signage/core/accounts/roles';
import { deviceRoutes } from '@signage/core/device/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createWorld } from '../../../testing/routes/world';
import { useServer } from '../../../testing/useServer';
import { addMember } from '../create';
import { changePlan } from '../plan';
import { organizations } from '../tables';

const server = await useServer();
server.clock.freeze();

const daysLeft = async (who) => (await who.call(routes.me)).organization.trial_days_left;
const write = (who) => who.send(playlistRoutes.create, { body: { name: 'Menu' } });
const change = (who, plan, which = undefined) =>
  changePlan(server.services, who.email.toUpperCase(), plan, which);

test('Acceptance 11: the trial ends by the clock; writes stop, reads and screens go on', async () => {
  const { owner, device } = await createWorld(server, 'shop');
  const manifest = await device.call(deviceRoutes.manifest);
  server.clock.advance(7 * DAY_MS - 1);
  expect([await daysLeft(owner), (await write(owner)).status]).toEqual([1, 201]);

  server.clock.advance(1);
  const { status, body } = await write(owner);
  expect([await daysLeft(owner), status, body.code]).toEqual([0, 403, 'plan_expired']);
  expect((await owner.call(playlistRoutes.list)).items).toHaveLength(2);
  expect(await device.call(deviceRoutes.manifest)).toEqual(manifest);
  const { email, password } = owner;
  expect((await server.call(routes.logIn, { body: { email, password } })).plan_status).toBe(
    'expired',
  );
});

test('the operator extends, expires and activates, with effect at once', async () => {
  const owner = await server.signUp();
  const socket = await owner.connect();
  await change(owner, { action: 'extend', days: 10 });
  expect(await daysLeft(owner)).toBe(17);
  expect(await socket.next('changed')).toEqual({ type: 'changed', resource: 'me' });

  await change(owner, { action: 'expire' });
  expect((await write(owner)).status).toBe(403);
  await change(owner, { action: 'extend', days: 3 });
  expect(await daysLeft(owner)).toBe(3);

  await change(owner, { action: 'activate' });
  server.clock.advance(400 * DAY_MS);
  expect([await daysLeft(owner), (await write(owner)).status]).toEqual([null, 201]);
  await expect(change(owner, { action: 'extend', days: 3 })).rejects.toThrow('is active');
});

test('a plan is never changed by guess', async () => {
  const [owner, other] = [
    await server.signUp(),
    await server.signUp({ organizationName: 'Other' }),
  ];
  await expect(
    change(await server.addMember(owner, 'editor'), { action: 'expire' }),
  ).rejects.toThrow('owns no');
  await addMember(server.services, server.db, other.orgId, owner.userId, 'owner');
  await expect(change(owner, { action: 'expire' })).rejects.toThrow('--organization');
  expect(await change(owner, { action: 'expire' }, 'Other')).toBe('Other: expired');
  expect(await daysLeft(owner)).toBe(7);
});

test('deleting the only member’s account deletes the organisation and revokes its players', async () => {
  const { owner, device, ids } = await createWorld(server, 'shop');
  const remove = (password) => owner.send(routes.deleteAccount, { body: { password } });
  await device.call(deviceRoutes.manifest);
  await owner.fetch(`/members/${ids.member}`, { method: 'DELETE' });
  expect([(await remove('wrong')).status, (await remove(owner.password)).status]).toEqual([
    400, 204,
  ]);

  expect(await server.db.$count(organizations, eq(organizations.id, owner.orgId))).toBe(0);
  expect([
    (await owner.send(routes.me)).status,
    (await device.send(deviceRoutes.manifest)).status,
  ]).toEqual([401, 401]);
});

test('deleting a member’s account leaves the organisation and their work', async () => {
  const owner = await server.signUp();
  const editor = await server.addMember(owner, 'editor');
  await write(editor);
  await editor.call(routes.deleteAccount, { body: { password: editor.password } });
  expect((await owner.call(playlistRoutes.list)).items).toHaveLength(1);
});
