// Typed events. One published in a transaction is delivered after its commit, to every process.
import { afterCommit, pendingOf, type Db } from '../database/db';
import type { Log } from '../log';
import type { Peers } from './peers';

/** `payload` only carries the type. It must survive JSON, and may be large. */
export type EventType<T> = { name: string; payload?: T };

export function defineEvent<T>(name: string): EventType<T> {
  return { name };
}

export type Events = {
  /** This process's listeners run before `db.transaction` returns, or at once outside one. */
  publish<T>(db: Db, event: EventType<T>, payload: T): void;
  on<T>(event: EventType<T>, listener: (payload: T) => unknown): void;
  /** Other processes' events may have been missed: drop caches, and have clients refetch. */
  onResync(listener: () => unknown): void;
  /** Waits for events published outside transactions to leave this process. */
  flush(): Promise<void>;
};

const RESYNC = 'resync';

export function createEvents(peers: Peers | null, log: Log): Events {
  const listeners = new Map<string, ((payload: never) => unknown)[]>();
  const sending = new Set<Promise<unknown>>();

  function listen(name: string, listener: (payload: never) => unknown): void {
    listeners.set(name, [...(listeners.get(name) ?? []), listener]);
  }

  function deliver(name: string, payload: unknown): void {
    for (const listener of listeners.get(name) ?? []) {
      const call = async () => listener(payload as never);
      call().catch((err: unknown) => log.error({ err, event: name }, 'An event listener failed'));
    }
  }

  peers?.subscribe(deliver, () => deliver(RESYNC, null));

  return {
    publish(db, { name }, payload) {
      afterCommit(db, () => deliver(name, payload));
      if (!peers) return;
      const send = () => peers.send(db, name, payload);
      const pending = pendingOf(db);
      if (pending) return void pending.beforeCommit.push(send);
      const sent = send()
        .catch((err: unknown) => log.warn({ err, event: name }, 'An event was not passed on'))
        .finally(() => sending.delete(sent));
      sending.add(sent);
    },
    on: (event, listener) => listen(event.name, listener),
    onResync: (listener) => listen(RESYNC, listener),
    flush: async () => void (await Promise.all(sending)),
  };
}
