// Copies the embedded database while it is in use, as pg_basebackup does. Pages that change
// meanwhile may be torn, but the log is copied last, and opening the copy replays it over them.
import { constants } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { only } from '../errors';
import { nullIfMissing } from '../files/store';
import { rawQuery, type Db } from './db';

const LOG = 'pg_wal';

async function copyTree(from: string, to: string, except?: string): Promise<void> {
  await mkdir(to, { recursive: true });
  const entries = await readdir(from, { withFileTypes: true });
  for (const entry of entries.filter(({ name }) => name !== except)) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await copyTree(source, target);
    // A temporary file can go at any time.
    else await copyFile(source, target, constants.COPYFILE_FICLONE).catch(nullIfMissing);
  }
}

/** No checkpoint may be made meanwhile, since one drops the log that the copy will start from. */
export async function copyFolder(db: Db, from: string, to: string): Promise<void> {
  const lastCheckpoint = async (): Promise<string> =>
    only((await rawQuery(db, 'select redo_lsn from pg_control_checkpoint()')).rows).redo_lsn;
  const start = await lastCheckpoint();
  await copyTree(from, to, LOG);
  await copyTree(join(from, LOG), join(to, LOG));
  if ((await lastCheckpoint()) !== start) {
    throw new Error('The database restarted while it was being copied');
  }
}
