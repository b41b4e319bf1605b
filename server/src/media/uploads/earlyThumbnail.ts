// Decodes a photo's thumbnail while its bytes are being synced and its job queued. It stores nothing:
// the job takes the result, or makes its own after a crash or on another process.
import { loadDecoders } from '../processing/load';
import type { Work } from '../processing/work';

/** One at a time, so that any number of uploads adds one decoder at most. */
let decoding = false;
let latest: { uploadId: string; picture: Work['earlyThumbnail'] } | undefined;

export function beginThumbnail(uploadId: string, file: Buffer): void {
  // An earlier try at this upload may have sent other bytes.
  if (latest?.uploadId === uploadId) latest = undefined;
  if (decoding) return;
  decoding = true;
  const picture = loadDecoders()
    .then(({ thumbnailOfPhoto }) => thumbnailOfPhoto(file))
    // The job meets the same fault, and reports it.
    .catch(() => undefined)
    .finally(() => (decoding = false));
  latest = { uploadId, picture };
}

export function earlyThumbnailOf(uploadId: string): Work['earlyThumbnail'] {
  return latest?.uploadId === uploadId ? latest.picture : undefined;
}
