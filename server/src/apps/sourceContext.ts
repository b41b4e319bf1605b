// What an app's source is given to reach its address.
import { SourceError, type SourceContext } from '@signage/content-apps/contract';
import sharp from 'sharp';
import { OutboundError } from '../platform/outbound/addresses';
import type { Outbound } from '../platform/outbound/outbound';

/** For all of a source's requests together, so that the user who saved it gets an answer. */
const BUDGET_MS = 15_000;
const MAX_PIXELS = 60_000_000;
const PICTURE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
/** Reserved for examples by RFC 2606. The samples in the catalogue use them. */
const EXAMPLE_HOST = /(^|\.)example(\.(com|net|org))?$/;

async function scaled(bytes: Uint8Array, side: number): Promise<Buffer> {
  const picture = sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'truncated' });
  if (!PICTURE_FORMATS.includes((await picture.metadata()).format)) throw new Error('Not a photo');
  return picture
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78 })
    .toBuffer();
}

export function sourceContext(
  outbound: Pick<Outbound, 'get'>,
  now: number,
  weatherUrl?: string,
): SourceContext {
  const deadline = Date.now() + BUDGET_MS;

  const fetch: SourceContext['fetch'] = async (url, accept = '*/*') => {
    if (EXAMPLE_HOST.test(URL.parse(url)?.hostname ?? '')) {
      throw new SourceError('This address is only an example. Enter your own');
    }
    try {
      const timeoutMs = Math.max(1, deadline - Date.now());
      return await outbound.get(url, { headers: { accept }, timeoutMs });
    } catch (error) {
      throw error instanceof OutboundError ? new SourceError(error.message) : error;
    }
  };

  const fetchImage: SourceContext['fetchImage'] = async (url, maxSide) => {
    const { bytes } = await fetch(url, 'image/jpeg, image/*;q=0.8');
    try {
      return `data:image/jpeg;base64,${(await scaled(bytes, maxSide)).toString('base64')}`;
    } catch {
      throw new SourceError('This address does not give a whole JPEG, PNG or WebP picture');
    }
  };

  return { now, weatherUrl, fetch, fetchImage };
}
