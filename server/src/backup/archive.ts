// A backup is a tar file: a heading, the rows and jobs, the files, and last a checksum of them all.
import { createHash, type Hash } from 'node:crypto';
import { on } from 'node:events';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { Header, Parser, type ReadEntry } from 'tar';
import { z } from 'zod';
import { OperatorError } from '../platform/errors';

const HEADING = 'signage-backup.json';
const CHECKSUM = 'checksum';
const BLOCK = 512;
/** Relative, with no part that starts with a dot. */
const SAFE_PATH = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

export const TABLES = 'tables/';
export const JOBS = 'jobs/';
export const FILES = 'files/';

const heading = z.object({
  made_at: z.iso.datetime(),
  /** The time stamp of the last migration, and the hashes of them all. */
  schema_version: z.number(),
  migrations: z.array(z.string()).min(1),
  counters: z.record(z.string(), z.string()),
});
export type Heading = z.infer<typeof heading>;

export type Entry = { path: string; bytes: number; body: AsyncIterable<Buffer> | Buffer[] };

const textEntry = (path: string, content: string): Entry => {
  const data = Buffer.from(content);
  return { path, bytes: data.length, body: [data] };
};

async function* hashed({ path, bytes, body }: Entry, hash: Hash): AsyncIterable<Buffer> {
  hash.update(`${path}\n${bytes}\n`);
  let seen = 0;
  for await (const chunk of body) {
    hash.update(chunk);
    seen += chunk.length;
    yield chunk;
  }
  if (seen !== bytes) throw new Error(`${path} has ${seen} of its ${bytes} bytes`);
}

export async function* packArchive(
  about: Heading,
  entries: AsyncIterable<Entry>,
): AsyncIterable<Buffer> {
  const hash = createHash('sha256');
  const mtime = new Date(about.made_at);

  async function* pack(entry: Entry): AsyncIterable<Buffer> {
    const { path, bytes: size } = entry;
    const block = Buffer.alloc(BLOCK);
    const tooLong = new Header({ path, size, mtime, type: 'File', mode: 0o600 }).encode(block);
    if (tooLong || !SAFE_PATH.test(path)) throw new Error(`${path} cannot be put in a backup`);
    yield block;
    yield* hashed(entry, hash);
    yield Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK);
  }

  yield* pack(textEntry(HEADING, JSON.stringify(about)));
  for await (const entry of entries) yield* pack(entry);
  yield* pack(textEntry(CHECKSUM, hash.copy().digest('hex')));
  yield Buffer.alloc(2 * BLOCK);
}

/** An entry's body can be read until the next entry is asked for. */
export async function* readArchive(file: string): AsyncIterable<Entry> {
  const parser = new Parser({ strict: true });
  const source = createReadStream(file, { highWaterMark: 2 ** 20 });
  let current: ReadEntry | undefined;
  source.on('error', (error) => parser.abort(error));
  // Whoever is reading a body that has been cut short must not wait for the rest.
  parser.on('error', (error: Error) => current?.destroy(error));
  const entries = on(parser, 'entry', { close: ['end'] }) as AsyncIterable<[ReadEntry]>;
  source.pipe(parser as unknown as NodeJS.WritableStream);
  try {
    for await (const [entry] of entries) {
      if (!SAFE_PATH.test(entry.path)) throw new Error('it holds a file with an unexpected name');
      current = entry.on('error', () => {});
      yield { path: entry.path, bytes: entry.size, body: entry };
      entry.resume();
    }
  } finally {
    source.destroy();
  }
}

/** The files come last and are most of an archive, so a search for anything else stops at them. */
export async function* entriesUnder(file: string, folder: string): AsyncIterable<Entry> {
  for await (const entry of readArchive(file)) {
    if (entry.path.startsWith(folder)) yield { ...entry, path: entry.path.slice(folder.length) };
    else if (entry.path.startsWith(FILES)) return;
  }
}

export const contentOf = ({ body }: Entry): Promise<Buffer> => buffer(Readable.from(body));

/** Reads every byte, and throws unless the archive is whole. */
export async function checkArchive(file: string): Promise<Heading> {
  const hash = createHash('sha256');
  let about: Heading | undefined;
  let sealed = false;
  try {
    for await (const entry of readArchive(file)) {
      if (!about) {
        if (entry.path !== HEADING) break;
        about = heading.parse(JSON.parse(await text(hashed(entry, hash))));
      } else if (entry.path === CHECKSUM) {
        sealed = String(await contentOf(entry)) === hash.copy().digest('hex');
      } else {
        sealed = false;
        await finished(Readable.from(hashed(entry, hash)).resume());
      }
    }
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) {
      throw new OperatorError(`Cannot read ${file}: ${error.message}`);
    }
    sealed = false;
  }
  if (!about) throw new OperatorError(`${file} is not a signage backup, or its start is damaged.`);
  if (!sealed) throw new OperatorError(`${file} is damaged or incomplete.`);
  return about;
}
