// Compiles each revision of a programme once, however many screens and rules use it.
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { DateRange, Programme } from '@signage/core/content/programme';
import type { ProgrammeRef } from '@signage/core/content/refs';
import type { ManifestProgramme } from '@signage/core/device/manifest';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { layouts } from '../layouts/tables';
import { amongFew } from '../platform/database/among';
import { statement, type Db } from '../platform/database/db';
import type { Services } from '../platform/services';
import { perServer } from '../platform/services';
import { playlists } from '../playlists/tables';
import { currentVersions } from '../playlists/versions';
import { compileAlone, compilePlaylist, itemContent } from './compile';
import { loadLibrary } from './library';

export type Compiled = {
  orgId: string;
  name: string;
  entry: ManifestProgramme;
  /** The programme, as the bytes that its hash was taken of. */
  json: Buffer;
  gzipped: Buffer;
};

const CACHE_BYTES = 32 * 1024 * 1024;
const bounds = { maxSize: CACHE_BYTES, sizeCalculation: ({ json }: Compiled) => json.length + 500 };

const cachesOf = perServer(({ db }) => {
  const byHash = new LRUCache<string, Compiled>(bounds);
  const byRevision = new LRUCache<string, Compiled, { orgId: string; ref: ProgrammeRef }>({
    ...bounds,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { orgId, ref } }) {
      const programme = await compileSaved(db, orgId, ref);
      if (!programme) return undefined;
      const json = Buffer.from(JSON.stringify(programme));
      const hash = createHash('sha256').update(json).digest('hex');
      const entry = { type: ref.type, id: ref.id, hash, playable: playableDays(programme) };
      const compiled = { orgId, name: programme.name, entry, json, gzipped: gzipSync(json) };
      byHash.set(hash, compiled);
      return compiled;
    },
  });
  return { byHash, byRevision };
});

export async function compileSaved(
  db: Db,
  orgId: string,
  { type, id }: ProgrammeRef,
): Promise<Programme | undefined> {
  if (type === 'layout') {
    const library = await loadLibrary(db, orgId, [id]);
    const layout = library.layouts.get(id);
    return layout && compileAlone(layout, itemContent(library, id));
  }
  const [playlist] = await currentVersions(db, orgId, [id]);
  if (!playlist) return undefined;
  return compilePlaylist(
    await loadLibrary(
      db,
      orgId,
      playlist.items.map((item) => item.item_id),
    ),
    playlist,
  );
}

function playableDays({ slots }: Programme): DateRange[] {
  const ranges = new Map(
    slots.map(({ start_date, end_date }) => [
      `${start_date ?? ''}/${end_date ?? ''}`,
      { start_date, end_date },
    ]),
  );
  const always = ranges.get('/');
  return always ? [always] : [...ranges.values()];
}

const selectRevisions = statement((db) => {
  const of = (type: ProgrammeRef['type'], table: typeof playlists | typeof layouts) =>
    db
      .select({ type: sql<typeof type>`${type}::text`, id: table.id, revision: table.revision })
      .from(table)
      .where(
        and(eq(table.org_id, sql.placeholder('orgId')), amongFew(table.id, sql.placeholder('ids'))),
      );
  return of('playlist', playlists).unionAll(of('layout', layouts));
});

/** By id, leaving out what no longer exists. Not for use inside a transaction. */
export async function programmesOf(
  services: Services,
  orgId: string,
  ids: Iterable<string>,
): Promise<Map<string, Compiled>> {
  const wanted = new Set(ids);
  if (wanted.size === 0) return new Map();
  const rows = await selectRevisions(services.db, { orgId, ids: [...wanted] });
  const { byRevision } = cachesOf(services);
  const compiled = await Promise.all(
    rows.map((ref) => byRevision.fetch(`${ref.id}:${ref.revision}`, { context: { orgId, ref } })),
  );
  return new Map(compiled.flatMap((each) => (each ? [[each.entry.id, each]] : [])));
}

/** A hash names bytes that never change, so a cached one needs no query. */
export async function programmeByHash(
  services: Services,
  orgId: string,
  id: string,
  hash: string,
): Promise<Compiled | undefined> {
  const compiled =
    cachesOf(services).byHash.get(hash) ?? (await programmesOf(services, orgId, [id])).get(id);
  return compiled?.orgId === orgId && compiled.entry.hash === hash ? compiled : undefined;
}
