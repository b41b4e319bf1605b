// Sends stored files: to anyone with a signed address, and to players by hash.
import { Readable } from 'node:stream';
import { deviceRoutes } from '@signage/core/device/api';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { ApiError, found, notFound } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { RawAnswer } from '../platform/http/mount';
import type { Services } from '../platform/services';
import { keyOf } from './storedFiles';
import { mediaFiles, uploads, type MediaFileRow } from './tables';
import { FILE_PATH, secondsLeft, type SignedFile } from './urls';

type Wanted = { orgId: string; hash: string; role?: MediaFileRow['role']; cacheControl: string };

async function answerWithFile(
  { db, files }: Services,
  request: FastifyRequest,
  { orgId, hash, role, cacheControl }: Wanted,
): Promise<RawAnswer> {
  const rows = await db
    .select({ file: mediaFiles })
    .from(mediaFiles)
    .innerJoin(uploads, eq(uploads.id, mediaFiles.upload_id))
    .where(
      and(
        eq(mediaFiles.hash, hash),
        role && eq(mediaFiles.role, role),
        eq(uploads.org_id, orgId),
        isNotNull(uploads.asset_id),
      ),
    )
    .limit(1);
  const { file } = found(rows, 'File');

  const etag = `"${hash}"`;
  const headers = { etag, 'cache-control': cacheControl, 'accept-ranges': 'bytes' };
  if (request.headers['if-none-match']?.includes(etag))
    return new RawAnswer(undefined, headers, 304);

  // HTTP lets a server send the whole file for several ranges, or for one that it cannot read.
  const { range: asked = '', 'if-range': ifRange = etag } = request.headers;
  const single = ifRange === etag && /^bytes=(\d+-\d*|-\d+)$/.test(asked);
  const overlongTail = Number(asked.slice('bytes='.length)) < -file.bytes;
  const ranges = single && !overlongTail ? parseRange(file.bytes, asked) : [];
  if (typeof ranges === 'number') {
    return new RawAnswer(undefined, { 'content-range': `bytes */${file.bytes}` }, 416);
  }
  const [range] = ranges;

  const body = request.method === 'HEAD' ? Readable.from([]) : await files.read(keyOf(file), range);
  if (!body) throw notFound('File');
  return new RawAnswer(
    body,
    {
      ...headers,
      'content-type': file.mime,
      'x-content-type-options': 'nosniff',
      'content-length': range ? range.end - range.start + 1 : file.bytes,
      ...(range && { 'content-range': `bytes ${range.start}-${range.end}/${file.bytes}` }),
    },
    range ? 206 : 200,
  );
}

export function serveFiles({ services, mount, http }: Feature): void {
  mount(deviceRoutes.file, ({ params: { hash }, caller: { orgId }, request }) => {
    if (!orgId) throw notFound('File');
    // A player keeps its own copy, so one in the browser's cache would halve its room.
    const wanted = { orgId, hash, role: 'screen', cacheControl: 'no-store' } as const;
    return answerWithFile(services, request, wanted);
  });

  http.get<{ Params: SignedFile; Querystring: Pick<SignedFile, 'expires' | 'signature'> }>(
    FILE_PATH,
    { config: { access: 'public' } },
    async (request, reply) => {
      const { org: orgId, hash } = request.params;
      const seconds = secondsLeft(services, { ...request.query, org: orgId, hash });
      if (!seconds)
        throw new ApiError(403, 'link_expired', 'This link has expired. Refresh the page');
      const cacheControl = `private, max-age=${seconds}, immutable`;
      const answer = await answerWithFile(services, request, { orgId, hash, cacheControl });
      return reply.code(answer.status).headers(answer.headers).send(answer.body);
    },
  );
}
