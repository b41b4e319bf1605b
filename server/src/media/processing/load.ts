// The decoders take memory that a process which has had no upload has no use for.
import type * as Decoders from './decoders';

export function loadDecoders(): Promise<typeof Decoders> {
  return import('./decoders');
}
