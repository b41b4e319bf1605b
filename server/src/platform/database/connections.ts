// How queries get to the pool's connections, which pipeline: none waits for the one before it.
import type { Pool, QueryConfig, QueryResult } from 'pg';

export type Query = (config: QueryConfig, values?: unknown[]) => Promise<QueryResult>;

export type Connections = {
  /** Runs one query on any connection. */
  query: Query;
  /** Keeps one connection for `work`. */
  hold<T>(work: (query: Query) => Promise<T>): Promise<T>;
};

export function connectionsOf(pool: Pool): Connections {
  const nameOf = statementNamer();

  // `pool.query` would throw the connection away after any error, even a broken constraint.
  const hold: Connections['hold'] = async (work) => {
    const client = await pool.connect();
    try {
      return await work((config, values) =>
        client.query({ ...config, name: nameOf(config, values) }, values),
      );
    } finally {
      client.release();
    }
  };

  const alone: Query = (config, values) => hold((run) => run(config, values));
  return { hold, query: pool.options.max === 1 ? together(hold) : alone };
}

/** Queries that wait for the only connection take it as one, and so share a round trip. */
function together(hold: Connections['hold']): Query {
  let waiting: { turn: Promise<Query>; results: Promise<unknown>[] } | undefined;
  return (config, values) => {
    if (!waiting) {
      const results: Promise<unknown>[] = [];
      const turn = new Promise<Query>((resolve, reject) => {
        hold((run) => {
          waiting = undefined;
          resolve(run);
          return Promise.allSettled(results);
        }).catch((error: unknown) => {
          waiting = undefined;
          reject(error);
        });
      });
      waiting = { turn, results };
    }
    const result = waiting.turn.then((run) => run(config, values));
    waiting.results.push(result);
    return result;
  };
}

/** As a query's name, it says that its text is one of a few, and is always worth preparing. */
export const FIXED_TEXT = 'fixed';

// These bound the texts that are built for each request, such as searches with filters.
const MAX_PREPARED = 500;
const MAX_PREPARED_PARAMETERS = 80;

/** Names statements, so that each connection parses and plans them once. */
function statementNamer(): (config: QueryConfig, values?: unknown[]) => string | undefined {
  const names = new Map<string, string>();
  return ({ text, name }, values) => {
    if (!values?.length) return undefined;
    const fits = names.size < MAX_PREPARED && values.length <= MAX_PREPARED_PARAMETERS;
    if (!names.has(text) && (fits || name === FIXED_TEXT)) names.set(text, `s${names.size}`);
    return names.get(text);
  };
}
