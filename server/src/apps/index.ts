import { appRoutes, type AppInstance } from '@signage/core/apps/api';
import { searchCatalogue } from '@signage/core/apps/search';
import { deviceRoutes } from '@signage/core/device/api';
import { notFound } from '../platform/errors';
import type { Feature } from '../platform/feature';
import type { Member } from '../platform/http/access';
import { RawAnswer } from '../platform/http/mount';
import { findCities } from './cities';
import { catalogueEntries, withoutAddresses } from './config';
import {
  createInstance,
  deleteInstance,
  getInstance,
  listInstances,
  updateInstance,
} from './instances';
import { savedDataJson } from './savedData';

function shownTo({ role }: Member, instance: AppInstance): AppInstance {
  return role === 'viewer' ? { ...instance, config: withoutAddresses(instance) } : instance;
}

export function register({ services, mount }: Feature): void {
  mount(appRoutes.catalogue, ({ query }) => ({
    items: searchCatalogue(catalogueEntries, query.q ?? ''),
    next_cursor: null,
  }));
  mount(appRoutes.cities, async ({ query }) => ({
    items: await findCities(services, query.q),
    next_cursor: null,
  }));

  mount(appRoutes.list, async ({ caller, query }) => {
    const page = await listInstances(services.db, caller.orgId, query);
    return { ...page, items: page.items.map((instance) => shownTo(caller, instance)) };
  });
  mount(appRoutes.get, async ({ caller, params }) =>
    shownTo(caller, await getInstance(services.db, { ...params, orgId: caller.orgId })),
  );
  mount(appRoutes.create, ({ caller, body }) => createInstance(services, caller.orgId, body));
  mount(appRoutes.update, ({ caller, params, body }) =>
    updateInstance(services, { ...params, orgId: caller.orgId }, body),
  );
  mount(appRoutes.remove, ({ caller, params, query }) =>
    deleteInstance(services, { ...params, orgId: caller.orgId }, query.force),
  );

  mount(deviceRoutes.appData, async ({ caller, params }) => {
    if (!caller.orgId) throw notFound('App');
    return new RawAnswer(await savedDataJson(services, caller.orgId, params.id));
  });
}
