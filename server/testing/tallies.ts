// The counts that the database maintains, checked through the API against the lists that they sum up.
import { alertRoutes } from '@signage/core/alerts/api';
import type { Page } from '@signage/core/api/page';
import { dashboardRoutes } from '@signage/core/dashboard/api';
import { locationRoutes } from '@signage/core/locations/api';
import { assetRoutes } from '@signage/core/media/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import { screenRoutes, type ScreenFilter } from '@signage/core/screens/api';
import { tagRoutes } from '@signage/core/tags/api';
import { expect } from 'vitest';
import type { Client } from './client';

export async function everyPage<T>(get: (query: { cursor?: string }) => Promise<Page<T>>) {
  let page = await get({});
  const { items } = page;
  while (page.next_cursor) items.push(...(page = await get({ cursor: page.next_cursor })).items);
  return items;
}

/** The organisation must have a screen, and be at rest. */
export async function expectCountsToMatchLists(api: Client): Promise<void> {
  const screensWith = (filter: ScreenFilter) =>
    everyPage((page) => api.call(screenRoutes.list, { query: { ...filter, ...page } }));
  const screens = await screensWith({});
  const having = (test: (screen: (typeof screens)[number]) => boolean) =>
    screens.filter(test).length;
  for (const [status, count] of Object.entries((await api.call(dashboardRoutes.get)).counts)) {
    expect(count, status).toBe(having((screen) => screen.status === status));
  }
  for (const place of await everyPage((query) => api.call(locationRoutes.list, { query }))) {
    expect(place.screen_count, place.name).toBe(
      having((screen) => screen.location_id === place.id),
    );
  }
  for (const tag of await everyPage((query) => api.call(tagRoutes.list, { query }))) {
    expect(tag.screen_count, tag.name).toBe((await screensWith({ tag_id: tag.id })).length);
  }
  const { id, name } = screens.at(-1)!;
  expect((await screensWith({ q: name })).map((screen) => screen.id)).toContain(id);

  const assets = await everyPage((query) => api.call(assetRoutes.list, { query }));
  expect((await api.call(assetRoutes.counts)).total, 'assets').toBe(assets.length);
  const rules = await everyPage((query) => api.call(ruleRoutes.list, { query }));
  const byState = Object.values(await api.call(ruleRoutes.counts));
  expect(
    byState.reduce((sum, count) => sum + count),
    'rules',
  ).toBe(rules.length);
  const alerts = await everyPage((query) => api.call(alertRoutes.list, { query }));
  const unread = alerts.filter(({ read }) => !read);
  expect((await api.call(alertRoutes.unread)).count, 'unread alerts').toBe(unread.length);
}
