// The players' sockets on this process. They only make things quick: heartbeats alone are enough.
import type { DeviceMessage } from '@signage/core/device/api';
import { SOCKET_PING_MS } from '@signage/core/device/timing';
import type { WebSocket } from 'ws';
import { organizationDeleted } from '../accounts/deleteAccount';
import { batched } from '../platform/database/batched';
import { closeFor, sendText } from '../platform/realtime/sockets';
import { perServer } from '../platform/services';
import { takeCommands } from '../screens/commands';
import { commandsQueued, manifestsChanged } from '../screens/events';
import { deviceChanged, revoked, type Device } from './authenticate';
import { presenceOf } from './presence';

/** Sockets are pinged a slice at a time, so that a large fleet causes no pause. */
export const PING_SLICES = 16;

const textOf = (message: DeviceMessage): string => JSON.stringify(message);
const PING = textOf({ type: 'ping' });
const MANIFEST = textOf({ type: 'manifest' });

type Line = Device & {
  socket: WebSocket;
  awaitsPong: boolean;
  hasCommands: boolean;
};

export type PlayerSockets = {
  open(socket: WebSocket, device: Device): void;
  /** Drops those of the next slice that did not answer their last ping, and pings the rest. */
  pingSlice(): void;
};

export const playerSocketsOf = perServer((services): PlayerSockets => {
  const { db, events, log, onStop } = services;
  const presence = presenceOf(services);
  /** By device id, and by screen id. A player that reconnects has two lines for a while. */
  const lines = new Map<string, Set<Line>>();
  const slices = Array.from({ length: PING_SLICES }, () => new Set<Line>());
  let opened = 0;
  let pinged = 0;

  const everyLine = (): Line[] => slices.flatMap((slice) => [...slice]);
  const linesOf = (id: string): Iterable<Line> => lines.get(id) ?? [];
  function file(line: Line, id: string | null): void {
    if (id) lines.set(id, (lines.get(id) ?? new Set<Line>()).add(line));
  }
  function unfile(line: Line, id: string | null): void {
    if (id && lines.get(id)?.delete(line) && lines.get(id)?.size === 0) lines.delete(id);
  }

  const deliver = batched(async (ready: Line[]) => {
    const open = ready.filter(({ socket }) => socket.readyState === socket.OPEN);
    const taken = await takeCommands(
      services,
      db,
      open.flatMap((line) => line.screenId ?? []),
    );
    for (const { socket, screenId } of open) {
      for (const command of taken.get(screenId ?? '')?.splice(0) ?? []) {
        sendText(socket, textOf({ type: 'command', command }));
      }
    }
    return [];
  });
  function deliverTo(line: Line): void {
    line.hasCommands = false;
    deliver(line).catch((err: unknown) => log.warn({ err }, 'Commands wait for a heartbeat'));
  }

  // A command is handed over once, so the line must first show that it is alive.
  function offerCommands(line: Line): void {
    line.hasCommands = true;
    line.socket.ping();
  }

  function pingSlice(): void {
    for (const line of slices[pinged++ % PING_SLICES] ?? []) {
      if (line.awaitsPong) line.socket.terminate();
      else {
        line.awaitsPong = true;
        line.socket.ping();
        // A page cannot see the protocol's pings.
        sendText(line.socket, PING);
      }
    }
  }
  const timer = setInterval(pingSlice, SOCKET_PING_MS / PING_SLICES);
  onStop(() => clearInterval(timer));

  events.on(manifestsChanged, (ids) => {
    for (const id of ids) for (const line of linesOf(id)) sendText(line.socket, MANIFEST);
  });
  events.on(commandsQueued, (ids) => {
    for (const id of ids) for (const line of linesOf(id)) offerCommands(line);
  });
  function reassign(line: Line, screenId: string | null, orgId: string | null): void {
    unfile(line, line.screenId);
    Object.assign(line, { screenId, orgId });
    file(line, screenId);
    sendText(line.socket, MANIFEST);
    if (!screenId) closeFor(line.socket, revoked(), log);
  }
  events.on(deviceChanged, ({ deviceId, screenId, orgId }) => {
    for (const line of linesOf(deviceId)) reassign(line, screenId, orgId);
  });
  events.on(organizationDeleted, ({ orgId }) => {
    for (const line of everyLine()) if (line.orgId === orgId) reassign(line, null, null);
  });
  // Any of those events may have been missed. A player that reconnects catches up on them all.
  events.onResync(() => {
    for (const line of everyLine()) line.socket.terminate();
  });

  return {
    pingSlice,
    open(socket, device) {
      const { deviceId, screenId } = device;
      const line: Line = { ...device, socket, awaitsPong: false, hasCommands: false };
      const slice = slices[opened++ % PING_SLICES];
      slice?.add(line);
      file(line, deviceId);
      file(line, screenId);
      presence.set(deviceId, true);
      socket.on('pong', () => {
        line.awaitsPong = false;
        if (line.hasCommands) deliverTo(line);
      });
      socket.once('close', () => {
        slice?.delete(line);
        unfile(line, deviceId);
        unfile(line, line.screenId);
        if (!lines.has(deviceId)) presence.set(deviceId, false);
      });
      if (screenId) deliverTo(line);
    },
  };
});
