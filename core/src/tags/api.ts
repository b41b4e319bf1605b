import { z } from 'zod';
import { forceQuery } from '../api/errors';
import { id, idParams, text } from '../api/fields';
import { pageOf, searchQuery } from '../api/page';
import { defineRoutes } from '../api/route';

const tag = z.object({ id, name: z.string(), screen_count: z.int() });
export type Tag = z.infer<typeof tag>;

export const tagInput = z.strictObject({ name: text(40).min(1, 'Enter a name') });

export const tagRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/tags',
    summary: 'Tags by name',
    access: 'member',
    query: searchQuery,
    response: pageOf(tag),
  },
  create: {
    method: 'POST',
    path: '/tags',
    summary: 'Create a tag. Names are unique, ignoring case and accents',
    access: 'editor',
    status: 201,
    body: tagInput,
    response: tag,
  },
  get: {
    method: 'GET',
    path: '/tags/:id',
    summary: 'One tag',
    access: 'member',
    params: idParams,
    response: tag,
  },
  update: {
    method: 'PATCH',
    path: '/tags/:id',
    summary: 'Rename a tag',
    access: 'editor',
    params: idParams,
    body: tagInput,
    response: tag,
  },
  remove: {
    method: 'DELETE',
    path: '/tags/:id',
    summary: 'Delete a tag, and take it off its screens',
    access: 'editor',
    params: idParams,
    query: forceQuery,
  },
});
