// The operator's changes to an organisation's plan.
import { DAY_MS, planStatusAt } from '@signage/core/accounts/roles';
import { and, eq } from 'drizzle-orm';
import { only, OperatorError } from '../platform/errors';
import type { Services } from '../platform/services';
import { accessChanged } from './identities';
import { members, organizations, users } from './tables';

export type PlanChange = { action: 'activate' | 'expire' } | { action: 'extend'; days: number };

type Row = typeof organizations.$inferSelect;

/** `which`, an id or a name, chooses among several organisations that one user owns. */
export async function changePlan(
  services: Services,
  email: string,
  change: PlanChange,
  which?: string,
): Promise<string> {
  const { db, clock, events } = services;
  const changed = await db.transaction(async (tx) => {
    const owned = await tx
      .select({ organization: organizations })
      .from(users)
      .innerJoin(members, and(eq(members.user_id, users.id), eq(members.role, 'owner')))
      .innerJoin(organizations, eq(organizations.id, members.org_id))
      .where(eq(users.email, email.trim().toLowerCase()))
      .for('no key update', { of: organizations });
    const current = choose(
      owned.map((row) => row.organization),
      email,
      which,
    );
    events.publish(tx, accessChanged, { orgId: current.id });
    return only(
      await tx
        .update(organizations)
        .set(planAfter(current, change, clock.now()))
        .where(eq(organizations.id, current.id))
        .returning(),
    );
  });
  const until = changed.plan_status === 'trial' ? ` until ${changed.trial_ends_at}` : '';
  return `${changed.name}: ${changed.plan_status}${until}`;
}

function choose(owned: Row[], email: string, which: string | undefined): Row {
  if (owned.length === 0) throw new OperatorError(`${email} owns no organisation.`);
  const [first, second] = owned.filter(({ id, name }) => !which || which === id || which === name);
  if (first && !second) return first;
  const list = owned.map(({ id, name }) => `  ${id}  ${name}`).join('\n');
  throw new OperatorError(`${email} owns these. Choose one with --organization:\n${list}`);
}

function planAfter(plan: Row, change: PlanChange, now: number): Partial<Row> {
  if (change.action !== 'extend') {
    return { plan_status: change.action === 'activate' ? 'active' : 'expired' };
  }
  const status = planStatusAt(plan, now);
  if (status === 'active') {
    throw new OperatorError(
      `${plan.name} is active, which has no end. To put it on a trial, expire it first.`,
    );
  }
  // Days are added to a running trial, and counted from now for one that has ended.
  const from = status === 'trial' ? Date.parse(plan.trial_ends_at) : now;
  return {
    plan_status: 'trial',
    trial_ends_at: new Date(from + change.days * DAY_MS).toISOString(),
  };
}
