// Messages to open apps, on whichever process their sockets are.
import type { WebSocket } from 'ws';
import type { Db } from '../database/db';
import { defineEvent, type Events } from '../events/events';
import { sendText } from './sockets';

type Message = { type: string };

export type Realtime = {
  /** Inside a transaction, these two send after its commit. */
  toOrg<M extends Message>(db: Db, orgId: string, message: M): void;
  /** Reaches the user's apps whichever organisation they have open. */
  toUser<M extends Message>(db: Db, userId: string, message: M): void;
  /** For an event's listener, which already runs on every process: this one's sockets only. */
  toOrgHere<M extends Message>(orgId: string, message: M): void;
  isWatchedHere(orgId: string): boolean;
  /** Until it closes, the socket gets this organisation's and this user's messages. */
  join(socket: WebSocket, orgId: string, userId: string): void;
};

const sent = defineEvent<{ room: string; message: Message }>('realtime');

export function createRealtime(events: Events): Realtime {
  // Users' and organisations' ids are both UUIDs, so they share one map.
  const rooms = new Map<string, Set<WebSocket>>();

  function sendHere(room: string, message: Message): void {
    const sockets = rooms.get(room);
    if (!sockets) return;
    const text = JSON.stringify(message);
    for (const socket of sockets) sendText(socket, text);
  }

  const send = (db: Db, room: string, message: Message) =>
    events.publish(db, sent, { room, message });
  events.on(sent, ({ room, message }) => sendHere(room, message));

  return {
    toOrg: send,
    toUser: send,
    toOrgHere: sendHere,
    isWatchedHere: (orgId) => rooms.has(orgId),
    join(socket, orgId, userId) {
      for (const room of [orgId, userId]) {
        const sockets = rooms.get(room) ?? new Set();
        rooms.set(room, sockets.add(socket));
        socket.once('close', () => {
          sockets.delete(socket);
          if (sockets.size === 0) rooms.delete(room);
        });
      }
    },
  };
}
