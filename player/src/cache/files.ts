// Media files, stored in pieces so that a download can resume and no file has to fit in memory.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { MediaFile } from '@signage/core/content/programme';
import type { Database, FileRecord } from './database';

/** Small enough that hashing one does not make a video stutter on a slow TV. */
const HASH_SLICE_BYTES = 256 * 1024;

const piecesOf = (hash: string): IDBKeyRange => IDBKeyRange.bound([hash, 0], [hash, Infinity]);

export class Files {
  private constructor(
    private readonly db: Database,
    private readonly records: Map<string, FileRecord>,
  ) {}

  static async open(db: Database): Promise<Files> {
    const records = await db.getAll('files');
    return new Files(db, new Map(records.map((record) => [record.hash, record])));
  }

  has({ hash }: MediaFile): boolean {
    return this.records.get(hash)?.checked ?? false;
  }

  storedBytes({ hash }: MediaFile): number {
    return this.records.get(hash)?.stored_bytes ?? 0;
  }

  async append(file: MediaFile, piece: Blob): Promise<void> {
    const offset = this.storedBytes(file);
    const record = { hash: file.hash, stored_bytes: offset + piece.size, checked: false };
    const tx = this.db.transaction(['files', 'pieces'], 'readwrite');
    await Promise.all([
      tx.done,
      tx.objectStore('pieces').put(piece, [file.hash, offset]),
      tx.objectStore('files').put(record),
    ]);
    this.records.set(file.hash, record);
  }

  /** Joins the pieces without copying them. */
  async read({ hash, bytes, mime }: MediaFile): Promise<Blob> {
    const blob = new Blob(await this.db.getAll('pieces', piecesOf(hash)), { type: mime });
    if (blob.size !== bytes) throw new Error('The file is not wholly stored');
    return blob;
  }

  /** Reads the file back and compares its hash. A file that differs is removed. */
  async check(file: MediaFile, signal?: AbortSignal): Promise<boolean> {
    const { hash, bytes } = file;
    const found = await this.hashOf(file, signal).catch(() => null);
    if (signal?.aborted) throw new Error('The check was called off');
    if (found !== hash) {
      await this.remove(hash);
      return false;
    }
    if (this.records.get(hash)?.checked === false) {
      const record = { hash, stored_bytes: bytes, checked: true };
      await this.db.put('files', record);
      this.records.set(hash, record);
    }
    return true;
  }

  async remove(hash: string): Promise<void> {
    this.records.delete(hash);
    const tx = this.db.transaction(['files', 'pieces'], 'readwrite');
    await Promise.all([
      tx.done,
      tx.objectStore('pieces').delete(piecesOf(hash)),
      tx.objectStore('files').delete(hash),
    ]);
  }

  /** Stops early when `signal` says that `needed` is out of date. */
  async keepOnly(needed: Set<string>, signal: AbortSignal): Promise<void> {
    for (const hash of [...this.records.keys()]) {
      if (!needed.has(hash) && !signal.aborted) await this.remove(hash);
    }
  }

  private async hashOf(file: MediaFile, signal?: AbortSignal): Promise<string> {
    const blob = await this.read(file);
    const hasher = sha256.create();
    for (let at = 0; at < blob.size && !signal?.aborted; at += HASH_SLICE_BYTES) {
      hasher.update(new Uint8Array(await blob.slice(at, at + HASH_SLICE_BYTES).arrayBuffer()));
    }
    return bytesToHex(hasher.digest());
  }
}
