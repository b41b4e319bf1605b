// The requests that save a design.
import { playlistRoutes, type Playlist } from '@signage/core/playlists/api';
import { inOrder } from '@signage/core/playlists/items';
import { save } from '../../services/api/hooks';
import { formerPositions } from '../draft/changes';
import { designOf, inputOf, type Design } from '../draft/design';

const bodyOf = (design: Design) => ({ ...design, items: design.items.map(inputOf) });

export function createFrom(design: Design): Promise<Playlist> {
  return save(playlistRoutes.create, { body: bodyOf(design) });
}

/** `version` is the one that the design started from. A new order alone is sent without the items. */
export async function saveDesign(
  saved: Playlist,
  version: number,
  design: Design,
): Promise<Playlist> {
  const params = { id: saved.id };
  const positions = version === saved.version && formerPositions(designOf(saved), design);
  if (!positions)
    return save(playlistRoutes.save, { params, body: { ...bodyOf(design), version } });

  const heading = await save(playlistRoutes.reorder, { params, body: { version, positions } });
  const items = inOrder(saved.items, positions).map((item, index) => ({
    ...item,
    position: index + 1,
  }));
  return { ...saved, ...heading, items };
}
