// Every route is called with another organisation's id in each place that takes one.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { mutations, nameOf, requestsFor } from '../../testing/routes/requests';
import { createWorld } from '../../testing/routes/world';
import { useServer } from '../../testing/useServer';
import { rawQuery } from '../platform/database/db';

const SECRET = 'rivalsecret';

const server = await useServer();
const theirs = await createWorld(server, SECRET);
const theirIds = Object.values(theirs.ids);
const { rows: tables } = await rawQuery(
  server.db,
  `select tablename from pg_tables where schemaname = 'public'`,
);

/** Every row, in any table, that is theirs or points at something of theirs. */
async function theirRows() {
  const all = tables.map(
    ({ tablename }) => `select '${tablename}' || t::text as row from ${tablename} t`,
  );
  const found = await rawQuery(
    server.db,
    `select row from (${all.join(' union all ')}) rows where row like any($1) order by 1`,
    [theirIds.map((id) => `%${id}%`)],
  );
  return found.rows.map(({ row }) => row);
}

/** A player's report of what it shows is stored as it came, and is looked up only in its own organisation. */
const STORED_AS_SENT = /playing_(content|source)_id$/;

/** These answer 404 even for the caller's own ids, since the sample hash names nothing. */
const BY_HASH = /:hash/;

const routes = server.running.routes.filter(({ access }) => access !== 'public');

test.each(routes.map((route) => [nameOf(route), route]))(
  '%s keeps to its own organisation',
  async (_, route) => {
    const mine = await createWorld(server, 'mine');
    const client = route.access === 'device' ? mine.device : mine.owner;
    const kinds = new Map(Object.entries(mine.ids).map(([kind, id]) => [id, kind]));
    const requests = requestsFor(route, mine);
    const before = await theirRows();
    const refusals = new Set();

    for (const request of requests) {
      const swap = (idFor) =>
        mutations(request, (value, path) =>
          kinds.has(value) && !STORED_AS_SENT.test(path) ? [idFor(kinds.get(value))] : [],
        );
      const missing = swap(() => randomUUID());
      for (const [index, foreign] of swap((kind) => theirs.ids[kind]).entries()) {
        const sent = JSON.stringify(foreign);
        const answer = await client.send(route, foreign);
        if (answer.status >= 400) refusals.add(answer.status);
        const unsent = theirIds.filter((id) => !sent.includes(id));
        expect(JSON.stringify(answer.body ?? ''), sent).not.toMatch(
          new RegExp([SECRET, ...unsent].join('|')),
        );
        expect(answer.status, `${sent} should look like a missing id`).toBe(
          (await client.send(route, missing[index])).status,
        );
      }
    }

    // With its own ids a request gets further, so the refusals above were for the id alone.
    for (const [index, request] of requests.entries()) {
      const sent = JSON.stringify(request);
      const { status, body } = await client.send(route, request);
      expect(JSON.stringify(body ?? ''), sent).not.toMatch(
        new RegExp([SECRET, ...theirIds].join('|')),
      );
      const isRepeatedDelete = index > 0 && route.method === 'DELETE';
      if (
        BY_HASH.test(route.path) ||
        isRepeatedDelete ||
        ![...kinds.keys()].some((id) => sent.includes(id))
      )
        continue;
      expect([...refusals, 500], `${sent} gave ${JSON.stringify(body)}`).not.toContain(status);
    }
    expect(await theirRows()).toEqual(before);

    // Keeps the tables small, which keeps `theirRows` quick.
    await rawQuery(server.db, 'delete from organizations where id = $1', [mine.ids.organization]);
  },
);
