// A data folder and a backup from each released version, in a folder named after it.
import { join } from 'node:path';
import { ROOT } from '../../src/platform/paths';

export const STORED_FIXTURES = join(ROOT, 'server', 'testing', 'fixtures', 'stored');

export function fixtureOf(version: string) {
  const folder = join(STORED_FIXTURES, version);
  return {
    folder,
    data: join(folder, 'data.tar.br'),
    backup: join(folder, 'backup.tar.br'),
    evidence: join(folder, 'evidence.json'),
  };
}
