// The tus 1.0 protocol over our own store, so that an upload can move between server processes.
import type { Readable } from 'node:stream';
import { idParams } from '@signage/core/api/fields';
import { DataStore, Server, Upload } from '@tus/server';
import { and, eq, isNotNull } from 'drizzle-orm';
import { ApiError, found, isDiskFull } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { callerOf } from '../../platform/http/access';
import { validate } from '../../platform/http/validate';
import type { Services } from '../../platform/services';
import { uploads, type UploadRow } from '../tables';
import { UPLOADS_PATH } from '../urls';
import { receive } from './receive';
import { DISK_FULL } from './states';

async function findUpload({ db }: Services, id: string, orgId?: string): Promise<UploadRow> {
  const own = orgId === undefined ? undefined : eq(uploads.org_id, orgId);
  const where = and(eq(uploads.id, id), isNotNull(uploads.asset_id), own);
  return found(await db.select().from(uploads).where(where), 'Upload');
}

class UploadStore extends DataStore {
  constructor(private readonly services: Services) {
    super();
  }

  override async getUpload(id: string): Promise<Upload> {
    const { bytes, received_bytes } = await findUpload(this.services, id);
    return new Upload({ id, size: bytes, offset: received_bytes });
  }

  override async write(body: Readable, id: string, offset: number): Promise<number> {
    return receive(this.services, await findUpload(this.services, id), body, offset);
  }
}

function explain(
  { log }: Services,
  error: Error | { status_code: number; body: string },
): ApiError {
  if (isDiskFull(error)) return new ApiError(507, 'storage_full', DISK_FULL);
  if (error instanceof ApiError) return error;
  if ('status_code' in error) {
    // The library answers 501 to a header of an extension that we do not offer.
    const status = error.status_code === 501 ? 400 : error.status_code;
    return new ApiError(status, 'invalid', error.body.trim());
  }
  log.error({ err: error }, 'An upload could not be stored');
  return new ApiError(503, 'unavailable', 'The server could not store this just now. Retry');
}

export async function serveTus({ services, http }: Feature): Promise<void> {
  const tus = new Server({
    path: UPLOADS_PATH,
    datastore: new UploadStore(services),
    // A client that comes back takes over from its own half-dead request without a long wait.
    lockDrainTimeout: 50,
    async onResponseError(_request, error) {
      const { status, code, message } = explain(services, error);
      return { status_code: status, body: JSON.stringify({ code, message }) };
    },
  });

  await http.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    scope.route({
      method: ['HEAD', 'PATCH'],
      url: `${UPLOADS_PATH}/:id`,
      config: { access: 'editor' },
      async handler(request, reply) {
        const { id } = validate(idParams, request.params);
        const upload = await findUpload(services, id, callerOf(request, 'editor').orgId);
        // The library reads the id from the address, and must read the one that was just checked.
        request.raw.url = `${UPLOADS_PATH}/${upload.id}`;
        await tus.handle(request.raw, reply.hijack().raw);
      },
    });
  });
}
