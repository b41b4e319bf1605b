// Signed addresses of stored files. They need no header, so an image or video element can use them.
import type { Services } from '../platform/services';

type Signer = Pick<Services, 'clock' | 'keys'>;

const PURPOSE = 'file';
const DAY_S = 86_400;

export const FILE_PATH = '/files/:org/:hash';

/** An address stays the same for a period, so that it can be cached, and works for one more. */
function sign({ clock, keys }: Signer, orgId: string, hash: string, periodS: number): string {
  const expires = (Math.floor(clock.now() / 1000 / periodS) + 2) * periodS;
  const signature = keys.sign(PURPOSE, `${orgId}/${hash}/${expires}`);
  return `/files/${orgId}/${hash}?expires=${expires}&signature=${signature}`;
}

/** Relative to the server's origin. Works for one to two days. */
export function fileUrl(signer: Signer, orgId: string, hash: string): string {
  return sign(signer, orgId, hash, DAY_S);
}

/** Works for one to two weeks. */
export function thumbnailUrl(
  signer: Signer,
  { org_id, thumbnail_hash }: { org_id: string; thumbnail_hash: string | null },
): string | null {
  return thumbnail_hash && sign(signer, org_id, thumbnail_hash, 7 * DAY_S);
}

export type SignedFile = { org: string; hash: string; expires?: string; signature?: string };

/** For how many more seconds an address works: none if it has expired or is not ours. */
export function secondsLeft({ clock, keys }: Signer, file: SignedFile): number {
  const { org, hash, expires, signature } = file;
  if (!keys.verify(PURPOSE, `${org}/${hash}/${expires}`, String(signature))) return 0;
  return Math.max(0, Math.floor(Number(expires) - clock.now() / 1000));
}

export const UPLOADS_PATH = '/uploads';

/** Unlike the others it is not signed: it takes an editor's token. */
export function uploadUrl(uploadId: string): string {
  return `${UPLOADS_PATH}/${uploadId}`;
}
