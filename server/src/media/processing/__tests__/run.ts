// Processes some bytes with no server, keeping the results in memory.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { processFile } from '../processFile';
import type { Picture } from '../work';

export async function run(bytes: Buffer) {
  const scratch = await mkdtemp(join(tmpdir(), 'signage-process-'));
  const path = join(scratch, 'original');
  const kept: Buffer[] = [];
  const progress: number[] = [];
  let thumbnail!: Picture;
  try {
    await writeFile(path, bytes);
    const result = await processFile(
      {
        path,
        scratch,
        signal: new AbortController().signal,
        showThumbnail: async (picture) => void (thumbnail = picture),
        report: (share) => progress.push(share),
        async keep(source, mime) {
          kept.push(typeof source === 'string' ? await readFile(source) : source);
          return { hash: '', bytes: 0, mime };
        },
      },
      bytes.length,
    );
    return { ...result, thumbnail, progress, kept, copy: kept[0]! };
  } finally {
    await rm(scratch, { recursive: true });
  }
}
