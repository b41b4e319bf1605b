// The media library: uploads, their processing, folders, and the files themselves.
import type { Feature } from '../platform/feature';
import { mountBrowsing } from './library/browse';
import { mountFolders } from './library/folders';
import { relayAssetChanges } from './library/live';
import { mountOrganising } from './library/organise';
import { mountPoster } from './library/poster';
import { serveFiles } from './serveFiles';
import { cleanUp, cleanUpJob } from './uploads/cleanUp';
import { processUpload } from './uploads/processJob';
import { mountUploads } from './uploads/routes';
import { processJobs } from './uploads/states';
import { sweepUploads } from './uploads/sweep';
import { serveTus } from './uploads/tus';

export async function register(feature: Feature): Promise<void> {
  const { services } = feature;
  mountBrowsing(feature);
  mountOrganising(feature);
  mountPoster(feature);
  mountFolders(feature);
  mountUploads(feature);
  serveFiles(feature);
  await serveTus(feature);
  relayAssetChanges(services);

  for (const job of Object.values(processJobs)) {
    services.jobs.work(job, ({ id }, attempt) => processUpload(services, id, attempt));
  }
  services.jobs.work(cleanUpJob, (_data, { signal }) => cleanUp(services, signal));
  services.timers.every('sweep-uploads', 15_000, () => sweepUploads(services));
}
