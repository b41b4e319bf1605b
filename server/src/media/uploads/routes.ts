// Starts, replaces, interrupts and retries uploads. The bytes themselves arrive in `tus.ts`.
import { fold } from '@signage/core/api/search';
import { assetRoutes, type UploadTarget } from '@signage/core/media/api';
import { checkFile, type AssetKind, type FileFacts } from '@signage/core/media/rules';
import { and, eq } from 'drizzle-orm';
import { lockContent } from '../../content/lock';
import type { Tx } from '../../platform/database/db';
import { ApiError, conflict, found, only } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import type { Services } from '../../platform/services';
import { announceAssets } from '../library/live';
import { pathTo } from '../library/tree';
import { readAsset } from '../library/views';
import { assets, uploads, type AssetRow } from '../tables';
import { uploadUrl } from '../urls';
import { discardUploads } from './cleanUp';
import type { Pending } from './states';
import {
  INTERRUPTED,
  addUpload,
  beginUpload,
  carryOn,
  fail,
  isPending,
  requireRoom,
} from './states';

type Accepted = { kind: AssetKind; mime: string; bytes: number };

async function accept(services: Services, file: FileFacts): Promise<Accepted> {
  const verdict = checkFile(file);
  if (!verdict.ok) throw new ApiError(verdict.status, verdict.code, verdict.message);
  // For the original, and for the copy that screens get.
  await requireRoom(services, 2 * file.bytes);
  return { kind: verdict.kind, mime: verdict.mime, bytes: file.bytes };
}

export function mountUploads({ services, mount }: Feature): void {
  const { db, clock } = services;

  async function targetOf(orgId: string, id: string): Promise<UploadTarget> {
    const asset = await readAsset(services, orgId, id);
    if (asset.upload) return { asset, upload_url: asset.upload.url };
    // The address of the finished upload tells a client that all of it has arrived.
    const finished = await db.select().from(uploads).where(eq(uploads.asset_id, id));
    return { asset, upload_url: uploadUrl(found(finished, 'Asset').id) };
  }

  function withAsset(
    orgId: string,
    id: string,
    change: (tx: Tx, asset: AssetRow, pending: Pending | undefined) => Promise<unknown>,
  ): Promise<unknown> {
    return db.transaction(async (tx) => {
      await lockContent(tx, orgId);
      const own = and(eq(assets.org_id, orgId), eq(assets.id, id));
      const asset = found(await tx.select().from(assets).where(own), 'Asset');
      const [pending] = await tx
        .select()
        .from(uploads)
        .where(and(eq(uploads.asset_id, id), isPending))
        .for('update');
      await change(tx, asset, pending as Pending | undefined);
    });
  }

  mount(assetRoutes.create, async ({ body, caller: { orgId: org_id } }) => {
    const { name, folder_id } = body;
    const file = await accept(services, body);
    const id = await db.transaction(async (tx) => {
      if (folder_id) await lockContent(tx, org_id);
      await pathTo(tx, org_id, folder_id);
      const named = { org_id, folder_id, name, folded_name: fold(name) };
      const rows = await tx
        .insert(assets)
        .values({ ...named, ...file, state: 'uploading', created_at: clock.iso() })
        .returning({ id: assets.id });
      const { asset_id } = await addUpload(services, tx, {
        org_id,
        asset_id: only(rows).id,
        ...file,
      });
      announceAssets(services, tx, org_id, [asset_id]);
      return asset_id;
    });
    return targetOf(org_id, id);
  });

  mount(assetRoutes.replace, async ({ params, body, caller: { orgId } }) => {
    const file = await accept(services, body);
    await withAsset(orgId, params.id, async (tx, { id, playable }) => {
      if (!playable) await tx.update(assets).set(file).where(eq(assets.id, id));
      await beginUpload(services, tx, { org_id: orgId, asset_id: id, ...file });
    });
    return targetOf(orgId, params.id);
  });

  mount(assetRoutes.cancelReplacement, async ({ params, caller: { orgId } }) => {
    await withAsset(orgId, params.id, async (tx, { id, playable }, pending) => {
      if (!playable) {
        throw conflict(
          'no_earlier_file',
          'There is no earlier file to go back to. Delete it instead',
        );
      }
      if (pending) await discardUploads(services, tx, eq(uploads.id, pending.id));
      announceAssets(services, tx, orgId, [id]);
    });
    return readAsset(services, orgId, params.id);
  });

  mount(assetRoutes.interrupt, async ({ params, caller: { orgId } }) => {
    await withAsset(orgId, params.id, async (tx, _asset, pending) => {
      if (pending?.state === 'uploading') await fail(services, tx, pending, INTERRUPTED);
    });
    return readAsset(services, orgId, params.id);
  });

  mount(assetRoutes.retry, async ({ params, caller: { orgId } }) => {
    await withAsset(orgId, params.id, async (tx, _asset, pending) => {
      if (pending?.state !== 'failed') return;
      if (!pending.retryable) throw conflict('file_refused', String(pending.failure_reason));
      await carryOn(services, tx, pending);
    });
    return targetOf(orgId, params.id);
  });
}
