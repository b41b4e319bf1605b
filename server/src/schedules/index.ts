import { forecastRoutes, ruleRoutes, takeoverRoutes } from '@signage/core/schedules/api';
import type { Feature } from '../platform/feature';
import { reportConflicts } from './conflicts';
import { effectOfAssigning, effectOfMoving, effectOfRezoning } from './effects';
import { explainScreen } from './explain';
import { previewSchedule } from './preview';
import { changeRule, createRule, deleteRule } from './rules';
import { countRules, getRule, listRules } from './ruleViews';
import { runningTakeovers, startTakeover, stopTakeover } from './takeovers';

export function register({ services, mount }: Feature): void {
  mount(ruleRoutes.list, ({ caller, query }) => listRules(services, caller.orgId, query));
  mount(ruleRoutes.counts, ({ caller, query }) => countRules(services, caller.orgId, query));
  mount(ruleRoutes.get, ({ caller, params }) => getRule(services, caller.orgId, params.id));
  mount(ruleRoutes.create, ({ caller, body }) => createRule(services, caller.orgId, body));
  for (const route of [ruleRoutes.replace, ruleRoutes.update]) {
    mount(route, ({ caller, params, body }) => changeRule(services, caller.orgId, params.id, body));
  }
  mount(ruleRoutes.remove, ({ caller, params }) => deleteRule(services, caller.orgId, params.id));

  mount(forecastRoutes.preview, ({ caller, body }) =>
    previewSchedule(services, caller.orgId, body),
  );
  mount(forecastRoutes.conflicts, ({ caller, body }) =>
    reportConflicts(services, caller.orgId, body.draft),
  );
  mount(forecastRoutes.explain, ({ caller, query: { screen_id, at } }) =>
    explainScreen(services, caller.orgId, screen_id, at ? Date.parse(at) : services.clock.now()),
  );
  mount(forecastRoutes.assignment, ({ caller, body }) =>
    effectOfAssigning(services, caller.orgId, body),
  );
  mount(forecastRoutes.move, ({ caller, body }) => effectOfMoving(services, caller.orgId, body));
  mount(forecastRoutes.zoneChange, ({ caller, body }) =>
    effectOfRezoning(services, caller.orgId, body),
  );

  mount(takeoverRoutes.list, async ({ caller }) => ({
    items: await runningTakeovers(services, caller.orgId),
    next_cursor: null,
  }));
  mount(takeoverRoutes.create, ({ caller, body }) => startTakeover(services, caller.orgId, body));
  mount(takeoverRoutes.stop, ({ caller, params }) =>
    stopTakeover(services, caller.orgId, params.id),
  );
}
