// The tokens that phones register. Pushes travel over `/realtime`; a push service would use these.
import { alertRoutes } from '@signage/core/alerts/api';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { paginate } from '../platform/database/paginate';
import type { Feature } from '../platform/feature';
import { pushTokens } from './tables';

const TOKENS_PER_USER = 20;

export function registerPushTokens({ services: { db, clock }, mount }: Feature): void {
  const ofUser = (userId: string) => eq(pushTokens.user_id, userId);

  mount(alertRoutes.pushTokens, ({ caller, query: { cursor } }) =>
    paginate({ cursor, by: [pushTokens.token] }, ({ after, order, limit }) =>
      db
        .select()
        .from(pushTokens)
        .where(and(ofUser(caller.userId), after))
        .orderBy(...order)
        .limit(limit),
    ),
  );

  mount(alertRoutes.addPushToken, async ({ caller: { userId }, body }) => {
    const set = { platform: body.platform, registered_at: clock.iso() };
    await db
      .insert(pushTokens)
      .values({ ...set, user_id: userId, token: body.token })
      .onConflictDoUpdate({ target: [pushTokens.user_id, pushTokens.token], set });
    const oldest = db
      .select({ token: pushTokens.token })
      .from(pushTokens)
      .where(ofUser(userId))
      .orderBy(desc(pushTokens.registered_at))
      .offset(TOKENS_PER_USER);
    await db.delete(pushTokens).where(and(ofUser(userId), inArray(pushTokens.token, oldest)));
    return { ...body, user_id: userId };
  });

  mount(alertRoutes.removePushToken, async ({ caller, params }) => {
    await db
      .delete(pushTokens)
      .where(and(ofUser(caller.userId), eq(pushTokens.token, params.token)));
  });
}
