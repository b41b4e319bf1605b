// The body of every 4xx and 5xx answer.
import { z } from 'zod';
import { flag, id } from './fields';

/** One place where something is used. */
export const use = z.object({
  type: z.enum(['playlist', 'layout', 'screen', 'schedule_rule', 'takeover']),
  id,
  name: z.string(),
});
export type Use = z.infer<typeof use>;

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** Messages by field path, such as `items.3.duration_s`. */
  fields: z.record(z.string(), z.string()).optional(),
  used_by: z.array(use).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

/** Deleting something in use answers 409 with `used_by`, unless forced. */
export const forceQuery = z.strictObject({ force: flag.optional() });
