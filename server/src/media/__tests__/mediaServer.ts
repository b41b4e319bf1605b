// A test server whose files are in a bucket of its own when TEST_S3_ENDPOINT is set.
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { TestServer } from '../../../testing/server';
import { useServer } from '../../../testing/useServer';

const endpoint = process.env.TEST_S3_ENDPOINT;

const storeSettings = () =>
  endpoint ? { S3_ENDPOINT: endpoint, S3_BUCKET: `test-${randomUUID()}` } : {};

export const useMediaServer = () => useServer({ env: storeSettings() });

/** The keys that are stored for an asset's upload, once the clean-up has caught up. */
export async function storedFor(server: TestServer, { storage_path }: { storage_path: string }) {
  await server.jobsDone();
  const listing = server.services.files.list(storage_path.replace(/original$/, ''));
  return (await Readable.from(listing).toArray()).map(({ key }) => key as string);
}
