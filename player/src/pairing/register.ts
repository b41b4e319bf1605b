// Gets this device its private token, once.
import { type Database, readNote, writeNote } from '../cache/database';
import { deviceDetails } from '../kiosk/details';
import { Client } from '../sync/client';
import { backoff } from '../sync/pacing';

/** Tries until the server answers. */
export async function deviceToken(db: Database, onUnreachable: () => void): Promise<string> {
  let token = await readNote(db, 'token');
  for (let failures = 1; !token; failures += 1) {
    const body = deviceDetails(0);
    const answer = await new Client(null).call('register', { body }).catch(() => null);
    token = answer?.device_token;
    if (token) await writeNote(db, 'token', token);
    else {
      onUnreachable();
      await new Promise((resolve) => setTimeout(resolve, backoff(failures, 2_000, 30_000)));
    }
  }
  return token;
}
