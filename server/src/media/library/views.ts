// Reads assets in the shape that the API shows.
import type { Asset, PendingUpload } from '@signage/core/media/asset';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { among } from '../../platform/database/among';
import { reader } from '../../platform/database/reader';
import { found } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { originalKey } from '../storedFiles';
import { assets, folders, uploads, type UploadRow } from '../tables';
import { fileUrl, thumbnailUrl, uploadUrl } from '../urls';

// A long document's list of pages would swell every row.
const { playable: _playable, ...columns } = getTableColumns(assets);

const read = reader({
  ...columns,
  first_hash: sql<string | null>`${assets.playable}->0->>'hash'`,
  folder_name: sql<string | null>`(select name from ${folders} where id = ${assets.folder_id})`,
  duplicate_of: sql<Asset['duplicate_of']>`(
    select json_build_object('id', id, 'name', name, 'folder_id', folder_id)
    from ${assets} twin where twin.id = ${assets.duplicate_of_id})`,
  upload: sql<UploadRow | null>`(
    select to_json(${uploads}) from ${uploads} where asset_id = ${assets.id} and state <> 'ready')`,
});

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

/** `source` gives rows under the name `assets`. */
export async function viewsOf(services: Services, source: SQL, tail: SQL): Promise<AssetView[]> {
  const rows = await read(services.db, sql`${source} ${tail}`);
  return rows.map(({ first_hash, upload, ...row }) => {
    const { thumbnail_hash, original_hash, upload_id, look, duplicate_of_id, ...shown } = row;
    return {
      ...shown,
      storage_path: originalKey(upload_id ?? upload?.id ?? ''),
      failure_reason: row.state === 'failed' ? (upload?.failure_reason ?? null) : null,
      // Drawn behind a logo, its own colour would hide it.
      colour: look && !look.transparent ? look.colour : null,
      needs_poster: row.kind === 'video' && row.state === 'ready' && !look,
      thumbnail_url: thumbnailUrl(services, row),
      url: first_hash && fileUrl(services, row.org_id, first_hash),
      original_url: original_hash && fileUrl(services, row.org_id, original_hash),
      sha256: original_hash,
      upload: upload && pendingView(upload),
    };
  });
}

/** Those that exist, in no order. */
export function readAssets(services: Services, orgId: string, ids: string[]): Promise<AssetView[]> {
  const where = and(eq(assets.org_id, orgId), among(assets.id, ids));
  return viewsOf(services, sql`${assets}`, sql`where ${where}`);
}

export async function readAsset(services: Services, orgId: string, id: string): Promise<Asset> {
  return found(await readAssets(services, orgId, [id]), 'Asset');
}
