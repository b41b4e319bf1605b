// Reads the mail that a server has written to its folder.
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../src/platform/services';

/** `link` is the first address in the text that has a token. */
export type Mailed = { to: string; subject: string; text: string; link?: string; token?: string };

/** Oldest first, once all that is queued has been sent. */
export async function readMail({ settings, jobs }: Services, to: string): Promise<Mailed[]> {
  await jobs.idle();
  const folder = join(settings.dataDir, 'mail');
  const names = existsSync(folder) ? (await readdir(folder)).sort() : [];
  const files = await Promise.all(
    names
      .filter((name) => name.endsWith('.txt'))
      .map((name) => readFile(join(folder, name), 'utf8')),
  );
  return files.flatMap((file) => {
    const [, address, subject = '', text = ''] =
      /^To: (.*?)\nSubject: (.*?)\n\n(.*)$/s.exec(file) ?? [];
    const [link, token] = /http\S+[?&]token=([\w.-]+)/.exec(text) ?? [];
    return address === to ? [{ to, subject, text, link, token }] : [];
  });
}
