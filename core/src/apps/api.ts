// The catalogue of content apps, and the instances of them that an organisation has set up.
import { z } from 'zod';
import { forceQuery } from '../api/errors';
import { id, idParams, instant, name, text } from '../api/fields';
import { pageOf, searchQuery } from '../api/page';
import { defineRoutes } from '../api/route';

/** Checked against the app's own schema, which `GET /apps` gives as JSON Schema. */
const config = z.record(z.string(), z.unknown(), 'Give the app’s settings as an object');

export const catalogueEntry = z.object({
  key: z.string(),
  name: z.string(),
  description: z.string(),
  category: z.string(),
  icon: z.string(),
  needs_address: z.boolean(),
  config_schema: config,
  sample_config: config,
});
export type CatalogueEntry = z.infer<typeof catalogueEntry>;

export const appDraft = z.strictObject({ app_key: text(40), config });
export type AppDraft = z.infer<typeof appDraft>;

export const appInstance = z.object({
  id,
  org_id: id,
  app_key: z.string(),
  name: z.string(),
  /** Viewers get it without its addresses, which may hold secrets. */
  config,
  /** When its address last gave good data. */
  fetched_at: instant.nullable(),
  /** Why the latest fetch failed, or a warning about what it found. */
  problem: z.string().nullable(),
});
export type AppInstance = z.infer<typeof appInstance>;

export const cityMatch = z.object({
  name: z.string(),
  /** Tells namesakes apart; empty where it is not known. */
  region: z.string(),
  country: z.string(),
  population: z.int(),
  latitude: z.number(),
  longitude: z.number(),
  time_zone: z.string(),
});
export type CityMatch = z.infer<typeof cityMatch>;

export const appRoutes = defineRoutes({
  catalogue: {
    method: 'GET',
    path: '/apps',
    summary: 'Every content app, with the schema of its settings',
    access: 'member',
    query: searchQuery,
    response: pageOf(catalogueEntry),
  },
  cities: {
    method: 'GET',
    path: '/cities',
    summary: 'Cities whose name starts with `q`, largest first. Data: GeoNames, CC BY 4.0',
    access: 'member',
    query: z.strictObject({ q: text(100) }),
    response: pageOf(cityMatch),
  },
  list: {
    method: 'GET',
    path: '/app-instances',
    summary: 'The organisation’s app instances, by name',
    access: 'member',
    query: searchQuery,
    response: pageOf(appInstance),
  },
  get: {
    method: 'GET',
    path: '/app-instances/:id',
    summary: 'One app instance',
    access: 'member',
    params: idParams,
    response: appInstance,
  },
  create: {
    method: 'POST',
    path: '/app-instances',
    summary: 'Set up an app. Its address is tested first, and a fault answers 400',
    access: 'editor',
    status: 201,
    body: appDraft.extend({ name }),
    response: appInstance,
  },
  update: {
    method: 'PATCH',
    path: '/app-instances/:id',
    summary: 'Rename an app instance or replace its settings. Screens follow at once',
    access: 'editor',
    params: idParams,
    body: z.strictObject({ name: name.optional(), config: config.optional() }),
    response: appInstance,
  },
  remove: {
    method: 'DELETE',
    path: '/app-instances/:id',
    summary: 'Delete an app instance',
    access: 'editor',
    params: idParams,
    query: forceQuery,
  },
});
