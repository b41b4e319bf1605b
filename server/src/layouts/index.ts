import { layoutRoutes } from '@signage/core/layouts/api';
import type { Feature } from '../platform/feature';
import { mountEditing } from './editing';
import { suggest } from './suggest';

export function register(feature: Feature): void {
  const { services, mount } = feature;
  mountEditing(feature);
  mount(layoutRoutes.suggest, ({ caller, body }) => suggest(services, caller.orgId, body), {
    quiet: true,
  });
}
