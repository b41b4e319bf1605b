// Whether a rule is upcoming, running or ended, by the clock of the place that it is for.
import type { RuleState } from '@signage/core/schedules/rule';
import { wallTime } from '@signage/core/schedules/wallClock';
import { sql, type SQL } from 'drizzle-orm';
import { locations, zoneCounts } from '../locations/tables';
import type { Db } from '../platform/database/db';
import type { Sparse } from '../platform/database/paginate';
import { screens } from '../screens/tables';
import { scheduleRules as rules } from './tables';

/** What an organisation's clocks read, such as "2026-03-29 01:30". */
export type Clocks = { byZone: Record<string, string>; slowest: string; fastest: string };

/** Read here, since the database's zone names and rules may differ from the engine's. */
export async function readClocks(db: Db, orgId: string, now: number): Promise<Clocks> {
  const { rows } = await db.execute<{ zone: string }>(sql`
    select time_zone as zone from ${zoneCounts} where org_id = ${orgId}
    group by 1 having sum(count) > 0`);
  const read = (zone: string): string => Object.values(wallTime(now, zone)).join(' ');
  const byZone = Object.fromEntries(rows.map(({ zone }) => [zone, read(zone)]));
  const readings = Object.values(byZone).sort();
  const [slowest = read('UTC'), fastest = slowest] = [readings[0], readings.at(-1)];
  return { byZone, slowest, fastest };
}

const dateOf = (reading: string): SQL => sql`${reading.slice(0, 10)}::date`;

/** Rules that start or end so near today that their dates do not settle their state. */
export function isOnEdge({ slowest, fastest }: Clocks): SQL {
  return sql`(start_date > ${dateOf(slowest)} and start_date <= ${dateOf(fastest)}
    or end_date >= ${dateOf(slowest)} - 1 and end_date <= ${dateOf(fastest)})`;
}

/** The state of any other rule. */
export function stateByDates({ fastest }: Clocks): SQL<RuleState> {
  return sql`case when start_date > ${dateOf(fastest)} then 'upcoming'
    when end_date < ${dateOf(fastest)} then 'ended' else 'running' end`;
}

/** A rule that spans locations starts by the fastest clock and ends by the slowest. */
export function stateOfRule(clocks: Clocks): SQL<RuleState> {
  const { byZone, slowest, fastest } = clocks;
  const itsClock = sql`(select ${JSON.stringify(byZone)}::jsonb ->> l.time_zone from ${locations} l
    where l.id = coalesce(${rules.location_id}, (select s.location_id from ${screens} s where s.id = ${rules.screen_id})))`;
  return sql`case
    when ${isOnEdge(clocks)} is not true then ${stateByDates(clocks)}
    when start_date > coalesce(${itsClock}, ${fastest})::timestamp then 'upcoming'
    when end_date + (end_time < start_time)::int + end_time::time
      <= coalesce(${itsClock}, ${slowest})::timestamp then 'ended'
    else 'running' end`;
}

export function inState(clocks: Clocks, state: RuleState): Sparse {
  const [slowest, fastest] = [dateOf(clocks.slowest), dateOf(clocks.fastest)];
  const possible = {
    upcoming: sql`start_date > ${slowest}`,
    running: sql`(end_date is null or end_date >= ${slowest} - 1)`,
    ended: sql`end_date <= ${fastest}`,
  }[state];
  const test = sql`${stateOfRule(clocks)} = ${state}`;
  return { test, lookup: sql`${possible} and ${test}` };
}
