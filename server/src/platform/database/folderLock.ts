// One process at a time may open a data folder. The holder listens on a socket file in it, which
// stops answering the moment that process dies. The operator's commands arrive on the same socket.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { codeOf, OperatorError } from '../errors';
import { hashToken } from '../keys';

export type FolderLock = {
  /** Hands over each connection, including those that are already waiting. */
  onConnection(handler: (socket: Socket) => void): void;
  release(): Promise<void>;
};

const WINDOWS = process.platform === 'win32';
/** A socket's whole path must fit in 104 bytes. */
const MAX_FOLDER_BYTES = 80;

export async function lockFolder(dataDir: string): Promise<FolderLock> {
  const folder = await socketFolder(dataDir);
  const name = `${randomBytes(6).toString('hex')}.sock`;
  const sockets = new Set<Socket>();
  let handle: ((socket: Socket) => void) | undefined;
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    handle?.(socket);
  });
  const release = async () => {
    for (const socket of sockets) socket.destroy();
    server.close();
    await rm(join(folder, name), { force: true });
  };
  const inUse = new OperatorError(`Another signage process is using ${dataDir}.`);

  await atAddress(folder, name, (address) => once(server.listen(address), 'listening')).catch(
    (error: unknown) => Promise.reject(codeOf(error) === 'EADDRINUSE' ? inUse : error),
  );
  // Listening comes before looking, so of two that start together at least one sees the other.
  for (const other of await readdir(folder)) {
    if (other === name) continue;
    const rival = await dial(folder, other);
    if (rival) {
      rival.destroy();
      await release();
      throw inUse;
    }
    await rm(join(folder, other), { force: true });
  }
  if (!WINDOWS) await chmod(join(folder, name), 0o600);

  return {
    onConnection(handler) {
      handle = handler;
      sockets.forEach((socket) => handler(socket));
    },
    release,
  };
}

/** A connection to the process that holds the folder, or null when none does. */
export async function connectToHolder(dataDir: string): Promise<Socket | null> {
  const folder = await socketFolder(dataDir);
  for (const name of WINDOWS ? ['pipe'] : await readdir(folder)) {
    const socket = await dial(folder, name);
    if (socket) return socket;
  }
  return null;
}

async function socketFolder(dataDir: string): Promise<string> {
  const folder = join(dataDir, 'run');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return realpath(folder);
}

function dial(folder: string, name: string): Promise<Socket | null> {
  return atAddress(folder, name, async (address) => {
    const socket = connect(address);
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (['ECONNREFUSED', 'ENOENT', 'ENOTSOCK'].includes(codeOf(error) ?? '')) return null;
      throw error;
    }
  });
}

/** Windows has one named pipe for each folder. Elsewhere a deep folder is reached by a short link. */
async function atAddress<T>(
  folder: string,
  name: string,
  use: (address: string) => Promise<T>,
): Promise<T> {
  if (WINDOWS) return use(`\\\\.\\pipe\\signage-${hashToken(folder)}`);
  if (Buffer.byteLength(folder) <= MAX_FOLDER_BYTES) return use(join(folder, name));
  const scratch = await mkdtemp(join(tmpdir(), 's-'));
  try {
    await symlink(folder, join(scratch, 'run'));
    return await use(join(scratch, 'run', name));
  } finally {
    await rm(scratch, { recursive: true });
  }
}
