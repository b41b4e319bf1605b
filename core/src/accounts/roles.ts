// What each role may do, and how a plan follows from the time. The app and the server share it.
import type { Access } from '../api/route';

export const ROLES = ['owner', 'editor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const PLAN_STATUSES = ['trial', 'active', 'expired'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const DAY_MS = 86_400_000;
export const TRIAL_DAYS = 7;

type Plan = { plan_status: PlanStatus; trial_ends_at: string };

export function planStatusAt(plan: Plan, now: number): PlanStatus {
  return plan.plan_status === 'trial' && Date.parse(plan.trial_ends_at) <= now
    ? 'expired'
    : plan.plan_status;
}

/** Rounded up. Null on an active plan, which has no end. */
export function trialDaysLeft(plan: Plan, now: number): number | null {
  const status = planStatusAt(plan, now);
  if (status === 'active') return null;
  if (status === 'expired') return 0;
  return Math.ceil((Date.parse(plan.trial_ends_at) - now) / DAY_MS);
}

export type MemberAccess = Exclude<Access, 'public' | 'device' | 'user'>;

/** What stops a member from calling a route, or null when nothing does. */
export function obstacleTo(
  access: MemberAccess,
  role: Role,
  plan: PlanStatus,
): 'role' | 'plan' | null {
  if (access === 'member') return null;
  if (role === 'viewer' || (role === 'editor' && access !== 'editor')) return 'role';
  return plan === 'expired' && access !== 'owner_any_plan' ? 'plan' : null;
}
