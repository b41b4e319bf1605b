// The socket connects to the very addresses that were checked, so a name cannot change in between.
import type { LookupAddress } from 'node:dns';
import type { LookupFunction } from 'node:net';
import { isPublicIp, privateHostError } from './addresses';

export type Resolve = (hostname: string) => Promise<LookupAddress[]>;

/** For sockets with `autoSelectFamily`, which ask for every address of a name. */
export function publicLookup(resolve: Resolve): LookupFunction {
  return (hostname, _options, done) => {
    resolve(hostname).then(
      (found) => {
        if (found.every(({ address }) => isPublicIp(address))) done(null, found);
        else done(privateHostError(hostname), []);
      },
      (error: Error) => done(error, []),
    );
  };
}
