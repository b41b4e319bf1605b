// Places with their plans, and the names of the content in them.
import type { Plan } from '@signage/core/device/manifest';
import type { Showing } from '@signage/core/schedules/answers';
import { plansFor, type Place } from '../manifests/plans';
import { only } from '../platform/errors';
import type { Services } from '../platform/services';
import type { Draft } from './drafts';

export type Planned<P> = {
  planned: (P & { plan: Plan })[];
  describe: (contentId: string | null) => Showing['content'];
};

/** With what can play from `since` on, and with a draft as if it were saved. */
export async function withPlans<P extends Place>(
  services: Services,
  orgId: string,
  places: P[],
  since: number,
  draft?: Draft,
): Promise<Planned<P>> {
  const { plans, programmes } = await plansFor(services, orgId, places, since);
  if (draft) programmes.set(draft.rule.content_id, draft.programme);
  return {
    planned: places.map((place, index) => {
      const plan = only(plans.slice(index, index + 1));
      return { ...place, plan: draft ? draft.applyTo(plan, place) : plan };
    }),
    describe: (contentId) => {
      const programme = programmes.get(contentId ?? '');
      return programme
        ? { type: programme.entry.type, id: programme.entry.id, name: programme.name }
        : null;
    },
  };
}
