import type { z } from 'zod';
import { ApiError, invalid } from '../errors';

const MAX_FIELDS = 50;

/** Words for the faults that a schema has none of its own for. */
const plainly: z.core.$ZodErrorMap = (issue) => {
  const field = issue.path?.join('.');
  if (issue.code === 'unrecognized_keys') {
    return `Unknown field: ${issue.keys.slice(0, 3).join(', ').slice(0, 100)}`;
  }
  if (issue.code !== 'invalid_type') return undefined;
  if (!field) return 'Send a JSON object';
  return issue.input === undefined
    ? `${field} is required`
    : `${field} must be of type ${issue.expected}`;
};

/** The parsed value, or a 400 whose `fields` are keyed by path, under `prefix` if one is given. */
export function validate<S extends z.ZodType>(
  schema: S,
  value: unknown,
  prefix?: string,
): z.output<S> {
  let result: z.ZodSafeParseResult<z.output<S>>;
  try {
    result = schema.safeParse(value);
    // Passing any option takes zod off its fast path, so only a refusal pays for the wording.
    if (!result.success) result = schema.safeParse(value, { error: plainly });
  } catch (error) {
    throw error instanceof RangeError ? invalid('This is nested too deeply') : error;
  }
  if (result.success) return result.data;

  const { issues } = result.error;
  const fields = new Map<string, string>();
  for (const { path, message } of issues.slice(0, MAX_FIELDS)) {
    const field = (prefix ? [prefix, ...path] : path).join('.');
    if (field && !fields.has(field)) fields.set(field, message);
  }
  const extras = fields.size > 0 ? { fields: Object.fromEntries(fields) } : {};
  throw new ApiError(400, 'invalid', issues[0]?.message ?? 'This is not valid', extras);
}
