// This process's line to the others on one PostgreSQL: LISTEN/NOTIFY, and locks that elect one.
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import pg from 'pg';
import { rawQuery, type Db } from '../database/db';
import type { Log } from '../log';

export type Peers = {
  send(db: Db, name: string, payload: unknown): Promise<unknown>;
  subscribe(onEvent: (name: string, payload: unknown) => void, onResync: () => void): void;
  /** True on one process only, which keeps the name until its connection ends. */
  leads(name: string): Promise<boolean>;
  close(): Promise<void>;
};

const CHANNEL = 'signage';
/** A notification holds under 8,000 bytes. Those of one transaction arrive together, in order. */
const PIECE_LENGTH = 7800;
const RETRY_MS = 500;
const CHECK_MS = 10_000;

export async function connectPeers(connectionString: string, log: Log): Promise<Peers> {
  const self = randomUUID();
  let onEvent: (name: string, payload: unknown) => void = () => {};
  let onResync = () => {};
  let line: { client: pg.Client; led: Set<string> } | null = null;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  let serial = 0;
  // Timers fall due together, and a connection takes one query at a time.
  const inTurn = pLimit(1);

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString,
      application_name: 'signage-events',
      connectionTimeoutMillis: CHECK_MS,
      query_timeout: CHECK_MS,
    });
    let pieces = '';
    client.on('error', (error) => drop(client, error));
    client.on('notification', ({ payload = '' }) => {
      const [sender, , more, piece] = payload.split(' ');
      if (sender === self || piece === undefined) return;
      pieces += piece;
      if (more === '+') return;
      const [name, data] = JSON.parse(Buffer.from(pieces, 'base64').toString());
      pieces = '';
      onEvent(name, data);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (closed) await client.end();
    else line = { client, led: new Set() };
  }

  function drop(client: pg.Client, err: unknown): void {
    if (line?.client !== client) return;
    line = null;
    log.warn({ err }, 'Lost the connection that carries events; reconnecting');
    void client.end();
    reconnect();
  }

  function reconnect(): void {
    if (!closed) retry = setTimeout(() => connect().then(onResync, reconnect), RETRY_MS);
  }

  await connect();
  // A connection can die without either end being told.
  const check = setInterval(() => {
    const client = line?.client;
    if (client) inTurn(() => client.query('select 1')).catch((error) => drop(client, error));
  }, CHECK_MS);

  return {
    send(db, name, payload) {
      const text = Buffer.from(JSON.stringify([name, payload])).toString('base64');
      const notes: string[] = [];
      for (let at = 0; at < text.length; at += PIECE_LENGTH) {
        const more = at + PIECE_LENGTH < text.length ? '+' : '.';
        // The serial number keeps PostgreSQL from merging equal notifications.
        notes.push(`${self} ${serial++} ${more} ${text.slice(at, at + PIECE_LENGTH)}`);
      }
      return rawQuery(db, `select pg_notify('${CHANNEL}', note) from unnest($1::text[]) note`, [
        notes,
      ]);
    },
    subscribe(event, resync) {
      onEvent = event;
      onResync = resync;
    },
    async leads(name) {
      if (!line) return false;
      const { client, led } = line;
      if (led.has(name)) return true;
      const won = await inTurn(() =>
        client.query('select 1 where pg_try_advisory_lock(7460, hashtext($1))', [name]),
      );
      if (won.rowCount) led.add(name);
      return led.has(name);
    },
    async close() {
      closed = true;
      clearInterval(check);
      clearTimeout(retry);
      const client = line?.client;
      line = null;
      await client?.end();
    },
  };
}
