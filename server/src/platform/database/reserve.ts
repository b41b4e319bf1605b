// Disk space that is set aside for the embedded database, in a file that shrinks when a write finds
// the disk full. PostgreSQL stops altogether if it cannot write its log, which even reads add to.
import { randomBytes } from 'node:crypto';
import { statSync, truncateSync } from 'node:fs';
import { appendFile, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { isDiskFull } from '../errors';
import type { Log } from '../log';

const STEP_BYTES = 2 ** 20;
const RESERVE_BYTES = 96 * STEP_BYTES;
/** Kept for reads and for starting again: two files of the log, and some pages. */
const LAST_BYTES = 40 * STEP_BYTES;

/** `short`: the disk is full, and the reserve is in use. `spent`: nothing more may be written. */
const ROOMS = ['unwatched', 'ample', 'short', 'spent'] as const;
type Room = (typeof ROOMS)[number];

/** The server refills it and the engine's thread draws on it, so `room` is in shared memory. */
export type Reserve = { file: string; room: Int32Array };

export function createReserve(file: string): Reserve {
  return { file, room: new Int32Array(new SharedArrayBuffer(4)) };
}

export const roomOf = ({ room }: Reserve): Room => ROOMS[Atomics.load(room, 0)] as Room;
const setRoom = ({ room }: Reserve, now: Room): number =>
  Atomics.store(room, 0, ROOMS.indexOf(now));
const sizeOf = ({ file }: Reserve): number => statSync(file, { throwIfNoEntry: false })?.size ?? 0;
const onFullDisk = (reserve: Reserve): Room => (sizeOf(reserve) > LAST_BYTES ? 'short' : 'spent');

export const isOutOfRoom = (reserve: Reserve): boolean =>
  ['short', 'spent'].includes(roomOf(reserve));

async function refill(reserve: Reserve): Promise<void> {
  let room: Room;
  try {
    // Random, since a file system that compresses would set nothing aside for zeros.
    let filler: Buffer | undefined;
    while (sizeOf(reserve) < RESERVE_BYTES) {
      await appendFile(reserve.file, (filler ??= randomBytes(STEP_BYTES)));
    }
    const { bavail, bsize } = await statfs(dirname(reserve.file));
    room = bavail * bsize > STEP_BYTES ? 'ample' : 'short';
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    room = onFullDisk(reserve);
  }
  setRoom(reserve, room);
}

const NEWS: Partial<Record<Room, string>> = {
  short: 'The disk is full. Edits are refused, and the database is living on its reserve',
  spent: 'The disk is full and the reserve is spent. The database is read-only',
};

/** A timer's work: it refills the reserve, and tells the operator of each change. */
export function watchReserve(reserve: Reserve, log: Log): () => Promise<void> {
  let told: Room = 'ample';
  return async () => {
    await refill(reserve);
    if (roomOf(reserve) === told) return;
    told = roomOf(reserve);
    if (NEWS[told]) log.error(NEWS[told]);
    else log.info('The disk has room again');
  };
}

/** Gives up a step at a time, so that whatever filled the disk cannot take the rest. */
export function drawingOn<T>(reserve: Reserve, write: () => T): T {
  for (;;) {
    try {
      return write();
    } catch (error) {
      if (!isDiskFull(error) || sizeOf(reserve) === 0) throw error;
      truncateSync(reserve.file, Math.max(0, sizeOf(reserve) - STEP_BYTES));
      // Until the first refill the server is starting, which it cannot do without writing.
      if (roomOf(reserve) !== 'unwatched') setRoom(reserve, onFullDisk(reserve));
    }
  }
}
