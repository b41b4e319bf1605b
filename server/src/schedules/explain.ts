// Why a screen plays what it does at an instant, and what comes next.
import type { Explanation, Showing } from '@signage/core/schedules/answers';
import { firstWhen, playingAt, timeline, type Playing } from '@signage/core/schedules/engine';
import { only } from '../platform/errors';
import type { Services } from '../platform/services';
import { screenPlace } from './places';
import { withPlans } from './planned';
import { rulesWithIds } from './ruleViews';

export async function explainScreen(
  services: Services,
  orgId: string,
  screenId: string,
  at: number,
): Promise<Explanation> {
  const place = await screenPlace(services.db, orgId, screenId);
  const { planned, describe } = await withPlans(services, orgId, [place], at);
  const { plan } = only(planned);
  const current = only(timeline(plan, at, at + 1));
  // Another rule with the same content changes nothing that anyone sees.
  const changeAt = firstWhen(plan, at, ({ content_id }) => content_id !== current.content_id);

  const show = async ({ source, source_id, content_id }: Playing): Promise<Showing> => {
    const [rule = null] = await rulesWithIds(
      services,
      orgId,
      source === 'rule' && source_id ? [source_id] : [],
    );
    return { source, content: describe(content_id), rule };
  };
  const empty = new Set(current.empty_rule_ids);
  const passedOver = new Set([
    ...plan.rules.filter(({ id }) => empty.has(id)).map((rule) => rule.content_id),
    current.source === 'idle' ? plan.assigned_id : null,
  ]);
  return {
    at: new Date(at).toISOString(),
    time_zone: plan.time_zone,
    current: await show(current),
    hidden_count: current.hidden_rule_ids.length,
    passed_over: [...passedOver].flatMap((id) => describe(id) ?? []),
    next:
      changeAt === null
        ? null
        : { ...(await show(playingAt(plan, changeAt))), at: new Date(changeAt).toISOString() },
  };
}
