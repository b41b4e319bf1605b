// Password hashes, which carry their own cost so that it can be raised.
import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

/**
 * Of OWASP's equally strong scrypt settings, the one that takes 32 MB. glibc gives a block that
 * large back to the system, and would keep a smaller one for each thread that has used it.
 */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_BYTES = 64 * 2 ** 20;

const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

// Keyboards encode an accented letter in different ways.
const derive = (password: string, salt: string, cost: ScryptOptions) =>
  runScrypt(password.normalize('NFKC'), salt, 32, { ...cost, maxmem: MAX_BYTES });

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long with no hash as with one, so that timing does not show who has an account. */
export async function passwordMatches(
  password: string,
  hash: string | null | undefined,
): Promise<boolean> {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt = '', key = ''] = hash.split('$');
  const given = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(given, Buffer.from(key, 'base64url'));
}
