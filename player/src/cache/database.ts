// Everything the player keeps. It is IndexedDB because a plain-HTTP address has no other store.
import type { AppData, Programme } from '@signage/core/content/programme';
import type { PairedManifest, Plan } from '@signage/core/device/manifest';
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import type { ClockState } from '../sync/clock';
import type { CommandRecord } from '../sync/commands';

export type Holdings = {
  /** The newest that was received. */
  manifest: PairedManifest;
  /** As much of it as can play, with older content standing in for the rest. */
  plan: Plan;
  /** The newest manifest that was wholly downloaded. */
  version: number | undefined;
  /** Content that older programmes still name but that no longer exists. */
  deleted: string[];
};

export type FileRecord = { hash: string; stored_bytes: number; checked: boolean };

export type FeedRecord = AppData & { id: string; look: string };

type Notes = { token: string; clock: ClockState; commands: CommandRecord[]; holdings: Holdings };

interface Schema extends DBSchema {
  notes: { key: keyof Notes; value: Notes[keyof Notes] };
  /** By hash. */
  programmes: { key: string; value: Programme };
  files: { key: string; value: FileRecord };
  /** By the file's hash and the piece's offset. */
  pieces: { key: [string, number]; value: Blob };
  feeds: { key: string; value: FeedRecord };
}

export type Database = IDBPDatabase<Schema>;

export function openDatabase(onLost: () => void): Promise<Database> {
  return openDB<Schema>('signage-player', 1, {
    upgrade(db) {
      db.createObjectStore('notes');
      db.createObjectStore('programmes');
      db.createObjectStore('files', { keyPath: 'hash' });
      db.createObjectStore('pieces');
      db.createObjectStore('feeds', { keyPath: 'id' });
    },
    terminated: onLost,
  });
}

export function readNote<K extends keyof Notes>(
  db: Database,
  key: K,
): Promise<Notes[K] | undefined> {
  return db.get('notes', key) as Promise<Notes[K] | undefined>;
}

/** Screens are switched off at the wall, so a note is on the disk before this returns. */
export async function writeNote<K extends keyof Notes>(
  db: Database,
  key: K,
  value: Notes[K],
): Promise<void> {
  const tx = db.transaction('notes', 'readwrite', { durability: 'strict' });
  await Promise.all([tx.store.put(value, key), tx.done]);
}

/** Empties the database and closes it, so that nothing under way can write to it afterwards. */
export async function wipe(db: Database): Promise<void> {
  const stores = [...db.objectStoreNames];
  const tx = db.transaction(stores, 'readwrite');
  const cleared = stores.map((store) => tx.objectStore(store).clear());
  db.close();
  await Promise.all([...cleared, tx.done]);
}

/** Null on a plain-HTTP address, where browsers do not say. */
export async function freeMegabytes(): Promise<number | null> {
  const { quota, usage = 0 } = (await navigator.storage?.estimate().catch(() => null)) ?? {};
  return quota === undefined ? null : Math.max(0, Math.floor((quota - usage) / 2 ** 20));
}
