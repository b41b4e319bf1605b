// Rate limits, counted in the database so that every process shares them.
// On the embedded database, call these outside any transaction.
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Clock } from './clock';
import type { Db } from './database/db';
import { ApiError, only } from './errors';
import { hashToken } from './keys';
import { rateLimits } from './tables';

export type Limit = { name: string; max: number; windowMs: number };

export type Limits = {
  /** Counts one use by `who`. Past the limit it throws 429. */
  take(limit: Limit, who: string): Promise<void>;
  /** Runs `attempt` unless `who` has failed too often (429). A falsy result counts as a failure. */
  guess<T>(limit: Limit, who: string, attempt: () => Promise<T>): Promise<T>;
  forget(limit: Limit, who: string): Promise<void>;
  prune(): Promise<void>;
};

const keyOf = (limit: Limit, who: string) => `${limit.name}:${hashToken(who)}`;

export function createLimits(db: Db, clock: Clock): Limits {
  const turns = new Map<string, Promise<unknown>>();

  async function count(limit: Limit, who: string) {
    const lapsed = lte(rateLimits.resets_at, clock.iso());
    const rows = await db
      .insert(rateLimits)
      .values({ key: keyOf(limit, who), count: 1, resets_at: clock.iso(limit.windowMs) })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${rateLimits.count} + 1 end`,
          resets_at: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resets_at} end`,
        },
      })
      .returning();
    return only(rows);
  }

  function tooMany(resetsAt: string): ApiError {
    const retryAfterS = Math.max(1, Math.ceil((Date.parse(resetsAt) - clock.now()) / 1000));
    const minutes = Math.ceil(retryAfterS / 60);
    const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    return new ApiError(429, 'rate_limited', `Too many attempts. Try again in ${wait}`, {
      retryAfterS,
    });
  }

  return {
    async take(limit, who) {
      const used = await count(limit, who);
      if (used.count > limit.max) throw tooMany(used.resets_at);
    },
    async guess(limit, who, attempt) {
      const key = keyOf(limit, who);
      const run = async () => {
        const [used] = await db
          .select()
          .from(rateLimits)
          .where(and(eq(rateLimits.key, key), gt(rateLimits.resets_at, clock.iso())));
        if (used && used.count >= limit.max) throw tooMany(used.resets_at);
        const result = await attempt();
        if (!result) await count(limit, who);
        return result;
      };
      // Guesses take turns. Otherwise a burst would all be tried before the first was counted.
      const turn = (turns.get(key) ?? Promise.resolve()).then(run, run);
      turns.set(key, turn);
      try {
        return await turn;
      } finally {
        if (turns.get(key) === turn) turns.delete(key);
      }
    },
    async forget(limit, who) {
      await db.delete(rateLimits).where(eq(rateLimits.key, keyOf(limit, who)));
    },
    async prune() {
      await db.delete(rateLimits).where(lte(rateLimits.resets_at, clock.iso()));
    },
  };
}
