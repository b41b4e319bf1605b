// A version 4 UUID. A browser has no `crypto.randomUUID` on plain HTTP, as on a shop's network.
import { getRandomBytes } from 'expo-crypto';

export function newId(): string {
  const hex = Array.from(getRandomBytes(30), (byte) => (byte % 16).toString(16)).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
}
