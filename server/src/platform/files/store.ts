// Where files are kept. Keys are paths such as `media/<id>/original`; a prefix ends in a slash.
import type { Readable } from 'node:stream';

/** Both ends are inclusive, as in HTTP. */
export type ByteRange = { start: number; end: number };
export type StoredFile = { key: string; bytes: number };

/** Every write is durable once it resolves. */
export type FileStore = {
  /** The folder or bucket, for messages to the operator. */
  place: string;
  /** Readers see all of the file or none of it. */
  write(key: string, body: Buffer | Readable): Promise<void>;
  /** As `write`, for a file in a scratch folder, which it may move. */
  take(key: string, path: string): Promise<void>;
  /** Null if there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Everything under a prefix, or with `''` in the whole store. */
  list(prefix: string): AsyncIterable<StoredFile>;
  removeAll(prefix: string): Promise<void>;
  /** Adds to a file that arrives in pieces, from any process. Writing a piece twice is harmless. */
  writePiece(key: string, offset: number, piece: Buffer): Promise<void>;
  /** Makes one file of the pieces and gives a local path to it. Null if any of `bytes` is missing. */
  joinPieces(key: string, bytes: number, scratch: string): Promise<string | null>;
};

/** For the key of a piece that a store keeps apart: the file that it belongs to, and where. */
export function pieceOf(pieceKey: string): { key: string; offset: number } | null {
  const [key = '', name] = pieceKey.split('.pieces/');
  return name ? { key, offset: parseInt(name) } : null;
}

/** Gives null in place of the failure to find a local file. */
export function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}
