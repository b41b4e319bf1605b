import { z } from 'zod';
import { id, instant } from '../api/fields';
import { pageOf, pageQuery } from '../api/page';
import { defineRoutes } from '../api/route';
import { screen, statusCounts } from '../screens/screen';

/** A location with two or more working devices, all offline. Its screens get no rows of their own. */
const locationDown = z.object({
  kind: z.literal('location'),
  id,
  name: z.string(),
  time_zone: z.string(),
  status: z.literal('offline'),
  status_since: instant,
  screen_count: z.int(),
});
export type LocationDown = z.infer<typeof locationDown>;

const problem = z.discriminatedUnion('kind', [
  locationDown,
  screen.extend({ kind: z.literal('screen') }),
]);
export type Problem = z.infer<typeof problem>;

const dashboard = z.object({
  counts: statusCounts,
  /** Locations that are down, then offline, attention and unpaired screens; each newest first. */
  problems: pageOf(problem),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoutes = defineRoutes({
  get: {
    method: 'GET',
    path: '/dashboard',
    summary: 'Counts by status, and what is wrong. Within one location every screen is listed',
    access: 'member',
    query: pageQuery.extend({ location_id: id.optional() }),
    response: dashboard,
  },
});
