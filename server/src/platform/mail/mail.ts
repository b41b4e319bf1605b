// Mail goes out through a retrying job: to SMTP_URL, or with none set to `mail/` in the data folder.
import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import type { SendMailOptions } from 'nodemailer';
import type { Db } from '../database/db';
import { defineJob, type Jobs } from '../jobs/jobs';
import type { Settings } from '../settings';
import { render, type Letter } from './letter';

export type Mail = {
  /** The letter is sent only if the transaction commits. */
  send(db: Db, letter: Letter): Promise<void>;
};

/** The last retry comes about half a day after the first attempt. */
const sendMail = defineJob<Letter>('send-mail', { retries: 12, concurrency: 4 });

export function createMail(settings: Settings, jobs: Jobs): Mail {
  const deliver = settings.smtpUrl
    ? bySmtp(settings.smtpUrl)
    : toFolder(join(settings.dataDir, 'mail'));
  const { hostname } = new URL(settings.publicUrl);
  const domain = isIP(hostname) || hostname.startsWith('[') ? 'localhost' : hostname;
  const from = settings.mailFrom ?? `Signage <no-reply@${domain}>`;

  jobs.work(sendMail, (letter) =>
    deliver({
      from,
      to: { name: '', address: letter.to },
      replyTo: letter.replyTo && { name: '', address: letter.replyTo },
      subject: letter.subject,
      ...render(letter),
    }),
  );
  return { send: (db, letter) => jobs.enqueue(db, sendMail, letter) };
}

type Deliver = (message: SendMailOptions) => Promise<unknown>;

function bySmtp(url: string): Deliver {
  // Loaded by the first letter, since it takes memory and most processes rarely send one.
  return async (message) => (await import('nodemailer')).createTransport(url).sendMail(message);
}

/** Plain text and unencoded, so that a link can be copied from the file as it stands. */
function toFolder(folder: string): Deliver {
  return async ({ to, subject = '', text }) => {
    const { address } = to as { address: string };
    const file = join(
      folder,
      `${new Date().toISOString().replaceAll(':', '')}-${randomUUID().slice(0, 8)}`,
    );
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(
      `${file}.part`,
      `To: ${address}\nSubject: ${subject.replace(/\s+/g, ' ')}\n\n${text}\n`,
    );
    await rename(`${file}.part`, `${file}.txt`);
  };
}
