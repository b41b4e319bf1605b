// Runs an operator's command: in the server that holds the embedded database, or else right here.
import { existsSync } from 'node:fs';
import type { Socket } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { connectToHolder } from '../platform/database/folderLock';
import { embeddedFolder } from '../platform/database/open';
import { OperatorError, rootCause } from '../platform/errors';
import { openServices } from '../platform/openServices';
import type { Services } from '../platform/services';
import type { Settings } from '../platform/settings';
import { execute, type ArgumentsOf, type CommandName } from './commands';

type Reply = { output: string } | { error: string };

export async function runCommand<N extends CommandName>(
  settings: Settings,
  name: N,
  ...args: ArgumentsOf<N>
): Promise<string> {
  if (!settings.databaseUrl && !existsSync(embeddedFolder(settings.dataDir))) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  const holder = settings.databaseUrl ? null : await connectToHolder(settings.dataDir);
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

export async function answerOperator(services: Services, socket: Socket): Promise<void> {
  let reply: Reply;
  try {
    const request = await text(socket.iterator({ destroyOnReturn: false }));
    // Another process was only checking whether the folder is in use.
    if (!request) return void socket.destroy();
    const [name, args] = JSON.parse(request);
    reply = { output: await execute(services, name, args) };
  } catch (error) {
    const cause = rootCause(error);
    reply = { error: cause instanceof Error ? cause.message : String(cause) };
  }
  socket.end(JSON.stringify(reply));
}
