// `signage backup FILE`. The file gets its name only once it is whole, checked and on the disk.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, rmSync } from 'node:fs';
import { rename, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { BACKUP_REQUEST, findHolder } from '../operator/socket';
import { connectDatabase } from '../platform/database/open';
import { syncPath } from '../platform/database/syncToDisk';
import { OperatorError } from '../platform/errors';
import { openUncheckedFiles, readStamp } from '../platform/files/index';
import { nullIfMissing } from '../platform/files/store';
import { createLog } from '../platform/log';
import type { Settings } from '../platform/settings';
import { checkArchive } from './archive';
import { installationIn } from './installation';
import { sendBackup } from './sendBackup';

const SERVER_FAILED = 'The server could not finish the backup. Its log says why.';

/** Nothing is migrated, so a newer program can back up older data before an upgrade. */
async function fromStorage(settings: Settings, output: Writable): Promise<void> {
  const database = await connectDatabase(settings, createLog(settings.logLevel));
  try {
    const id = await installationIn(database.db);
    if (!id) throw new OperatorError('No server has used this database. Check DATABASE_URL.');
    const files = await openUncheckedFiles(settings);
    if ((await readStamp(files)) !== id) {
      throw new OperatorError(
        `This database’s files are not in ${files.place}. Set DATA_DIR and S3_BUCKET as the server has them.`,
      );
    }
    await sendBackup(database, files, output);
    await finished(output.end());
  } finally {
    await database.close();
  }
}

export async function backUp(settings: Settings, file: string): Promise<string> {
  if ((await stat(file).catch(nullIfMissing))?.isFile() === false) {
    throw new OperatorError(`${file} is not a file. Give a name such as signage.tar.`);
  }
  const draft = `${file}.${randomBytes(4).toString('hex')}.part`;
  const discard = (): void => rmSync(draft, { force: true });
  const output = createWriteStream(draft, { flags: 'wx', mode: 0o600 });
  let writeError: Error | undefined;
  output.on('error', (error) => 'syscall' in error && (writeError = error));
  process.on('exit', discard);
  try {
    await once(output, 'open');
    const holder = await findHolder(settings);
    if (holder) await pipeline(holder.end(BACKUP_REQUEST), output);
    else await fromStorage(settings, output);
    syncPath(draft);
    await checkArchive(draft).catch((error: unknown) => {
      throw holder ? new OperatorError(SERVER_FAILED) : error;
    });
    await rename(draft, file);
    syncPath(dirname(file));
    return `Saved ${file} (${(output.bytesWritten / 2 ** 20).toFixed(1)} MiB).`;
  } catch (error) {
    throw writeError ? new OperatorError(`Cannot write ${file}: ${writeError.message}`) : error;
  } finally {
    output.destroy();
    discard();
    process.off('exit', discard);
  }
}
