import { ApiError } from '../../services/api/ApiError';

/** "Code not found or expired" comes as a plain 404. This puts it under the code's boxes. */
export function blameCode(error: unknown): never {
  if (!(error instanceof ApiError) || error.code !== 'code_not_found') throw error;
  const { status, code, message } = error;
  throw new ApiError(status, { code, message, fields: { pair_code: message } });
}
