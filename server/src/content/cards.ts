// Describes items for the rows of lists.
import type { ContentCard } from '@signage/core/content/api';
import { thumbnailUrl } from '../media/urls';
import type { Services } from '../platform/services';
import type { Library } from './library';
import { loadLibrary } from './library';

const BLANK = {
  ready: true,
  thumbnail_url: null,
  app_key: null,
  duration_s: null,
  page_count: null,
  width: null,
  height: null,
};

/** In the order of `ids`, once each, leaving out what does not exist. */
export async function cardsOf(
  services: Services,
  orgId: string,
  ids: string[],
): Promise<ContentCard[]> {
  if (ids.length === 0) return [];
  const library = await loadLibrary(services.db, orgId, ids);
  const sign = (hash: string | null | undefined): string | null =>
    thumbnailUrl(services, { org_id: orgId, thumbnail_hash: hash ?? null });
  return [...new Set(ids)].flatMap((id) => cardOf(library, id, sign) ?? []);
}

function cardOf(
  library: Library,
  id: string,
  sign: (hash: string | null | undefined) => string | null,
): ContentCard | undefined {
  const asset = library.assets.get(id);
  if (asset) {
    const { playable, thumbnail_hash, ...facts } = asset;
    return {
      ...BLANK,
      ...facts,
      type: 'asset',
      ready: playable !== null,
      thumbnail_url: sign(thumbnail_hash),
    };
  }
  const layout = library.layouts.get(id);
  if (layout) {
    const { name, width, height, zones } = layout;
    const picture = zones
      .map((zone) => library.assets.get(zone.ref_id ?? '')?.thumbnail_hash)
      .find(Boolean);
    return {
      ...BLANK,
      type: 'layout',
      kind: 'layout',
      id,
      name,
      width,
      height,
      thumbnail_url: sign(picture),
    };
  }
  const app = library.apps.get(id);
  return app && { ...BLANK, type: 'app', kind: 'app', id, name: app.name, app_key: app.app_key };
}
