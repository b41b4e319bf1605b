// A real file system that is small enough to fill. Mounting one takes root.
import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { atEnd } from './site';

const MEGABYTES = 512;

/** Null if it could not be mounted, which leaves an ordinary folder. */
export function mountSmallDisk(path: string) {
  mkdirSync(path);
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${MEGABYTES}m`, 'tmpfs', path]);
  if (status !== 0) return null;
  atEnd(() => spawnSync('umount', [path]));
  const ballast = join(path, 'ballast');
  return {
    fill() {
      expect(() => writeFileSync(ballast, Buffer.alloc(MEGABYTES * 2 ** 20))).toThrow('ENOSPC');
    },
    free: () => rmSync(ballast),
  };
}
