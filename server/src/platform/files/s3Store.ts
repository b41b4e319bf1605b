// Files in an S3-compatible bucket. Credentials and region come from the standard AWS_* settings.
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { NoSuchKey, NotFound, S3, paginateListObjectsV2 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { pieceOf, type ByteRange, type FileStore, type StoredFile } from './store';

const DELETES_AT_ONCE = 16;

/** Creates the bucket if it is missing. */
export async function s3Store(endpoint: string | undefined, Bucket: string): Promise<FileStore> {
  const client = new S3({
    endpoint,
    forcePathStyle: endpoint !== undefined,
    region: process.env.AWS_REGION ?? 'us-east-1',
    // Stores other than Amazon's refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Each download holds a socket at its player's pace, so a cap would queue uploads behind them.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  await client.headBucket({ Bucket }).catch(async (error: unknown) => {
    if (!(error instanceof NotFound)) throw error;
    // Another process that is starting may create it first.
    await client.createBucket({ Bucket }).catch(() => client.headBucket({ Bucket }));
  });

  async function write(Key: string, Body: Buffer | Readable): Promise<void> {
    await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 1 }).done();
  }

  async function read(Key: string, range?: ByteRange): Promise<Readable | null> {
    try {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ Bucket, Key, Range })).Body as Readable;
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      throw error;
    }
  }

  async function* list(Prefix: string): AsyncIterable<StoredFile> {
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      for (const { Key, Size = 0 } of page.Contents ?? []) {
        if (Key && !Key.endsWith('/')) yield { key: Key, bytes: Size };
      }
    }
  }

  async function removeAll(prefix: string): Promise<void> {
    let pending: Promise<unknown>[] = [];
    for await (const { key } of list(prefix)) {
      const deletion = client.deleteObject({ Bucket, Key: key });
      deletion.catch(() => {}); // Its failure is thrown below.
      if (pending.push(deletion) < DELETES_AT_ONCE) continue;
      await Promise.all(pending);
      pending = [];
    }
    await Promise.all(pending);
  }

  /** The ranges that make up a file. Pieces may overlap, and a joined file counts as one at 0. */
  async function cover(key: string, bytes: number): Promise<[string, ByteRange][] | null> {
    const ranges: [string, ByteRange][] = [];
    let covered = 0;
    for await (const piece of list(key)) {
      const offset = pieceOf(piece.key)?.offset ?? 0;
      if (offset <= covered && offset + piece.bytes > covered) {
        ranges.push([piece.key, { start: covered - offset, end: piece.bytes - 1 }]);
        covered = offset + piece.bytes;
      }
    }
    return covered === bytes ? ranges : null;
  }

  async function* readAll(ranges: [string, ByteRange][]): AsyncIterable<Buffer> {
    for (const [key, range] of ranges) {
      const body = await read(key, range);
      if (!body) throw new Error(`${key} was removed while it was being joined`);
      yield* body;
    }
  }

  const take = (key: string, path: string): Promise<void> => write(key, createReadStream(path));

  return {
    place: `the bucket ${Bucket}`,
    write,
    take,
    read,
    list,
    removeAll,

    // An object each, named so that they list in order and none overwrites a longer one. Unlike
    // the parts of a multipart upload, that needs no lock between processes and no minimum size.
    async writePiece(key, offset, Body) {
      const Key = `${key}.pieces/${String(offset).padStart(12, '0')}-${Body.length}`;
      await client.putObject({ Bucket, Key, Body });
    },

    async joinPieces(key, bytes, scratch) {
      const ranges = await cover(key, bytes);
      if (!ranges) return null;
      const path = join(scratch, 'joined');
      await writeFile(path, readAll(ranges));
      if (ranges.some(([piece]) => piece !== key)) await take(key, path);
      await removeAll(`${key}.pieces/`);
      return path;
    },
  };
}
