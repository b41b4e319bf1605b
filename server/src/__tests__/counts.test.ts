// Triggers keep counts and a search table. After any changes, each must say what a recount does.
import { randomUUID } from 'node:crypto';
import { alertRoutes } from '@signage/core/alerts/api';
import { locationRoutes } from '@signage/core/locations/api';
import { screenRoutes } from '@signage/core/screens/api';
import { tagRoutes } from '@signage/core/tags/api';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { miscounts } from '../../testing/counts';
import { addLocation } from '../../testing/players';
import { useServer } from '../../testing/useServer';
import { organizations } from '../accounts/tables';
import { ALERTS_PER_BLOCK, alerts } from '../alerts/tables';
import { locations } from '../locations/tables';
import { rawQuery } from '../platform/database/db';
import { scheduleRules } from '../schedules/tables';
import { screens } from '../screens/tables';

const server = await useServer();
const { db, clock } = server;
const STATUSES = ['online', 'offline', 'attention', 'unpaired'];
const index = (length) => fc.nat(length - 1);

async function createChain() {
  const owner = await server.signUp({ plan: 'active' });
  const org_id = owner.orgId;
  const [sites, tags] = [[], []];
  for (const name of ['north', 'south', 'east']) {
    sites.push(await addLocation(owner, { name }));
    tags.push((await owner.call(tagRoutes.create, { body: { name } })).id);
  }
  const place = (site) => ({ location_id: sites[site].id, folded_location: sites[site].name });
  const tagIds = (mask) => tags.filter((_, bit) => mask & (1 << bit));
  /** About one in `every` of the organisation's rows. */
  const some = (table, every) =>
    sql`${table.org_id} = ${org_id} and abs(hashtext(${table.id}::text)) % ${every} = 0`;
  const update = (tx, every, set) => tx.update(screens).set(set).where(some(screens, every));
  const dates = (n) => ({
    start_date: `2030-01-0${1 + (n % 3)}`,
    end_date: n % 2 ? '2030-02-01' : null,
  });

  const steps = {
    add: (tx, n, every) =>
      tx.insert(screens).values(
        Array.from({ length: 3 * every }, (_, at) => ({
          ...place((n + at) % 3),
          org_id,
          name: 'Screen',
          folded_name: at % 2 ? 'board' : 'till',
          tag_ids: tagIds(n + at),
          status: STATUSES[at % 4],
          orientation: 'landscape',
          status_since: clock.iso(),
          created_at: clock.iso(),
        })),
      ),
    status: (tx, n, every) => update(tx, every, { status: STATUSES[n % 4] }),
    move: (tx, n, every) => update(tx, every, place(n % 3)),
    tag: (tx, n, every) => update(tx, every, { tag_ids: tagIds(n) }),
    rename: (tx, n, every) => update(tx, every, { folded_name: n % 2 ? 'board' : 'window' }),
    assign: (tx, n, every) => update(tx, every, { assigned_id: tags[n] ?? null }),
    touch: (tx, n, every) => update(tx, every, { manifest_version: n }),
    remove: (tx, n, every) => tx.delete(screens).where(some(screens, every + 1)),
    alert: (tx, n, every) =>
      tx.execute(sql`
        insert into alerts (org_id, screen_id, from_status, to_status, at, since, is_news)
        select org_id, id, 'unpaired', 'online', now(), now(), ${n % 4 > 0}
        from screens, generate_series(1, 30) where ${some(screens, every)}`),
    prune: (tx, n, every) => tx.delete(alerts).where(some(alerts, every + 1)),
    rule: (tx, n, every) =>
      tx.execute(sql`
        insert into schedule_rules (org_id, screen_id, content_type, content_id, start_date,
          end_date, start_time, end_time, weekdays, priority, created_at)
        select org_id, id, 'layout', ${randomUUID()}, ${dates(n).start_date}, ${dates(n).end_date},
          '09:00', '10:00', '{1}', 1, now()
        from screens where ${some(screens, every)}`),
    redate: (tx, n, every) =>
      tx.update(scheduleRules).set(dates(n)).where(some(scheduleRules, every)),
    rezone: (tx, n, every) =>
      tx
        .update(locations)
        .set({ time_zone: n % 2 ? 'Asia/Tokyo' : 'Europe/Paris' })
        .where(some(locations, every)),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), index(8), fc.constantFrom(1, 2, 3));
  const transaction = fc.record({ work: fc.array(step, { maxLength: 4 }), commits: fc.boolean() });
  // These take no locks in order, so on PostgreSQL some deadlock. That is one more rollback.
  const run = ({ work, commits }) =>
    db
      .transaction(async (tx) => {
        for (const [name, n, every] of work) await steps[name](tx, n, every);
        if (!commits) tx.rollback();
      })
      .catch((error) => {
        if (error.message !== 'Rollback' && !['40P01', '23503'].includes(error.cause?.code))
          throw error;
      });
  await steps.add(db, 0, 8);
  return { owner, sites, tags, steps, transaction, run };
}

const NIL = `'00000000-0000-0000-0000-000000000000'::uuid`;
const RECOUNTS = [
  [
    'screen_counts',
    'org_id, location_id, tag_id, status',
    ['location_id', NIL]
      .flatMap((place) => [
        `${place} as location_id, ${NIL} as tag_id`,
        `${place}, unnest(tag_ids)`,
      ])
      .map((keys) => `select org_id, status, ${keys} from screens`)
      .join(' union all '),
  ],
  [
    'alert_counts',
    'org_id, block',
    `select org_id, sequence / ${ALERTS_PER_BLOCK} as block from alerts where is_news`,
  ],
  ['rule_counts', 'org_id, start_date, end_date', 'table schedule_rules'],
  ['assignment_counts', 'org_id, assigned_id', 'table screens'],
  ['zone_counts', 'org_id, time_zone', 'table locations'],
  [
    `(select *, 1 as count from screen_search) s`,
    'screen_id, org_id, words, tag_ids',
    `select *, id as screen_id, folded_name || ' ' || folded_location as words from screens`,
  ],
];

async function expectExact() {
  for (const recount of RECOUNTS) expect(await miscounts(db, ...recount), recount[0]).toEqual([]);
}

it('keeps every count equal to a recount, through changes that overlap or roll back', async () => {
  const { owner, transaction, run } = await createChain();
  const together = fc.array(transaction, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(together, async (transactions) => {
    await Promise.all(transactions.map(run));
    await expectExact();
  });
  await fc.assert(property, { seed: 9, numRuns: 60, endOnFailure: true });

  await db.delete(organizations).where(eq(organizations.id, owner.orgId));
  await expectExact();
}, 120_000);

it('leaves no row of counts behind an organisation', async () => {
  const { owner, steps } = await createChain();
  await steps.alert(db, 1, 1);
  await steps.rule(db, 0, 1);
  await db.delete(organizations).where(eq(organizations.id, owner.orgId));
  for (const [table] of RECOUNTS) {
    const left = await rawQuery(db, `select from ${table} where org_id = $1`, [owner.orgId]);
    expect(left.rowCount, table).toBe(0);
  }
});

it('puts on each filter button the number of screens that meet it', async () => {
  const { owner, sites, tags, transaction, run } = await createChain();
  const choice = (values) => fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
  const filter = fc.record({
    q: choice(['board', 'th till', 'o']),
    status: choice(STATUSES),
    location_id: choice(sites.map(({ id }) => id)),
    tag_id: choice(tags),
  });
  const property = fc.asyncProperty(transaction, filter, async (changes, query) => {
    await run({ ...changes, commits: true });
    const all = await db.select().from(screens).where(eq(screens.org_id, owner.orgId));
    const count = ({ q = '', status, location_id, tag_id }) =>
      all.filter(
        (row) =>
          q
            .split(' ')
            .every((word) => `${row.folded_name} ${row.folded_location}`.includes(word)) &&
          row.status === (status ?? row.status) &&
          row.location_id === (location_id ?? row.location_id) &&
          (!tag_id || row.tag_ids.includes(tag_id)),
      ).length;
    const by = (key, values) => values.map((value) => [value, count({ ...query, [key]: value })]);
    const used = (pairs) => Object.fromEntries(pairs.filter(([, number]) => number > 0));
    expect(await owner.call(screenRoutes.counts, { query })).toEqual({
      total: all.length,
      matching: count(query),
      by_status: Object.fromEntries(by('status', STATUSES)),
      by_location: used(
        by(
          'location_id',
          sites.map(({ id }) => id),
        ),
      ),
      by_tag: used(by('tag_id', tags)),
    });
    for (const [route, key] of [
      [tagRoutes.list, 'tag_id'],
      [locationRoutes.list, 'location_id'],
    ]) {
      for (const { id, screen_count } of (await owner.call(route)).items) {
        expect(screen_count).toBe(count({ [key]: id }));
      }
    }
  });
  await fc.assert(property, { seed: 9, numRuns: 40, endOnFailure: true });
}, 120_000);

it('counts as unread the alerts that came since all were read, but for first contacts', async () => {
  const { owner, steps } = await createChain();
  const read = new Set();
  const allAlerts = () => db.select().from(alerts).where(eq(alerts.org_id, owner.orgId));
  const action = fc.constantFrom('alert', 'alert', 'prune', 'readSome', 'readAll');
  const property = fc.asyncProperty(action, index(4), async (name, n) => {
    await steps[name]?.(db, n, 3);
    const ids = (await allAlerts()).map(({ id }) => id);
    const marked = { readAll: ids, readSome: ids.filter((_, at) => at % 37 === n).slice(-20) }[
      name
    ];
    if (marked?.length) {
      const body = name === 'readAll' ? { all: true } : { ids: marked };
      await owner.call(alertRoutes.markRead, { body });
      for (const id of marked) read.add(id);
    }
    const unread = (await allAlerts()).filter(({ id, is_news }) => is_news && !read.has(id));
    expect(await owner.call(alertRoutes.unread)).toEqual({ count: unread.length });
  });
  await fc.assert(property, { seed: 9, numRuns: 30, endOnFailure: true });
}, 120_000);
