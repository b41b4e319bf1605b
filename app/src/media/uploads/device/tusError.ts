import { errorFromAnswer, type ApiError } from '../../../services/api/ApiError';

/** Our server's tus errors are JSON, as the rest of its API's are; a proxy's are not. */
export function tusError(status: number, body: string): ApiError {
  try {
    return errorFromAnswer(status, JSON.parse(body));
  } catch {
    return errorFromAnswer(status, null);
  }
}
