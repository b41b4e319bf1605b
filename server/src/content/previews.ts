// Compiles content exactly as for a screen, with addresses in place of a player's cache.
import { randomUUID } from 'node:crypto';
import type { previewSource } from '@signage/core/content/api';
import type { Preview } from '@signage/core/content/preview';
import type { Programme } from '@signage/core/content/programme';
import { filesOf, leavesOf } from '@signage/core/content/programme';
import { refsOfZones } from '@signage/core/layouts/zones';
import type { z } from 'zod';
import { savedData } from '../apps/content';
import { fileUrl } from '../media/urls';
import type { Db } from '../platform/database/db';
import { notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import { fromStored, toStored } from '../playlists/items';
import { compileAlone, compilePlaylist, itemContent, layoutContent } from './compile';
import { idsOf } from './holders';
import { loadLibrary } from './library';
import { requireContent } from './lookup';
import { compileSaved } from './programmes';

type Source = z.output<typeof previewSource>;

async function compileSource(
  db: Db,
  orgId: string,
  source: Source,
): Promise<Programme | undefined> {
  const draft = { id: randomUUID(), name: '' };
  if ('playlist' in source) {
    const items = fromStored(draft.id, await toStored(db, orgId, source.playlist.items));
    const library = await loadLibrary(
      db,
      orgId,
      items.map((item) => item.item_id),
    );
    return compilePlaylist(library, { ...draft, ...source.playlist, items });
  }
  if ('layout' in source) {
    const library = await loadLibrary(db, orgId, idsOf(refsOfZones(source.layout.zones)));
    return compileAlone(draft, layoutContent(library, { ...draft, ...source.layout }));
  }
  const { type, id } = source.saved;
  await requireContent(db, orgId, [source.saved]);
  if (type === 'playlist') return compileSaved(db, orgId, { type, id });
  return compileAlone(draft, itemContent(await loadLibrary(db, orgId, [id]), id));
}

export async function previewOf(
  services: Services,
  orgId: string,
  source: Source,
): Promise<Preview> {
  const programme = await compileSource(services.db, orgId, source);
  if (!programme) throw notFound('Playlist');
  const withData = programme.slots
    .flatMap(leavesOf)
    .filter((leaf) => leaf.kind === 'app' && leaf.refresh_s !== null);
  const appData = [...new Set(withData.map(({ id }) => id))].map(
    async (id) => [id, await savedData(services, orgId, id)] as const,
  );
  return {
    programme,
    file_urls: Object.fromEntries(
      filesOf(programme).map(({ hash }) => [hash, fileUrl(services, orgId, hash)]),
    ),
    app_data: Object.fromEntries(await Promise.all(appData)),
  };
}
