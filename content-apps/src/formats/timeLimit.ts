// Parsers can run for ever on odd input, such as an event that repeats each 30 February.
import { createContext, Script } from 'node:vm';
import { SourceError } from '../contract';

const LIMIT_MS = 4000;
const call = new Script('work()');
const scope = createContext({ work: null });

/** Runs synchronous work, and stops it at the limit. */
export function withinTime<Result>(work: () => Result): Result {
  scope.work = work;
  try {
    return call.runInContext(scope, { timeout: LIMIT_MS });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_SCRIPT_EXECUTION_TIMEOUT') throw error;
    throw new SourceError('What this address holds is too large or too tangled to read');
  } finally {
    scope.work = null;
  }
}
