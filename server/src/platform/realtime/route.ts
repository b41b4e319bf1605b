// `/realtime`. A socket lasts only as long as the session and role that opened it.
import { REALTIME_PING_MS, SOCKET_CLOSE, type RealtimeMessage } from '@signage/core/realtime/api';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { accessChanged, identitiesOf } from '../../accounts/identities';
import { asMember, type Member } from '../http/access';
import type { Services } from '../services';
import { closeFor, mountSocket, sendText } from './sockets';

export function mountRealtime(http: FastifyInstance, services: Services): void {
  const { events, realtime, clock, log } = services;
  const identities = identitiesOf(services);
  const open = new Map<WebSocket, { member: Member; answered: boolean }>();
  const send = (socket: WebSocket, message: RealtimeMessage) =>
    sendText(socket, JSON.stringify(message));

  async function recheck(socket: WebSocket, member: Member): Promise<void> {
    try {
      const identity = await identities.ofSession(member.sessionId, member.orgId);
      const { role } = asMember(identity, 'member', clock.now());
      if (role !== member.role) socket.close(SOCKET_CLOSE.accessChanged, 'role_changed');
    } catch (error) {
      closeFor(socket, error, log);
    }
  }

  mountSocket(http, log, {
    path: '/realtime',
    authenticate: async (token) => asMember(await identities.ofToken(token), 'member', clock.now()),
    open(socket, member) {
      const state = { member, answered: true };
      open.set(socket, state);
      realtime.join(socket, member.orgId, member.userId);
      socket.on('pong', () => (state.answered = true)).once('close', () => open.delete(socket));
      // Access may have changed while the token was being looked up.
      void recheck(socket, member);
    },
  });

  events.on(accessChanged, ({ userId, orgId }) => {
    for (const [socket, { member }] of open) {
      if (member.userId !== userId && member.orgId !== orgId) continue;
      void recheck(socket, member).then(() => send(socket, { type: 'changed', resource: 'me' }));
    }
  });
  events.onResync(() => {
    for (const [socket, { member }] of open) {
      void recheck(socket, member).then(() => send(socket, { type: 'resync' }));
    }
  });

  const pings = setInterval(() => {
    for (const [socket, state] of open) {
      if (!state.answered) socket.terminate();
      else socket.ping();
      state.answered = false;
      send(socket, { type: 'ping' });
    }
  }, REALTIME_PING_MS);
  services.onStop(() => clearInterval(pings));
}
