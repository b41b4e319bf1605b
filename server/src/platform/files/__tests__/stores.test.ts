import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { FileSettings, Files } from '..';
import { openFiles } from '..';

const s3Endpoint = process.env.TEST_S3_ENDPOINT;

describe.each(s3Endpoint ? ['folder', 'S3'] : ['folder'])('the %s store', (kind) => {
  let settings: FileSettings;
  let files: Files;
  const keysUnder = async (prefix: string) =>
    (await Readable.from(files.list(prefix)).toArray()).map((file) => file.key).sort();
  const joined = (key: string, bytes: number) =>
    files.scratch.within('join', async (scratch) => {
      const path = await files.joinPieces(key, bytes, scratch);
      return path && readFile(path);
    });

  beforeAll(async () => {
    const dataDir = await mkdtemp(join(tmpdir(), 'signage-files-'));
    settings = { dataDir, ...(kind === 'S3' && { s3Endpoint, s3Bucket: `test-${randomUUID()}` }) };
    files = await openFiles(settings, 'first');
  }, 60_000);
  afterAll(() => rm(settings.dataDir, { recursive: true }));

  test('refuses another database', async () => {
    await expect(openFiles(settings, 'second')).rejects.toThrow(/belong to another database/);
    await expect(openFiles(settings, 'first')).resolves.toBeDefined();
  });

  test('reads all or part of what was written, streamed or moved in', async () => {
    const bytes = randomBytes(6_000_000);
    await files.write('a/streamed', Readable.from([bytes]));
    await files.scratch.within('take', async (scratch) => {
      await writeFile(join(scratch, 'file'), bytes);
      await files.take('a/moved', join(scratch, 'file'));
    });

    expect((await buffer((await files.read('a/streamed'))!)).equals(bytes)).toBe(true);
    const part = await files.read('a/moved', { start: 5, end: 9 });
    expect(await buffer(part!)).toEqual(bytes.subarray(5, 10));
    expect(await files.read('a/missing')).toBeNull();
    expect(await readdir(join(settings.dataDir, 'scratch'))).toEqual([]);
  }, 60_000);

  test('a write that fails leaves the old file', async () => {
    await files.write('b/file', Buffer.from('old'));
    async function* cut() {
      yield Buffer.from('ne');
      throw new Error('cut');
    }
    await expect(files.write('b/file', Readable.from(cut()))).rejects.toThrow('cut');
    expect(String(await buffer((await files.read('b/file'))!))).toBe('old');
  });

  test('lists everything, and removes one prefix alone', async () => {
    for (const key of ['c/1/x', 'c/1/deep/y', 'c/10/x']) await files.write(key, Buffer.from(key));
    expect(await keysUnder('')).toEqual(expect.arrayContaining(['c/1/deep/y', 'database-id']));
    await files.removeAll('c/1/');
    await files.removeAll('c/1/');
    expect(await keysUnder('c/')).toEqual(['c/10/x']);
  });

  test('pieces join to the same bytes however they overlap, and join twice', async () => {
    const bytes = randomBytes(300);
    const steps = fc.array(fc.tuple(fc.nat(50), fc.integer({ min: 1, max: 90 })), { maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(steps, async (backAndLength) => {
        const key = `${randomUUID()}/original`;
        let reached = 0;
        for (const [back, length] of [...backAndLength, [1, 300] as const]) {
          const offset = Math.max(0, reached - back);
          const piece = bytes.subarray(offset, offset + length);
          if (piece.length > 0) await files.writePiece(key, offset, piece);
          reached = Math.max(reached, offset + piece.length);
        }
        expect(await joined(key, 300)).toEqual(bytes);
        expect(await joined(key, 300)).toEqual(bytes);
        expect(await keysUnder(key.replace('original', ''))).toEqual([key]);
      }),
      { seed: 4, numRuns: 15 },
    );
  }, 60_000);

  test('pieces with a gap do not join', async () => {
    await files.writePiece('d/original', 0, Buffer.alloc(10, 1));
    await files.writePiece('d/original', 20, Buffer.alloc(10, 1));
    expect(await joined('d/original', 30)).toBeNull();
  });
});
