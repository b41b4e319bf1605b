// Asking the same question of many screens' plans.
import type { Plan } from '../device/manifest';

/** `name` is null for a stand-in, such as for a location that has no screens yet. */
export type ScreenPlan = { name: string | null; plan: Plan };

/** A thousand screens have few different plans, so each is worked out once. */
export function oncePerPlan<T>(ask: (plan: Plan) => T): (plan: Plan) => T {
  const answers = new Map<string, { answer: T }>();
  return (plan) => {
    const ids = [...plan.takeovers, ...plan.rules].map(({ id }) => id);
    const key = [plan.time_zone, plan.assigned_id, ...ids].join();
    const known = answers.get(key) ?? { answer: ask(plan) };
    answers.set(key, known);
    return known.answer;
  };
}
