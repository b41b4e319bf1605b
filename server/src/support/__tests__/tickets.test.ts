import { randomUUID } from 'node:crypto';
import { supportRoutes as routes } from '@signage/core/support/api';
import { expect, test } from 'vitest';
import { createWorld } from '../../../testing/routes/world';
import { useServer } from '../../../testing/useServer';
import { answerTicket, closeTicket, listTickets } from '../desk';

const server = await useServer({ env: { SUPPORT_EMAIL: 'desk@example.com' } });
const deskMail = async (words) =>
  (await server.mailTo('desk@example.com')).filter(({ text }) => text.includes(words));

test('a message sent many times, even at once, is one ticket and one mail', async () => {
  const owner = await server.signUp({ plan: 'expired' });
  const body = { message: 'Please activate us', client_id: randomUUID() };
  const tickets = await Promise.all([1, 2, 3].map(() => owner.call(routes.create, { body })));
  tickets.push(await owner.call(routes.create, { body }));
  expect(new Set(tickets.map(({ id }) => id)).size).toBe(1);
  expect(await deskMail(body.message)).toHaveLength(1);

  const stranger = await server.signUp();
  expect((await stranger.call(routes.create, { body })).user_id).toBe(stranger.userId);
});

test('a screen’s diagnostics reach the operator', async () => {
  const { owner, ids } = await createWorld(server, 'lobby');
  const ticket = await owner.call(routes.create, {
    body: { message: 'It is black', screen_id: ids.screen },
  });
  expect(ticket).toMatchObject({ screen_name: 'lobby', state: 'open' });
  expect((await deskMail('It is black'))[0].text).toMatch(
    /Europe\/Paris.*Status: online.*1920x1080/s,
  );
});

test('members see their own tickets, and owners see all with their writers', async () => {
  const owner = await server.signUp();
  const viewer = await server.addMember(owner, 'viewer');
  const { id } = await owner.call(routes.create, { body: { message: 'About the bill' } });
  await viewer.call(routes.create, { body: { message: 'No sound' } });
  const seenBy = async (who) => (await who.call(routes.list)).items.map(({ message }) => message);
  expect([await seenBy(viewer), await seenBy(owner)]).toEqual([
    ['No sound'],
    ['No sound', 'About the bill'],
  ]);
  expect((await owner.call(routes.list)).items).toMatchObject([
    { user_email: viewer.email },
    { user_email: owner.email },
  ]);
  expect((await viewer.send(routes.get, { params: { id } })).status).toBe(404);
});

test('an answer appears in the open app and by mail', async () => {
  const owner = await server.signUp();
  const { id } = await owner.call(routes.create, { body: { message: 'How do I rotate?' } });
  const socket = await owner.connect();
  expect(await listTickets(server.services, false)).toContain(id);

  await answerTicket(server.services, id.slice(0, 8), 'In the screen’s settings.');
  await socket.next('changed', ({ resource }) => resource === 'tickets');
  expect(await owner.call(routes.get, { params: { id } })).toMatchObject({
    state: 'answered',
    answers: [{ text: 'In the screen’s settings.' }],
  });
  expect((await server.mailTo(owner.email))[0].text).toContain('In the screen’s settings.');
  expect(await listTickets(server.services, false)).not.toContain(id);

  await closeTicket(server.services, id);
  expect(await listTickets(server.services, true)).toContain(`${id}  closed`);
  await expect(closeTicket(server.services, '%')).rejects.toThrow('No ticket');
});
