// Reads assets in the shape that the API shows.
import type { Asset, PendingUpload } from '@signage/core/media/asset';
import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { found } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { originalKey } from '../storedFiles';
import { assets, folders, uploads, type UploadRow } from '../tables';
import { fileUrl, thumbnailUrl, uploadUrl } from '../urls';

const twins = alias(assets, 'twins');
// A long document's list of pages would swell every row.
const { playable: _playable, ...columns } = getTableColumns(assets);

/** `folded_name` is there for paging by name. */
export type AssetView = Asset & { folded_name: string };

function pendingView(upload: UploadRow): PendingUpload {
  const { id, state, bytes, received_bytes, progress, failure_reason, retryable } = upload;
  return {
    url: uploadUrl(id),
    state: state as PendingUpload['state'],
    bytes,
    received_bytes,
    progress: state === 'processing' ? progress : received_bytes / bytes,
    failure_reason,
    retryable,
  };
}

export async function readAssets(
  services: Services,
  orgId: string,
  where: SQL | undefined,
  window?: { order: SQL[]; limit: number },
): Promise<AssetView[]> {
  const query = services.db
    .select({
      row: columns,
      first_hash: sql<string | null>`${assets.playable}->0->>'hash'`,
      folder_name: folders.name,
      duplicate_of: { id: twins.id, name: twins.name, folder_id: twins.folder_id },
      upload: uploads,
    })
    .from(assets)
    .leftJoin(folders, eq(folders.id, assets.folder_id))
    .leftJoin(twins, eq(twins.id, assets.duplicate_of_id))
    .leftJoin(uploads, and(eq(uploads.asset_id, assets.id), ne(uploads.state, sql`'ready'`)))
    .where(and(eq(assets.org_id, orgId), where));
  const rows = await (window ? query.orderBy(...window.order).limit(window.limit) : query);

  return rows.map(({ row, first_hash, upload, ...joined }) => {
    const { thumbnail_hash, original_hash, upload_id, look, duplicate_of_id, ...shown } = row;
    return {
      ...shown,
      ...joined,
      storage_path: originalKey(upload_id ?? upload?.id ?? ''),
      failure_reason: row.state === 'failed' ? (upload?.failure_reason ?? null) : null,
      // Drawn behind a logo, its own colour would hide it.
      colour: look && !look.transparent ? look.colour : null,
      needs_poster: row.kind === 'video' && row.state === 'ready' && !look,
      thumbnail_url: thumbnailUrl(services, row),
      url: first_hash && fileUrl(services, orgId, first_hash),
      original_url: original_hash && fileUrl(services, orgId, original_hash),
      sha256: original_hash,
      upload: upload && pendingView(upload),
    };
  });
}

export async function readAsset(services: Services, orgId: string, id: string): Promise<Asset> {
  return found(await readAssets(services, orgId, eq(assets.id, id)), 'Asset');
}
