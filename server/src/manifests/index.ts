// Tells players what to play.
import { hash } from 'node:crypto';
import { deviceRoutes as routes } from '@signage/core/device/api';
import type { Manifest } from '@signage/core/device/manifest';
import { eq } from 'drizzle-orm';
import { findContent } from '../content/lookup';
import { programmeByHash } from '../content/programmes';
import type { Device } from '../devices/authenticate';
import { revoked } from '../devices/authenticate';
import { pairingManifest } from '../devices/pairingManifest';
import { devices } from '../devices/tables';
import { batched } from '../platform/database/batched';
import { notFound } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { RawAnswer } from '../platform/http/mount';
import { buildManifests } from './build';

const JSON_TYPE = 'application/json; charset=utf-8';

export function register({ services, mount }: Feature): void {
  // A change sends a whole fleet here at once; a batch answers it with a few queries.
  const manifestOf = batched((screenIds: string[]) => buildManifests(services, screenIds));

  async function manifestFor({ screenId, deviceId }: Device): Promise<Manifest | null | undefined> {
    if (screenId) return manifestOf(screenId);
    const pairing = await pairingManifest(services, deviceId);
    if (pairing) return pairing;
    // It was paired since its token was checked.
    const [device] = await services.db.select().from(devices).where(eq(devices.id, deviceId));
    return device?.screen_id ? manifestOf(device.screen_id) : null;
  }

  mount(routes.manifest, async ({ caller, request }) => {
    const manifest = await manifestFor(caller);
    if (!manifest) throw revoked();
    const json = JSON.stringify(manifest);
    // Not the version, which a restored backup can repeat with other content.
    const etag = `"${hash('sha1', json, 'base64url')}"`;
    const headers = { etag, 'cache-control': 'no-store' };
    // A proxy that compresses makes the tag weak.
    const unchanged = request.headers['if-none-match']?.includes(etag);
    return unchanged ? new RawAnswer(undefined, headers, 304) : new RawAnswer(json, headers);
  });

  mount(routes.programme, async ({ caller: { orgId }, params, request }) => {
    const compiled = orgId && (await programmeByHash(services, orgId, params.id, params.hash));
    if (!compiled) throw notFound('Content');
    const headers = { 'content-type': JSON_TYPE, vary: 'accept-encoding' };
    return request.headers['accept-encoding']?.includes('gzip')
      ? new RawAnswer(compiled.gzipped, { ...headers, 'content-encoding': 'gzip' })
      : new RawAnswer(compiled.json, headers);
  });

  mount(routes.deleted, async ({ caller: { orgId }, body }) => {
    if (!orgId) throw notFound('Screen');
    const existing = new Set((await findContent(services.db, orgId, body.ids)).map(({ id }) => id));
    return { ids: body.ids.filter((id) => !existing.has(id)) };
  });
}
