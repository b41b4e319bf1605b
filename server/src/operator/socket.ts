// Runs an operator's command: in the server that holds the embedded database, or else right here.
import { existsSync } from 'node:fs';
import type { Socket } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { connectToHolder } from '../platform/database/folderLock';
import { embeddedFolder } from '../platform/database/open';
import { OperatorError, rootCause } from '../platform/errors';
import { openServices, type OpenServices } from '../platform/openServices';
import type { Settings } from '../platform/settings';
import { execute, type ArgumentsOf, type CommandName } from './commands';

type Reply = { output: string } | { error: string };

/** Its answer is the archive itself. */
export const BACKUP_REQUEST = 'backup';

/** A line to the server that holds the embedded database, or null if this process can open it. */
export async function findHolder(settings: Settings): Promise<Socket | null> {
  if (!settings.databaseUrl && !existsSync(embeddedFolder(settings.dataDir))) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  return settings.databaseUrl ? null : connectToHolder(settings.dataDir);
}

export async function runCommand<N extends CommandName>(
  settings: Settings,
  name: N,
  ...args: ArgumentsOf<N>
): Promise<string> {
  const holder = await findHolder(settings);
  if (holder) {
    holder.end(JSON.stringify([name, args]));
    const reply = (await json(holder).catch(() => ({
      error: 'The process that holds the data folder stopped before it answered. Try again.',
    }))) as Reply;
    if ('error' in reply) throw new OperatorError(reply.error);
    return reply.output;
  }

  const { services, close } = await openServices(settings);
  try {
    await services.jobs.start();
    const output = await execute(services, name, args);
    // Sends any mail now, not at the server's next start.
    await services.jobs.idle();
    return output;
  } finally {
    await close();
  }
}

async function answerWithBackup({ services, database }: OpenServices, socket: Socket) {
  try {
    const { sendBackup } = await import('../backup/sendBackup');
    await sendBackup(database, services.files, socket, services);
  } catch (err) {
    services.log.error({ err }, 'A backup failed');
  }
  socket.end();
}

export async function answerOperator(opened: OpenServices, socket: Socket): Promise<void> {
  const { services } = opened;
  let reply: Reply;
  try {
    const request = await text(socket.iterator({ destroyOnReturn: false }));
    // Another process was only checking whether the folder is in use.
    if (!request) return void socket.destroy();
    if (request === BACKUP_REQUEST) return await answerWithBackup(opened, socket);
    const [name, args] = JSON.parse(request);
    reply = { output: await execute(services, name, args) };
  } catch (error) {
    const cause = rootCause(error);
    reply = { error: cause instanceof Error ? cause.message : String(cause) };
  }
  socket.end(JSON.stringify(reply));
}
