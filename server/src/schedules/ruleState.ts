// Whether a rule is upcoming, running or ended, by the clock of the place that it is for.
import type { RuleState } from '@signage/core/schedules/rule';
import { wallTime } from '@signage/core/schedules/wallClock';
import { eq, sql, type SQL } from 'drizzle-orm';
import { locations } from '../locations/tables';
import type { Db } from '../platform/database/db';
import { scheduleRules as rules } from './tables';

/**
 * For a query that joins `locations`. A rule that spans locations starts by the organisation's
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
  const clockOr = (otherwise = read('UTC')): SQL =>
    sql`coalesce(${JSON.stringify(clocks)}::jsonb ->> ${locations.time_zone}, ${otherwise})::timestamp`;
  const lastDay = sql`${rules.end_date} + (${rules.end_time} < ${rules.start_time})::int`;
  return sql`case
    when ${rules.start_date} > ${clockOr(readings.at(-1))} then 'upcoming'
    when ${rules.end_date} is null then 'running'
    when ${lastDay} + ${rules.end_time}::time <= ${clockOr(readings[0])} then 'ended'
    else 'running' end`;
}
