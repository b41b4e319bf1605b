// Tokens and signatures. The key lives in the database, so every process shares it.
import { createHmac, hash, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import type { Db } from './database/db';
import { only } from './errors';
import { installation } from './tables';

export type Keys = {
  /** Names this database, so that a file store can be stamped with it. */
  installationId: string;
  /** A URL-safe signature of `text`, which is valid for no other purpose. */
  sign(purpose: string, text: string): string;
  verify(purpose: string, text: string, signature: string): boolean;
};

export async function loadKeys(db: Db): Promise<Keys> {
  await db
    .insert(installation)
    .values({ id: randomUUID(), signing_key: randomToken() })
    .onConflictDoNothing();
  const { id, signing_key } = only(await db.select().from(installation));
  const sign: Keys['sign'] = (purpose, text) =>
    createHmac('sha256', signing_key).update(`${purpose}\n${text}`).digest('base64url');
  return {
    installationId: id,
    sign,
    verify(purpose, text, signature) {
      const expected = Buffer.from(sign(purpose, text));
      const given = Buffer.from(signature);
      return given.length === expected.length && timingSafeEqual(given, expected);
    },
  };
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The form in which a random token is stored. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
