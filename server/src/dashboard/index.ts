import { dashboardRoutes } from '@signage/core/dashboard/api';
import type { Feature } from '../platform/feature';
import { countByStatus } from '../screens/counts';
import { pageOfProblems } from './problems';

export function register({ services: { db }, mount }: Feature): void {
  mount(dashboardRoutes.get, async ({ caller: { orgId }, query }) => {
    const [counts, problems] = await Promise.all([
      countByStatus(db, orgId, query),
      pageOfProblems(db, orgId, query),
    ]);
    return { counts, problems };
  });
}
