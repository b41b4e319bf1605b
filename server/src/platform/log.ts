import { pino, type Logger } from 'pino';
import { codeOf, rootCause } from './errors';

export type Log = Logger;

/** JSON lines on stderr. Log an error as `{ err }`, which keeps its query parameters out. */
export function createLog(level: string): Log {
  const err = (error: unknown) => {
    const cause = rootCause(error);
    if (!(cause instanceof Error)) return { message: String(cause) };
    return { code: codeOf(cause), message: cause.message, stack: cause.stack };
  };
  return pino({ level, serializers: { err } }, process.stderr);
}
