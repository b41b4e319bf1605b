// Refusals that are meant to be read: by a user (ApiError) or by the operator (OperatorError).
import type { ErrorBody } from '@signage/core/api/errors';

type Extras = Pick<ErrorBody, 'fields' | 'used_by'> & { retryAfterS?: number };

/** Thrown anywhere under a handler, it becomes the answer. Its message is shown as it stands. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message);
  }
}

export class OperatorError extends Error {}

/** 400, shown beside `field` in a form. */
export function invalid(message: string, field?: string): ApiError {
  return new ApiError(400, 'invalid', message, field ? { fields: { [field]: message } } : {});
}

export function unauthenticated(): ApiError {
  return new ApiError(401, 'unauthenticated', 'Sign in to continue');
}

/** 404, also for what belongs to another organisation. `what` is such as `Screen`. */
export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `${what} not found`);
}

export function conflict(code: string, message: string, extras?: Extras): ApiError {
  return new ApiError(409, code, message, extras);
}

export function diskFull(): ApiError {
  return new ApiError(507, 'storage_full', 'The server’s disk is full, so this was not saved');
}

/** The first row, or a 404. */
export function found<T>(rows: T[], what: string): T {
  const [row] = rows;
  if (row === undefined) throw notFound(what);
  return row;
}

/** The row of a statement that always returns one. */
export function only<T>(rows: T[]): T {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** The innermost cause. Drizzle wraps the driver's error in one that lists the parameters. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

/** A SQLSTATE such as `23505`, or a system code such as `ENOSPC`. */
export function codeOf(error: unknown): string | undefined {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

export function isDiskFull(error: unknown): boolean {
  return ['storage_full', 'ENOSPC', 'EDQUOT', '53100'].includes(codeOf(error) ?? '');
}
