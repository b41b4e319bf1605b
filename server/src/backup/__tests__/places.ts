// Empty installations of each kind, removed after the test that asked for them.
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createStorage, ON_POSTGRES } from '../../../testing/storage';
import { readSettings } from '../../platform/settings';

const S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;
export const CLUSTER = 'PostgreSQL and S3';
export const KINDS = ON_POSTGRES && S3_ENDPOINT ? ['embedded', CLUSTER] : ['embedded'];

export async function emptyPlace(kind = KINDS.at(-1), after = onTestFinished) {
  const storage = await createStorage(kind === CLUSTER);
  after(storage.remove);
  if (kind === CLUSTER) Object.assign(storage.env, { S3_ENDPOINT, S3_BUCKET: `b-${randomUUID()}` });
  return { storage, settings: readSettings({ ...storage.env, LOG_LEVEL: 'error' }) };
}
