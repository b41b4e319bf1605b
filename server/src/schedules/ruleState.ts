// Whether a rule is upcoming, running or ended, by the clock of the place that it is for.
import type { RuleState } from '@signage/core/schedules/rule';
import { wallTime } from '@signage/core/schedules/wallClock';
import { eq, sql, type SQL } from 'drizzle-orm';
import { locations } from '../locations/tables';
import type { Db } from '../platform/database/db';
import { screens } from '../screens/tables';
import { scheduleRules as rules } from './tables';

/**
 * A rule that spans locations starts by the organisation's
 * fastest clock and ends by its slowest. Clocks are read here, since the database's zone names
 * and rules may differ from those that the engine uses.
 */
export async function stateOfRule(db: Db, orgId: string, now: number): Promise<SQL<RuleState>> {
  const zones = await db
    .selectDistinct({ zone: locations.time_zone })
    .from(locations)
    .where(eq(locations.org_id, orgId));
  const read = (zone: string): string => Object.values(wallTime(now, zone)).join(' ');
  const clocks = Object.fromEntries(zones.map(({ zone }) => [zone, read(zone)]));
  const readings = Object.values(clocks).sort();
  const [slowest = read('UTC'), fastest = slowest] = [readings[0], readings.at(-1)];
  const itsClock = sql`(select ${JSON.stringify(clocks)}::jsonb ->> l.time_zone from ${locations} l
    where l.id = coalesce(${rules}.location_id, (select s.location_id from ${screens} s where s.id = ${rules}.screen_id)))`;
  const dateOf = (reading: string): SQL => sql`${reading.slice(0, 10)}::date`;
  // All clocks agree about most rules, so only the rest look up their own.
  return sql`case
    when ${rules.start_date} > ${dateOf(fastest)} then 'upcoming'
    when ${rules.end_date} + 1 < ${dateOf(slowest)} then 'ended'
    when ${rules.start_date} > ${dateOf(slowest)}
      and ${rules.start_date} > coalesce(${itsClock}, ${fastest})::timestamp then 'upcoming'
    when ${rules.end_date} is null or ${rules.end_date} > ${dateOf(fastest)} then 'running'
    when ${rules.end_date} + (${rules.end_time} < ${rules.start_time})::int + ${rules.end_time}::time
      <= coalesce(${itsClock}, ${slowest})::timestamp then 'ended'
    else 'running' end`;
}
