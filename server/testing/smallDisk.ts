// A real file system that is small enough to fill. Mounting one takes root.
import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';

/** Null if it could not be mounted, which leaves an ordinary folder. */
export function mountSmallDisk(path: string, atEnd: (cleanUp: () => unknown) => void) {
  mkdirSync(path, { recursive: true });
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=512m', 'tmpfs', path]);
  if (status !== 0) return null;
  atEnd(() => spawnSync('umount', [path]));
  const ballast = join(path, 'ballast');
  return {
    fill() {
      const { blocks, bsize } = statfsSync(path);
      const everything = Buffer.alloc(blocks * bsize);
      expect(() => writeFileSync(ballast, everything, { flag: 'a' })).toThrow('ENOSPC');
    },
    free: () => rmSync(ballast),
  };
}
