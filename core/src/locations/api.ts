import { z } from 'zod';
import { forceQuery } from '../api/errors';
import { id, idParams, name, text } from '../api/fields';
import { pageOf, searchQuery } from '../api/page';
import { defineRoutes } from '../api/route';
import { openingHours } from './openingHours';
import { timeZone } from './timeZone';

const location = z.object({
  id,
  org_id: id,
  name: z.string(),
  time_zone: z.string(),
  address: z.string().nullable(),
  /** Null means always open. */
  opening_hours: openingHours.nullable(),
  screen_count: z.int(),
  /** By the user who asks. */
  muted: z.boolean(),
});
export type Location = z.infer<typeof location>;

export const locationInput = z.strictObject({
  name,
  time_zone: timeZone,
  address: text(300).nullable().optional(),
  opening_hours: openingHours.nullable().optional(),
});
export type LocationInput = z.infer<typeof locationInput>;

export const locationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/locations',
    summary: 'Locations by name',
    access: 'member',
    query: searchQuery,
    response: pageOf(location),
  },
  create: {
    method: 'POST',
    path: '/locations',
    summary: 'Create a location',
    access: 'editor',
    status: 201,
    body: locationInput,
    response: location,
  },
  get: {
    method: 'GET',
    path: '/locations/:id',
    summary: 'One location',
    access: 'member',
    params: idParams,
    response: location,
  },
  update: {
    method: 'PATCH',
    path: '/locations/:id',
    summary: 'Edit a location',
    access: 'editor',
    params: idParams,
    body: locationInput
      .partial()
      .refine((changes) => Object.keys(changes).length > 0, 'Say what to change'),
    response: location,
  },
  remove: {
    method: 'DELETE',
    path: '/locations/:id',
    summary: 'Delete a location that holds no screens',
    access: 'editor',
    params: idParams,
    query: forceQuery,
  },
  mute: {
    method: 'PUT',
    path: '/locations/:id/mute',
    summary: 'Stop or resume your own pushes and emails about a location',
    access: 'member',
    params: idParams,
    body: z.strictObject({ muted: z.boolean() }),
    response: location,
  },
});
