// The one handle that features query, over either kind of database.
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient, QueryResult } from 'pg';
import { connectionsOf, FIXED_TEXT, type Query } from './connections';

export type Tx = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

/**
 * The pool, or a transaction: a `Tx` is also a `Db`. The embedded database has one connection, so
 * inside a transaction use only its `tx`, and wait for nothing slow.
 */
export type Db = NodePgDatabase;

/** What is to happen as a transaction ends. A rollback drops it. */
export type Pending = { beforeCommit: (() => Promise<unknown>)[]; afterCommit: (() => void)[] };

type Handle = { query: Query; pending?: Pending };

const handles = new WeakMap<Db, Handle>();

function handleOf(db: Db): Handle {
  const handle = handles.get(db);
  if (!handle) throw new Error('This handle did not come from createDb');
  return handle;
}

/** Undefined outside a transaction. */
export function pendingOf(db: Db): Pending | undefined {
  return handleOf(db).pending;
}

/** Runs `action` once this transaction has committed, or now if `db` is not one. */
export function afterCommit(db: Db, action: () => void): void {
  const pending = pendingOf(db);
  if (pending) pending.afterCommit.push(action);
  else action();
}

/** Runs fixed SQL text with `$1` parameters, skipping the query builder. */
export function rawQuery(db: Db, text: string, values?: unknown[]): Promise<QueryResult> {
  return handleOf(db).query({ text, name: FIXED_TEXT }, values);
}

const over = (query: Query): Db => drizzle({ client: { query } as unknown as PoolClient });

type Values = Record<string, unknown>;
type Preparable<R> = { prepare(name: string): { execute(values: Values): Promise<R> } };

/**
 * A query with `sql.placeholder`s, built once and run on any handle or transaction. Building a
 * query takes longer than running a simple one, so busy paths use this.
 */
export function statement<R>(
  build: (db: Db) => Preparable<R>,
): (db: Db, values: Values) => Promise<R> {
  let target: Query;
  let prepared: ReturnType<Preparable<R>['prepare']> | undefined;
  return (db, values) => {
    prepared ??= build(over((...query) => target(...query))).prepare(FIXED_TEXT);
    // Drizzle calls its client before `execute` first yields, so no other call can come between.
    target = handleOf(db).query;
    return prepared.execute(values);
  };
}

/** Queries that are begun together, as by `Promise.all`, cost one round trip. */
export function createDb(pool: Pool): Db {
  const { query, hold } = connectionsOf(pool);
  const db = over(query);
  handles.set(db, { query });
  db.transaction = async (work, config) => {
    const pending: Pending = { beforeCommit: [], afterCommit: [] };
    const result = await hold((run) => {
      const inside = sealedAtEnd(run);
      return over(inside).transaction(async (tx) => {
        const value = await work(track(tx, inside, pending));
        await Promise.all(pending.beforeCommit.map((step) => step()));
        return value;
      }, config);
    });
    for (const action of pending.afterCommit) action();
    return result;
  };
  return db;
}

/**
 * When one of several queries begun together fails, the code behind the others runs on. It must
 * not write outside its transaction, or into the next one on this connection.
 */
function sealedAtEnd(run: Query): Query {
  let ended = false;
  return async (config, values) => {
    // Drizzle follows a failed commit with a rollback.
    if (ended && config.text !== 'rollback') throw new Error('This transaction has ended');
    ended = config.text === 'commit' || config.text === 'rollback';
    const result = await run(config, values);
    if (config.text === 'commit' && result.command === 'ROLLBACK') {
      throw new Error('A statement failed, so this transaction was rolled back');
    }
    return result;
  };
}

/** A nested transaction hands what is pending to its parent, unless it rolls back. */
function track(tx: Tx, query: Query, pending: Pending): Tx {
  handles.set(tx, { query, pending });
  const savepoint = tx.transaction.bind(tx);
  tx.transaction = async (work) => {
    const inner: Pending = { beforeCommit: [], afterCommit: [] };
    const result = await savepoint((nested) => work(track(nested, query, inner)));
    pending.beforeCommit.push(...inner.beforeCommit);
    pending.afterCommit.push(...inner.afterCommit);
    return result;
  };
  return tx;
}
