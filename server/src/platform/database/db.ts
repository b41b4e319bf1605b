// The one handle that features query, over either kind of database.
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient, QueryConfig, QueryResult } from 'pg';

export type Tx = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

/**
 * The pool, or a transaction: a `Tx` is also a `Db`. The embedded database has one connection, so
 * inside a transaction use only its `tx`, and wait for nothing slow.
 */
export type Db = NodePgDatabase;

/** What is to happen as a transaction ends. A rollback drops it. */
export type Pending = { beforeCommit: (() => Promise<unknown>)[]; afterCommit: (() => void)[] };

type Query = (config: QueryConfig, values?: unknown[]) => Promise<QueryResult>;

const handles = new WeakMap<Db, { query: Query; pending?: Pending }>();

/** Undefined outside a transaction. */
export function pendingOf(db: Db): Pending | undefined {
  return handles.get(db)?.pending;
}

/** Runs `action` once this transaction has committed, or now if `db` is not one. */
export function afterCommit(db: Db, action: () => void): void {
  const pending = pendingOf(db);
  if (pending) pending.afterCommit.push(action);
  else action();
}

/** Runs SQL text with `$1` parameters, skipping the query builder. */
export function rawQuery(db: Db, text: string, values?: unknown[]): Promise<QueryResult> {
  const handle = handles.get(db);
  if (!handle) throw new Error('This handle did not come from createDb');
  return handle.query({ text }, values);
}

export function createDb(pool: Pool): Db {
  const nameOf = statementNamer();
  const queryOn =
    (client: PoolClient): Query =>
    (config, values) =>
      client.query({ ...config, name: nameOf(config.text, values) }, values);
  const over = (query: Query): Db => drizzle({ client: { query } as unknown as PoolClient });

  // `pool.query` would throw the connection away after any error, even a broken constraint.
  async function withClient<T>(work: (query: Query) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    try {
      return await work(queryOn(client));
    } finally {
      client.release();
    }
  }

  const query: Query = (config, values) => withClient((run) => run(config, values));
  const db = over(query);
  handles.set(db, { query });
  db.transaction = async (work, config) => {
    const pending: Pending = { beforeCommit: [], afterCommit: [] };
    const result = await withClient((run) =>
      over(run).transaction(async (tx) => {
        const value = await work(track(tx, run, pending));
        for (const step of pending.beforeCommit) await step();
        return value;
      }, config),
    );
    for (const action of pending.afterCommit) action();
    return result;
  };
  return db;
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

const MAX_PREPARED = 400;
const MAX_PREPARED_PARAMETERS = 40;

/** Names statements, so that each connection parses and plans them once. */
function statementNamer(): (text: string, values?: unknown[]) => string | undefined {
  const names = new Map<string, string>();
  return (text, values) => {
    // A long list of parameters is rarely the same length twice.
    if (!values?.length || values.length > MAX_PREPARED_PARAMETERS) return undefined;
    if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, `s${names.size}`);
    return names.get(text);
  };
}
