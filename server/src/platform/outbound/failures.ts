// Words for what went wrong. They name the host only: a path or query may hold a secret.
import { OutboundError } from './addresses';

export function statusError(host: string, status: number): OutboundError {
  if (status === 401 || status === 403) {
    return new OutboundError(`${host} refused access (${status}). Use a public address`);
  }
  if (status === 404 || status === 410) {
    return new OutboundError(`${host} has nothing at this address (${status})`);
  }
  return new OutboundError(`${host} answered with an error (${status})`);
}

export function connectionError(host: string, error: unknown): OutboundError {
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  if (cause instanceof OutboundError) return cause;
  const { name, code } = cause as NodeJS.ErrnoException;
  if (name === 'TimeoutError' || code === 'UND_ERR_CONNECT_TIMEOUT') {
    return new OutboundError(`${host} took too long to answer`);
  }
  if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') {
    return new OutboundError(`${host} could not be found. Check its spelling`);
  }
  if (/CERT|SIGNATURE/.test(String(code))) {
    return new OutboundError(`${host} has a security certificate that is not valid`);
  }
  return new OutboundError(`${host} could not be reached`);
}
