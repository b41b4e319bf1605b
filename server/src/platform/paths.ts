// Where the program's own files are, whether it runs from source or from `dist/server/`.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const RUNS_FROM_SOURCE = import.meta.url.endsWith('.ts');

export const ROOT = fileURLToPath(
  new URL(RUNS_FROM_SOURCE ? '../../..' : '../..', import.meta.url),
);
export const DIST = join(ROOT, 'dist');
export const MIGRATIONS = join(ROOT, 'server', 'migrations');
