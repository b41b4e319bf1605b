// Asking the same question of many screens' plans.
import type { Plan } from '../device/manifest';

/** `name` is null for a stand-in, such as for a location that has no screens yet. */
export type ScreenPlan = { name: string | null; plan: Plan };

/** A thousand screens share a few plans, so each is worked out once. */
export function oncePerPlan<T extends object>(ask: (plan: Plan) => T): (plan: Plan) => T {
  const answers = new Map<Plan, T>();
  return (plan) => {
    const answer = answers.get(plan) ?? ask(plan);
    answers.set(plan, answer);
    return answer;
  };
}
